import { canJoin, combinedNote } from '@logbook/core/sessions/mergedSession';
import { DAY } from '@logbook/core/time';
import { ValidationError } from '@logbook/core/validation';
import { loadParts } from '../store/merges';
import type { Reader } from '../store/Reader';
import { isInUse } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { sessionToAmend } from './amendments';
import { loadEntries, partIdsOf, type SessionEntry } from './summaries';

export interface Neighbour {
  side: 'earlier' | 'later';
  entry: SessionEntry;
}

/** The sessions just before and just after this one, where they can be joined with it. */
export async function loadJoinable(db: Reader, sessionId: string): Promise<Neighbour[]> {
  const [parts] = await loadParts(db, 'sessions', [sessionId]);
  if (!parts) return [];
  const starts = parts.map(({ startedAt }) => startedAt);
  const around = await db.fields(
    'sessions',
    ['id'],
    'startedAt BETWEEN ? AND ? ORDER BY startedAt, id',
    [Math.min(...starts) - DAY, Math.max(...starts) + DAY],
  );
  if (around.length === parts.length) return [];
  const entries = await loadEntries(
    db,
    around.map(({ id }) => id),
  );
  const place = entries.findIndex(({ session }) => session.id === parts[0].id);
  const own = entries[place];
  return (['earlier', 'later'] as const).flatMap((side) => {
    const entry = entries[side === 'earlier' ? place - 1 : place + 1];
    return own && entry && canJoin(own, entry) ? { side, entry } : [];
  });
}

/**
 * Makes two neighbouring sessions count as one. Only a link from the later to the earlier is
 * stored, so attempts that reach either afterwards follow, and the two can be separated again.
 * Returns the id that `undoJoin` takes.
 */
export async function joinSessions(tx: Writer, ownId: string, otherId: string): Promise<string> {
  const own = await sessionToAmend(tx, ownId);
  const joinable = await loadJoinable(tx, ownId);
  const other = joinable.find(({ entry }) => partIdsOf(entry).includes(otherId));
  if (!other) {
    throw new ValidationError('Only neighbouring sessions of one visit to a gym can be joined.');
  }
  const [earlier, later] = other.side === 'earlier' ? [other.entry, own] : [own, other.entry];
  await tx.update('sessions', [later.parts[0]], { mergedInto: earlier.session.id });
  return later.session.id;
}

export async function undoJoin(tx: Writer, linkedId: string): Promise<void> {
  await tx.update('sessions', [await tx.get('sessions', linkedId)], { mergedInto: null });
}

/** Takes every join of a session back. A part that has lost its attempts hands on its note. */
export async function separateSessions(tx: Writer, sessionId: string): Promise<void> {
  const partIds = JSON.stringify(partIdsOf(await sessionToAmend(tx, sessionId)));
  const isPart = `id ${IN_LIST} ORDER BY startedAt, id`;
  const climbed = await tx.live('sessions', `${isInUse('sessions')} AND ${isPart}`, [partIds]);
  const empty = await tx.live('sessions', `NOT ${isInUse('sessions')} AND ${isPart}`, [partIds]);
  await tx.update('sessions', climbed, (part, index) => ({
    mergedInto: null,
    note: index === 0 ? combinedNote([...empty, part]) : part.note,
  }));
  await tx.remove('sessions', empty);
}
