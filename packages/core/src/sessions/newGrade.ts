import { isSend } from '../attempts/sends';
import { groupBy, sorted } from '../collections';
import type { GradeLevel } from '../entities/entities';
import { equivalentsOf } from '../grades/equivalents';
import { compareLevels } from '../grades/order';
import type { ProblemHistory } from '../problems/history';
import { nameKey } from '../text/names';

/** By id, how each level that can be compared with a given one stands to it. */
export type Comparison = ReadonlyMap<string, 'easier' | 'asHard'>;

/** Compares levels by rank in one system, and across systems by equivalent or else by name. */
export function levelComparer(levels: GradeLevel[]): (level: GradeLevel) => Comparison {
  const difficulties = new Map<string, number | undefined>();
  for (const system of groupBy(
    sorted(levels, compareLevels),
    ({ systemId }) => systemId,
  ).values()) {
    const equivalents = equivalentsOf(system);
    system.forEach(({ id }, index) => difficulties.set(id, equivalents[index]?.difficulty));
  }
  const harderBy = (other: GradeLevel, level: GradeLevel): number | null => {
    if (other.unranked || level.unranked) return null;
    if (other.systemId === level.systemId) return other.rank - level.rank;
    const [theirs, ours] = [difficulties.get(other.id), difficulties.get(level.id)];
    if (theirs !== undefined && ours !== undefined) return theirs - ours;
    return nameKey(other.label) === nameKey(level.label) ? 0 : null;
  };
  return (level) =>
    new Map(
      levels.flatMap((other) => {
        const difference = harderBy(other, level);
        return difference === null ? [] : [[other.id, difference < 0 ? 'easier' : 'asHard']];
      }),
    );
}

/**
 * Whether a send in a session that began at `startedAt` is the climber's first of its grade.
 * Earlier sends must be easier. With none the answer is unknown: a first day proves nothing.
 */
export function isNewGrade(
  comparison: Comparison,
  startedAt: number,
  evidence: ProblemHistory[],
): 'yes' | 'no' | 'unknown' {
  const sentBefore = evidence.filter(
    ({ problem, level, attempts }) =>
      comparison.has(level.id) &&
      (problem.climbedBefore === 'sent' || attempts.some((go) => isSend(go) && go.at < startedAt)),
  );
  if (sentBefore.length === 0) return 'unknown';
  return sentBefore.every(({ level }) => comparison.get(level.id) === 'easier') ? 'yes' : 'no';
}
