import type { ClimbedProblem } from '@logbook/core/progress/counts';
import { ignoreProgress, inChunks } from '@logbook/core/transfer/progress';
import { loadHistories } from '../problems/histories';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';

const CLIMBED_ROWS = `SELECT json_group_array(rowid) AS json FROM problems
  WHERE id IN (SELECT problemId FROM attempts WHERE sessionId ${IN_LIST})`;

// Grouped here, because handing over ten years of rows costs more than finding them. The outer JSON
// is joined as text, since `json_object` would parse each problem's tags and attempts again.
const PROBLEMS_WITH_ATTEMPTS = `
  SELECT format('[%s]', group_concat(format(
    '{"id":%s,"gradeLevelId":%s,"climbedBefore":%s,"areaId":%s,"tags":%s,"attempts":%s}',
    json_quote(id), json_quote(gradeLevelId), json_quote(climbedBefore), json_quote(areaId), tags, (
      SELECT json_group_array(
        json_object('sessionId', sessionId, 'outcome', outcome, 'quality', quality) ORDER BY at, id)
      FROM attempts WHERE deleted = 0 AND problemId = problems.id)))) AS json
  FROM problems WHERE deleted = 0 AND rowid ${IN_LIST}`;

/**
 * Visits each problem tried in these sessions, and every merged one, with all its attempts. They are
 * read in chunks, so that ten years neither fill the memory nor keep the screen from drawing.
 */
export async function forEachClimbedProblem(
  db: Reader,
  sessionIds: string[],
  visit: (problem: ClimbedProblem) => void,
): Promise<void> {
  const [rowIds, merges] = await Promise.all([
    db.json<number[]>(CLIMBED_ROWS, [JSON.stringify(sessionIds)]),
    loadMerges(db, 'problems'),
  ]);
  const merged = new Set(merges.mergedIds);
  await inChunks(rowIds, ignoreProgress, async (some) => {
    const problems = await db.json<ClimbedProblem[]>(PROBLEMS_WITH_ATTEMPTS, [
      JSON.stringify(some),
    ]);
    for (const problem of problems) if (!merged.has(problem.id)) visit(problem);
  });
  const keptIds = merges.mergedIds.filter((id) => merges.keptId(id) === id);
  await inChunks(keptIds, ignoreProgress, async (some) => {
    for (const { problem, attempts } of await loadHistories(db, some))
      visit({ ...problem, attempts });
  });
}
