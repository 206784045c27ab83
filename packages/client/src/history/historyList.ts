import { byId, groupBy } from '@logbook/core/collections';
import type { GradeLevel, Gym } from '@logbook/core/entities/entities';
import { headline } from '@logbook/core/sessions/headline';
import { loadOpenSession } from '../sessions/openSession';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';
import { findSessions, type FoundSession, type HistoryFilter } from './findSessions';
import { loadMilestones } from './milestones';
import { loadEntries, type SessionEntry, type SessionReview } from './summaries';

/** As many rows as fill a phone's screen. */
const PAGE_SIZE = 8;

export const WHOLE_HISTORY: HistoryFilter = { gymId: null, query: '' };

/** A line of History before its attempts are read. */
export interface ListedSession extends FoundSession {
  open: boolean;
  /** Its id and those of its neighbours, which `loadHistoryRows` reads together. */
  page: string[];
}

export interface HistoryList {
  sessions: ListedSession[];
  /** How much of the limit was used. Each part of a joined session counts. */
  rowCount: number;
}

export interface HistoryRow extends SessionEntry {
  /** The level of a send that was harder than any before. */
  milestone: GradeLevel | null;
}

/** The latest sessions in History's order: the open one, and then the newest first. */
export async function loadHistoryList(
  db: Reader,
  limit: number,
  filter: HistoryFilter = WHOLE_HISTORY,
): Promise<HistoryList> {
  const [found, merges, open] = await Promise.all([
    findSessions(db, filter, limit),
    loadMerges(db, 'sessions'),
    loadOpenSession(db),
  ]);
  const openId = open && merges.keptId(open.session.id);
  const bySession = groupBy(found, ({ id }) => merges.keptId(id));
  const joinedIds = Array.from(bySession.keys()).filter((id) => merges.partIds(id).length > 1);
  const kept = byId(await db.liveWith('sessions', 'id', joinedIds));
  const listed = Array.from(bySession, ([id, parts]) => ({
    id,
    startedAt: (kept.get(id) ?? parts[0])?.startedAt ?? 0,
    foundProblemId: parts.find((part) => part.foundProblemId)?.foundProblemId ?? null,
    open: id === openId,
  })).sort((a, b) => Number(b.open) - Number(a.open) || b.startedAt - a.startedAt);
  let page: string[] = [];
  const sessions = listed.map((session, index) => {
    if (index % PAGE_SIZE === 0) page = listed.slice(index, index + PAGE_SIZE).map(({ id }) => id);
    return { ...session, page };
  });
  return { sessions, rowCount: found.length };
}

export async function loadHistoryRows(db: Reader, ids: string[]): Promise<HistoryRow[]> {
  const entries = await loadEntries(db, ids);
  const milestones = await loadMilestones(db, entries);
  return entries.map((entry) => ({
    ...entry,
    milestone: milestones.get(entry.session.id) ?? null,
  }));
}

/** What `loadSummary` would give for a row's session. */
export function summaryOfRow({ milestone, ...entry }: HistoryRow): SessionReview {
  return { ...entry, headline: headline(entry, milestone !== null) };
}

/** The list with the rows of its first page, so that History opens with them drawn. */
export async function loadHistoryStart(
  db: Reader,
  limit: number,
  filter: HistoryFilter,
): Promise<HistoryList & { firstRows: HistoryRow[] }> {
  const list = await loadHistoryList(db, limit, filter);
  return { ...list, firstRows: await loadHistoryRows(db, list.sessions[0]?.page ?? []) };
}

/** Every session in History's order. It reads all attempts, so it is for reports and not screens. */
export async function loadWholeHistory(db: Reader): Promise<SessionEntry[]> {
  const { sessions } = await loadHistoryList(db, await db.count('sessions'));
  return loadEntries(
    db,
    sessions.map(({ id }) => id),
  );
}

export interface VisitedGym extends Pick<Gym, 'id' | 'name'> {
  sessionCount: number;
}

const VISITED_GYMS = `
  SELECT json_group_array(json_object('id', id, 'name', name, 'sessionCount', sessionCount)) AS json
  FROM (
    SELECT id, name, sessionCount FROM gyms JOIN (
      SELECT gymId, count(*) AS sessionCount, max(startedAt) AS lastVisit
      FROM sessions WHERE deleted = 0 AND id NOT ${IN_LIST} GROUP BY gymId
    ) ON gymId = id WHERE deleted = 0 ORDER BY lastVisit DESC)`;

/** The gyms that History can be narrowed to, archived ones too, the last visited first. */
export async function loadVisitedGyms(db: Reader): Promise<VisitedGym[]> {
  const { duplicateIds } = await loadMerges(db, 'sessions');
  return db.json(VISITED_GYMS, [JSON.stringify(duplicateIds)]);
}
