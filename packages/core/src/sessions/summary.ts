import { compareAttempts } from '../attempts/order';
import { isSend } from '../attempts/sends';
import { distinct, groupBy, sorted } from '../collections';
import type { Attempt, GradeLevel, Session } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { highlight, type Highlight } from './highlights';
import { sessionSpan, type Span } from './lifecycle';
import { tally, type Tally } from './tally';

/** An attempt with the problem it was made on. */
export interface Go {
  attempt: Attempt;
  history: ProblemHistory;
}

/** Its span orders it among others. Show a clock time only if `session.startKnown`. */
export interface SessionSummary extends Span {
  session: Session;
  /** In milliseconds, or null if nobody knows. */
  length: number | null;
  tally: Tally;
  /** In the order they were climbed. */
  goes: Go[];
  /** In the order the problems were first sent that session. */
  highlights: Highlight[];
}

export function goesBySession(histories: ProblemHistory[]): Map<string, Go[]> {
  const goes = histories.flatMap((history) =>
    history.attempts.map((attempt) => ({ attempt, history })),
  );
  return groupBy(goes, ({ attempt }) => attempt.sessionId);
}

function knownLength(session: Session, span: Span, last: Attempt): number | null {
  const { startKnown, lengthKnown, startedAt, endedAt } = session;
  if (!startKnown) return lengthKnown && endedAt !== null ? endedAt - startedAt : null;
  return lengthKnown || last.timeKnown ? span.endedAt - span.startedAt : null;
}

/** Sums a session up from its goes. Without any there is no summary. */
export function summarise(session: Session, unordered: Go[]): SessionSummary | null {
  const goes = sorted(unordered, (a, b) => compareAttempts(a.attempt, b.attempt));
  const attempts = goes.map(({ attempt }) => attempt);
  const [first, last] = [attempts[0], attempts.at(-1)];
  if (!first || !last) return null;
  const span = sessionSpan(session, first.at, last.at);
  return {
    session,
    ...span,
    length: knownLength(session, span, last),
    tally: tally(attempts),
    goes,
    highlights: problemsSent(goes).flatMap((history) => highlight(history, session.id) ?? []),
  };
}

export function problemsSent(goes: Go[]): ProblemHistory[] {
  return distinct(goes.filter(({ attempt }) => isSend(attempt)).map(({ history }) => history));
}

/** Orders the levels of one session. An unranked level is never its hardest. */
export function hardness({ unranked, rank }: GradeLevel): number {
  return unranked ? -1 : rank;
}

export function lastAttemptTime({ goes, startedAt }: SessionSummary): number {
  return goes.at(-1)?.attempt.at ?? startedAt;
}
