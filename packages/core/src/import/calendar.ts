import { DAY, HOUR, MINUTE } from '../time';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';
import { Question, type DayOrder } from './answers';
import { dayNumber, readClock, readStamp, type Stamp } from './dates';
import type { Sheet } from './Sheet';
import type { TableRow } from './table';
import { remembering } from './words';

export interface When {
  /** For a date without a time, local noon. */
  at: number;
  /** The local calendar day, as days since 1970. */
  day: number;
  timed: boolean;
}

/** Reads one file's dates. What they mean depends on the others in it. */
export interface Calendar {
  when(row: TableRow): When | null;
  instant(cell: string): number | null;
  /** As YYYY-MM-DD. */
  day(cell: string): string | null;
}

export function localDayNumber(instant: number): number {
  return Math.floor((instant - new Date(instant).getTimezoneOffset() * MINUTE) / DAY);
}

export function dayText(day: number): string {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

function localInstant(day: number, time: number): number {
  return new Date(1970, 0, 1 + day, 0, 0, 0, time).getTime();
}

const isUtcMidnightOrNoon = ({ clock }: Stamp): boolean =>
  clock?.offset === 0 && clock.time % (12 * HOUR) === 0;

/** For each kind of date that tells of the order, the first one seen, as "row 3 (01/02/2024)". */
type Evidence = Partial<Record<DayOrder | 'either', string>>;

function weigh(evidence: Evidence, stamp: Stamp | null, row: TableRow, cell: string): void {
  if (!stamp?.doubt || stamp.day === stamp.month) return;
  const dayFirst = dayNumber(stamp, 'dayFirst') !== null;
  const monthFirst = dayNumber(stamp, 'monthFirst') !== null;
  const example = `${cell} in row ${row.number}`;
  if (dayFirst !== monthFirst) evidence[dayFirst ? 'dayFirst' : 'monthFirst'] ??= example;
  // Those who write dates with dots put the day first.
  else if (dayFirst && stamp.doubt === 'slashes') evidence.either ??= example;
}

function orderFrom({ dayFirst, monthFirst, either }: Evidence): DayOrder {
  const ask = (cause: string): Question =>
    new Question('dayOrder', `${cause} Does the day or the month come first?`);
  if (dayFirst && monthFirst) throw ask(`The dates disagree: ${dayFirst}, but ${monthFirst}.`);
  if (monthFirst) return 'monthFirst';
  if (either && !dayFirst) throw ask(`The date ${either} can be read two ways.`);
  return 'dayFirst';
}

export async function readCalendar(
  sheet: Sheet,
  answer: DayOrder | undefined,
  onProgress: ProgressCallback,
): Promise<Calendar> {
  const evidence: Evidence = {};
  const readSetDate = remembering(readStamp);
  const daysWithTimes = new Set<number | null>();
  await forEachInChunks(sheet.rows, onProgress, (row) => {
    const date = sheet.cell(row, 'date');
    const setDate = sheet.cell(row, 'setDate');
    // Our own times leave no doubt, unless a spreadsheet has rewritten them.
    const stamp = sheet.isOurs && date.endsWith('Z') ? null : readStamp(date);
    weigh(evidence, stamp, row, date);
    if (setDate !== '') weigh(evidence, readSetDate(setDate), row, setDate);
    if (stamp?.clock && !isUtcMidnightOrNoon(stamp))
      daysWithTimes.add(dayNumber(stamp, 'dayFirst'));
  });
  const order = answer ?? orderFrom(evidence);

  // Other logbooks write a calendar day as midnight or noon UTC, and spreadsheets as 00:00.
  const isWholeDay = (stamp: Stamp): boolean =>
    (stamp.clock?.offset === null && stamp.clock.time === 0) ||
    (!sheet.isOurs &&
      isUtcMidnightOrNoon(stamp) &&
      !daysWithTimes.has(dayNumber(stamp, 'dayFirst')));

  const read = (cell: string, timeOfDay = ''): When | null => {
    const stamp = cell === '' ? null : readStamp(cell);
    const day = stamp && dayNumber(stamp, order);
    if (!stamp || day === null) return null;
    const clock = (isWholeDay(stamp) ? null : stamp.clock) ?? readClock(timeOfDay);
    if (!clock) return { at: localInstant(day, 12 * HOUR), day, timed: false };
    const at =
      clock.offset === null ? localInstant(day, clock.time) : day * DAY + clock.time - clock.offset;
    return at < 0 ? null : { at, day: localDayNumber(at), timed: true };
  };
  return {
    when: (row) => read(sheet.cell(row, 'date'), sheet.cell(row, 'timeOfDay')),
    instant: (cell) => read(cell)?.at ?? null,
    day: remembering((cell) => {
      const when = read(cell);
      return when && dayText(when.day);
    }),
  };
}
