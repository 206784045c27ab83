import { compareLevels } from '@logbook/core/grades/order';
import { ValidationError } from '@logbook/core/validation';
import type { LevelInUse } from '../grading/systems';
import { countProblemsByLevel } from '../problems/mergedProblems';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const ON_THE_WALL = `gymId = ? AND status = 'active'`;

/** The levels of a gym's active problems: a change of system asks what each one becomes. */
export async function loadLevelsOnTheWall(db: Reader, gymId: string): Promise<LevelInUse[]> {
  const counts = await countProblemsByLevel(db, ON_THE_WALL, [gymId]);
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
  const targets = await tx.live('gradeLevels', 'systemId = ?', [systemId]);
  const newLevelIds = new Map<string, string>();
  const unanswered: Record<string, string> = {};
  for (const { level } of await loadLevelsOnTheWall(tx, gymId)) {
    if (level.systemId === systemId) continue;
    const target = targets.find(({ label }) => label === labelByOldLevel[level.id]);
    if (target) newLevelIds.set(level.id, target.id);
    else unanswered[`levelMapping.${level.id}`] = `Choose what ${level.label} becomes`;
  }
  const [firstUnanswered] = Object.values(unanswered);
  if (firstUnanswered) throw new ValidationError(firstUnanswered, unanswered);

  await tx.update('problems', await tx.live('problems', ON_THE_WALL, [gymId]), (problem) => ({
    gradeLevelId: newLevelIds.get(problem.gradeLevelId) ?? problem.gradeLevelId,
  }));
}
