import type { Attempt, Outcome, Session } from '@logbook/core/entities/entities';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { ValidationError } from '@logbook/core/validation';
import { addProblem } from '../problems/editProblem';
import { endLapsed } from '../sessions/endSession';
import { loadStoredOpenSessions, stillOpen, type OpenSession } from '../sessions/openSession';
import { claimSession } from '../sessions/ownSession';
import { deleteRows } from '../store/deleteRows';
import { isReferenced } from '../store/references';
import type { Writer } from '../store/Writer';
import { loadAttemptTime } from './attemptTime';

export interface LoggedAttempt {
  attempt: Attempt;
  createdProblem: boolean;
}

/** A screen may still show a session that has just ended or been deleted, and its id is taken. */
async function ifUnused(tx: Writer, sessionId?: string): Promise<string | undefined> {
  const isUnused = sessionId && (await tx.stored('sessions', 'id = ?', [sessionId])).length === 0;
  return isUnused ? sessionId : undefined;
}

async function sessionAt(
  tx: Writer,
  stored: OpenSession[],
  gymId: string,
  at: number,
  shownId?: string,
): Promise<Session> {
  await endLapsed(tx, stored);
  const [open] = stillOpen(stored, tx.now);
  if (!open) {
    const fields = { gymId, startedAt: at, endedAt: null, state: 'open' } as const;
    return tx.insert('sessions', fields, await ifUnused(tx, shownId));
  }
  if (open.session.gymId === gymId) return open.session;
  const gym = await tx.find('gyms', open.session.gymId);
  throw new ValidationError(`End your session at ${gym?.name ?? 'another gym'} first.`);
}

/**
 * Stores an attempt on a known problem (its id) or a draft, opening a session if none is open.
 * A screen that shows the attempt before it is stored passes the ids that it gave the new rows.
 */
export async function logAttempt(
  tx: Writer,
  target: string | ProblemDraft,
  outcome: Outcome,
  ids?: Pick<Attempt, 'id' | 'problemId' | 'sessionId'>,
): Promise<LoggedAttempt> {
  const createdProblem = typeof target !== 'string';
  const [problem, at, stored] = await Promise.all([
    createdProblem ? await addProblem(tx, target, ids?.problemId) : tx.get('problems', target),
    loadAttemptTime(tx),
    loadStoredOpenSessions(tx),
  ]);
  const session = await sessionAt(tx, stored, problem.gymId, at, ids?.sessionId);
  await claimSession(tx, session.id, at);
  const fields = { sessionId: session.id, problemId: problem.id, outcome, quality: null, at };
  const attempt = await tx.insert('attempts', fields, ids?.id);
  return { attempt, createdProblem };
}

/** Does nothing if the attempt is gone: its own write, just ahead in the queue, may have failed. */
export async function rateAttempt(
  tx: Writer,
  attemptId: string,
  quality: number | null,
): Promise<void> {
  await tx.update('attempts', await tx.liveWith('attempts', 'id', [attemptId]), { quality });
}

/** Deletes a problem, with its photo, unless it has been climbed or merged. Returns whether it did. */
export async function removeIfUnused(tx: Writer, problemId: string): Promise<boolean> {
  const isUnused = `id = ? AND NOT ${isReferenced('problems', 'photos')}`;
  const unused = await tx.live('problems', isUnused, [problemId]);
  await deleteRows(tx, 'problems', unused);
  return unused.length > 0;
}

/** Takes an attempt back, with the session and the problem that exist only because of it. */
export async function undoAttempt(
  tx: Writer,
  { attempt, createdProblem }: LoggedAttempt,
): Promise<{ removedProblem: boolean }> {
  await deleteRows(tx, 'attempts', await tx.liveWith('attempts', 'id', [attempt.id]));
  return { removedProblem: createdProblem && (await removeIfUnused(tx, attempt.problemId)) };
}
