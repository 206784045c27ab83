import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';
import { day } from '../entities/fields';
import { MINUTE, localDay } from '../time';
import type { Span } from './lifecycle';
import type { SessionSummary } from './summary';

const MINUTES_PER_DAY = 24 * 60;
const LENGTH_RANGE = 'Enter a length from 1 minute to 24 hours';

/** From this hour on, a session that is being entered was most likely today's. */
const EVENING_HOUR = 15;

/** When a session was, as a climber says it. Null is "I don't know". */
export const sessionTimes = z.object({
  day,
  /** Minutes after midnight, on the clock. */
  start: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1)
    .nullable(),
  /** Minutes. */
  length: z.int(LENGTH_RANGE).min(1, LENGTH_RANGE).max(MINUTES_PER_DAY, LENGTH_RANGE).nullable(),
});

export type SessionTimes = z.infer<typeof sessionTimes>;

export function noonOf(calendarDay: string): number {
  // Without a zone this is read as local time.
  return new Date(`${calendarDay}T12:00:00`).getTime();
}

/** The instant at which the device's clock showed this many minutes after midnight on a day. */
export function instantOn(calendarDay: string, minutes: number): number {
  return new Date(noonOf(calendarDay)).setHours(0, minutes);
}

export function minuteOfDay(instant: number): number {
  const time = new Date(instant);
  return time.getHours() * 60 + time.getMinutes();
}

export function timesOf({ session, startedAt, length }: SessionSummary): SessionTimes {
  return {
    day: localDay(startedAt),
    start: session.startKnown ? minuteOfDay(startedAt) : null,
    // Even the shortest session took a minute.
    length: length === null ? null : Math.max(1, Math.round(length / MINUTE)),
  };
}

/** Today and the days before it. */
export function recentDays(now: number, count: number): string[] {
  return Array.from({ length: count }, (_, daysAgo) => localDay(subDays(now, daysAgo).getTime()));
}

export function likelyDay(now: number): string {
  return localDay(subDays(now, new Date(now).getHours() < EVENING_HOUR ? 1 : 0).getTime());
}

/** What a field for the start first shows: the early evening or, if that is too late, two hours ago. */
export function likelyStart(calendarDay: string, now: number): number {
  const hour = calendarDay < localDay(now) ? 18 : Math.min(18, new Date(now).getHours() - 2);
  return Math.max(0, hour) * 60;
}

/**
 * Where a session with no start is put: at noon or after that day's other sessions, but early
 * enough for its attempts, which take `room`, to fit before now and before any open session.
 */
export function madeUpStart(
  calendarDay: string,
  room: number,
  sameDay: (Span & { open: boolean })[],
  now: number,
): number {
  const noon = noonOf(calendarDay);
  const ends = sameDay.flatMap(({ open, endedAt }) => (open ? [] : endedAt + 1));
  const openStarts = sameDay.flatMap(({ open, startedAt }) => (open ? startedAt - 1 : []));
  const latest = Math.min(now, endOfDay(noon).getTime(), ...openStarts) - room;
  return Math.max(instantOn(calendarDay, 0), Math.min(Math.max(noon, ...ends), latest));
}
