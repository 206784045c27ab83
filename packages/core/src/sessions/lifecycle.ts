import type { Session } from '../entities/entities';
import { MINUTE } from '../time';

/** After this long without an attempt, "End session" no longer counts the wait. */
const IDLE_LIMIT = 30 * MINUTE;

export function autoEndDeadline(lastAttemptAt: number, autoEndMinutes: number): number {
  return lastAttemptAt + autoEndMinutes * MINUTE;
}

/** Where a session ends when the climber wasn't there to end it. */
export function endAfterLastAttempt(lastAttemptAt: number): number {
  return lastAttemptAt + MINUTE;
}

/** Where a session ends when the climber taps "End session". */
export function manualEnd(lastAttemptAt: number, now: number): number {
  return now - lastAttemptAt > IDLE_LIMIT
    ? endAfterLastAttempt(lastAttemptAt)
    : Math.max(now, lastAttemptAt);
}

/** A session's start and end, stretched over attempts that were added or synced later. */
export function sessionSpan(
  session: Session,
  firstAttemptAt: number,
  lastAttemptAt: number,
): { startedAt: number; endedAt: number } {
  return {
    startedAt: Math.min(session.startedAt, firstAttemptAt),
    endedAt: Math.max(session.endedAt ?? 0, lastAttemptAt),
  };
}
