import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** The time, refreshed at an interval while the screen is in front. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const tick = (): void => setNow(Date.now());
    const catchUp = setTimeout(tick);
    const timer = setInterval(tick, intervalMs);
    return () => {
      clearTimeout(catchUp);
      clearInterval(timer);
    };
  }, [focused, intervalMs]);
  return now;
}
