import type { Attempt, Problem } from '../entities/entities';

type Go = Pick<Attempt, 'outcome'>;
type Past = Pick<Problem, 'climbedBefore'>;

export interface Breakthrough<A = Attempt> {
  kind: 'flash' | 'firstSend';
  attempt: A;
  /** Logged attempts up to and including the send. */
  attemptsTaken: number;
}

export function isSend(attempt: Go): boolean {
  return attempt.outcome === 'send';
}

/** Whether a send at the first logged attempt would be a flash. */
export function canBeFlashed(problem: Past): boolean {
  return problem.climbedBefore === 'no';
}

/** A problem's first ever send, given all its attempts in order. Every other send is a repeat. */
export function breakthrough<A extends Go>(problem: Past, attempts: A[]): Breakthrough<A> | null {
  const index = attempts.findIndex(isSend);
  const attempt = attempts[index];
  if (!attempt || problem.climbedBefore === 'sent') return null;
  const flashed = index === 0 && canBeFlashed(problem);
  return { kind: flashed ? 'flash' : 'firstSend', attempt, attemptsTaken: index + 1 };
}

/** The highest rating among the attempts, or null if none is rated. */
export function bestRating(attempts: Attempt[]): number | null {
  const best = attempts.reduce((highest, { quality }) => Math.max(highest, quality ?? 0), 0);
  return best === 0 ? null : best;
}

/** How a session's best send beat the best rated send of all earlier sessions, if it did. */
export function improvement(
  attempts: Attempt[],
  sessionId: string,
): { from: number; to: number } | null {
  const sends = attempts.filter(isSend);
  const firstInSession = sends.findIndex((send) => send.sessionId === sessionId);
  const from = bestRating(sends.slice(0, Math.max(0, firstInSession)));
  const to = bestRating(sends.filter((send) => send.sessionId === sessionId));
  return from !== null && to !== null && to > from ? { from, to } : null;
}
