/** Runs work once the next frame has been painted, or sooner if the page is going out of sight. */
export function afterPaint(work: () => void): void {
  const waiting = new AbortController();
  const { signal } = waiting;
  const run = (): void => {
    if (signal.aborted) return;
    waiting.abort();
    work();
  };
  requestAnimationFrame(() => setTimeout(run));
  // Capturing puts it before the listeners that hand unfinished work to the next page.
  for (const type of ['visibilitychange', 'pagehide']) {
    addEventListener(type, run, { signal, capture: true });
  }
}
