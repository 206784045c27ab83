import type { ProgressCallback } from '@logbook/core/transfer/progress';

/** The longest that work goes on before the screen gets a turn, in milliseconds. */
const TURN = 25;

export class Cancelled extends Error {}

/** Makes long work take turns with the screen, and stop with `Cancelled` once the signal aborts. */
export function yieldingProgress(
  clock: () => number,
  signal: AbortSignal,
  report?: (done: number) => void,
): ProgressCallback {
  let turnStart = clock();
  return async (done) => {
    if (clock() - turnStart >= TURN) {
      report?.(done);
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = clock();
    }
    if (signal.aborted) throw new Cancelled();
  };
}
