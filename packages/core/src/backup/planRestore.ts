import { entityNames, type EntityName, type Row, type RowSet } from '../entities/entities';
import { keysFrom, parentId } from '../entities/foreignKeys';
import { nextStamp } from '../entities/stamps';
import { isSameRow, mergeRows } from '../reconcile/mergeRows';
import { relink } from '../reconcile/relink';
import { deletedItems, type DeletedItem, type Standing } from './deletedItems';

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

/** Adds the missing rows that chosen ones need. A grading system needs its levels, too. */
function addNeeded(rows: RowSet, chosen: Set<string>, standing: Standing): void {
  const need = (id: string | null): unknown =>
    id !== null && !chosen.has(id) && standing(id) !== 'live' && chosen.add(id);
  for (const entity of [...entityNames].reverse()) {
    const keys = keysFrom(entity, 'cascade', 'restrict');
    for (const row of rows[entity]) {
      if (chosen.has(row.id)) for (const key of keys) need(parentId(row, key));
    }
  }
  for (const { id, systemId } of rows.gradeLevels) {
    if (chosen.has(systemId) && standing(systemId) === 'deleted') need(id);
  }
}

/** Decides what a restore brings in: missing rows, those with later edits, and picked deleted ones. */
export function planRestore(
  backup: RowSet,
  places: ReadonlyMap<string, Place>,
  picked: ReadonlySet<string>,
): RestorePlan {
  const standing: Standing = (id) => {
    const place = places.get(id);
    return place?.live ? 'live' : place?.tombstone ? 'deleted' : 'unknown';
  };
  const presentId = (id: string): string => places.get(id)?.id ?? id;
  const deleted = deletedItems(backup, standing);
  const withheld = new Set(deleted.flatMap(({ rowIds }) => rowIds));
  const chosen = new Set(deleted.flatMap(({ id, rowIds }) => (picked.has(id) ? rowIds : [])));
  for (const entity of entityNames) {
    for (const row of backup[entity]) {
      const live = places.get(row.id)?.live;
      const isNewer =
        !!live && !isSameRow(entity, live, mergeRows(entity, live, relink(entity, row, presentId)));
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
  const placeOf = (id: string): string | null => (gone.has(id) ? null : presentId(id));
  function placed(entity: EntityName): Row[] {
    const all: Row[] = backup[entity];
    const rows = all.filter(({ id }) => chosen.has(id));
    if (moved.size + gone.size === 0) return rows;
    return rows.map((row) => {
      const copy = relink(entity, row, placeOf);
      const { tombstone, live } = moved.get(row.id) ?? {};
      if (!tombstone || live) return copy;
      // The same on every device, so that a second restore undoes no edit made after the first.
      return { ...copy, updatedAt: nextStamp(row.updatedAt, tombstone.updatedAt), stamps: null };
    });
  }
  const rows = Object.fromEntries(entityNames.map((entity) => [entity, placed(entity)])) as RowSet;
  return { rows, deleted };
}
