import { distinct, sorted } from '@logbook/core/collections';
import type { GradeLevel } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { bestHighlight } from '@logbook/core/sessions/headline';
import { isNewGrade, levelComparer } from '@logbook/core/sessions/newGrade';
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

/** The few problems that `isNewGrade` needs, however many years of them there are. */
async function loadEvidence(
  db: Reader,
  levelIds: string[],
  before: number,
): Promise<ProblemHistory[]> {
  const { mergedIds } = await loadMerges(db, 'problems');
  const samples = await db.sql.execute(ONE_SENT_PER_LEVEL, [
    JSON.stringify(levelIds),
    JSON.stringify(mergedIds),
    before,
  ]);
  const sampleIds = samples.flatMap(({ id }) => (id as string | null) ?? []);
  return loadHistories(db, [...sampleIds, ...mergedIds]);
}

/** By session id, the level of a send that was harder than any before it. */
export async function loadMilestones(
  db: Reader,
  summaries: SessionSummary[],
): Promise<Map<string, GradeLevel>> {
  const compare = levelComparer(await db.cached('levels', (part) => part.live('gradeLevels')));
  const evidence = distinct(summaries.flatMap(({ goes }) => goes.map(({ history }) => history)));
  const milestones = new Map<string, GradeLevel>();
  // Oldest first, because what is read for one session rules out most of the later ones.
  for (const { session, startedAt, highlights } of sorted(
    summaries,
    (a, b) => a.startedAt - b.startedAt,
  )) {
    const level = bestHighlight(highlights)?.history.level;
    if (!level || level.unranked) continue;
    const comparison = compare(level);
    const verdict = (): string => isNewGrade(comparison, startedAt, evidence);
    // The level itself nearly always settles it. One that had no send yet must be read whole.
    for (const levelIds of [[level.id], Array.from(comparison.keys())]) {
      if (verdict() !== 'no') evidence.push(...(await loadEvidence(db, levelIds, startedAt)));
    }
    if (verdict() === 'yes') milestones.set(session.id, level);
  }
  return milestones;
}
