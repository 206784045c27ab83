import { overlaps } from '@logbook/core/sessions/amending';
import { endAfterLastAttempt, type Span } from '@logbook/core/sessions/lifecycle';
import { instantOn, madeUpStart, type SessionTimes } from '@logbook/core/sessions/sessionTimes';
import { DAY, MINUTE, localDay } from '@logbook/core/time';
import { ValidationError } from '@logbook/core/validation';
import type { Reader } from '../store/Reader';
import { loadEntries, type SessionEntry } from './summaries';

export const NOT_YET = 'That time hasn’t come yet';

async function loadOthers(
  db: Reader,
  [from, to]: [number, number],
  own?: SessionEntry,
): Promise<SessionEntry[]> {
  const started = await db.fields('sessions', ['id'], 'startedAt BETWEEN ? AND ?', [from, to]);
  const others = started.filter(({ id }) => !own?.parts.some((part) => part.id === id));
  return loadEntries(
    db,
    others.map(({ id }) => id),
  );
}

/**
 * Refuses real times that would make a session overlap another. An overlap that is there already,
 * as after an evening on two devices, doesn't stand in the way of a correction.
 */
export async function checkNoOverlap(
  db: Reader,
  field: string,
  span: Span,
  own?: SessionEntry,
): Promise<void> {
  const others = await loadOthers(db, [span.startedAt - DAY, span.endedAt], own);
  const clash = others.find((other) => {
    const taken = other.open ? { ...other, endedAt: Infinity } : other;
    const already = own?.session.startKnown && overlaps(own, taken);
    return other.session.startKnown && overlaps(span, taken) && !already;
  });
  if (!clash) return;
  throw ValidationError.of(field, `You already have a session at ${clash.gymName} at that time`);
}

/** The start that the climber gave, or else a made-up one. The attempts take `room` after it. */
export async function loadStart(
  db: Reader,
  { day, start }: SessionTimes,
  room: number,
  own?: SessionEntry,
): Promise<number> {
  if (start !== null) return instantOn(day, start);
  const sameDay = await loadOthers(db, [instantOn(day, 0), instantOn(day, DAY / MINUTE) - 1], own);
  return madeUpStart(day, room, sameDay, db.now);
}

export function endFor(startedAt: number, room: number, length: SessionTimes['length']): number {
  return length === null ? endAfterLastAttempt(startedAt + room) : startedAt + length * MINUTE;
}

/** A session's attempts lie in the past. Its end may not, as a length is often rounded up. */
export function checkPast(db: Reader, startedAt: number, room: number): void {
  if (localDay(startedAt) > localDay(db.now)) {
    throw ValidationError.of('day', 'That day hasn’t come yet');
  }
  if (startedAt < 0) throw ValidationError.of('day', 'Choose a later date');
  if (startedAt + room > db.now) throw ValidationError.of('start', NOT_YET);
}
