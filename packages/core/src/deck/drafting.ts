import type { ProblemHistory } from '../problems/history';

function lastUsed({ problem, stats }: ProblemHistory): number {
  return Math.max(problem.createdAt, stats.lastClimbedAt ?? 0);
}

/** A grade's active problems: those in the area first, then the most recently climbed. */
export function knownProblems(
  problems: ProblemHistory[],
  levelId: string,
  areaId: string | null,
): ProblemHistory[] {
  const inArea = ({ area }: ProblemHistory): number => Number((area?.id ?? null) === areaId);
  return problems
    .filter(({ problem }) => problem.gradeLevelId === levelId && problem.status === 'active')
    .sort((a, b) => inArea(b) - inArea(a) || lastUsed(b) - lastUsed(a));
}
