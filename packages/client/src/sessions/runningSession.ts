import { combinedSession } from '@logbook/core/sessions/mergedSession';
import { loadParts } from '../store/merges';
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
}

export async function loadRunningSession(db: Reader): Promise<RunningSession | null> {
  const open = await loadOpenSession(db);
  if (!open) return null;
  const [parts] = open.session.mergedInto ? await loadParts(db, 'sessions', [open.session.id]) : [];
  const { id, gymId, startedAt, startKnown } = combinedSession(parts ?? [open.session]);
  const partIds = JSON.stringify(parts?.map((part) => part.id));
  return {
    id,
    gymId,
    attemptCount: parts
      ? await db.count('attempts', `sessionId ${IN_LIST}`, [partIds])
      : open.attemptCount,
    startedAt: startKnown ? startedAt : null,
    lastAttemptAt: open.lastTimeKnown ? open.lastAttemptAt : null,
  };
}
