import { byId } from '@logbook/core/collections';
import type { GradeLevel } from '@logbook/core/entities/entities';
import { comparableLevels, isNewGrade } from '@logbook/core/sessions/newGrade';
import type { SessionSummary } from '@logbook/core/sessions/summary';
import { loadHistories } from '../problems/histories';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';

// One sent problem for each level is evidence enough, and a level's oldest come first in the index.
const ONE_SENT_PER_LEVEL = `
  SELECT (
    SELECT problems.id FROM problems
    WHERE deleted = 0 AND gradeLevelId = level.value
      AND problems.id NOT IN (SELECT value FROM json_each(?2))
      AND (climbedBefore = 'sent' OR EXISTS (
        SELECT 1 FROM attempts WHERE problemId = problems.id AND attempts.deleted = 0
          AND outcome = 'send' AND at < ?3))
    LIMIT 1) AS id
  FROM json_each(?1) AS level`;

/** Applies `isNewGrade` to a few problems, so that it costs the same with years of them. */
export async function loadIsNewGrade(
  db: Reader,
  level: GradeLevel,
  summary: SessionSummary,
): Promise<boolean> {
  const levels = byId(comparableLevels(level, await db.live('gradeLevels')));
  const { mergedIds } = await loadMerges(db, 'problems');
  const samples = await db.sql.execute(ONE_SENT_PER_LEVEL, [
    JSON.stringify(Array.from(levels.keys())),
    JSON.stringify(mergedIds),
    summary.startedAt,
  ]);
  const sampleIds = samples.flatMap(({ id }) => (id as string | null) ?? []);
  const histories = await loadHistories(db, [...sampleIds, ...mergedIds]);
  const comparable = histories.filter((history) => levels.has(history.level.id));
  return isNewGrade(level, summary, comparable);
}
