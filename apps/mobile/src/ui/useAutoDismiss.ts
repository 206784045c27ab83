import { useEffect, useEffectEvent, useState } from 'react';
import { useScreenReader } from '@/platform/screenReader';

export const DISMISS_AFTER_MS = 5000;

interface AutoDismiss {
  /** Spread these on the panel, so that it stays while the keyboard's focus is inside it. */
  focusProps: { onFocus: () => void; onBlur: () => void };
}

/** Calls `dismiss` five seconds after mounting, but never under a screen reader. */
export function useAutoDismiss(dismiss: () => void): AutoDismiss {
  const [focused, setFocused] = useState(false);
  const running = !useScreenReader() && !focused;
  const expire = useEffectEvent(dismiss);
  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(expire, DISMISS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [running]);
  return {
    focusProps: { onFocus: () => setFocused(true), onBlur: () => setFocused(false) },
  };
}
