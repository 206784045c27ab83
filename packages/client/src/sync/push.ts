import { groupBy } from '@logbook/core/collections';
import { ServiceError } from '@logbook/core/protocol/errors';
import { PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import type { Cursor, PushedRow } from '@logbook/core/protocol/sync';
import type { Reader } from '../store/Reader';
import type { SyncState, Writer } from '../store/Writer';
import { cursorSlot, loadCursor } from './bookmarks';
import { rememberReasons, type RefusedRow } from './refusals';
import { meanwhile, type Round } from './round';
import { noteChanged } from './settle/unsettled';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

/** Several batches are read and marked at once. If the app dies first, they are only sent again. */
const ROWS_AT_ONCE = 5 * PUSH_MAX_ROWS;

/** What the server said to the batches sent so far. */
interface Receipt {
  cursor: Cursor;
  accepted: PushedRow[];
  refused: RefusedRow[];
}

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
    tx.change.visible = true;
  }
}

async function storeReceipt(tx: Writer, { cursor, accepted, refused }: Receipt): Promise<void> {
  await markUnchanged(tx, accepted, 'synced');
  await markUnchanged(tx, refused, 'refused');
  await rememberReasons(tx, refused);
  await noteChanged(tx, accepted);
  await tx.remember(cursorSlot, cursor);
}

async function sendBatch(round: Round, batch: PushedRow[], receipt: Receipt): Promise<void> {
  const { revision, tag } = receipt.cursor;
  const reply = await round.push(batch, tag);
  const { before, after } = reply.revisions;
  // If no other device pushed in between, there is no need to pull these rows back.
  receipt.cursor = { revision: before === revision ? after : revision, tag: reply.tag };
  const reasons = new Map(reply.refused.map(({ index, reason }) => [index, reason]));
  batch.forEach((pushed, index) => {
    const reason = reasons.get(index);
    if (reason === undefined) receipt.accepted.push(pushed);
    else receipt.refused.push({ ...pushed, reason });
  });
}

/** Sends one batch at a time. Meanwhile it marks the rows before these, and reads the next. */
async function drain(round: Round, which: Selection): Promise<void> {
  let rows = await round.read(loadPending, which);
  if (rows.length === 0) return;
  let cursor = await round.read(loadCursor);
  let marking: Promise<unknown> = Promise.resolve();
  while (rows.length > 0) {
    const next =
      rows.length === ROWS_AT_ONCE
        ? meanwhile(round.read(loadPending, { ...which, underWay: rows }))
        : [];
    const receipt: Receipt = { cursor, accepted: [], refused: [] };
    try {
      for (let start = 0; start < rows.length; start += PUSH_MAX_ROWS) {
        await sendBatch(round, rows.slice(start, start + PUSH_MAX_ROWS), receipt);
      }
    } catch (error) {
      await marking;
      if (receipt.accepted.length + receipt.refused.length > 0)
        await round.write(storeReceipt, receipt);
      throw error;
    }
    await marking;
    marking = meanwhile(round.write(storeReceipt, receipt));
    cursor = receipt.cursor;
    rows = await next;
    if (rows.length === 0) rows = await marking.then(() => round.read(loadPending, which));
  }
}

/** Pushes until no row is pending. */
export async function pushAll(round: Round): Promise<void> {
  try {
    await drain(round, {});
  } catch (error) {
    // Deletions go last, and a full account must still be able to delete.
    const full = error instanceof ServiceError && error.code === 'quota_exceeded';
    if (full) await drain(round, { onlyDeletions: true });
    throw error;
  }
}
