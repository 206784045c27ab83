import { compareIds } from '../collections';
import type { GradeLevel } from '../entities/entities';

/** Easiest first and unranked last. Ranks compare only within one grading system. */
export function compareLevels(a: GradeLevel, b: GradeLevel): number {
  return Number(a.unranked) - Number(b.unranked) || a.rank - b.rank || compareIds(a, b);
}
