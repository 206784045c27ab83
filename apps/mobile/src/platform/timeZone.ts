import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const phoneZone = (): string | null => getCalendars()[0].timeZone;
let zoneAtStart: string | null | undefined;

/** Hermes keeps the time zone that it started in. The first call notes which one that is. */
export function hasStaleTimeZone(): boolean {
  zoneAtStart ??= phoneZone();
  return phoneZone() !== zoneAtStart;
}

/** React Native never resets Hermes' zone, so this starts the app's JavaScript afresh. */
export function adoptTimeZone(): Promise<void> {
  return reloadAppAsync('The time zone has changed');
}
