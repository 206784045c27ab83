import { compareIds, sorted } from '../collections';
import type { WallPhoto } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import type { ProblemDraft } from '../problems/newProblem';
import { nameKey } from '../text/names';

/** The unarchived problems of one area, or of no area. */
export interface Wall {
  areaId: string | null;
  photo: WallPhoto | null;
  up: ProblemHistory[];
  /** The latest of those that are probably gone. */
  older: ProblemHistory[];
  /** How many are probably gone in all. */
  olderCount: number;
}

/** A new problem so far. Its grade may be yet to choose. */
export type WallDraft = Omit<ProblemDraft, 'gradeLevelId'> & { gradeLevelId?: string | null };

function lastUsed({ problem, stats }: ProblemHistory): number {
  return stats.lastClimbedAt ?? problem.createdAt;
}

/** Unsent before sent. Within each, this grade first, and then the most recently climbed. */
export function wallOrder(problems: ProblemHistory[], levelId: string | null): ProblemHistory[] {
  const tier = ({ stats, level }: ProblemHistory): number =>
    2 * Number(stats.sent) + Number(level.id !== levelId);
  return sorted(
    problems,
    (a, b) => tier(a) - tier(b) || lastUsed(b) - lastUsed(a) || compareIds(b.problem, a.problem),
  );
}

function matches({ problem }: ProblemHistory, draft: WallDraft): boolean {
  const { gradeLevelId, areaId = null, holdColor, position } = draft;
  if (problem.gradeLevelId !== gradeLevelId || problem.areaId !== areaId) return false;
  const sameHolds = [problem.holdColor, problem.secondHoldColor].some(
    (color) => color && holdColor && nameKey(color) === nameKey(holdColor),
  );
  return sameHolds || (problem.position !== null && problem.position === position);
}

/** The known problem that a new one may well be: same grade, area, and hold colour or position. */
export function matchingProblem(wall: Wall, draft: WallDraft): ProblemHistory | null {
  const best = (problems: ProblemHistory[]): ProblemHistory | undefined =>
    wallOrder(problems, null).find((history) => matches(history, draft));
  return best(wall.up) ?? best(wall.older) ?? null;
}

/** Two devices can each give an area a photo. The newest is the wall's. */
export function newestPhoto(photos: WallPhoto[]): WallPhoto | null {
  return sorted(photos, (a, b) => a.createdAt - b.createdAt || compareIds(a, b)).at(-1) ?? null;
}
