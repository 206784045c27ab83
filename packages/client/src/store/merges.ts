import { distinct } from '@logbook/core/collections';
import type { Row } from '@logbook/core/entities/entities';
import { Merges, type Parts } from '@logbook/core/entities/merges';
import type { Reader } from './Reader';
import type { SqlValue } from './sql';

type Mergeable = 'problems' | 'sessions';

export async function loadMerges(db: Reader, entity: Mergeable): Promise<Merges> {
  const isLinkedToLive = `mergedInto IS NOT NULL AND EXISTS (
    SELECT 1 FROM ${entity} AS kept WHERE kept.id = ${entity}.mergedInto AND kept.deleted = 0)`;
  return new Merges(await db.fields(entity, ['id', 'mergedInto'], isLinkedToLive, []));
}

/** For each of these rows, all that count as one with it. Deleted rows are left out. */
export async function loadParts<E extends Mergeable>(
  db: Reader,
  entity: E,
  ids: readonly string[],
): Promise<Parts<Row<E>>[]> {
  const merges = await loadMerges(db, entity);
  const partIds = distinct(ids.flatMap((id) => merges.partIds(id)));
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
