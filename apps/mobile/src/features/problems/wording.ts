import { swatchHex } from '@logbook/core/grades/swatches';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, holdsName } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { daysAgo } from '@logbook/core/text/times';

/** "4 attempts · 19 days ago". */
function effortLine({ problem, stats }: ProblemHistory, now: number): string {
  if (stats.lastClimbedAt !== null) {
    return dotted(plural(stats.attemptCount, 'attempt'), daysAgo(stats.lastClimbedAt, now));
  }
  return problem.climbedBefore === 'no' ? 'Not tried yet' : 'No attempts logged';
}

/** The line under a problem's name where it has to be told from its neighbours. */
export function fullDetail(history: ProblemHistory, now: number): string {
  const { holdColor, status } = history.problem;
  return dotted(
    status === 'archived' && 'Archived',
    holdsName(holdColor),
    effortLine(history, now),
  );
}

/** The hold colour in words, if a problem's chip draws it. A photo covers it. */
export function drawnHolds({ problem: { holdColor }, photoId }: ProblemHistory): string | null {
  return photoId || swatchHex(holdColor) === undefined ? null : holdsName(holdColor);
}

/** Like `fullDetail`, for the list, which leaves a hold colour to the chip if it can. */
export function shortDetail(history: ProblemHistory, now: number): string {
  const { holdColor, status } = history.problem;
  const undrawn = drawnHolds(history) === null && holdsName(holdColor);
  return dotted(status === 'archived' && 'Archived', undrawn, effortLine(history, now));
}
