import { columnsOf } from '../entities/columns';
import { entities, entityNames, type EntityName, type Row } from '../entities/entities';
import type { RowSet } from '../entities/joinTwins';
import { beats, nextStamp } from '../entities/mergeOrder';
import { deletedItems, linkOf, type DeletedItem, type Standing } from './deletedItems';

/** The id that a backup's row has in the logbook, or would come back under. */
export interface Place {
  id: string;
  live: Row | null;
  tombstone: Row | null;
}

export interface RestorePlan {
  /** The rows to write, under the ids that they have in the logbook. */
  rows: RowSet;
  deleted: DeletedItem[];
}

/** The links that a row can't be shown without. */
const NEEDS = ['sessionId', 'problemId', 'gradeLevelId', 'gymId', 'systemId'];

/** Adds the missing rows that chosen ones need. A grading system needs its levels, too. */
function addNeeded(rows: RowSet, chosen: Set<string>, standing: Standing): void {
  const need = (id: string): unknown =>
    id !== '' && !chosen.has(id) && standing(id) !== 'live' && chosen.add(id);
  for (const entity of [...entityNames].reverse()) {
    const links = NEEDS.filter((link) => link in entities[entity].shape);
    for (const row of rows[entity]) {
      if (chosen.has(row.id)) for (const link of links) need(linkOf(row, link));
    }
  }
  for (const { id, systemId } of rows.gradeLevels) {
    if (chosen.has(systemId) && standing(systemId) === 'deleted') need(id);
  }
}

/** Decides what a restore writes: rows that are missing or older here, and deleted ones if picked. */
export function planRestore(
  backup: RowSet,
  places: ReadonlyMap<string, Place>,
  picked: ReadonlySet<string>,
): RestorePlan {
  const standing: Standing = (id) => {
    const place = places.get(id);
    return place?.live ? 'live' : place?.tombstone ? 'deleted' : 'unknown';
  };
  const deleted = deletedItems(backup, standing);
  const withheld = new Set(deleted.flatMap(({ rowIds }) => rowIds));
  const chosen = new Set(deleted.flatMap(({ id, rowIds }) => (picked.has(id) ? rowIds : [])));
  for (const entity of entityNames) {
    for (const row of backup[entity]) {
      const live = places.get(row.id)?.live;
      const isNewer = !!live && beats(row, live);
      // A session comes only with an attempt, so that none arrives empty.
      const isMissing =
        standing(row.id) === 'unknown' && !withheld.has(row.id) && entity !== 'sessions';
      if (isNewer || isMissing) chosen.add(row.id);
    }
  }
  addNeeded(backup, chosen, standing);

  // On a new phone there are none of either, and the rows are written as they are.
  const moved = new Map<string, Place>();
  const gone = new Set<string>();
  for (const [id, place] of places) {
    if (place.id !== id) moved.set(id, place);
    if (!place.live && !chosen.has(id)) gone.add(id);
  }
  const relink = (id: string): string => moved.get(id)?.id ?? id;
  function placed(entity: EntityName): Row[] {
    const links = columnsOf(entity).filter(({ kind }) => kind === 'id');
    const all: Row[] = backup[entity];
    const rows = all.filter(({ id }) => chosen.has(id));
    if (moved.size + gone.size === 0) return rows;
    return rows.map((row) => {
      const copy: Record<string, unknown> = { ...row };
      for (const { name } of links) {
        const target = linkOf(row, name);
        copy[name] = target === '' || gone.has(target) ? null : relink(target);
      }
      if ('filter' in row) copy.filter = row.filter.replace(/[\da-f-]{36}/g, relink);
      // The same on every device, so that a second restore undoes no edit made after the first.
      const { tombstone, live } = moved.get(row.id) ?? {};
      if (tombstone && !live) copy.updatedAt = nextStamp(row.updatedAt, tombstone);
      return copy as Row;
    });
  }
  const rows = Object.fromEntries(entityNames.map((entity) => [entity, placed(entity)])) as RowSet;
  return { rows, deleted };
}
