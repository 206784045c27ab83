import type { Attempt } from '@logbook/core/entities/entities';
import { ValidationError } from '@logbook/core/validation';
import type { Span } from '@logbook/core/sessions/amending';
import { endAfterLastAttempt } from '@logbook/core/sessions/lifecycle';
import { DAY } from '@logbook/core/time';
import { autoEndSessions } from '../sessions/endSession';
import { deleteRows } from '../store/deleteRows';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { addAttempt, type AttemptInput } from './editAttempts';
import { loadEntries, loadEntry } from './summaries';

/** A session entered by hand lies in the past, and clear of the others. */
async function checkFree(db: Reader, span: Span, ownId = ''): Promise<void> {
  if (span.endedAt > db.now) throw ValidationError.of('at', 'That time hasn’t come yet');
  if (span.startedAt < 0) throw ValidationError.of('at', 'Choose a later date');
  const nearby = await db.live('sessions', 'startedAt BETWEEN ? AND ? AND id <> ?', [
    span.startedAt - DAY,
    span.endedAt,
    ownId,
  ]);
  const clash = (await loadEntries(db, nearby)).find(
    ({ open, endedAt }) => open || endedAt >= span.startedAt,
  );
  if (clash)
    throw ValidationError.of('at', `You already have a session at ${clash.gymName} at that time`);
}

/** Enters a forgotten session, already ended. It begins with an attempt, as every session does. */
export async function addPastSession(
  tx: Writer,
  gymId: string,
  first: AttemptInput,
): Promise<Attempt> {
  await tx.get('gyms', gymId);
  await checkFree(tx, { startedAt: first.at, endedAt: first.at });
  const session = await tx.insert('sessions', {
    gymId,
    startedAt: first.at,
    endedAt: endAfterLastAttempt(first.at),
    state: 'ended',
  });
  return addAttempt(tx, session.id, first);
}

/** Gives an ended session another start. Its attempts keep their spacing. */
export async function moveSession(tx: Writer, sessionId: string, startedAt: number): Promise<void> {
  await autoEndSessions(tx);
  const session = await tx.get('sessions', sessionId);
  const entry = await loadEntry(tx, sessionId);
  if (!entry || entry.open) throw new ValidationError('End this session first.');
  const shift = startedAt - entry.startedAt;
  if (shift === 0) return;
  const endedAt = entry.endedAt + shift;
  await checkFree(tx, { startedAt, endedAt }, sessionId);
  const attempts = await tx.liveWith('attempts', 'sessionId', [sessionId]);
  await tx.update('attempts', attempts, ({ at }) => ({ at: at + shift }));
  await tx.update('sessions', [session], { startedAt, endedAt, state: 'ended' });
}

/** Deletes a session with its attempts. Its problems stay. */
export async function deleteSession(tx: Writer, sessionId: string): Promise<void> {
  await deleteRows(tx, 'sessions', await tx.liveWith('sessions', 'id', [sessionId]));
}
