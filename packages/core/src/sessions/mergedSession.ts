import { distinct } from '../collections';
import type { Attempt, Session } from '../entities/entities';
import type { Merges, Parts } from '../entities/merges';
import { HOUR, localDay } from '../time';
import { hasRealTime, withTimeFlags } from './knownTimes';
import type { Span } from './lifecycle';

/** Sessions of different days can be joined across a break of up to this long. */
const LONGEST_BREAK = 6 * HOUR;

/** The notes of joined sessions, as one. */
export function combinedNote(parts: Session[]): string | null {
  const notes = distinct(parts.flatMap(({ note }) => note ?? []));
  return notes.length > 0 ? notes.join('\n') : null;
}

/** Like `combinedSession`, with the times of only those parts that still have attempts. */
export function combinedOver(stored: Parts<Session>, climbed: Session[]): Session {
  const [kept] = stored;
  if (stored.length === 1) return withTimeFlags(kept);
  const parts = climbed.map(withTimeFlags);
  const open = parts.some(({ state }) => state === 'open');
  const startKnown = parts.every((part) => part.startKnown);
  return {
    ...kept,
    startedAt: Math.min(...parts.map(({ startedAt }) => startedAt)),
    endedAt: open ? null : Math.max(...parts.map((part) => part.endedAt ?? part.startedAt)),
    state: open ? 'open' : 'ended',
    note: combinedNote(stored),
    startKnown,
    // The time between a real start and a made-up one means nothing.
    lengthKnown: parts.every((part) => part.lengthKnown && part.startKnown === startKnown),
  };
}

/** Joined sessions as they are shown: from the first start to the last end, open if any part is. */
export function combinedSession(stored: Parts<Session>): Session {
  return combinedOver(stored, stored);
}

type Placed = Span & { session: Session };

/** Whether two neighbouring sessions could have been one visit to a gym. */
export function canJoin(a: Placed, b: Placed): boolean {
  const gap = Math.max(a.startedAt - b.endedAt, b.startedAt - a.endedAt);
  const close = gap <= LONGEST_BREAK || localDay(a.startedAt) === localDay(b.startedAt);
  return close && a.session.gymId === b.session.gymId;
}

/**
 * An attempt as it is shown: under the id of the session that its own was joined to, and with a
 * `timeKnown` that can be relied on. The result is for reading, and must not be stored.
 */
export function shownAttempt(
  attempt: Attempt,
  merges: Merges,
  sessions: ReadonlyMap<string, Session>,
): Attempt {
  const sessionId = merges.keptId(attempt.sessionId);
  const timeKnown = hasRealTime(attempt, sessions.get(attempt.sessionId));
  const same = sessionId === attempt.sessionId && timeKnown === attempt.timeKnown;
  return same ? attempt : { ...attempt, sessionId, timeKnown };
}
