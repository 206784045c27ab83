import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { MINUTE, SECOND } from '../time';
import { plural } from './plural';

/** "48 min", "1 h 42 min". */
export function duration(milliseconds: number): string {
  const minutes = Math.max(0, Math.round(milliseconds / MINUTE));
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** A rest between goes: "3:10", or a duration once it passes an hour. */
export function restTime(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
  if (seconds >= 3600) return duration(milliseconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "today", "yesterday", "19 days ago", by the device's calendar. */
export function daysAgo(instant: number, now: number): string {
  const days = differenceInCalendarDays(now, instant);
  if (days <= 0) return 'today';
  if (days === 1) return 'yesterday';
  if (days < 100) return `${days} days ago`;
  if (days < 730) return `${Math.floor(days / 30.44)} months ago`;
  return `${plural(Math.floor(days / 365), 'year')} ago`;
}
