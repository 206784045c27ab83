import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import type { DayOrder } from '../answers';
import type { Stamp } from './dates';

const MONTH = 31;
/** A row may be this many days out of order without starting another year. */
const SLACK = 2 * MONTH;

/**
 * Gives a year to each date that has none, from its neighbour's: where the months start again, so
 * does the year. False if no date has a year and the first one's isn't given.
 */
export async function fillYears(
  stamps: Stamp[],
  order: DayOrder,
  firstYear: number | undefined,
  pause: ProgressCallback,
): Promise<boolean> {
  const start = Math.max(
    0,
    stamps.findIndex(({ year }) => year !== null),
  );
  const anchor = stamps[start];
  if (!anchor || (anchor.year ??= firstYear ?? null) === null) return false;

  const dayOfYear = ({ month, day, doubt }: Stamp): number =>
    doubt && order === 'monthFirst' ? day * MONTH + month : month * MONTH + day;
  let [trend, previous] = [0, stamps[0] ?? anchor];
  await forEachInChunks(stamps, pause, (stamp) => {
    const step = dayOfYear(stamp) - dayOfYear(previous);
    trend += Math.sign(Math.abs(step) > 6 * MONTH ? -step : step);
    previous = stamp;
  });

  function walk(some: Stamp[], from: Stamp, direction: number): Promise<void> {
    return forEachInChunks(some, pause, (stamp) => {
      const step = (dayOfYear(stamp) - dayOfYear(from)) * direction;
      const years = step < -SLACK ? 1 : step > 12 * MONTH - SLACK ? -1 : 0;
      stamp.year ??= (from.year ?? 0) + years * direction;
      from = stamp;
    });
  }
  const direction = trend < 0 ? -1 : 1;
  await walk(stamps.slice(start + 1), anchor, direction);
  await walk(stamps.slice(0, start).reverse(), anchor, -direction);
  return true;
}
