import { distinct } from '@logbook/core/collections';
import type { Session } from '@logbook/core/entities/entities';
import { bestHighlight, headline } from '@logbook/core/sessions/headline';
import { summarise, type SessionSummary } from '@logbook/core/sessions/summary';
import { loadHistories } from '../problems/histories';
import { loadOpenSession } from '../sessions/openSession';
import type { Reader } from '../store/Reader';
import { loadIsNewGrade } from './newGrade';

export interface SessionEntry extends SessionSummary {
  gymName: string;
  /** The next attempt would join it. */
  open: boolean;
}

export interface SessionReview extends SessionEntry {
  headline: string;
}

/** Reads these sessions' attempts and the histories of their problems, and nothing else. */
export async function loadEntries(db: Reader, sessions: Session[]): Promise<SessionEntry[]> {
  const sessionIds = sessions.map(({ id }) => id);
  const attempts = await db.liveWith('attempts', 'sessionId', sessionIds);
  const histories = await loadHistories(db, distinct(attempts.map(({ problemId }) => problemId)));
  const gyms = await db.liveWith('gyms', 'id', distinct(sessions.map(({ gymId }) => gymId)));
  const open = await loadOpenSession(db);
  return sessions.flatMap((session) => {
    const summary = summarise(session, histories);
    if (!summary) return [];
    const gymName = gyms.find(({ id }) => id === session.gymId)?.name ?? 'Deleted gym';
    return [{ ...summary, gymName, open: session.id === open?.session.id }];
  });
}

export async function loadEntry(db: Reader, sessionId: string): Promise<SessionEntry | null> {
  const [entry] = await loadEntries(db, await db.liveWith('sessions', 'id', [sessionId]));
  return entry ?? null;
}

/** A session's summary with its leading sentence. Null once the session has no attempts. */
export async function loadSummary(db: Reader, sessionId: string): Promise<SessionReview | null> {
  const entry = await loadEntry(db, sessionId);
  if (!entry) return null;
  const best = bestHighlight(entry.highlights);
  const newGrade = best !== undefined && (await loadIsNewGrade(db, best.history.level, entry));
  return { ...entry, headline: headline(entry, newGrade) };
}
