import { breakthrough } from '@logbook/core/attempts/sends';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, fullName, positionNames } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { daysAgo } from '@logbook/core/text/times';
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

/** What a screen reader calls a tile or a pin. */
export function spokenName(history: ProblemHistory, now: number, matching = false): string {
  const { lastClimbedAt } = history.stats;
  return dotted(
    fullName(history),
    result(history),
    lastClimbedAt !== null && daysAgo(lastClimbedAt, now),
    matching && 'Looks like yours',
  );
}
