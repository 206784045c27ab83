import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { adoptTimeZone, hasStaleTimeZone } from '@/platform/timeZone';
import { accounts } from '@/shared/account/accounts';

function follow(): void {
  // The logbook is closed first: that waits for its writes, and frees its lock for the next start.
  if (hasStaleTimeZone())
    void accounts
      .stop()
      .then(adoptTimeZone)
      .catch(() => accounts.start());
}

/** Moves the app to the device's time zone after travel. It waits while a form could be open. */
export function useDeviceTimeZone(): void {
  const onTabs = useSegments()[0] === '(tabs)';
  useEffect(() => {
    if (!onTabs) return;
    follow();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow();
    });
    return () => subscription.remove();
  }, [onTabs]);
}
