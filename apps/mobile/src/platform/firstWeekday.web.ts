import type { Weekday } from '@logbook/core/progress/weeks';

type LocaleWithWeeks = { getWeekInfo?: () => { firstDay: number } };

/** expo-localization finds no first weekday in a browser. Intl counts from Monday as 1. */
export function useFirstWeekday(): Weekday {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (((locale as LocaleWithWeeks).getWeekInfo?.().firstDay ?? 1) % 7) as Weekday;
}
