import type { EntityName, Row } from '@logbook/core/entities/entities';
import type { ProgressCallback } from '@logbook/core/transfer/progress';
import type { Reader } from '../store/Reader';

const ROWS_PER_PAGE = 1000;

/** Hands over every live row of an entity, a page at a time, in the order of their ids. */
export async function eachPage<E extends EntityName>(
  db: Reader,
  entity: E,
  onProgress: ProgressCallback,
  visit: (rows: Row<E>[]) => Promise<void> | void,
): Promise<void> {
  const total = await db.count(entity);
  let after = '';
  for (let seen = 0; seen < total; seen += ROWS_PER_PAGE) {
    await onProgress(seen / total);
    const page: Row<E>[] = await db.live(entity, 'id > ? ORDER BY id LIMIT ?', [
      after,
      ROWS_PER_PAGE,
    ]);
    after = page.at(-1)?.id ?? after;
    await visit(page);
  }
}

export async function loadAll<E extends EntityName>(
  db: Reader,
  entity: E,
  onProgress: ProgressCallback,
): Promise<Row<E>[]> {
  const all: Row<E>[] = [];
  await eachPage(db, entity, onProgress, (rows) => void all.push(...rows));
  return all;
}
