import type { Session } from '@logbook/core/entities/entities';
import { HAS_ATTEMPTS } from '../attempts/removeAttempts';
import { loadOpenSession } from '../sessions/openSession';
import type { Reader } from '../store/Reader';
import { loadEntries, type SessionEntry } from './summaries';

const PAGE_SIZE = 20;

/** The last session of the page before. */
export type HistoryCursor = Pick<Session, 'startedAt' | 'id'>;

export interface HistoryPage {
  entries: SessionEntry[];
  /** Null on the last page. */
  next: HistoryCursor | null;
}

/** A page of sessions, newest first. The first page starts with the open session. */
export async function loadHistoryPage(
  db: Reader,
  after: HistoryCursor | null,
): Promise<HistoryPage> {
  const open = (await loadOpenSession(db))?.session;
  const sessions = await db.live(
    'sessions',
    `(startedAt, id) < (?, ?) AND id <> ? AND ${HAS_ATTEMPTS}
     ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', open?.id ?? ''],
  );
  const last = sessions[PAGE_SIZE - 1];
  return {
    entries: await loadEntries(db, open && !after ? [open, ...sessions] : sessions),
    next: last ? { startedAt: last.startedAt, id: last.id } : null,
  };
}
