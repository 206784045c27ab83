import type { Session } from '@logbook/core/entities/entities';
import { CLOCK_STEP_MAX, autoEndDeadline } from '@logbook/core/sessions/lifecycle';
import { loadAutoEndMinutes } from '../settings/settings';
import type { Reader } from '../store/Reader';

export interface OpenSession {
  session: Session;
  attemptCount: number;
  lastAttemptAt: number;
  /** False if the last attempt was entered afterwards, with no time. */
  lastTimeKnown: boolean;
  /** When it ends by itself, unless another attempt comes first. */
  deadline: number;
}

const OPEN_TOTALS = `SELECT sessionId, count(*) AS count, max(at) AS last,
    max(at) FILTER (WHERE at <= ?) AS lastPlausible, max(at) FILTER (WHERE NOT timeKnown) AS lastMadeUp
  FROM attempts WHERE deleted = 0 AND sessionId IN (SELECT id FROM sessions WHERE state = 'open')
  GROUP BY sessionId`;

function loadOpenRows(db: Reader): Promise<Session[]> {
  return db.live('sessions', `state = 'open' ORDER BY startedAt DESC, id DESC`);
}

/** Sessions stored as open, newest first. Only the device that logs into one ends it unasked. */
export async function loadStoredOpenSessions(db: Reader): Promise<OpenSession[]> {
  const [sessions, totals, autoEndMinutes] = await Promise.all([
    db.cached('open sessions', loadOpenRows),
    db.sql.execute(OPEN_TOTALS, [db.now + CLOCK_STEP_MAX]),
    db.cached('auto-end minutes', loadAutoEndMinutes),
  ]);
  return sessions.map((session) => {
    const total = totals.find(({ sessionId }) => sessionId === session.id);
    const lastAttemptAt = Number(total?.lastPlausible ?? total?.last ?? session.startedAt);
    // An attempt from a wrong clock, far in the future, keeps no session open.
    const deadline =
      total?.lastPlausible === null ? 0 : autoEndDeadline(lastAttemptAt, autoEndMinutes);
    const attemptCount = Number(total?.count ?? 0);
    const lastTimeKnown = total?.lastMadeUp !== lastAttemptAt;
    return { session, attemptCount, lastAttemptAt, lastTimeKnown, deadline };
  });
}

/** Those that haven't timed out. The next attempt would join the first. */
export function stillOpen(stored: OpenSession[], now: number): OpenSession[] {
  return stored.filter((open) => open.attemptCount > 0 && now < open.deadline);
}

export async function loadOpenSession(db: Reader): Promise<OpenSession | null> {
  return stillOpen(await loadStoredOpenSessions(db), db.now)[0] ?? null;
}
