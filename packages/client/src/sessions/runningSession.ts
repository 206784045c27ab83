import { combinedSession } from '@logbook/core/sessions/mergedSession';
import { loadMerges, loadParts } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';
import { loadOpenSession } from './openSession';

/** The open session as Climb shows it, together with any that it was joined to. */
export interface RunningSession {
  id: string;
  gymId: string;
  attemptCount: number;
  /** Either time is null if it wasn't given. */
  startedAt: number | null;
  lastAttemptAt: number | null;
  /** When it ends by itself, unless another attempt comes first. */
  deadline: number;
}

export async function loadRunningSession(db: Reader): Promise<RunningSession | null> {
  const open = await loadOpenSession(db);
  if (!open) return null;
  const merges = await db.cached('joined sessions', (part) => loadMerges(part, 'sessions'));
  const partIds = merges.partIds(open.session.id);
  const [parts] = partIds.length > 1 ? await loadParts(db, 'sessions', partIds) : [];
  const { id, gymId, startedAt, startKnown } = combinedSession(parts ?? [open.session]);
  return {
    id,
    gymId,
    attemptCount: parts
      ? await db.count('attempts', `sessionId ${IN_LIST}`, [JSON.stringify(partIds)])
      : open.attemptCount,
    startedAt: startKnown ? startedAt : null,
    lastAttemptAt: open.lastTimeKnown ? open.lastAttemptAt : null,
    deadline: open.deadline,
  };
}
