import { useEffect, useRef, useState } from 'react';
import { useStableCallback } from '@/ui/useStableCallback';

/**
 * Queues a handler's calls so that each sees the state that the one before it left. When a phone is
 * busy, React Native delivers all the waiting taps before it renders any of them.
 */
export function useOnePerRender<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  /** Null unless a call is waiting to be rendered. */
  const queue = useRef<Args[]>(null);
  const [handledCount, setHandledCount] = useState(0);
  const handle = useStableCallback((...args: Args): void => {
    if (queue.current) return void queue.current.push(args);
    queue.current = [];
    setHandledCount(handledCount + 1);
    handler(...args);
  });
  useEffect(() => {
    const waiting = queue.current ?? [];
    queue.current = null;
    for (const args of waiting) handle(...args);
  }, [handledCount, handle]);
  return handle;
}
