import type { ClimbedSession } from './log';
import { weekStart, type Weekday } from './weeks';

export const ranges = ['4 weeks', '12 weeks', '1 year', 'All'] as const;
export type Range = (typeof ranges)[number];

// The current week is one of them, so it takes 53 to reach a year back.
const WEEKS = { '4 weeks': 4, '12 weeks': 12, '1 year': 53 };

/** A range is made of whole weeks, so that its first week is not a misleading part of one. */
export function rangeStart(range: Range, now: number, firstWeekday: Weekday): number {
  return range === 'All' ? 0 : weekStart(now, firstWeekday, 1 - WEEKS[range]);
}

/** From the start of one week up to, but not including, the start of a later one. */
export interface Span {
  start: number;
  end: number;
}

/** The time axis: from the first week climbed to this one, and never under four weeks. */
export function spanOf(sessions: ClimbedSession[], now: number, firstWeekday: Weekday): Span {
  const first = weekStart(sessions[0]?.startedAt ?? now, firstWeekday);
  // A device with a fast clock can have logged a session in this one's future.
  const latest = Math.max(now, sessions.at(-1)?.startedAt ?? now);
  return {
    start: Math.min(first, rangeStart('4 weeks', now, firstWeekday)),
    end: weekStart(latest, firstWeekday, 1),
  };
}
