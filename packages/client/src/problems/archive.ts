import { byId, distinct, groupBy } from '@logbook/core/collections';
import type { GradeLevel, Problem } from '@logbook/core/entities/entities';
import { closestLevel } from '@logbook/core/grades/closestLevel';
import { compareLevels } from '@logbook/core/grades/order';
import { Refusal } from '@logbook/core/refusal';
import { loadGymLayout } from '../gyms/currentGym';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadSurvivors } from './merges';

/** Takes problems off the wall. Returns the ids of those that were on it, for Undo. */
export async function archiveProblems(tx: Writer, ids: string[]): Promise<string[]> {
  const active = (await loadSurvivors(tx, ids)).filter(({ status }) => status === 'active');
  await tx.update('problems', active, { status: 'archived' });
  return active.map(({ id }) => id);
}

/** For each level of these problems that the gym no longer uses, the closest one that it does. */
async function replacementLevels(
  db: Reader,
  gymId: string,
  problems: Problem[],
): Promise<Map<string, GradeLevel>> {
  const levels = (await loadGymLayout(db, gymId))?.levels ?? [];
  const current = byId(levels);
  const formerIds = distinct(problems.map(({ gradeLevelId }) => gradeLevelId)).filter(
    (levelId) => !current.has(levelId),
  );
  if (formerIds.length === 0) return new Map();
  const stored = (await db.stored('gradeLevels')).sort(compareLevels);
  const replacements = new Map<string, GradeLevel>();
  for (const level of stored.filter(({ id }) => formerIds.includes(id))) {
    const system = stored.filter(
      ({ systemId, deleted }) => systemId === level.systemId && !deleted,
    );
    const closest = closestLevel(level, system, levels);
    if (!closest) throw new Refusal('Give this gym a grading system first.');
    replacements.set(level.id, closest);
  }
  return replacements;
}

export interface Restored {
  ids: string[];
  /** How many had a level of the gym's former system, and now have one of its current system. */
  regraded: number;
}

/** Puts archived problems back on the wall. */
export async function restoreProblems(tx: Writer, ids: string[]): Promise<Restored> {
  const archived = (await loadSurvivors(tx, ids)).filter(({ status }) => status === 'archived');
  let regraded = 0;
  for (const [gymId, problems] of groupBy(archived, (problem) => problem.gymId)) {
    const replacements = await replacementLevels(tx, gymId, problems);
    regraded += problems.filter(({ gradeLevelId }) => replacements.has(gradeLevelId)).length;
    await tx.update('problems', problems, ({ gradeLevelId }) => ({
      status: 'active' as const,
      gradeLevelId: replacements.get(gradeLevelId)?.id ?? gradeLevelId,
    }));
  }
  return { ids: archived.map(({ id }) => id), regraded };
}
