import type { Attempt, Session } from '@logbook/core/entities/entities';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { ValidationError } from '@logbook/core/validation';
import { distanceFrom, refitted } from '@logbook/core/sessions/amending';
import { sessionSpan } from '@logbook/core/sessions/lifecycle';
import { DAY, localDay } from '@logbook/core/time';
import { addProblem } from '../problems/editProblem';
import { getProblem } from '../problems/mergedProblems';
import { autoEndSessions } from '../sessions/endSession';
import { claimSession } from '../sessions/ownSession';
import { deleteRows } from '../store/deleteRows';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export interface AttemptInput extends Pick<Attempt, 'outcome' | 'quality' | 'at'> {
  /** A known problem's id, archived or not, or a draft of a new one. */
  problem: string | ProblemDraft;
}

async function attemptTimes(db: Reader, session: Session): Promise<[number, number]> {
  const [row] = await db.sql.execute(
    'SELECT min(at) AS first, max(at) AS last FROM attempts WHERE sessionId = ? AND deleted = 0',
    [session.id],
  );
  return [Number(row?.first ?? session.startedAt), Number(row?.last ?? session.startedAt)];
}

/** Ends a lapsed session first, so that a later attempt can't bring it back to life. */
async function sessionToAmend(tx: Writer, sessionId: string): Promise<Session> {
  await autoEndSessions(tx);
  return tx.get('sessions', sessionId);
}

async function checkTime(db: Reader, session: Session, at: number): Promise<void> {
  const [first, last] = await attemptTimes(db, session);
  // A clock that has stepped back leaves attempts in the future. They can still be rearranged.
  if (at > Math.max(db.now, last)) throw ValidationError.of('at', 'That time hasn’t come yet');
  if (distanceFrom(sessionSpan(session, first, last), at) > DAY) {
    throw ValidationError.of('at', 'Choose a time within a day of this session');
  }
}

/** Entering an open session's last attempt is logging into it, like a swipe. */
async function refit(tx: Writer, sessionId: string, enteredAt?: number): Promise<void> {
  const session = await tx.find('sessions', sessionId);
  if (!session) return;
  const [first, last] = await attemptTimes(tx, session);
  await tx.update('sessions', [session], refitted(session, first, last));
  if (session.state === 'open' && last === enteredAt) await claimSession(tx, sessionId, last);
}

async function problemIn(
  tx: Writer,
  session: Session,
  { problem: target, at }: Pick<AttemptInput, 'problem' | 'at'>,
): Promise<string> {
  const problem =
    typeof target === 'string'
      ? await getProblem(tx, target)
      : await addProblem(tx, { setDate: localDay(at), ...target });
  if (problem.gymId !== session.gymId) {
    throw ValidationError.of('problem', 'Choose a problem at the gym of this session');
  }
  return problem.id;
}

/** Adds a forgotten attempt to a session. An ended session stays ended. */
export async function addAttempt(
  tx: Writer,
  sessionId: string,
  input: AttemptInput,
): Promise<Attempt> {
  const { outcome, quality, at } = input;
  const session = await sessionToAmend(tx, sessionId);
  await checkTime(tx, session, at);
  const problemId = await problemIn(tx, session, input);
  const attempt = await tx.insert('attempts', { sessionId, problemId, outcome, quality, at });
  await refit(tx, sessionId, at);
  return attempt;
}

/** Changes an attempt's outcome, rating or time, or moves it to another problem. */
export async function editAttempt(
  tx: Writer,
  attemptId: string,
  { problem, ...fields }: Partial<AttemptInput>,
): Promise<void> {
  const attempt = await tx.get('attempts', attemptId);
  const session = await sessionToAmend(tx, attempt.sessionId);
  const at = fields.at ?? attempt.at;
  const retimed = at !== attempt.at;
  if (retimed) await checkTime(tx, session, at);
  const problemId =
    problem === undefined ? attempt.problemId : await problemIn(tx, session, { problem, at });
  await tx.update('attempts', [attempt], { ...fields, problemId });
  if (retimed) await refit(tx, session.id, at);
}

/** Deletes an attempt, and its session if no other is left in it. */
export async function deleteAttempt(tx: Writer, attemptId: string): Promise<void> {
  const attempt = await tx.find('attempts', attemptId);
  if (!attempt) return;
  await deleteRows(tx, 'attempts', [attempt]);
  await refit(tx, attempt.sessionId);
}
