import { CLOCK_STEP_MAX } from '@logbook/core/sessions/lifecycle';
import { lastLoggedSlot } from '../sessions/ownSession';
import type { Reader } from '../store/Reader';

// Only surviving attempts count, so deleting those logged on a wrong clock frees the time again.
async function latestAttemptUpTo(db: Reader, limit: number): Promise<number> {
  const [row] = await db.sql.execute(
    `SELECT max(at) AS latest FROM attempts WHERE deleted = 0 AND at <= ? AND sessionId = (
       SELECT id FROM sessions WHERE deleted = 0 AND startedAt <= ? ORDER BY startedAt DESC LIMIT 1)`,
    [limit, limit],
  );
  return Number(row?.latest ?? 0);
}

/** Now or, after a small step back of the clock, just after the attempt that was logged last here. */
export async function loadAttemptTime(db: Reader): Promise<number> {
  const lastLoggedAt = (await db.recall(lastLoggedSlot)) ?? 0;
  const stepBack = lastLoggedAt - db.now;
  if (stepBack < 0 || stepBack > CLOCK_STEP_MAX) return db.now;
  return Math.max(db.now, (await latestAttemptUpTo(db, lastLoggedAt)) + 1);
}
