import { distinct, sorted } from '@logbook/core/collections';
import type { ProblemHistory } from '@logbook/core/problems/history';
import type { Go } from '@logbook/core/sessions/summary';
import { localDay } from '@logbook/core/time';
import { loadHistories } from '../problems/histories';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';
import { loadEntry, type SessionEntry } from './summaries';

export interface AttemptInSession extends Go {
  entry: SessionEntry;
}

export async function loadAttempt(db: Reader, attemptId: string): Promise<AttemptInSession | null> {
  const attempt = await db.find('attempts', attemptId);
  const entry = attempt && (await loadEntry(db, attempt.sessionId));
  const go = entry?.goes.find((each) => each.attempt.id === attemptId);
  return entry && go ? { ...go, entry } : null;
}

/** The problems of a session, the last one climbed first. */
export function problemsClimbed(goes: Go[]): ProblemHistory[] {
  return distinct(goes.map(({ history }) => history).reverse());
}

/** A gym's problems of one level, archived ones too: first those set closest to an instant. */
export async function loadProblemsAround(
  db: Reader,
  { gymId, levelId, at, limit }: { gymId: string; levelId: string; at: number; limit: number },
): Promise<{ problems: ProblemHistory[]; more: boolean }> {
  const { duplicateIds } = await loadMerges(db, 'problems');
  const rows = await db.live(
    'problems',
    `gradeLevelId = ? AND gymId = ? AND id NOT ${IN_LIST}
     ORDER BY abs(julianday(setDate) - julianday(?)), id DESC LIMIT ?`,
    [levelId, gymId, JSON.stringify(duplicateIds), localDay(at), limit + 1],
  );
  const ids = rows.slice(0, limit).map(({ id }) => id);
  const problems = sorted(
    await loadHistories(db, ids),
    (a, b) => ids.indexOf(a.problem.id) - ids.indexOf(b.problem.id),
  );
  return { problems, more: rows.length > limit };
}
