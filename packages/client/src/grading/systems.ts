import { groupBy } from '@logbook/core/collections';
import type { GradeLevel, GradingSystem, Gym } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import { loadMerges } from '../problems/merges';
import type { Reader } from '../store/Reader';
import type { SqlValue } from '../store/sql';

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

/** How many of the problems that meet a condition each level has. Merged duplicates don't count. */
export async function countProblemsByLevel(
  db: Reader,
  condition: string,
  params: SqlValue[],
): Promise<Map<string, number>> {
  const duplicates = JSON.stringify(Array.from((await loadMerges(db)).keys()));
  const counts = await db.sql.execute(
    `SELECT gradeLevelId, count(*) AS count FROM problems
     WHERE deleted = 0 AND id NOT IN (SELECT value FROM json_each(?)) AND ${condition}
     GROUP BY gradeLevelId`,
    [duplicates, ...params],
  );
  return new Map(counts.map((row) => [row.gradeLevelId as string, Number(row.count)]));
}

/** The number of problems, archived ones included, on each level of a system that has any. */
export function loadLevelUse(db: Reader, systemId: string): Promise<Map<string, number>> {
  return countProblemsByLevel(
    db,
    'gradeLevelId IN (SELECT id FROM gradeLevels WHERE systemId = ? AND deleted = 0)',
    [systemId],
  );
}
