import type { Weekday } from '@logbook/core/progress/weeks';
import { useCalendars } from 'expo-localization';

/** The day on which the phone's weeks start. The system counts from Sunday as 1. */
export function useFirstWeekday(): Weekday {
  const [{ firstWeekday }] = useCalendars();
  return (firstWeekday === null ? 1 : firstWeekday - 1) as Weekday;
}
