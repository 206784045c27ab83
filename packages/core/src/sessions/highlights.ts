import { bestRating, breakthrough, improvement, isSend } from '../attempts/sends';
import type { ProblemHistory } from '../problems/history';

export type Highlight = { history: ProblemHistory; quality: number | null } & (
  | { kind: 'flash' | 'firstSend'; attemptsTaken: number; sessionsTaken: number }
  | { kind: 'improvedSend'; previousQuality: number }
);

/** What a session achieved on a problem: a flash, else a first send, else an improved send. */
export function highlight(history: ProblemHistory, sessionId: string): Highlight | null {
  const { problem, attempts } = history;
  const first = breakthrough(problem, attempts);
  if (first?.attempt.sessionId === sessionId) {
    const effort = attempts.slice(0, first.attemptsTaken);
    return {
      history,
      kind: first.kind,
      quality: bestRating(attempts.filter((go) => go.sessionId === sessionId && isSend(go))),
      attemptsTaken: first.attemptsTaken,
      sessionsTaken: new Set(effort.map((go) => go.sessionId)).size,
    };
  }
  const stars = improvement(attempts, sessionId);
  return stars && { history, kind: 'improvedSend', quality: stars.to, previousQuality: stars.from };
}
