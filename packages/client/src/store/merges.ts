import { distinct } from '@logbook/core/collections';
import type { Row } from '@logbook/core/entities/entities';
import { Merges, type Parts } from '@logbook/core/entities/merges';
import type { Reader } from './Reader';
import type { SqlValue } from './sql';

type Mergeable = 'problems' | 'sessions';

export function loadMerges(db: Reader, entity: Mergeable): Promise<Merges> {
  const isLinkedToLive = `mergedInto IS NOT NULL AND EXISTS (
    SELECT 1 FROM ${entity} AS kept WHERE kept.id = ${entity}.mergedInto AND kept.deleted = 0)`;
  return db.cached(
    `merged ${entity}`,
    async (part) => new Merges(await part.fields(entity, ['id', 'mergedInto'], isLinkedToLive, [])),
  );
}

/** The ids of these rows, and of all that count as one with any of them. */
export async function loadPartIds(
  db: Reader,
  entity: Mergeable,
  ids: readonly string[],
): Promise<{ partIds: string[]; merges: Merges }> {
  const merges = await loadMerges(db, entity);
  return { partIds: distinct(ids.flatMap((id) => merges.partIds(id))), merges };
}

/** For each of these rows, all that count as one with it. Deleted rows are left out. */
export async function loadParts<E extends Mergeable>(
  db: Reader,
  entity: E,
  ids: readonly string[],
): Promise<Parts<Row<E>>[]> {
  const { partIds, merges } = await loadPartIds(db, entity, ids);
  return merges.group(await db.liveWith(entity, 'id', partIds));
}

/** Like `loadParts`, for the kept rows that meet a condition. */
export async function loadPartsWhere<E extends Mergeable>(
  db: Reader,
  entity: E,
  condition: string,
  params: SqlValue[],
): Promise<Parts<Row<E>>[]> {
  const [rows, merges] = await Promise.all([
    db.live(entity, condition, params),
    loadMerges(db, entity),
  ]);
  const kept = rows.filter(({ id }) => merges.keptId(id) === id);
  const duplicateIds = kept.flatMap(({ id }) => merges.partIds(id).slice(1));
  return merges.group(kept.concat(await db.liveWith(entity, 'id', duplicateIds)));
}
