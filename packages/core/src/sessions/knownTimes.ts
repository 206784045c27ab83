import type { Attempt, Session } from '../entities/entities';
import { MINUTE, SECOND } from '../time';

/** Whether an instant is in the first second after local noon, where a bare date is put. */
export function isAtNoon(instant: number): boolean {
  // Every time zone is a whole number of quarter hours from UTC, and a Date is slow to make.
  if (instant % (15 * MINUTE) >= SECOND) return false;
  const time = new Date(instant);
  return time.getHours() === 12 && time.getMinutes() === 0;
}

/**
 * Version 0.1.0 imported a bare date without marking its times as made up. Such a session has
 * attempts a millisecond apart from noon, and ends a minute after the last.
 */
function isUnmarkedBareDate({ startedAt, endedAt }: Session): boolean {
  const excess = (endedAt ?? startedAt) - startedAt - MINUTE;
  return excess >= 0 && excess < SECOND && isAtNoon(startedAt);
}

const claimsTimes = ({ startKnown, lengthKnown }: Session): boolean => startKnown && lengthKnown;

/** A stored session, with flags that can be relied on whichever version wrote it. */
export function withTimeFlags(session: Session): Session {
  return claimsTimes(session) && isUnmarkedBareDate(session)
    ? { ...session, startKnown: false, lengthKnown: false }
    : session;
}

/** Whether an attempt's time is real, given the stored row of its session. */
export function hasRealTime(attempt: Attempt, session: Session | undefined): boolean {
  const unmarked = session !== undefined && withTimeFlags(session) !== session;
  return attempt.timeKnown && !(unmarked && isAtNoon(attempt.at));
}
