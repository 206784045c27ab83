import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * A function that never changes and calls the latest handler, so that the buttons which are given
 * it don't render again whenever the handler's data does. It is for events, not for rendering.
 */
export function useStableCallback<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
