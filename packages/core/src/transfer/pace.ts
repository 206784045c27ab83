/**
 * Long work awaits this between steps, with how far it is from 0 to 1. That is a screen's chance
 * to draw, and to cancel the work by rejecting.
 */
export type Pace = (done: number) => Promise<void>;

export const unpaced: Pace = () => Promise.resolve();

const ITEMS_PER_STEP = 1000;

/** The pace of the stretch of some work that lies between two fractions of it. */
export function stretch(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + (to - from) * done);
}

export async function inSteps<T>(
  items: readonly T[],
  pace: Pace,
  step: (items: T[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await pace(start / items.length);
    await step(items.slice(start, start + ITEMS_PER_STEP));
  }
}

export function eachPaced<T>(
  items: readonly T[],
  pace: Pace,
  visit: (item: T) => void,
): Promise<void> {
  return inSteps(items, pace, (some) => some.forEach((item) => visit(item)));
}
