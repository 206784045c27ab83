import type { ProblemHistory } from '../problems/history';
import { dotted } from '../problems/naming';
import { DAY } from '../time';
import { isLikelyToGoSoon, setAt, type Turnover } from '../wall/presence';

const PROJECT_ATTEMPTS = 3;
const RECENT = 14 * DAY;
const UNRATED = 6;

/** A send rated this or lower is worth another go. */
export const ROUGH_QUALITY = 3;

export type Rank = [tier: number, withinTier: number, neglectedSince: number];

export function compareRanks(a: Rank, b: Rank): number {
  return a[0] - b[0] || a[1] - b[1] || a[2] - b[2];
}

/**
 * First come the unsent problems tried in the last two weeks, latest first; then the other unsent,
 * those likely to go soonest first; then the sent, roughest first.
 */
export function upNextRank({ problem, stats }: ProblemHistory, gym: Turnover, now: number): Rank {
  const { sent, bestQuality, lastClimbedAt } = stats;
  const neglectedSince = lastClimbedAt ?? problem.createdAt;
  if (sent) return [2, bestQuality ?? UNRATED, neglectedSince];
  // An attempt that a wrong clock put years ahead must not hold the top until then.
  if (lastClimbedAt !== null && Math.abs(now - lastClimbedAt) <= RECENT) {
    return [0, -lastClimbedAt, neglectedSince];
  }
  return [1, gym.stayUpWeeks === null ? 0 : setAt(problem), neglectedSince];
}

function unsentReason({ problem, stats }: ProblemHistory): string {
  if (stats.attemptCount >= PROJECT_ATTEMPTS) return 'Project';
  if (stats.attemptCount > 0) return 'Not sent yet';
  return problem.climbedBefore === 'tried' ? 'Tried before, not sent yet' : 'Not tried yet';
}

/** A few words on why a problem is in Up next. */
export function upNextReason(history: ProblemHistory, now: number, gym: Turnover): string {
  const { sent, flashed, bestQuality } = history.stats;
  if (!sent) {
    const soon = isLikelyToGoSoon(history.problem, gym, now);
    return dotted(unsentReason(history), soon && 'likely to go soon');
  }
  if (bestQuality !== null && bestQuality <= ROUGH_QUALITY) return 'Sent, could be smoother';
  return flashed ? 'Flashed, worth a repeat' : 'Sent, worth a repeat';
}
