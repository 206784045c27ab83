import { breakthrough, isSend } from '../attempts/sends';
import type { Attempt, Problem } from '../entities/entities';
import { plural } from '../text/plural';

const ORDINALS = 'Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth'.split(' ');

function failNews(goesToday: number): string {
  if (goesToday === 1) return 'Attempt logged';
  const ordinal = ORDINALS[goesToday - 2];
  return ordinal ? `${ordinal} go today` : `${goesToday} goes today`;
}

/** What to tell the climber about the attempt that they have just logged. */
export function newsOf(problem: Problem, earlier: Attempt[], attempt: Attempt): string {
  if (!isSend(attempt)) {
    return failNews(1 + earlier.filter(({ sessionId }) => sessionId === attempt.sessionId).length);
  }
  const first = breakthrough(problem, [...earlier, attempt]);
  if (first?.attempt !== attempt) return 'Sent again';
  if (first.kind === 'flash') return 'Flashed';
  return `First send, after ${plural(first.attemptsTaken, 'attempt')}`;
}
