import type { Day } from 'date-fns';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';
import { groupBy } from '../collections';
import { DAY } from '../time';
import type { Counts } from './counts';
import { totalOf, type ClimbedSession } from './log';

/** 0 is Sunday and 1 is Monday. */
export type Weekday = Day;

export interface Week {
  start: number;
  sessions: ClimbedSession[];
  counts: Counts;
}

/** The first instant of a week in the device's time zone, `offset` weeks after the instant's. */
export function weekStart(instant: number, firstWeekday: Weekday, offset = 0): number {
  const day = offset === 0 ? instant : addWeeks(instant, offset);
  return startOfWeek(day, { weekStartsOn: firstWeekday }).getTime();
}

/** How many weeks apart two week starts are. Rounding absorbs daylight-saving changes. */
export function weeksBetween(earlier: number, later: number): number {
  return Math.round((later - earlier) / (7 * DAY));
}

/** The weeks with a session in them, oldest first. */
export function climbedWeeks(sessions: ClimbedSession[], firstWeekday: Weekday): Week[] {
  return Array.from(
    groupBy(sessions, ({ startedAt }) => weekStart(startedAt, firstWeekday)),
    ([start, inWeek]) => ({ start, sessions: inWeek, counts: totalOf(inWeek) }),
  );
}
