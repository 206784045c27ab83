const waiting: (() => void)[] = [];

export function runWorkAwaitingPaint(): void {
  for (const work of waiting.splice(0)) work();
}

// A page that is out of sight paints nothing.
document.addEventListener('visibilitychange', runWorkAwaitingPaint);

/** Runs work once the next frame has been painted. */
export function afterPaint(work: () => void): void {
  waiting.push(work);
  requestAnimationFrame(() => setTimeout(runWorkAwaitingPaint));
}
