import type { EntityName, Row } from '@logbook/core/entities/entities';
import { keysTo } from '@logbook/core/entities/foreignKeys';
import { loadParts } from './merges';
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

/** An empty part of a joined session stays while the others need it, for their link or its note. */
async function removeEmptySessions(tx: Writer, ids: string[]): Promise<void> {
  const isEmpty = `id ${IN_LIST} AND NOT ${isInUse('sessions')}`;
  const loadEmptyIds = async (among: string[]): Promise<string[]> =>
    (await tx.fields('sessions', ['id'], isEmpty, [JSON.stringify(among)])).map(({ id }) => id);
  const emptied = await loadEmptyIds(ids);
  if (emptied.length === 0) return;
  const sessions = await loadParts(tx, 'sessions', emptied);
  const emptyIds = new Set(await loadEmptyIds(sessions.flat().map(({ id }) => id)));
  const unneeded = sessions.flatMap((parts) => {
    const empty = parts.filter(({ id }) => emptyIds.has(id));
    if (empty.length === parts.length) return empty;
    const linkedIds = parts.map(({ mergedInto }) => mergedInto);
    return empty.filter(({ id, note }) => note === null && !linkedIds.includes(id));
  });
  await tx.remove('sessions', unneeded);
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
  if (sessionIds.size > 0) await removeEmptySessions(tx, Array.from(sessionIds));
}
