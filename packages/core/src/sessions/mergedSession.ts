import { distinct } from '../collections';
import type { Attempt, Session } from '../entities/entities';
import type { Merges, Parts } from '../entities/merges';
import { hasRealTime, withTimeFlags } from './knownTimes';

/** Joined sessions as they are shown: from the first start to the last end, open if any part is. */
export function combinedSession(stored: Parts<Session>): Session {
  const kept = withTimeFlags(stored[0]);
  if (stored.length === 1) return kept;
  const parts = stored.map(withTimeFlags);
  const open = parts.some(({ state }) => state === 'open');
  const startKnown = parts.every((part) => part.startKnown);
  const notes = distinct(parts.flatMap(({ note }) => note ?? []));
  return {
    ...kept,
    startedAt: Math.min(...parts.map(({ startedAt }) => startedAt)),
    endedAt: open ? null : Math.max(...parts.map((part) => part.endedAt ?? part.startedAt)),
    state: open ? 'open' : 'ended',
    note: notes.length > 0 ? notes.join('\n') : null,
    startKnown,
    lengthKnown: startKnown && parts.every((part) => part.lengthKnown),
  };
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
