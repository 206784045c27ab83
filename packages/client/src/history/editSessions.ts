import { byId } from '@logbook/core/collections';
import { hasRealTime, withTimeFlags } from '@logbook/core/sessions/knownTimes';
import type { Span } from '@logbook/core/sessions/lifecycle';
import {
  instantOn,
  minuteOfDay,
  sessionTimes,
  timesOf,
  type SessionTimes,
} from '@logbook/core/sessions/sessionTimes';
import { lastAttemptTime } from '@logbook/core/sessions/summary';
import { duration } from '@logbook/core/text/times';
import { MINUTE } from '@logbook/core/time';
import { ValidationError, validate } from '@logbook/core/validation';
import { deleteRows } from '../store/deleteRows';
import { loadParts } from '../store/merges';
import { deletedElsewhere, type Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { backdateProblems, removeMistakenProblems, sessionToAmend } from './amendments';
import { checkNoOverlap, checkPast, endFor, loadStart } from './placing';
import { partIdsOf, type SessionEntry } from './summaries';

async function retimedSpan(
  db: Reader,
  entry: SessionEntry,
  changes: Partial<SessionTimes>,
): Promise<Span> {
  const times = { ...timesOf(entry), ...changes };
  const room = lastAttemptTime(entry) - entry.startedAt;
  let { startedAt } = entry;
  if (changes.day !== undefined || changes.start !== undefined) {
    const keepsClockTimes =
      changes.start === undefined && entry.goes.some(({ attempt }) => attempt.timeKnown);
    startedAt = keepsClockTimes
      ? instantOn(times.day, minuteOfDay(startedAt)) + (startedAt % MINUTE)
      : await loadStart(db, times, room, entry);
    checkPast(db, startedAt, room);
  }
  const endedAt =
    changes.length === undefined
      ? startedAt + entry.endedAt - entry.startedAt
      : endFor(startedAt, room, changes.length);
  if (endedAt < startedAt + room) {
    const least = duration(Math.ceil(room / MINUTE) * MINUTE);
    throw ValidationError.of('length', `Its attempts take ${least}, so it can’t be shorter`);
  }
  if (times.start !== null) await checkNoOverlap(db, 'start', { startedAt, endedAt }, entry);
  return { startedAt, endedAt };
}

/** Changes an ended session's day, start or length. Its attempts move with it. */
export async function retimeSession(
  tx: Writer,
  sessionId: string,
  input: Partial<SessionTimes>,
): Promise<void> {
  const changes = validate(sessionTimes.partial(), input);
  const entry = await sessionToAmend(tx, sessionId);
  if (entry.open) throw new ValidationError('End this session first.');
  const span = await retimedSpan(tx, entry, changes);
  const shift = span.startedAt - entry.startedAt;

  const parts = byId(entry.parts);
  const attempts = await tx.liveWith('attempts', 'sessionId', partIdsOf(entry));
  const moved = attempts.map((attempt) => ({
    problemId: attempt.problemId,
    at: attempt.at + shift,
    timeKnown: changes.start !== null && hasRealTime(attempt, parts.get(attempt.sessionId)),
  }));
  await tx.update('attempts', attempts, (_, index) => moved[index] ?? {});
  await backdateProblems(tx, moved);

  const ends = entry.parts.map(({ endedAt }) => (endedAt ?? entry.endedAt) + shift);
  await tx.update('sessions', entry.parts, (part, index) => {
    const { startKnown, lengthKnown } = withTimeFlags(part);
    const end = ends[index] ?? span.endedAt;
    return {
      startedAt: part.startedAt + shift,
      endedAt: end === Math.max(...ends) ? span.endedAt : Math.min(end, span.endedAt),
      state: 'ended' as const,
      startKnown: changes.start === undefined ? startKnown : changes.start !== null,
      lengthKnown: changes.length === undefined ? lengthKnown : changes.length !== null,
    };
  });
}

/** Sets the note as it is shown, so it replaces those of all the parts of a joined session. */
export async function setSessionNote(tx: Writer, sessionId: string, note: string): Promise<void> {
  const [parts] = await loadParts(tx, 'sessions', [sessionId]);
  if (!parts) throw deletedElsewhere();
  await tx.update('sessions', parts, (_, index) => ({ note: index === 0 ? note : null }));
}

/** Deletes a session with its attempts, and the problems that were there only because of them. */
export async function deleteSession(tx: Writer, sessionId: string): Promise<void> {
  const parts = (await loadParts(tx, 'sessions', [sessionId])).flat();
  const partIds = parts.map(({ id }) => id);
  const attempts = await tx.liveWith('attempts', 'sessionId', partIds);
  await deleteRows(tx, 'sessions', parts);
  await removeMistakenProblems(tx, attempts);
}
