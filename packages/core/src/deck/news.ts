import { breakthrough, isSend } from '../attempts/sends';
import type { Attempt, Problem } from '../entities/entities';
import { plural } from '../text/plural';

/** What to tell the climber about the attempt that they have just logged. */
export function newsOf(problem: Problem, earlier: Attempt[], attempt: Attempt): string {
  if (!isSend(attempt)) return 'Attempt logged';
  const first = breakthrough(problem, [...earlier, attempt]);
  if (first?.attempt !== attempt) return 'Sent again';
  if (first.kind === 'flash') return 'Flashed';
  return `First send, after ${plural(first.attemptsTaken, 'attempt')}`;
}
