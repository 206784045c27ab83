import { byId } from '@logbook/core/collections';
import { derivedId } from '@logbook/core/entities/derivedId';
import type { EntityName, Row } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';

/** Where a row is now, or where it would come back. */
export interface Successor<E extends EntityName> {
  id: string;
  /** The row at that id. Null if the id is unused. */
  live: Row<E> | null;
  /** The last deleted row on the way there. Null if the row was never deleted. */
  tombstone: Row<E> | null;
}

/** Follows each id through `derivedId`, past every tombstone, to an id that is live or unused. */
export async function loadSuccessors<E extends EntityName>(
  db: Reader,
  entity: E,
  ids: readonly string[],
): Promise<Map<string, Successor<E>>> {
  const successors = new Map<string, Successor<E>>(
    ids.map((id) => [id, { id, live: null, tombstone: null }]),
  );
  let following = Array.from(successors.values());
  while (following.length > 0) {
    const rows = byId<Row<E>>(
      await db.stored(entity, `id ${IN_LIST}`, [JSON.stringify(following.map(({ id }) => id))]),
    );
    const deleted: Successor<E>[] = [];
    for (const successor of following) {
      const row = rows.get(successor.id) ?? null;
      if (row?.deleted) {
        deleted.push(Object.assign(successor, { id: derivedId(row.id), tombstone: row }));
      } else {
        successor.live = row;
      }
    }
    following = deleted;
  }
  return successors;
}
