import { startOfDay } from 'date-fns/startOfDay';
import { groupBy } from '../collections';
import type { Counts } from './counts';
import { totalOf, type ClimbedSession } from './log';

export interface ClimbedDay {
  start: number;
  sessions: ClimbedSession[];
  counts: Counts;
}

/** The days on which a session started, in the device's time zone, oldest first. */
export function climbedDays(sessions: ClimbedSession[]): ClimbedDay[] {
  return Array.from(
    groupBy(sessions, ({ startedAt }) => startOfDay(startedAt).getTime()),
    ([start, onDay]) => ({ start, sessions: onDay, counts: totalOf(onDay) }),
  );
}
