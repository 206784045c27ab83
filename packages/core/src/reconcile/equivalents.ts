import { byId, groupBy, sorted } from '../collections';
import { compareLevels } from '../grades/order';
import { nameKey } from '../text/names';
import {
  entityNames,
  type EntityName,
  type GradeLevel,
  type Row,
  type RowSet,
} from '../entities/entities';
import { stampEdit } from '../entities/stamps';
import { isSameRow } from './mergeRows';
import { withoutUnwritten } from './partialRows';
import { relink, relinkText } from './relink';

/** What a climber may have set up twice. Problems, sessions and attempts have no equivalents. */
export const setupEntities = [
  'gradingSystems',
  'gradeLevels',
  'gyms',
  'areas',
  'savedViews',
] as const;

export type Setup = Pick<RowSet, (typeof setupEntities)[number]>;

/** From the id of an incoming row to the id of the held row that takes its place. */
type Equivalents = Map<string, string>;

/** A row that both sides have, deleted or not, is itself and nothing's equivalent. */
type IsHeld = (id: string) => boolean;

const unheld = <T extends Row>(rows: T[], isHeld: IsHeld): T[] =>
  rows.filter(({ id }) => !isHeld(id));

const live = <T extends Row>(rows: T[]): T[] => rows.filter((row) => !row.deleted);

/** Pairs rows with equal keys. */
function pair<T extends Row>(
  equivalents: Equivalents,
  incoming: T[],
  held: T[],
  keyOf: (row: T) => string,
): void {
  const candidates = groupBy(live(held), keyOf);
  for (const row of live(incoming)) {
    if (equivalents.has(row.id)) continue;
    const equivalent = candidates.get(keyOf(row))?.[0];
    if (equivalent) equivalents.set(row.id, equivalent.id);
  }
}

function levelsBySystem(rows: Setup): Map<string, GradeLevel[]> {
  return groupBy(sorted(live(rows.gradeLevels), compareLevels), (level) => level.systemId);
}

function pairSystems(equivalents: Equivalents, incoming: Setup, held: Setup, isHeld: IsHeld): void {
  const levels = new Map([...levelsBySystem(incoming), ...levelsBySystem(held)]);
  const withLevels = (name: string, systemId: string): string =>
    JSON.stringify([name, ...(levels.get(systemId) ?? []).map(({ label }) => label)].map(nameKey));

  // A gym of the same name and levels shows two systems to be one, whatever they are called.
  const heldGyms = groupBy(live(held.gyms), (gym) => withLevels(gym.name, gym.systemId));
  for (const gym of live(incoming.gyms)) {
    const equivalent = heldGyms.get(withLevels(gym.name, gym.systemId))?.[0];
    if (equivalent && !isHeld(gym.systemId) && !equivalents.has(gym.systemId)) {
      equivalents.set(gym.systemId, equivalent.systemId);
    }
  }
  pair(equivalents, unheld(incoming.gradingSystems, isHeld), held.gradingSystems, ({ name, id }) =>
    withLevels(name, id),
  );
}

function findEquivalents(incoming: Setup, held: Setup, isHeld: IsHeld): Equivalents {
  const equivalents: Equivalents = new Map();
  const under = (parent: string, name: string): string =>
    relinkText(parent, (id) => equivalents.get(id) ?? id) + nameKey(name);
  pairSystems(equivalents, incoming, held, isHeld);
  pair(equivalents, unheld(incoming.gradeLevels, isHeld), held.gradeLevels, (row) =>
    under(row.systemId, row.label),
  );
  pair(equivalents, unheld(incoming.gyms, isHeld), held.gyms, (row) =>
    under(row.systemId, row.name),
  );
  pair(equivalents, unheld(incoming.areas, isHeld), held.areas, (row) =>
    under(row.gymId, row.name),
  );
  pair(equivalents, unheld(incoming.savedViews, isHeld), held.savedViews, (row) =>
    under(JSON.stringify([row.gymId, row.filter, row.sort]), row.name),
  );
  return equivalents;
}

/** The held row with the optional fields that only its equivalent has, or nothing if there are none. */
function filledIn(entity: EntityName, held: Row, equivalent: Row): Row[] {
  const filled = { ...equivalent, stamps: null, ...withoutUnwritten(entity, held) };
  return isSameRow(entity, filled, held) ? [] : [stampEdit(entity, held, filled, 0)];
}

/**
 * Readies one logbook's rows to be added to another's. Systems and gyms of the same name and
 * levels, their levels and areas, and equal views are left out, and links lead to the held ones.
 */
export function withoutEquivalents(
  incoming: RowSet,
  held: Setup,
  isHeld: IsHeld,
): { rows: RowSet; equivalents: Equivalents } {
  const equivalents = findEquivalents(incoming, held, isHeld);
  if (equivalents.size === 0) return { rows: incoming, equivalents };
  const heldId = (id: string): string => equivalents.get(id) ?? id;
  const heldRows = byId<Row>(Object.values(held).flat());
  function ready(entity: EntityName, row: Row): Row[] {
    const equivalent = heldRows.get(equivalents.get(row.id) ?? '');
    return equivalent ? filledIn(entity, equivalent, row) : [relink(entity, row, heldId)];
  }
  const rows = entityNames.map((entity) => [
    entity,
    incoming[entity].flatMap((row) => ready(entity, row)),
  ]);
  return { rows: Object.fromEntries(rows) as RowSet, equivalents };
}
