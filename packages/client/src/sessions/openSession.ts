import type { Session } from '@logbook/core/entities/entities';
import { id } from '@logbook/core/entities/fields';
import { autoEndDeadline } from '@logbook/core/sessions/lifecycle';
import { loadAutoEndMinutes } from '../settings/settings';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';

/** The session that this device last logged into. */
export const ownSessionSlot: DeviceSlot<string> = { key: 'ownSession', schema: id, quiet: true };

export interface OpenSession {
  session: Session;
  attemptCount: number;
  lastAttemptAt: number;
  /** When it ends by itself, unless another attempt comes first. */
  deadline: number;
}

/** Sessions stored as open, newest first. More than one appears only after a merge. */
export async function loadStoredOpenSessions(db: Reader): Promise<OpenSession[]> {
  const sessions = await db.live('sessions', `state = 'open' ORDER BY startedAt DESC, id DESC`);
  if (sessions.length === 0) return [];
  const autoEndMinutes = await loadAutoEndMinutes(db);
  const open: OpenSession[] = [];
  for (const session of sessions) {
    const [totals] = await db.sql.execute(
      'SELECT count(*) AS count, max(at) AS last FROM attempts WHERE sessionId = ? AND deleted = 0',
      [session.id],
    );
    const lastAttemptAt = Number(totals?.last ?? session.startedAt);
    const deadline = autoEndDeadline(lastAttemptAt, autoEndMinutes);
    open.push({ session, attemptCount: Number(totals?.count), lastAttemptAt, deadline });
  }
  return open;
}

/** The session that the next attempt would join. One past its deadline no longer counts. */
export async function loadOpenSession(db: Reader): Promise<OpenSession | null> {
  const sessions = await loadStoredOpenSessions(db);
  return sessions.find((open) => open.attemptCount > 0 && db.now < open.deadline) ?? null;
}
