import { useEffect, useEffectEvent, useState } from 'react';
import { useScreenReader } from '@/platform/screenReader';

export const DISMISS_AFTER_MS = 5000;

/** Spread these on the panel, so that it stays while the keyboard's focus is inside it. */
interface FocusProps {
  onFocus: () => void;
  onBlur: () => void;
}

/**
 * Calls `dismiss` five seconds after a panel begins to show something, but never under a screen
 * reader. `shown` identifies what it shows, and is null for nothing.
 */
export function useAutoDismiss(shown: string | number | null, dismiss: () => void): FocusProps {
  const [focusedOn, setFocusedOn] = useState<typeof shown>(null);
  const running = !useScreenReader() && shown !== null && focusedOn !== shown;
  const expire = useEffectEvent(dismiss);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(expire, DISMISS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [running, shown]);
  return { onFocus: () => setFocusedOn(shown), onBlur: () => setFocusedOn(null) };
}
