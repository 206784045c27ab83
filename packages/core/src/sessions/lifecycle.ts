import type { Session } from '../entities/entities';
import { HOUR, MINUTE } from '../time';

/** After this long without an attempt, "End session" no longer counts the wait. */
const IDLE_LIMIT = 30 * MINUTE;

/** A time up to this far ahead comes of a small step of a clock. A later one comes of a wrong clock. */
export const CLOCK_STEP_MAX = 2 * HOUR + MINUTE;

export interface Span {
  startedAt: number;
  endedAt: number;
}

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

/**
 * A session's start and end, stretched over attempts that were added or synced later. One that is
 * stored as open has the end that it would get by timing out.
 */
export function sessionSpan(session: Session, firstAttemptAt: number, lastAttemptAt: number): Span {
  return {
    startedAt: Math.min(session.startedAt, firstAttemptAt),
    endedAt: Math.max(session.endedAt ?? endAfterLastAttempt(lastAttemptAt), lastAttemptAt),
  };
}
