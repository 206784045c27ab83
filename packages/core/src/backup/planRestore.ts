import { entityNames, type EntityName, type Row, type RowSet } from '../entities/entities';
import { keysFrom, parentId } from '../entities/foreignKeys';
import { nextStamp } from '../entities/stamps';
import { isSameRow, mergeRows } from '../reconcile/mergeRows';
import { relink } from '../reconcile/relink';
import { filterInChunks, flatMapInChunks } from '../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';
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
async function addNeeded(
  rows: RowSet,
  chosen: Set<string>,
  standing: Standing,
  pause: ProgressCallback,
): Promise<void> {
  const need = (id: string | null): unknown =>
    id !== null && !chosen.has(id) && standing(id) !== 'live' && chosen.add(id);
  for (const entity of [...entityNames].reverse()) {
    const keys = keysFrom(entity, 'cascade', 'restrict');
    await forEachInChunks<Row>(rows[entity], pause, (row) => {
      if (chosen.has(row.id)) for (const key of keys) need(parentId(row, key));
    });
  }
  for (const { id, systemId } of rows.gradeLevels) {
    if (chosen.has(systemId) && standing(systemId) === 'deleted') need(id);
  }
}

/** Decides what a restore brings in: missing rows, those with later edits, and picked deleted ones. */
export async function planRestore(
  backup: RowSet,
  places: ReadonlyMap<string, Place>,
  picked: ReadonlySet<string>,
  pause: ProgressCallback,
): Promise<RestorePlan> {
  const standing: Standing = (id) => {
    const place = places.get(id);
    return place?.live ? 'live' : place?.tombstone ? 'deleted' : 'unknown';
  };
  const presentId = (id: string): string => places.get(id)?.id ?? id;
  const deleted = await deletedItems(backup, standing, pause);
  const withheld = new Set(deleted.flatMap(({ rowIds }) => rowIds));
  const chosen = new Set(deleted.flatMap(({ id, rowIds }) => (picked.has(id) ? rowIds : [])));
  for (const entity of entityNames) {
    await forEachInChunks<Row>(backup[entity], pause, (row) => {
      const live = places.get(row.id)?.live;
      const isNewer =
        !!live && !isSameRow(entity, live, mergeRows(entity, live, relink(entity, row, presentId)));
      // A session comes only with an attempt, so that none arrives empty.
      const isMissing =
        standing(row.id) === 'unknown' && !withheld.has(row.id) && entity !== 'sessions';
      if (isNewer || isMissing) chosen.add(row.id);
    });
  }
  await addNeeded(backup, chosen, standing, pause);

  // On a new phone there are none of either, and the rows are written as they are.
  const moved = new Map<string, Place>();
  const gone = new Set<string>();
  await forEachInChunks(Array.from(places.keys()), pause, (id) => {
    const place = places.get(id);
    if (place && place.id !== id) moved.set(id, place);
    if (!place?.live && !chosen.has(id)) gone.add(id);
  });
  const placeOf = (id: string): string | null => (gone.has(id) ? null : presentId(id));
  async function placed(entity: EntityName): Promise<Row[]> {
    const rows = await filterInChunks<Row>(backup[entity], pause, ({ id }) => chosen.has(id));
    if (moved.size + gone.size === 0) return rows;
    return flatMapInChunks(rows, pause, (row) => {
      const copy = relink(entity, row, placeOf);
      const { tombstone, live } = moved.get(row.id) ?? {};
      if (!tombstone || live) return [copy];
      // The same on every device, so that a second restore undoes no edit made after the first.
      return [{ ...copy, updatedAt: nextStamp(row.updatedAt, tombstone.updatedAt), stamps: null }];
    });
  }
  const rows: Record<string, Row[]> = {};
  for (const entity of entityNames) rows[entity] = await placed(entity);
  return { rows: rows as RowSet, deleted };
}
