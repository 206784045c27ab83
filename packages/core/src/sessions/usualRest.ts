import { sorted } from '../collections';
import { SECOND } from '../time';
import type { Go } from './summary';

/** Goes closer together than this were logged in one batch, and say nothing about resting. */
const SHORTEST_REST = 10 * SECOND;
const FEWEST_RESTS = 2;

/** The median time between goes that have real times. Null if there are too few. */
export function usualRest(goes: Go[]): number | null {
  const gaps = goes.flatMap(({ attempt }, index) => {
    const previous = goes[index - 1]?.attempt;
    return previous?.timeKnown && attempt.timeKnown ? attempt.at - previous.at : [];
  });
  const rests = sorted(
    gaps.filter((gap) => gap >= SHORTEST_REST),
    (a, b) => a - b,
  );
  return rests.length < FEWEST_RESTS ? null : (rests[Math.floor((rests.length - 1) / 2)] ?? null);
}
