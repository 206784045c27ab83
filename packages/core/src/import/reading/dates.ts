import { DAY, HOUR, MINUTE, SECOND } from '../../time';
import type { DayOrder } from '../answers';
import { bare } from '../words';

interface Clock {
  /** Milliseconds since midnight. */
  time: number;
  /** Milliseconds ahead of UTC, or null for the device's time zone. */
  offset: number | null;
}

/** A date as it was written. */
export interface Stamp {
  /** Null if it was left out: 14 Dec. */
  year: number | null;
  month: number;
  day: number;
  /** Set when month and day are only assumed to be this way round: 01/02/2024 or 01.02.2024. */
  doubt?: 'slashes' | 'dots';
  clock: Clock | null;
}

// English, then German, French, Spanish, Italian and Dutch where they start differently.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^d[ei][cz]/,
];

const CLOCK =
  /^(\d{1,2})(?:[:.h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?|(?= ?[ap]))(?: ?([ap])\.? ?m\.?)?(?: uhr)? ?(z|utc|gmt)? ?(?:([+-]\d\d?):?(\d\d)?)?(?: ?[([].*[)\]])?$/i;
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)([a-z]*day|[a-z]*tag|s|rs?)?\b\.?,? /i;
const REST = String.raw`(?:(?:t|,? (?:at )?)(.+)|\.)?$`;
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)日?${REST}`, 'i');
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST = new RegExp(String.raw`^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)${REST}`, 'i');
const DAY_THEN_NAME = new RegExp(
  String.raw`^(\d\d?)(?:st|nd|rd|th)?\.?[ /-]?(?:of |de )?([^\d\s.,/-]{3,})\.?,?[ /-]?(?:de )?(\d{4}|\d\d)${REST}`,
  'i',
);
const NAME_THEN_DAY = new RegExp(
  String.raw`^([^\d\s.,/-]{3,})\.?[ /-](\d\d?)(?:st|nd|rd|th)?,?[ /-](\d{4}|\d\d)${REST}`,
  'i',
);

const WITHOUT_YEAR = /^(\d\d?)([-/.月])(\d\d?)[.日]?$/;
const DAY_AND_NAME = /^(\d\d?)(?:st|nd|rd|th)?\.?[ /-]?(?:of |de )?([^\d\s.,/-]{3,})\.?$/i;
const NAME_AND_DAY = /^([^\d\s.,/-]{3,})\.?[ /-]?(\d\d?)(?:st|nd|rd|th)?$/i;

/** Spreadsheets count days from the end of 1899. This is their number for 1 January 1970. */
const SERIAL_EPOCH = 25_569;

export function readClock(text: string): Clock | null {
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [, hours, minutes = 0, seconds = 0, fraction = '', half, utc, zone, zoneMinutes = 0] =
    match;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const milliseconds = Number(fraction.padEnd(3, '0').slice(0, 3));
  const time = hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND + milliseconds;
  if (!zone) return { time, offset: utc ? 0 : null };
  const sign = zone.startsWith('-') ? -1 : 1;
  return { time, offset: Number(zone) * HOUR + sign * Number(zoneMinutes) * MINUTE };
}

function stamp(year = '', month: string | number = '', day = '', rest?: string): Stamp | null {
  const clock = rest === undefined ? null : readClock(rest);
  if (rest !== undefined && !clock) return null;
  const century = year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  return { year: century + Number(year), month: Number(month), day: Number(day), clock };
}

function monthNumber(name = ''): number {
  const key = bare(name);
  return MONTHS.findIndex((pattern) => pattern.test(key)) + 1;
}

function fromInstant(instant: number, offset: Clock['offset']): Stamp {
  const date = new Date(instant);
  const clock = { time: instant % DAY, offset };
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    clock,
  };
}

function fromNumber(text: string): Stamp | null {
  if (/^[1-9]\d{9}(\d{3})?$/.test(text)) return fromInstant(Number(text.padEnd(13, '0')), 0);
  if (!/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return null;
  const days = Number(text.replace(',', '.')) - SERIAL_EPOCH;
  return fromInstant(Math.round((days * DAY) / SECOND) * SECOND, null);
}

function withoutYear(text: string): Stamp | null {
  const [, date = '', time] = /^(.+?)(?:,? (\d\d?:\d\d.*))?$/.exec(text) ?? [];
  const clock = time ? readClock(time) : null;
  const named = (name?: string, day?: string): Stamp | null =>
    monthNumber(name) ? { year: null, month: monthNumber(name), day: Number(day), clock } : null;
  let match = DAY_AND_NAME.exec(date);
  if (match) return named(match[2], match[1]);
  if ((match = NAME_AND_DAY.exec(date))) return named(match[1], match[2]);
  if (!(match = WITHOUT_YEAR.exec(date))) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (match[2] === '月') return { year: null, month: first, day: second, clock };
  const doubt = match[2] === '.' ? 'dots' : 'slashes';
  return { year: null, month: second, day: first, doubt, clock };
}

/** Reads a date, with or without a time. `Date.parse` won't do: engines differ, and it guesses. */
export function readStamp(cell: string): Stamp | null {
  if (cell.length > 100) return null;
  let match = YEAR_FIRST.exec(cell);
  const text = match
    ? cell
    : cell.normalize('NFKC').trim().replace(/\s+/g, ' ').replace(WEEKDAY, '');
  if ((match ??= YEAR_FIRST.exec(text) ?? COMPACT.exec(text))) {
    return stamp(match[1], match[2], match[3], match[4]);
  }
  if ((match = YEAR_LAST.exec(text))) {
    const dayFirst = stamp(match[4], match[3], match[1], match[5]);
    return dayFirst && { ...dayFirst, doubt: match[2] === '.' ? 'dots' : 'slashes' };
  }
  if ((match = DAY_THEN_NAME.exec(text)))
    return stamp(match[3], monthNumber(match[2]), match[1], match[4]);
  if ((match = NAME_THEN_DAY.exec(text)))
    return stamp(match[3], monthNumber(match[1]), match[2], match[4]);
  return fromNumber(text) ?? withoutYear(text);
}

/** Whether a cell is a date on its own evidence. "3/5" and "45730" could be anything. */
export function isPlainlyDate(cell: string): boolean {
  const found = /^\d{1,7}([.,]\d+)?$/.test(cell) ? null : readStamp(cell);
  return found !== null && found.month > 0 && (found.year !== null || !found.doubt);
}

/** The stamp's calendar day as days since 1970, or null if there is no such day. */
export function dayNumber({ year, month, day, doubt }: Stamp, order: DayOrder): number | null {
  const [m, d] = doubt && order === 'monthFirst' ? [day, month] : [month, day];
  if (year === null || year < 1970 || m < 1 || m > 12 || d < 1) return null;
  const midnight = Date.UTC(year, m - 1, d);
  return midnight < Date.UTC(year, m, 1) ? midnight / DAY : null;
}
