import { groupBy, sorted } from '../collections';
import { compareLevels } from '../grades/order';
import { nameKey } from '../text/names';
import { columnsOf } from './columns';
import { entityNames, type EntityName, type GradeLevel, type Row } from './entities';

export type RowSet = { [E in EntityName]: Row<E>[] };

/** What a logbook is arranged by. Problems, sessions and attempts have no twins. */
export type Arrangement = Pick<
  RowSet,
  'gradingSystems' | 'gradeLevels' | 'gyms' | 'areas' | 'savedViews'
>;

/** From the id of an incoming row to the id of the held row that takes its place. */
type Twins = Map<string, string>;

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const live = <T extends Row>(rows: T[]): T[] => rows.filter((row) => !row.deleted);

const redirect = (twins: Twins, text: string): string =>
  text.replace(ANY_ID, (id) => twins.get(id) ?? id);

/** Pairs rows with equal keys. A row that both sides have is itself, and nothing's twin. */
function pair<T extends Row>(
  twins: Twins,
  incoming: T[],
  held: T[],
  keyOf: (row: T) => string,
): void {
  const heldIds = new Set(held.map((row) => row.id));
  const candidates = groupBy(live(held), keyOf);
  for (const row of live(incoming)) {
    if (heldIds.has(row.id) || twins.has(row.id)) continue;
    const twin = candidates.get(keyOf(row))?.[0];
    if (twin) twins.set(row.id, twin.id);
  }
}

function levelsBySystem(rows: Arrangement): Map<string, GradeLevel[]> {
  return groupBy(sorted(live(rows.gradeLevels), compareLevels), (level) => level.systemId);
}

function pairSystems(twins: Twins, incoming: Arrangement, held: Arrangement): void {
  const levels = new Map([...levelsBySystem(incoming), ...levelsBySystem(held)]);
  const withLevels = (name: string, systemId: string): string =>
    JSON.stringify([name, ...(levels.get(systemId) ?? []).map(({ label }) => label)].map(nameKey));

  // A gym of the same name and levels shows two systems to be one, whatever they are called.
  const heldSystemIds = new Set(held.gradingSystems.map((system) => system.id));
  const heldGyms = groupBy(live(held.gyms), (gym) => withLevels(gym.name, gym.systemId));
  for (const gym of live(incoming.gyms)) {
    const twin = heldGyms.get(withLevels(gym.name, gym.systemId))?.[0];
    if (twin && !heldSystemIds.has(gym.systemId) && !twins.has(gym.systemId)) {
      twins.set(gym.systemId, twin.systemId);
    }
  }
  pair(twins, incoming.gradingSystems, held.gradingSystems, ({ name, id }) => withLevels(name, id));
}

function findTwins(incoming: Arrangement, held: Arrangement): Twins {
  const twins: Twins = new Map();
  const under = (parent: string, name: string): string => redirect(twins, parent) + nameKey(name);
  pairSystems(twins, incoming, held);
  pair(twins, incoming.gradeLevels, held.gradeLevels, (row) => under(row.systemId, row.label));
  pair(twins, incoming.gyms, held.gyms, (row) => under(row.systemId, row.name));
  pair(twins, incoming.areas, held.areas, (row) => under(row.gymId, row.name));
  pair(twins, incoming.savedViews, held.savedViews, (row) =>
    under(JSON.stringify([row.gymId, row.filter, row.sort]), row.name),
  );
  return twins;
}

function withoutTwins<E extends EntityName>(entity: E, rows: Row<E>[], twins: Twins): Row<E>[] {
  const links = columnsOf(entity).filter(({ kind }) => kind === 'id');
  return rows
    .filter((row) => !twins.has(row.id))
    .map((row) => {
      const linked: Record<string, unknown> = { ...row };
      for (const { name } of links)
        linked[name] = twins.get(linked[name] as string) ?? linked[name];
      return linked as Row<E>;
    });
}

/**
 * Readies one logbook's rows to be added to another's. Systems and gyms of the same name and
 * levels, their levels and areas, and equal views are left out, and links lead to the held ones.
 */
export function joinTwins(incoming: RowSet, held: Arrangement): { rows: RowSet; twins: Twins } {
  const twins = findTwins(incoming, held);
  if (twins.size === 0) return { rows: incoming, twins };
  const rows = Object.fromEntries(
    entityNames.map((entity) => [entity, withoutTwins(entity, incoming[entity], twins)]),
  ) as RowSet;
  for (const view of rows.savedViews) view.filter = redirect(twins, view.filter);
  return { rows, twins };
}
