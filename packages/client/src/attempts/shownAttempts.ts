import { byId, distinct } from '@logbook/core/collections';
import type { Attempt } from '@logbook/core/entities/entities';
import { isAtNoon } from '@logbook/core/sessions/knownTimes';
import { shownAttempt } from '@logbook/core/sessions/mergedSession';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';

/** The attempts on these problem rows, as `shownAttempt` gives them. Never store them. */
export async function loadShownAttempts(db: Reader, problemIds: string[]): Promise<Attempt[]> {
  if (problemIds.length === 0) return [];
  const [attempts, merges] = await Promise.all([
    db.liveWith('attempts', 'problemId', problemIds),
    loadMerges(db, 'sessions'),
  ]);
  // Only a time at noon can have been made up without saying so.
  const inDoubt = attempts.filter(({ at, timeKnown }) => timeKnown && isAtNoon(at));
  const sessionIds = distinct(inDoubt.map(({ sessionId }) => sessionId));
  const sessions = byId(await db.liveWith('sessions', 'id', sessionIds));
  return attempts.map((attempt) => shownAttempt(attempt, merges, sessions));
}
