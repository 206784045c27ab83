// The collection helpers for lists that may be too long for one turn of the event loop.
import { forEachInChunks, inChunks, type ProgressCallback } from './progress';

export async function flatMapInChunks<T, Result>(
  items: readonly T[],
  onProgress: ProgressCallback,
  map: (item: T) => readonly Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(items, onProgress, (item) => results.push(...map(item)));
  return results;
}

export async function filterInChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  test: (item: T) => boolean,
): Promise<T[]> {
  const results: T[] = [];
  await forEachInChunks(items, onProgress, (item) => test(item) && results.push(item));
  return results;
}

export async function byIdInChunks<T extends { id: string }>(
  rows: readonly T[],
  onProgress: ProgressCallback,
): Promise<Map<string, T>> {
  const map = new Map<string, T>();
  await forEachInChunks(rows, onProgress, (row) => map.set(row.id, row));
  return map;
}

export async function groupInChunks<T, Key>(
  items: readonly T[],
  onProgress: ProgressCallback,
  keyOf: (item: T) => Key,
): Promise<Map<Key, [T, ...T[]]>> {
  const groups = new Map<Key, [T, ...T[]]>();
  await forEachInChunks(items, onProgress, (item) => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

const STEPS_PER_TURN = 5000;

async function merge<T>(
  left: T[],
  right: T[],
  pause: () => Promise<void>,
  compare: (a: T, b: T) => number,
): Promise<T[]> {
  if (right.length === 0 || compare(left.at(-1) as T, right[0] as T) <= 0) {
    return left.concat(right);
  }
  const merged: T[] = [];
  let [l, r] = [0, 0];
  while (l < left.length && r < right.length) {
    if (merged.length % STEPS_PER_TURN === 0) await pause();
    merged.push((compare(left[l] as T, right[r] as T) <= 0 ? left[l++] : right[r++]) as T);
  }
  return merged.concat(left.slice(l), right.slice(r));
}

/** A stable merge sort. */
export async function sortInChunks<T>(
  items: readonly T[],
  onProgress: ProgressCallback,
  compare: (a: T, b: T) => number,
): Promise<T[]> {
  let runs: T[][] = [];
  await inChunks(items, onProgress, (some) => void runs.push(some.sort(compare)));
  while (runs.length > 1) {
    const longer: T[][] = [];
    for (let index = 0; index < runs.length; index += 2) {
      const [left = [], right = []] = runs.slice(index, index + 2);
      longer.push(await merge(left, right, () => onProgress(1), compare));
    }
    runs = longer;
  }
  return runs[0] ?? [];
}
