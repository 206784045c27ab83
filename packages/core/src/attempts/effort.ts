import type { Problem } from '../entities/entities';
import { plural } from '../text/plural';

/** What a first send took: "15 goes in 3 sessions". Null if some goes came before this logbook. */
export function effortWords(
  { climbedBefore }: Pick<Problem, 'climbedBefore'>,
  attempts: number,
  sessions: number,
): string | null {
  if (climbedBefore !== 'no') return null;
  const goes = plural(attempts, 'go', 'goes');
  return sessions > 1 ? `${goes} in ${sessions} sessions` : goes;
}
