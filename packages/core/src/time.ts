import { lightFormat } from 'date-fns/lightFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The calendar day of an instant in the device's time zone, as YYYY-MM-DD. */
export function localDay(instant: number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}
