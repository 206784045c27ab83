import { groupBy } from '@logbook/core/collections';
import { hasCode } from '@logbook/core/protocol/errors';
import { PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import type { PushedRow } from '@logbook/core/protocol/sync';
import { markForRepair } from '../reconcile/repairScope';
import type { Reader } from '../store/Reader';
import type { SyncState, Writer } from '../store/Writer';
import { loadCursor, saveCursor } from './cursor';
import { rememberReasons } from './refusals';
import { markHandled, type Round } from './round';
import { BATCHES_TOGETHER, sendBatches, type Receipt } from './sendBatches';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

/** Several batches are read and marked at once. If the app dies first, they are only sent again. */
const ROWS_AT_ONCE = 3 * BATCHES_TOGETHER * PUSH_MAX_ROWS;

interface Selection {
  onlyDeletions?: boolean;
  /** Rows that are being sent. They are left out unless they have been edited since. */
  underWay?: PushedRow[];
}

// In this order, another device that pulls between two batches sees no child without its parent.
async function loadPending(
  db: Reader,
  { onlyDeletions, underWay = [] }: Selection,
): Promise<PushedRow[]> {
  const parentsFirst = await loadUnsyncedEntities(db);
  const live = onlyDeletions ? [] : parentsFirst.map((entity) => ({ entity, deleted: 0 }));
  const deletions = parentsFirst.map((entity) => ({ entity, deleted: 1 })).reverse();
  const pending: PushedRow[] = [];
  for (const { entity, deleted } of [...live, ...deletions]) {
    if (pending.length === ROWS_AT_ONCE) break;
    const sent = underWay.filter((pushed) => pushed.entity === entity);
    const rows = await db.stored(
      entity,
      `${UNSYNCED} AND syncState = 'pending' AND deleted = ?
       AND id || updatedAt NOT IN (SELECT value FROM json_each(?)) LIMIT ?`,
      [
        deleted,
        JSON.stringify(sent.map(({ row }) => row.id + row.updatedAt)),
        ROWS_AT_ONCE - pending.length,
      ],
    );
    for (const row of rows) pending.push({ entity, row } as PushedRow);
  }
  return pending;
}

/** Every edit raises `updatedAt`, so a row that was edited since it was sent stays pending. */
async function markUnchanged(tx: Writer, sent: PushedRow[], state: SyncState): Promise<void> {
  for (const [entity, rows] of groupBy(sent, ({ entity }) => entity)) {
    await tx.sql.execute(
      `UPDATE ${entity} SET syncState = ?
       WHERE (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [state, JSON.stringify(rows.map(({ row }) => [row.id, row.updatedAt]))],
    );
  }
}

async function storeReceipt(tx: Writer, { cursor, accepted, refused }: Receipt): Promise<void> {
  await markUnchanged(tx, accepted, 'synced');
  await markUnchanged(tx, refused, 'refused');
  await rememberReasons(tx, refused);
  for (const [entity, pushed] of groupBy(accepted, (one) => one.entity)) {
    await markForRepair(
      tx,
      entity,
      pushed.map(({ row }) => row),
    );
  }
  await saveCursor(tx, cursor);
}

/** While some rows are being sent, it marks the ones before and reads the next. */
async function drain(round: Round, which: Selection, together: number): Promise<void> {
  let rows = await round.read(loadPending, which);
  if (rows.length === 0) return;
  let cursor = await round.read(loadCursor);
  let marking: Promise<unknown> = Promise.resolve();
  while (rows.length > 0) {
    const next =
      rows.length === ROWS_AT_ONCE
        ? markHandled(round.read(loadPending, { ...which, underWay: rows }))
        : [];
    const receipt: Receipt = { cursor, accepted: [], refused: [] };
    try {
      await sendBatches(round, rows, receipt, together);
    } catch (error) {
      await marking;
      if (receipt.accepted.length + receipt.refused.length > 0)
        await round.write(storeReceipt, receipt);
      throw error;
    }
    await marking;
    marking = markHandled(round.write(storeReceipt, receipt));
    cursor = receipt.cursor;
    rows = await next;
    if (rows.length === 0) rows = await marking.then(() => round.read(loadPending, which));
  }
}

/** Pushes until no row is pending. */
export async function pushAll(round: Round, { weakSignal = false }): Promise<void> {
  const together = weakSignal ? 1 : BATCHES_TOGETHER;
  try {
    await drain(round, {}, together);
  } catch (error) {
    // Deletions go last, and a full account must still be able to delete.
    if (hasCode(error, 'quota_exceeded')) await drain(round, { onlyDeletions: true }, together);
    throw error;
  }
}
