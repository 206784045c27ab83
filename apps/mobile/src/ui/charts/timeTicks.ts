import { scaleTime } from 'd3-scale';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { formatShortDay, formatShortMonth } from '../dates';
import { thinned } from './geometry';

/** Whole weeks: from the start of one up to the start of a later one. */
export interface TimeSpan {
  start: number;
  end: number;
}

const MOST_WEEKS_NAMED = 20;
const MONTH_TO_DAY_WIDTH = 0.7;

/** Ticks for an axis with room for `limit` days' names: on weeks, or on months and years. */
export function timeTicks(
  { start, end }: TimeSpan,
  limit: number,
): { at: number; label: string }[] {
  if (differenceInWeeks(end, start) <= MOST_WEEKS_NAMED) {
    const weeks = eachDayOfInterval({ start, end: end - 1 }, { step: 7 }).map(Number);
    return thinned(weeks, limit).map((at) => ({ at, label: formatShortDay(at) }));
  }
  // Asking for fewer ticks, unlike dropping some, keeps January, which names the year.
  const scale = scaleTime([start, end - 1], [0, 1]);
  const choices = [5, 3, 2].map((count) => scale.ticks(count));
  const dates =
    choices.find(({ length }) => length * MONTH_TO_DAY_WIDTH <= limit) ?? scale.ticks(1);
  return dates.map((date) => ({
    at: date.getTime(),
    label: date.getMonth() === 0 ? String(date.getFullYear()) : formatShortMonth(date.getTime()),
  }));
}
