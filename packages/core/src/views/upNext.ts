import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ProblemHistory } from '../problems/history';
import { daysAgo } from '../text/times';

const PROJECT_ATTEMPTS = 3;
const NEGLECTED_DAYS = 14;
const UNRATED = 6;

/** A send rated this or lower is worth another go. */
export const ROUGH_QUALITY = 3;

function neglectedSince({ problem, stats }: ProblemHistory): number {
  return stats.lastClimbedAt ?? problem.createdAt;
}

/** Unsent problems come before all sent ones, and an unrated send after all rated ones. */
function tier({ stats }: ProblemHistory): number {
  return stats.sent ? (stats.bestQuality ?? UNRATED) : 0;
}

/** Unsent first, longest neglected first. Then sent, roughest first. */
export function compareUpNext(a: ProblemHistory, b: ProblemHistory): number {
  return tier(a) - tier(b) || neglectedSince(a) - neglectedSince(b);
}

/** A few words on why a problem is in Up next. */
export function upNextReason({ problem, stats }: ProblemHistory, now: number): string {
  const { sent, flashed, bestQuality, attemptCount, lastClimbedAt } = stats;
  if (sent) {
    if (bestQuality !== null && bestQuality <= ROUGH_QUALITY) return 'Sent, could be smoother';
    return flashed ? 'Flashed, worth a repeat' : 'Sent, worth a repeat';
  }
  if (lastClimbedAt === null) {
    return problem.climbedBefore === 'tried' ? 'Tried before, not sent yet' : 'Not tried yet';
  }
  if (differenceInCalendarDays(now, lastClimbedAt) >= NEGLECTED_DAYS) {
    return `Last tried ${daysAgo(lastClimbedAt, now)}`;
  }
  return attemptCount >= PROJECT_ATTEMPTS ? 'Project' : 'Not sent yet';
}
