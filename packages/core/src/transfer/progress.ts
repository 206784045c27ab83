/**
 * Long work awaits this between steps, with how far it is from 0 to 1. That is a screen's chance
 * to draw, and to cancel the work by rejecting.
 */
export type ProgressCallback = (done: number) => Promise<void>;

export const ignoreProgress: ProgressCallback = () => Promise.resolve();

const CHUNK_SIZE = 1000;

/** The callback for the part of some work that lies between two fractions of it. */
export function progressBetween(
  onProgress: ProgressCallback,
  from: number,
  to: number,
): ProgressCallback {
  return (done) => onProgress(from + (to - from) * done);
}

export async function inChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  step: (items: T[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    await onProgress(start / items.length);
    await step(items.slice(start, start + CHUNK_SIZE));
  }
}

export function forEachInChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  visit: (item: T) => void,
): Promise<void> {
  return inChunks(items, onProgress, (some) => some.forEach((item) => visit(item)));
}
