/**
 * Long work awaits this between steps, with how far it is from 0 to 1. That is a screen's chance
 * to draw, and to cancel the work by rejecting.
 */
export type ProgressCallback = (done: number) => Promise<void>;

export const ignoreProgress: ProgressCallback = () => Promise.resolve();

const CHUNK_SIZE = 500;
/** Work on single items has no cost per chunk, so it can pause more often. */
const ITEMS_PER_PAUSE = 100;

/** The callback for the part of some work that lies between two fractions of it. */
export function progressBetween(
  onProgress: ProgressCallback,
  from: number,
  to: number,
): ProgressCallback {
  return (done) => onProgress(from + (to - from) * done);
}

/** The callback for steps that only need to pause, and leave the progress where it is. */
export function pauseAt(onProgress: ProgressCallback, done: number): () => Promise<void> {
  return () => onProgress(done);
}

export async function inChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  step: (items: T[]) => Promise<void> | void,
  size = CHUNK_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    await onProgress(start / items.length);
    await step(items.slice(start, start + size));
  }
}

export function forEachInChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  visit: (item: T) => void,
): Promise<void> {
  return inChunks(
    items,
    onProgress,
    (some) => some.forEach((item) => visit(item)),
    ITEMS_PER_PAUSE,
  );
}
