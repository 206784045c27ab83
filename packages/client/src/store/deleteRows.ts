import type { EntityName, Row } from '@logbook/core/entities/entities';
import { keysTo } from '@logbook/core/entities/foreignKeys';
import { isInUse } from './references';
import { IN_LIST } from './sql';
import type { Writer } from './Writer';

async function cascade(
  tx: Writer,
  entity: EntityName,
  rows: readonly Row[],
  sessionIds: Set<string>,
): Promise<void> {
  if (rows.length === 0) return;
  await tx.remove(entity, rows);
  for (const row of rows) if ('sessionId' in row) sessionIds.add(row.sessionId);
  const ids = JSON.stringify(rows.map(({ id }) => id));
  // The last entities first, so that a row which goes too keeps its links on its tombstone.
  for (const key of keysTo(entity, 'cascade', 'separate', 'setNull').reverse()) {
    const children = await tx.live(key.child, `${key.column} ${IN_LIST}`, [ids]);
    if (key.onDelete === 'setNull') await tx.update(key.child, children, { [key.column]: null });
    else await cascade(tx, key.child, children, sessionIds);
  }
}

/**
 * Deletes rows by the rules of their foreign keys, and the sessions that this leaves with no
 * attempt. The caller checks any `restrict` rule, since it words the reason.
 */
export async function deleteRows<E extends EntityName>(
  tx: Writer,
  entity: E,
  rows: readonly Row<E>[],
): Promise<void> {
  const sessionIds = new Set<string>();
  await cascade(tx, entity, rows, sessionIds);
  if (sessionIds.size === 0) return;
  const emptied = await tx.live('sessions', `id ${IN_LIST} AND NOT ${isInUse('sessions')}`, [
    JSON.stringify(Array.from(sessionIds)),
  ]);
  await tx.remove('sessions', emptied);
}
