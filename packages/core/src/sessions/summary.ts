import { compareAttempts } from '../attempts/order';
import { isSend } from '../attempts/sends';
import { distinct } from '../collections';
import type { Attempt, Session } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { highlight, type Highlight } from './highlights';
import { sessionSpan } from './lifecycle';
import { tally, type Tally } from './tally';

/** An attempt with the problem it was made on. */
export interface Go {
  attempt: Attempt;
  history: ProblemHistory;
}

export interface SessionSummary {
  session: Session;
  startedAt: number;
  endedAt: number;
  tally: Tally;
  /** In the order they were climbed. */
  goes: Go[];
  /** In the order the problems were first sent that session. */
  highlights: Highlight[];
}

/** Sums a session up from the histories of its problems. Without attempts there is no summary. */
export function summarise(session: Session, histories: ProblemHistory[]): SessionSummary | null {
  const goes = histories
    .flatMap((history) =>
      history.attempts
        .filter(({ sessionId }) => sessionId === session.id)
        .map((attempt) => ({ attempt, history })),
    )
    .sort((a, b) => compareAttempts(a.attempt, b.attempt));
  const attempts = goes.map(({ attempt }) => attempt);
  const [first, last] = [attempts[0], attempts.at(-1)];
  if (!first || !last) return null;
  return {
    session,
    ...sessionSpan(session, first.at, last.at),
    tally: tally(attempts),
    goes,
    highlights: problemsSent(goes).flatMap((history) => highlight(history, session.id) ?? []),
  };
}

export function problemsSent(goes: Go[]): ProblemHistory[] {
  return distinct(goes.filter(({ attempt }) => isSend(attempt)).map(({ history }) => history));
}
