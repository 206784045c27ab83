import { mostClimbed } from '@logbook/core/problems/mergedProblem';
import {
  countBySession,
  type CountedProblem,
  type CountsByLevel,
} from '@logbook/core/progress/counts';
import { loadMerges } from '../store/merges';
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
  const merges = await loadMerges(db, 'problems');
  const parts = await db.json<Part[]>(PROBLEMS_WITH_ATTEMPTS, [
    JSON.stringify(sessionIds),
    JSON.stringify(merges.mergedIds),
  ]);
  return countBySession(
    merges.group(parts).map((merged) => {
      const [kept] = merged;
      if (merged.length === 1) return { problem: kept, attempts: kept.attempts };
      const problem = { ...kept, climbedBefore: mostClimbed(merged) };
      return { problem, attempts: merged.flatMap(({ attempts }) => attempts) };
    }),
  );
}
