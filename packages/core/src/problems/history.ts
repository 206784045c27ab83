import { bestRating, breakthrough, isSend } from '../attempts/sends';
import type { Area, Attempt, GradeLevel, Problem } from '../entities/entities';
import type { Pin } from '../wall/pins';

/** A problem with what is needed to name and draw it. */
export interface PlacedProblem {
  problem: Problem;
  level: GradeLevel;
  area: Area | null;
  photoId?: string | null;
  pin?: Pin | null;
}

export interface ProblemStats {
  attemptCount: number;
  sessionCount: number;
  sent: boolean;
  flashed: boolean;
  /** The best rated send or, until the problem is sent, the best rated fail. */
  bestQuality: number | null;
  lastClimbedAt: number | null;
}

/** A problem with every attempt on it in order, those on its merged duplicates included. */
export interface ProblemHistory extends PlacedProblem {
  attempts: Attempt[];
  stats: ProblemStats;
}

export function problemStats(problem: Problem, attempts: Attempt[]): ProblemStats {
  const sends = attempts.filter(isSend);
  const sent = sends.length > 0 || problem.climbedBefore === 'sent';
  return {
    attemptCount: attempts.length,
    sessionCount: new Set(attempts.map((attempt) => attempt.sessionId)).size,
    sent,
    flashed: breakthrough(problem, attempts)?.kind === 'flash',
    bestQuality: bestRating(sent ? sends : attempts),
    lastClimbedAt: attempts.at(-1)?.at ?? null,
  };
}
