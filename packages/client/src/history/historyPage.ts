import type { Session } from '@logbook/core/entities/entities';
import { loadOpenSession } from '../sessions/openSession';
import type { Reader } from '../store/Reader';
import { isInUse } from '../store/references';
import { loadEntries, type SessionEntry } from './summaries';

const PAGE_SIZE = 20;

/** The last session of the page before. */
export type HistoryCursor = Pick<Session, 'startedAt' | 'id'>;

export interface HistoryPage {
  entries: SessionEntry[];
  /** Null on the last page. */
  next: HistoryCursor | null;
}

/** A line of History before its attempts are read. */
export interface ListedSession extends HistoryCursor {
  open: boolean;
  /** What `loadHistoryPage` takes to read the page that it is on. */
  pageAfter: HistoryCursor | null;
}

const cursorOf = (session: Session | undefined): HistoryCursor | null =>
  session ? { startedAt: session.startedAt, id: session.id } : null;

/** The open session, and up to `limit` of the others, newest first. */
async function loadSessions(
  db: Reader,
  after: HistoryCursor | null,
  limit: number,
): Promise<{ open: Session | undefined; ended: Session[] }> {
  const open = (await loadOpenSession(db))?.session;
  const ended = await db.live(
    'sessions',
    `(startedAt, id) < (?, ?) AND id <> ? AND ${isInUse('sessions')}
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', open?.id ?? '', limit],
  );
  return { open, ended };
}

/** The latest sessions in History's order. It costs little however far back it goes. */
export async function loadHistoryList(db: Reader, limit: number): Promise<ListedSession[]> {
  const { open, ended } = await loadSessions(db, null, limit);
  const listed = ended.map(({ id, startedAt }, index) => ({
    id,
    startedAt,
    open: false,
    pageAfter: cursorOf(ended[index - (index % PAGE_SIZE) - 1]),
  }));
  if (!open) return listed;
  return [{ id: open.id, startedAt: open.startedAt, open: true, pageAfter: null }, ...listed];
}

/** A page of sessions, newest first. The first page starts with the open session. */
export async function loadHistoryPage(
  db: Reader,
  after: HistoryCursor | null,
): Promise<HistoryPage> {
  const { open, ended } = await loadSessions(db, after, PAGE_SIZE);
  return {
    entries: await loadEntries(
      db,
      (open && !after ? [open, ...ended] : ended).map(({ id }) => id),
    ),
    next: cursorOf(ended[PAGE_SIZE - 1]),
  };
}
