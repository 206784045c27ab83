import { useEffect, useState } from 'react';

interface Cooldown {
  active: boolean;
  start: () => void;
  stop: () => void;
}

/** A state that lasts for some milliseconds from its latest start. */
export function useCooldown(milliseconds: number): Cooldown {
  const [starts, setStarts] = useState(0);
  useEffect(() => {
    if (starts === 0) return;
    const timer = setTimeout(() => setStarts(0), milliseconds);
    return () => clearTimeout(timer);
  }, [starts, milliseconds]);
  return {
    active: starts > 0,
    start: () => setStarts((count) => count + 1),
    stop: () => setStarts(0),
  };
}
