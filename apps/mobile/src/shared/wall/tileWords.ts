import { breakthrough } from '@logbook/core/attempts/sends';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, fullName, positionNames } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { daysAgo } from '@logbook/core/text/times';
import type { Point } from '@logbook/core/wall/pins';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatWeekday } from '@/ui/dates';

/** "Level 4 · Purple". Its area is left out unless tiles of several are shown together. */
export function tileTitle({ problem, level, area }: ProblemHistory, withArea = false): string {
  const { label, holdColor, secondHoldColor, position } = problem;
  const colors = [holdColor, secondHoldColor].filter(Boolean).join('/');
  const side = position && positionNames[position];
  return dotted(level.label, withArea && area?.name, label, colors, side);
}

function result({ problem, attempts, stats }: ProblemHistory): string {
  if (stats.flashed) return 'Flashed';
  if (!stats.sent)
    return attempts.length > 0 ? plural(attempts.length, 'go', 'goes') : 'No goes yet';
  const firstSend = breakthrough(problem, attempts);
  return firstSend ? `Sent in ${firstSend.attemptsTaken}` : 'Sent';
}

function shortAge(instant: number, now: number): string {
  const days = differenceInCalendarDays(now, instant);
  if (days <= 0) return 'today';
  if (days < 7) return formatWeekday(instant);
  if (days < 14) return `${days} days`;
  return days < 100 ? `${Math.floor(days / 7)} weeks` : `${Math.floor(days / 30.44)} months`;
}

/** "4 goes · Tue", "Flashed · 3 weeks". */
export function tileDetail(history: ProblemHistory, now: number): string {
  const { lastClimbedAt } = history.stats;
  return dotted(result(history), lastClimbedAt !== null && shortAge(lastClimbedAt, now));
}

/** A tile's accessible name: the problem's full name, and then its printed words for voice control. */
export function tileName(history: ProblemHistory, title: string, detail: string): string {
  const name = fullName(history);
  return dotted(name !== title && name, title, detail);
}

/** "Pinned top left", which is all that tells two pins of one grade apart without the photo. */
function whereabouts({ x, y }: Point): string {
  const down = y < 1 / 3 ? 'top' : y < 2 / 3 ? 'centre' : 'bottom';
  const across = x < 1 / 3 ? 'left' : x < 2 / 3 ? 'middle' : 'right';
  return `Pinned ${down} ${across}`;
}

export function pinName(history: ProblemHistory, now: number): string {
  const { pin, stats } = history;
  return dotted(
    fullName(history),
    result(history),
    stats.lastClimbedAt !== null && daysAgo(stats.lastClimbedAt, now),
    pin && whereabouts(pin),
  );
}

/** Ends the name of the tile or pin that stands out. */
export const MATCHING = 'Looks like yours';
