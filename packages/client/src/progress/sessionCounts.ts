import { groupBy } from '@logbook/core/collections';
import {
  countBySession,
  type CountedProblem,
  type CountsByLevel,
} from '@logbook/core/progress/counts';
import { loadMerges } from '../problems/merges';
import type { Reader } from '../store/Reader';

type Part = CountedProblem['problem'] & Pick<CountedProblem, 'attempts'> & { id: string };

// Grouped here, because handing over ten years of rows costs more than finding them.
const PROBLEMS_WITH_ATTEMPTS = `
  SELECT json_group_array(json_object(
    'id', id, 'gradeLevelId', gradeLevelId, 'climbedBefore', climbedBefore, 'attempts', (
      SELECT jsonb_group_array(jsonb_object(
        'id', id, 'sessionId', sessionId, 'outcome', outcome, 'quality', quality, 'at', at))
      FROM attempts WHERE deleted = 0 AND problemId = problems.id))) AS json
  FROM problems WHERE deleted = 0 AND id IN (
    SELECT problemId FROM attempts WHERE sessionId IN (SELECT value FROM json_each(?))
    UNION SELECT value FROM json_each(?))`;

/**
 * What was climbed in these sessions. It reads only the problems that they touched and those in
 * a merge, so what it gives for any other session is incomplete.
 */
export async function loadSessionCounts(
  db: Reader,
  sessionIds: string[],
): Promise<Map<string, CountsByLevel>> {
  const merges = await loadMerges(db);
  const parts = await db.json<Part[]>(PROBLEMS_WITH_ATTEMPTS, [
    JSON.stringify(sessionIds),
    JSON.stringify(Array.from(merges).flat()),
  ]);
  const duplicates = groupBy(
    parts.filter(({ id }) => merges.has(id)),
    ({ id }) => merges.get(id),
  );
  const survivors = parts.filter(({ id }) => !merges.has(id));
  return countBySession(
    survivors.map((problem) => {
      const merged = duplicates.get(problem.id)?.flatMap(({ attempts }) => attempts);
      return { problem, attempts: merged?.concat(problem.attempts) ?? problem.attempts };
    }),
  );
}
