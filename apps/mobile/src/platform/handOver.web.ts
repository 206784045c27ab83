import { runWorkAwaitingPaint } from './afterPaint.web';

const KEY = 'logbook-unfinished';

/** Hands unfinished work to the next page as this one unloads. Returns what the last one left. */
export function handOver(unfinished: () => unknown[]): unknown[] {
  addEventListener('pagehide', () => {
    runWorkAwaitingPaint();
    const work = unfinished();
    // No other storage can be written while a page is going.
    if (work.length > 0) localStorage.setItem(KEY, JSON.stringify(work));
  });
  const left = localStorage.getItem(KEY);
  localStorage.removeItem(KEY);
  return JSON.parse(left ?? '[]') as unknown[];
}
