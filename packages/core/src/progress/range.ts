import { DAY } from '../time';
import type { ProgressLog } from './log';
import { weekStart, type Weekday } from './weeks';

export const ranges = ['4 weeks', '12 weeks', '1 year', 'All'] as const;
export type Range = (typeof ranges)[number];

// The current week is one of them, so it takes 53 to reach a year back.
const WEEKS = { '4 weeks': 4, '12 weeks': 12, '1 year': 53 };

/** A range is made of whole weeks, so that its first week is not a misleading part of one. */
export function rangeStart(range: Range, now: number, firstWeekday: Weekday): number {
  return range === 'All' ? 0 : weekStart(now, firstWeekday, 1 - WEEKS[range]);
}

/**
 * A session may start a little ahead of now, through a fast clock or a day given without a time.
 * One that starts later than this has a wrong date, and is left out until it is moved.
 */
export function latestStart(now: number): number {
  return now + 14 * DAY;
}

/** From the start of one week up to, but not including, the start of a later one. */
export interface Span {
  start: number;
  end: number;
}

/** The time axis: the range, less the weeks before the first session ever. It has at least four. */
export function spanOf({ sessions, cutAt }: ProgressLog, now: number, firstWeekday: Weekday): Span {
  const first = weekStart(cutAt ?? sessions[0]?.startedAt ?? now, firstWeekday);
  // A device with a fast clock can have logged a session in this one's future.
  const latest = Math.max(now, sessions.at(-1)?.startedAt ?? now);
  return {
    start: Math.min(first, rangeStart('4 weeks', now, firstWeekday)),
    end: weekStart(latest, firstWeekday, 1),
  };
}
