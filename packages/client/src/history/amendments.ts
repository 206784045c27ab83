import { compareAttempts } from '@logbook/core/attempts/order';
import { distinct, groupBy } from '@logbook/core/collections';
import type { Attempt } from '@logbook/core/entities/entities';
import { refitted } from '@logbook/core/sessions/amending';
import { SECOND, localDay } from '@logbook/core/time';
import { autoEndSessions } from '../sessions/endSession';
import { claimSession } from '../sessions/ownSession';
import { deleteRows } from '../store/deleteRows';
import { loadParts } from '../store/merges';
import { deletedElsewhere, type Reader } from '../store/Reader';
import { isReferenced } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { loadEntry, type SessionEntry } from './summaries';

/** Ends a lapsed session first, so that a later attempt can't bring it back to life. */
export async function sessionToAmend(tx: Writer, sessionId: string): Promise<SessionEntry> {
  await autoEndSessions(tx);
  const entry = await loadEntry(tx, sessionId);
  if (!entry) throw deletedElsewhere();
  return entry;
}

/** The part of a joined session that was running at an instant. */
export function partIdAt({ parts }: SessionEntry, at: number): string {
  return parts.reduce((best, part) =>
    part.startedAt <= at && part.startedAt > best.startedAt ? part : best,
  ).id;
}

async function loadOwnAttempts(db: Reader, partId: string): Promise<Attempt[]> {
  return (await db.liveWith('attempts', 'sessionId', [partId])).sort(compareAttempts);
}

/** Changes the attempts of one stored session, and fits its start and end to them. */
export async function changeAttempts(
  tx: Writer,
  partId: string,
  change: () => Promise<void>,
): Promise<void> {
  const before = await loadOwnAttempts(tx, partId);
  await change();
  const session = await tx.find('sessions', partId);
  if (!session) return;
  const after = await loadOwnAttempts(tx, partId);
  await tx.update('sessions', [session], refitted(session, before, after));
  // Entering an open session's last attempt is logging into it, like a swipe.
  const last = after.at(-1);
  const isEntered = last && !before.some(({ id, at }) => id === last.id && at === last.at);
  if (session.state === 'open' && isEntered) await claimSession(tx, partId, last.at);
}

/** A problem can't have been set after the day on which it was climbed. */
export async function backdateProblems(
  tx: Writer,
  attempts: Pick<Attempt, 'problemId' | 'at'>[],
): Promise<void> {
  const byProblem = groupBy(attempts, ({ problemId }) => problemId);
  const problems = await loadParts(tx, 'problems', Array.from(byProblem.keys()));
  const late = problems.flatMap((parts) => {
    const times = parts.flatMap(({ id }) => byProblem.get(id) ?? []).map(({ at }) => at);
    const setDate = localDay(times.reduce((a, b) => Math.min(a, b)));
    return parts.flatMap((part) => (part.setDate > setDate ? { part, setDate } : []));
  });
  await tx.update(
    'problems',
    late.map(({ part }) => part),
    (_, index) => ({ setDate: late[index]?.setDate }),
  );
}

/** A UUIDv7 begins with the time at which it was made. */
const madeAt = (id: string): number => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** Rows made within this long of each other came of one tap. */
const ONE_COMMAND = SECOND;

const IS_BARE = `label IS NULL AND note IS NULL AND tags = '[]' AND mergedInto IS NULL
  AND NOT ${isReferenced('problems')}`;

/**
 * Takes attempts that have been deleted or moved, as they were. A problem that was added only by
 * logging on it, and now has no attempt, photo or words, was a mistake and is deleted.
 */
export async function removeMistakenProblems(tx: Writer, gone: Attempt[]): Promise<void> {
  const ids = JSON.stringify(distinct(gone.map(({ problemId }) => problemId)));
  const bare = await tx.live('problems', `id ${IN_LIST} AND ${IS_BARE}`, [ids]);
  if (bare.length === 0) return;
  const deleted = await tx.stored('attempts', `deleted = 1 AND problemId ${IN_LIST}`, [ids]);
  const former = groupBy([...gone, ...deleted], ({ problemId }) => problemId);
  const mistaken = bare.filter(({ id }) =>
    former.get(id)?.some((attempt) => Math.abs(madeAt(attempt.id) - madeAt(id)) < ONE_COMMAND),
  );
  await deleteRows(tx, 'problems', mistaken);
}
