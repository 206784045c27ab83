import { breakthrough, canBeFlashed, isSend } from '../attempts/sends';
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
  /** The new problems that were sent within their first session, flashes included. */
  newProblemsSent: number;
  ratedSends: number;
  /** The sum of the rated sends' quality. */
  stars: number;
}

export type CountsByLevel = Map<string, Counts>;

export interface ClimbedProblem extends Pick<
  Problem,
  'id' | 'gradeLevelId' | 'climbedBefore' | 'areaId' | 'tags'
> {
  /** Every attempt on it, in order: a send is a first one only if none came before. */
  attempts: Pick<Attempt, 'sessionId' | 'outcome' | 'quality'>[];
}

/** How the first session on a new problem went. */
export interface NewProblemResult extends Pick<Problem, 'gradeLevelId' | 'areaId' | 'tags'> {
  flashed: boolean;
  sent: boolean;
}

export interface SessionCounts {
  byLevel: CountsByLevel;
  newProblemResults: NewProblemResult[];
}

function noCounts(): Counts {
  return {
    attempts: 0,
    sends: 0,
    flashes: 0,
    firstSends: 0,
    newProblems: 0,
    newProblemsSent: 0,
    ratedSends: 0,
    stars: 0,
  };
}

export function addCounts(sum: Counts, part: Counts): Counts {
  sum.attempts += part.attempts;
  sum.sends += part.sends;
  sum.flashes += part.flashes;
  sum.firstSends += part.firstSends;
  sum.newProblems += part.newProblems;
  sum.newProblemsSent += part.newProblemsSent;
  sum.ratedSends += part.ratedSends;
  sum.stars += part.stars;
  return sum;
}

export function sumCounts(parts: Counts[]): Counts {
  return parts.reduce(addCounts, noCounts());
}

export function repeats({ sends, flashes, firstSends }: Counts): number {
  return sends - flashes - firstSends;
}

/** Adds a problem's attempts to their sessions' counts. Those of other sessions are skipped. */
export function countProblem(
  problem: ClimbedProblem,
  bySession: ReadonlyMap<string, SessionCounts>,
): void {
  const { gradeLevelId, areaId, tags, attempts } = problem;
  const first = breakthrough(problem, attempts);
  for (const attempt of attempts) {
    const session = bySession.get(attempt.sessionId);
    if (!session) continue;
    let counts = session.byLevel.get(gradeLevelId);
    if (!counts) session.byLevel.set(gradeLevelId, (counts = noCounts()));
    counts.attempts += 1;
    if (attempt === attempts[0] && canBeFlashed(problem)) {
      // Joined sessions have different ids, and share their counts.
      const sent = first !== null && bySession.get(first.attempt.sessionId) === session;
      counts.newProblems += 1;
      if (sent) counts.newProblemsSent += 1;
      session.newProblemResults.push({
        gradeLevelId,
        areaId,
        tags,
        flashed: first?.kind === 'flash',
        sent,
      });
    }
    if (!isSend(attempt)) continue;
    counts.sends += 1;
    if (attempt === first?.attempt) counts[first.kind === 'flash' ? 'flashes' : 'firstSends'] += 1;
    if (attempt.quality === null) continue;
    counts.ratedSends += 1;
    counts.stars += attempt.quality;
  }
}
