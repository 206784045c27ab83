import { compareLevels } from '@logbook/core/grades/order';
import { ValidationError } from '@logbook/core/validation';
import { mapLevels } from '../grading/mapLevels';
import type { LevelInUse } from '../grading/systems';
import { countProblemsByLevel } from '../problems/mergedProblems';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { ACTIVE_IN_GYM } from '../wall/problemsUp';

export async function loadIdsOnTheWall(db: Reader, gymId: string): Promise<string[]> {
  return (await db.fields('problems', ['id'], ACTIVE_IN_GYM, [gymId])).map(({ id }) => id);
}

/** The levels of a gym's active problems: a change of system asks what each one becomes. */
export async function loadLevelsOnTheWall(db: Reader, gymId: string): Promise<LevelInUse[]> {
  const counts = await countProblemsByLevel(db, ACTIVE_IN_GYM, [gymId]);
  const levels = await db.liveWith('gradeLevels', 'id', Array.from(counts.keys()));
  return levels
    .sort(compareLevels)
    .map((level) => ({ level, problemCount: counts.get(level.id) ?? 0 }));
}

/** Moves a gym's active problems to the levels of another system. Archived ones keep theirs. */
export async function regradeActiveProblems(
  tx: Writer,
  gymId: string,
  systemId: string,
  labelByOldLevel: Record<string, string>,
): Promise<void> {
  const onTheWall = await loadLevelsOnTheWall(tx, gymId);
  const inUse = onTheWall.filter(({ level }) => level.systemId !== systemId);
  const unanswered = inUse.find(({ level }) => labelByOldLevel[level.id] === undefined)?.level;
  if (unanswered) {
    throw ValidationError.of(
      `levelMapping.${unanswered.id}`,
      `Choose what ${unanswered.label} becomes`,
    );
  }
  const newLevels = (await tx.live('gradeLevels', 'systemId = ?', [systemId])).sort(compareLevels);
  const newLevelIds = await mapLevels(tx, { inUse, newLevels }, labelByOldLevel);
  await tx.update('problems', await tx.live('problems', ACTIVE_IN_GYM, [gymId]), (problem) => ({
    gradeLevelId: newLevelIds.get(problem.gradeLevelId) ?? problem.gradeLevelId,
  }));
}
