import { sorted } from '../collections';
import type { Problem } from '../entities/entities';
import { nameKey } from '../text/names';
import type { PlacedProblem } from './history';

/** 1 if both have the value and it is the same, -1 if it differs, 0 if either left it blank. */
function agreement(a: string | null, b: string | null): number {
  if (a === null || b === null) return 0;
  return nameKey(a) === nameKey(b) ? 1 : -1;
}

function likeness(a: Problem, b: Problem): number {
  return (
    4 * agreement(a.gradeLevelId, b.gradeLevelId) +
    2 * agreement(a.areaId, b.areaId) +
    2 * agreement(a.holdColor, b.holdColor) +
    2 * agreement(a.position, b.position) +
    agreement(a.label, b.label)
  );
}

/** The other problems, those most likely to be the same climb first, then the newest. */
export function likeliestDuplicates<T extends PlacedProblem>(of: Problem, others: T[]): T[] {
  const scored = others
    .filter(({ problem }) => problem.id !== of.id)
    .map((other) => ({ other, score: likeness(of, other.problem) }));
  return sorted(
    scored,
    (a, b) => b.score - a.score || b.other.problem.createdAt - a.other.problem.createdAt,
  ).map(({ other }) => other);
}
