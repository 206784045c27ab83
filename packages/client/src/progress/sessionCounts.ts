import { distinct, groupBy } from '@logbook/core/collections';
import { countBySession, type CountsByLevel } from '@logbook/core/progress/counts';
import { loadMerges, withDuplicates } from '../problems/merges';
import type { Reader } from '../store/Reader';

/** What was climbed in these sessions. It reads only the problems that they touched. */
export async function loadSessionCounts(
  db: Reader,
  sessionIds: string[],
): Promise<Map<string, CountsByLevel>> {
  const merges = await loadMerges(db);
  const survivorOf = ({ problemId }: { problemId: string }): string =>
    merges.get(problemId) ?? problemId;
  const touched = await db.fieldsWith('attempts', ['problemId'], 'sessionId', sessionIds);
  const ids = distinct(touched.map(survivorOf));
  const problems = await db.fieldsWith(
    'problems',
    ['id', 'gradeLevelId', 'climbedBefore'],
    'id',
    ids,
  );
  const attempts = await db.fieldsWith(
    'attempts',
    ['id', 'sessionId', 'problemId', 'outcome', 'quality', 'at'],
    'problemId',
    withDuplicates(ids, merges),
  );
  const byProblem = groupBy(attempts, survivorOf);
  return countBySession(
    problems.map((problem) => ({ problem, attempts: byProblem.get(problem.id) ?? [] })),
  );
}
