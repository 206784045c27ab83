import type { Attempt } from '@logbook/core/entities/entities';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import {
  distanceFrom,
  isSameMinute,
  keepOrder,
  placeInMinute,
} from '@logbook/core/sessions/amending';
import { lastAttemptTime } from '@logbook/core/sessions/summary';
import { DAY } from '@logbook/core/time';
import { ValidationError } from '@logbook/core/validation';
import { addProblem } from '../problems/editProblem';
import { getProblem } from '../problems/mergedProblems';
import { deleteRows } from '../store/deleteRows';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import {
  backdateProblems,
  changeAttempts,
  partIdAt,
  removeMistakenProblems,
  sessionToAmend,
} from './amendments';
import { NOT_YET, checkNoOverlap } from './placing';
import type { SessionEntry } from './summaries';

export interface AttemptInput extends Pick<Attempt, 'outcome' | 'quality'> {
  /** A known problem's id, archived or not, or a draft of a new one. */
  problem: string | ProblemDraft;
  /** Null if the climber gives no time. */
  at: number | null;
}

/** Checks a typed time, and finds its place among the session's other attempts. */
async function placeTime(
  db: Reader,
  entry: SessionEntry,
  typed: number,
  ownId?: string,
): Promise<number> {
  // A clock that has stepped back leaves attempts in the future. They can still be rearranged.
  if (typed > Math.max(db.now, lastAttemptTime(entry))) throw ValidationError.of('at', NOT_YET);
  const distance = distanceFrom(entry, typed);
  if (distance > DAY) throw ValidationError.of('at', 'Choose a time within a day of this session');
  if (distance > 0 && entry.session.startKnown) {
    const startedAt = Math.min(entry.startedAt, typed);
    const endedAt = Math.max(entry.endedAt, typed + 1);
    await checkNoOverlap(db, 'at', { startedAt, endedAt }, entry);
  }
  const others = entry.goes.map(({ attempt }) => attempt).filter(({ id }) => id !== ownId);
  return placeInMinute(typed, others);
}

async function problemIn(
  tx: Writer,
  { session }: SessionEntry,
  target: AttemptInput['problem'],
): Promise<string> {
  const problem = await (typeof target === 'string'
    ? getProblem(tx, target)
    : addProblem(tx, target));
  if (problem.gymId !== session.gymId) {
    throw ValidationError.of('problem', 'Choose a problem at the gym of this session');
  }
  return problem.id;
}

/** Adds a forgotten attempt to a session: with no time, as its last. An ended session stays ended. */
export async function addAttempt(
  tx: Writer,
  sessionId: string,
  { problem, at: typed, ...result }: AttemptInput,
): Promise<Attempt> {
  const entry = await sessionToAmend(tx, sessionId);
  const at = typed === null ? lastAttemptTime(entry) + 1 : await placeTime(tx, entry, typed);
  const attempt = tx.build('attempts', {
    ...result,
    sessionId: partIdAt(entry, at),
    problemId: await problemIn(tx, entry, problem),
    at,
    timeKnown: typed !== null,
  });
  await changeAttempts(tx, attempt.sessionId, () => tx.put('attempts', [attempt]));
  await backdateProblems(tx, [attempt]);
  return attempt;
}

async function retime(tx: Writer, entry: SessionEntry, id: string, typed: number): Promise<void> {
  const go = entry.goes.find(({ attempt }) => attempt.id === id);
  if (!go || (go.attempt.timeKnown && isSameMinute(go.attempt.at, typed))) return;
  const at = await placeTime(tx, entry, typed, id);
  const onProblem = go.history.attempts.filter(({ sessionId }) => sessionId === entry.session.id);
  const times = keepOrder(onProblem, id, at);
  const attempt = await tx.get('attempts', id);
  await changeAttempts(tx, attempt.sessionId, async () => {
    const untimed = await tx.liveWith('attempts', 'id', Array.from(times.keys()));
    await tx.update('attempts', untimed, (row) => ({ at: times.get(row.id), timeKnown: false }));
    await tx.update('attempts', [attempt], { at, timeKnown: true });
  });
}

/** Changes an attempt's outcome, rating or time, or moves it to another problem. */
export async function editAttempt(
  tx: Writer,
  attemptId: string,
  { problem, at = null, ...result }: Partial<AttemptInput>,
): Promise<void> {
  const attempt = await tx.get('attempts', attemptId);
  const entry = await sessionToAmend(tx, attempt.sessionId);
  const problemId = problem === undefined ? attempt.problemId : await problemIn(tx, entry, problem);
  await tx.update('attempts', [attempt], { ...result, problemId });
  if (at !== null) await retime(tx, entry, attemptId, at);
  if (problem === undefined && at === null) return;
  await backdateProblems(tx, [{ problemId, at: at ?? attempt.at }]);
  await removeMistakenProblems(tx, [attempt]);
}

/** Deletes an attempt, with a session and a problem that were there only because of it. */
export async function deleteAttempt(tx: Writer, attemptId: string): Promise<void> {
  const attempt = await tx.find('attempts', attemptId);
  if (!attempt) return;
  await changeAttempts(tx, attempt.sessionId, () => deleteRows(tx, 'attempts', [attempt]));
  await removeMistakenProblems(tx, [attempt]);
}
