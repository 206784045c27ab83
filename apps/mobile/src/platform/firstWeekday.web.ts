import type { Weekday } from '@logbook/core/progress/weeks';

type LocaleWithWeeks = { getWeekInfo?: () => { firstDay: number } };

const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
// Intl counts from Monday as 1.
const firstWeekday = ((locale as LocaleWithWeeks).getWeekInfo?.().firstDay ?? 1) % 7;

/** expo-localization finds no first weekday in a browser. */
export function useFirstWeekday(): Weekday {
  return firstWeekday as Weekday;
}
