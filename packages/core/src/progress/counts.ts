import { compareAttempts } from '../attempts/order';
import { breakthrough, canBeFlashed, isSend } from '../attempts/sends';
import { sorted } from '../collections';
import type { Attempt, Problem } from '../entities/entities';

/** Everything that the charts need to know about some attempts. Counts add up, rates don't. */
export interface Counts {
  attempts: number;
  sends: number;
  flashes: number;
  /** Flashes are left out. */
  firstSends: number;
  /** First attempts on problems that could be flashed. */
  newProblems: number;
  ratedSends: number;
  /** The sum of the rated sends' quality. */
  stars: number;
}

export type CountsByLevel = Map<string, Counts>;

export interface CountedProblem {
  problem: Pick<Problem, 'gradeLevelId' | 'climbedBefore'>;
  /** Every attempt on it, in any order: a send is a first one only if none came before. */
  attempts: Pick<Attempt, 'id' | 'sessionId' | 'outcome' | 'quality' | 'at'>[];
}

export function sumCounts(parts: Iterable<Counts>): Counts {
  const sum = {
    attempts: 0,
    sends: 0,
    flashes: 0,
    firstSends: 0,
    newProblems: 0,
    ratedSends: 0,
    stars: 0,
  };
  for (const part of parts) {
    sum.attempts += part.attempts;
    sum.sends += part.sends;
    sum.flashes += part.flashes;
    sum.firstSends += part.firstSends;
    sum.newProblems += part.newProblems;
    sum.ratedSends += part.ratedSends;
    sum.stars += part.stars;
  }
  return sum;
}

export function repeats({ sends, flashes, firstSends }: Counts): number {
  return sends - flashes - firstSends;
}

/** What was climbed at each level, by session id. */
export function countBySession(problems: Iterable<CountedProblem>): Map<string, CountsByLevel> {
  const sessions = new Map<string, CountsByLevel>();

  function countsAt(sessionId: string, levelId: string): Counts {
    let levels = sessions.get(sessionId);
    if (!levels) sessions.set(sessionId, (levels = new Map<string, Counts>()));
    let counts = levels.get(levelId);
    if (!counts) levels.set(levelId, (counts = sumCounts([])));
    return counts;
  }

  for (const { problem, attempts } of problems) {
    const inOrder = sorted(attempts, compareAttempts);
    const first = breakthrough(problem, inOrder);
    for (const attempt of inOrder) {
      const counts = countsAt(attempt.sessionId, problem.gradeLevelId);
      counts.attempts += 1;
      if (attempt === inOrder[0] && canBeFlashed(problem)) counts.newProblems += 1;
      if (!isSend(attempt)) continue;
      counts.sends += 1;
      if (attempt === first?.attempt)
        counts[first.kind === 'flash' ? 'flashes' : 'firstSends'] += 1;
      if (attempt.quality === null) continue;
      counts.ratedSends += 1;
      counts.stars += attempt.quality;
    }
  }
  return sessions;
}
