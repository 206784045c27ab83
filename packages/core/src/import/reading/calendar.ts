import { DAY, HOUR, MINUTE } from '../../time';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { Question, type Answers, type DayOrder } from '../answers';
import type { When } from '../climbLog';
import type { TableRow } from '../table/Table';
import { quoted, readWholeNumber, remembering } from '../words';
import { columnName, type Column } from './columns';
import { dayNumber, readClock, readStamp, type Stamp } from './dates';
import { holdsDates } from './evidence';
import { fillYears } from './fillYears';
import { askedBy } from './outcomes';
import type { Sheet } from './Sheet';

/** Reads one file's dates. What they mean depends on the others in it. */
export interface Calendar {
  questions: Question[];
  assumptions: string[];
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

/** Other logbooks write a calendar day as midnight or noon UTC, and spreadsheets as 00:00. */
const mayBeWholeDay = ({ clock }: Stamp): boolean =>
  clock?.offset === 0 ? clock.time % (12 * HOUR) === 0 : clock?.offset === null && clock.time === 0;

/** For each kind of date that tells of the order, the first one seen, as "01/02/2024 in row 3". */
type Evidence = Partial<Record<DayOrder | 'either', string>>;

const LEAP_YEAR = 2000;

function weigh(evidence: Evidence, stamp: Stamp | null, row: TableRow, cell: string): void {
  if (!stamp?.doubt || stamp.day === stamp.month) return;
  const dated = { ...stamp, year: stamp.year ?? LEAP_YEAR };
  const dayFirst = dayNumber(dated, 'dayFirst') !== null;
  const monthFirst = dayNumber(dated, 'monthFirst') !== null;
  const example = `${cell} in row ${row.number}`;
  if (dayFirst !== monthFirst) evidence[dayFirst ? 'dayFirst' : 'monthFirst'] ??= example;
  // Those who write dates with dots put the day first.
  else if (dayFirst && stamp.doubt === 'slashes') evidence.either ??= example;
}

function orderDoubt({ dayFirst, monthFirst, either }: Evidence): string | null {
  if (dayFirst && monthFirst) return `the dates disagree: ${dayFirst}, but ${monthFirst}`;
  return either && !dayFirst && !monthFirst ? `the date ${either} can be read two ways` : null;
}

/** A row's date, with the month and the year from their own columns if it has them. */
function stampOf(
  sheet: Sheet,
  row: TableRow,
  read: typeof readStamp,
  sendDates?: Column,
): Stamp | null {
  const sentOn = sendDates && read(sheet.text(row, sendDates));
  if (sentOn?.year) return sentOn;
  const [date, month] = [sheet.cell(row, 'date'), sheet.cell(row, 'month')];
  const joined = readWholeNumber(month) === null ? `${date} ${month}` : `${month}月${date}`;
  const stamp = read(month === '' ? date : joined);
  if (stamp?.year !== null) return stamp;
  const year = readWholeNumber(sheet.cell(row, 'year'));
  return { ...stamp, year: year !== null && year < 100 ? 2000 + year : year };
}

export async function readCalendar(
  sheet: Sheet,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<Calendar> {
  const evidence: Evidence = {};
  const readRepeated = remembering(readStamp);
  const daysWithTimes = new Set<number | null>();
  const stamps = new Map<TableRow, Stamp>();
  const sendDates = sheet.mapping.outcome?.find(
    (one) => holdsDates(one) && askedBy(one) === 'send',
  );
  let yearless: TableRow | undefined;
  await forEachInChunks(sheet.rows, onProgress, (row) => {
    const date = sheet.cell(row, 'date');
    const setDate = sheet.cell(row, 'setDate');
    // Our own times leave no doubt, unless a spreadsheet has rewritten them.
    const stamp =
      sheet.isOurs && date.endsWith('Z') ? null : stampOf(sheet, row, readRepeated, sendDates);
    if (stamp) stamps.set(row, stamp);
    if (stamp?.year === null) yearless ??= row;
    weigh(evidence, stamp, row, date);
    if (setDate !== '') weigh(evidence, readRepeated(setDate), row, setDate);
    if (stamp?.clock && !mayBeWholeDay(stamp)) daysWithTimes.add(dayNumber(stamp, 'dayFirst'));
  });

  const questions: Question[] = [];
  const assumptions = sendDates
    ? [`A climb that was sent takes its date from ${columnName(sendDates)}.`]
    : [];
  const column = sheet.mapping.date?.map(columnName).join() ?? '';
  const order = answers.dayOrder ?? (evidence.monthFirst ? 'monthFirst' : 'dayFirst');
  const doubt = answers.dayOrder ? null : orderDoubt(evidence);
  if (doubt) {
    const message = `In ${column}, ${doubt}. Does the day or the month come first?`;
    questions.push(new Question({ topic: 'dayOrder' }, message));
  }
  if (
    yearless &&
    (await fillYears(Array.from(stamps.values()), order, answers.year, () => onProgress(1)))
  ) {
    assumptions.push('A date without a year takes it from the order of the rows.');
  } else if (yearless) {
    const message = `The dates in ${column} have no year. Which year is the first, ${quoted(sheet.cell(yearless, 'date'))}, in?`;
    questions.push(new Question({ topic: 'year' }, message));
  }

  const isWholeDay = (stamp: Stamp): boolean =>
    !sheet.isOurs && mayBeWholeDay(stamp) && !daysWithTimes.has(dayNumber(stamp, 'dayFirst'));

  function read(stamp: Stamp | null, timeOfDay = ''): When | null {
    const day = stamp && dayNumber(stamp, order);
    if (!stamp || day === null) return null;
    const clock = (isWholeDay(stamp) ? null : stamp.clock) ?? readClock(timeOfDay);
    if (!clock) return { at: localInstant(day, 12 * HOUR), day, timed: false, written: day };
    const written = day * DAY + clock.time - (clock.offset ?? 0);
    const at = clock.offset === null ? localInstant(day, clock.time) : written;
    return at < 0 ? null : { at, day: localDayNumber(at), timed: true, written };
  }
  const readCell = remembering((cell) => (cell === '' ? null : read(readStamp(cell))));
  return {
    questions,
    assumptions,
    when: (row) =>
      read(stamps.get(row) ?? readStamp(sheet.cell(row, 'date')), sheet.cell(row, 'timeOfDay')),
    instant: (cell) => readCell(cell)?.at ?? null,
    day: remembering((cell) => {
      const when = readCell(cell);
      return when && dayText(when.day);
    }),
  };
}
