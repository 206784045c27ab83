import { swatchHex } from '@logbook/core/grades/swatches';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { appearance, dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { daysAgo } from '@logbook/core/text/times';
import { hasPicture } from '@/shared/wall/ProblemPicture';

/** "4 attempts · 19 days ago". */
function effortLine({ problem, stats }: ProblemHistory, now: number): string {
  if (stats.lastClimbedAt !== null) {
    return dotted(plural(stats.attemptCount, 'attempt'), daysAgo(stats.lastClimbedAt, now));
  }
  return problem.climbedBefore === 'no' ? 'Not tried yet' : 'No attempts logged';
}

/** The line under a problem's name where it has to be told from its neighbours. */
export function fullDetail(history: ProblemHistory, now: number): string {
  const { problem } = history;
  return dotted(
    problem.status === 'archived' && 'Archived',
    appearance(problem),
    effortLine(history, now),
  );
}

/** The hold colours in words, if a problem's chip draws them. A picture covers them. */
export function drawnHolds(history: ProblemHistory): string | null {
  const { holdColor, secondHoldColor } = history.problem;
  const drawn = !hasPicture(history) && swatchHex(holdColor) !== undefined;
  return drawn ? appearance({ holdColor, secondHoldColor }) : null;
}

/** Like `fullDetail`, for the list, which leaves hold colours to the chip if it can. */
export function shortDetail(history: ProblemHistory, now: number): string {
  if (drawnHolds(history) === null) return fullDetail(history, now);
  const problem = { ...history.problem, holdColor: null, secondHoldColor: null };
  return fullDetail({ ...history, problem }, now);
}
