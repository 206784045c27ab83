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

const OPEN_TOTALS = `SELECT sessionId, count(*) AS count, max(at) AS last FROM attempts
  WHERE deleted = 0 AND sessionId IN (SELECT id FROM sessions WHERE state = 'open')
  GROUP BY sessionId`;

/** Sessions stored as open, newest first. More than one appears only after a merge. */
export async function loadStoredOpenSessions(db: Reader): Promise<OpenSession[]> {
  const [sessions, totals, autoEndMinutes] = await Promise.all([
    db.live('sessions', `state = 'open' ORDER BY startedAt DESC, id DESC`),
    db.sql.execute(OPEN_TOTALS),
    loadAutoEndMinutes(db),
  ]);
  return sessions.map((session) => {
    const total = totals.find(({ sessionId }) => sessionId === session.id);
    const lastAttemptAt = Number(total?.last ?? session.startedAt);
    const deadline = autoEndDeadline(lastAttemptAt, autoEndMinutes);
    return { session, attemptCount: Number(total?.count ?? 0), lastAttemptAt, deadline };
  });
}

/** The session that the next attempt would join. One past its deadline no longer counts. */
export function stillOpen(stored: OpenSession[], now: number): OpenSession | null {
  return stored.find((open) => open.attemptCount > 0 && now < open.deadline) ?? null;
}

export async function loadOpenSession(db: Reader): Promise<OpenSession | null> {
  return stillOpen(await loadStoredOpenSessions(db), db.now);
}
