import { groupBy } from '@logbook/core/collections';
import type { GradeLevel, GradingSystem, Gym } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import { countProblemsByLevel } from '../problems/mergedProblems';
import type { Reader } from '../store/Reader';

export interface SystemLayout {
  system: GradingSystem;
  /** Easiest first, unranked last. */
  levels: GradeLevel[];
  /** The gyms that use it, archived ones included. */
  gyms: Gym[];
}

export interface LevelInUse {
  level: GradeLevel;
  problemCount: number;
}

/** Every grading system, oldest first. */
export async function loadGradingSystems(db: Reader): Promise<SystemLayout[]> {
  const systems = await db.live('gradingSystems', 'true ORDER BY createdAt, id');
  const levels = groupBy(await db.live('gradeLevels'), ({ systemId }) => systemId);
  const gyms = groupBy(
    await db.live('gyms', 'true ORDER BY createdAt, id'),
    ({ systemId }) => systemId,
  );
  return systems.map((system) => ({
    system,
    levels: levels.get(system.id)?.sort(compareLevels) ?? [],
    gyms: gyms.get(system.id) ?? [],
  }));
}

/** The number of problems, archived ones included, on each level of a system that has any. */
export function loadLevelUse(db: Reader, systemId: string): Promise<Map<string, number>> {
  return countProblemsByLevel(
    db,
    'gradeLevelId IN (SELECT id FROM gradeLevels WHERE systemId = ? AND deleted = 0)',
    [systemId],
  );
}
