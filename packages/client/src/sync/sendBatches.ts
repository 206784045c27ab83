import { sorted } from '@logbook/core/collections';
import { PUSH_MAX_ROWS } from '@logbook/core/protocol/limits';
import type { Cursor, PushedRow, PushReply, SyncService } from '@logbook/core/protocol/sync';
import type { RefusedRow } from './refusals';

export const BATCHES_TOGETHER = 3;

/** What the server said to the batches sent so far. */
export interface Receipt {
  cursor: Cursor;
  accepted: PushedRow[];
  refused: RefusedRow[];
}

function note(receipt: Receipt, batch: PushedRow[], reply: PushReply): void {
  const { revision } = receipt.cursor;
  const { before, after } = reply.revisions;
  // If no other device pushed in between, there is no need to pull back what was stored as sent.
  receipt.cursor = { revision: before === revision ? after : revision, tag: reply.tag };
  const reasons = new Map(reply.refused.map(({ index, reason }) => [index, reason]));
  batch.forEach((pushed, index) => {
    const reason = reasons.get(index);
    if (reason === undefined) receipt.accepted.push(pushed);
    else receipt.refused.push({ ...pushed, reason });
  });
}

/** Batches may arrive in any order only if none holds a parent or a child of another's rows. */
function countAlike([first = [], ...others]: PushedRow[][]): number {
  const isAlike = ({ entity, row }: PushedRow): boolean =>
    entity === first[0]?.entity && row.deleted === first[0].row.deleted;
  const firstMixed = [first, ...others].findIndex((batch) => !batch.every(isAlike));
  return firstMixed === -1 ? others.length + 1 : Math.max(1, firstMixed);
}

/** Returns the batches that must be sent again, because their replies prove too little. */
async function sendTogether(
  service: SyncService,
  batches: PushedRow[][],
  receipt: Receipt,
  together: number,
): Promise<PushedRow[][]> {
  const replies: { batch: PushedRow[]; reply: PushReply }[] = [];
  async function sendInTurn(): Promise<void> {
    for (let batch = batches.shift(); batch; batch = batches.shift()) {
      replies.push({ batch, reply: await service.push(batch, receipt.cursor.tag) });
    }
  }
  const results = await Promise.allSettled(
    // After a failure, no more are sent.
    Array.from({ length: together }, () => sendInTurn().finally(() => batches.splice(0))),
  );
  const answered = sorted(replies, (a, b) => a.reply.revisions.before - b.reply.revisions.before);
  const unproven: PushedRow[][] = [];
  for (const [index, { batch, reply }] of answered.entries()) {
    // The device keeps one tag, which vouches only for the pushes that led up to it.
    if (index === 0 || reply.previousTag === receipt.cursor.tag) note(receipt, batch, reply);
    else unproven.push(batch);
  }
  for (const result of results) if (result.status === 'rejected') throw result.reason;
  return unproven;
}

/** Sends rows in batches, up to `together` at a time, and notes the replies even if one fails. */
export async function sendBatches(
  service: SyncService,
  rows: PushedRow[],
  receipt: Receipt,
  together: number,
): Promise<void> {
  const waiting = Array.from({ length: Math.ceil(rows.length / PUSH_MAX_ROWS) }, (_, index) =>
    rows.slice(index * PUSH_MAX_ROWS, (index + 1) * PUSH_MAX_ROWS),
  );
  while (waiting.length > 0) {
    const batches = waiting.splice(0, countAlike(waiting));
    waiting.unshift(...(await sendTogether(service, batches, receipt, together)));
  }
}
