import { byId, groupBy } from '@logbook/core/collections';
import type { GradeLevel, Problem } from '@logbook/core/entities/entities';
import { compareLevels } from '@logbook/core/grades/order';
import type { LevelInUse } from '../grading/systems';
import { loadGymLayout } from '../gyms/currentGym';
import type { Reader } from '../store/Reader';
import { loadProblems } from './mergedProblems';

/** Archived problems keep their levels when their gym changes its grading system. */
export interface FormerLevels {
  /** The problems' levels that the gym no longer uses. */
  inUse: LevelInUse[];
  /** The live levels of every system, in order. */
  oldLevels: GradeLevel[];
  newLevels: GradeLevel[];
}

/** For problems of one gym. Null if each of them has one of its current levels. */
export async function formerLevelsOf(
  db: Reader,
  problems: Problem[],
): Promise<FormerLevels | null> {
  const newLevels = (await loadGymLayout(db, problems[0]?.gymId ?? ''))?.levels ?? [];
  const current = byId(newLevels);
  const stranded = groupBy(
    problems.filter(({ gradeLevelId }) => !current.has(gradeLevelId)),
    ({ gradeLevelId }) => gradeLevelId,
  );
  if (stranded.size === 0) return null;
  const stored = (await db.stored('gradeLevels')).sort(compareLevels);
  return {
    inUse: stored
      .map((level) => ({ level, problemCount: stranded.get(level.id)?.length ?? 0 }))
      .filter(({ problemCount }) => problemCount > 0),
    oldLevels: stored.filter(({ deleted }) => !deleted),
    newLevels,
  };
}

/** What to ask before these problems of one gym are unarchived. */
export async function loadFormerLevels(db: Reader, ids: string[]): Promise<FormerLevels | null> {
  return formerLevelsOf(db, await loadProblems(db, ids));
}
