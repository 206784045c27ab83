import { byId, distinct } from '@logbook/core/collections';
import type { Session } from '@logbook/core/entities/entities';
import type { Parts } from '@logbook/core/entities/merges';
import { headline } from '@logbook/core/sessions/headline';
import { combinedOver } from '@logbook/core/sessions/mergedSession';
import { goesBySession, summarise, type SessionSummary } from '@logbook/core/sessions/summary';
import { loadHistories } from '../problems/histories';
import { loadOpenSession } from '../sessions/openSession';
import { loadPartIds } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';
import { loadMilestones } from './milestones';

export interface SessionEntry extends SessionSummary {
  /** The stored rows that `session` stands for: more than one if sessions were joined. */
  parts: Parts<Session>;
  gymName: string;
  /** The next attempt would join it. */
  open: boolean;
}

export interface SessionReview extends SessionEntry {
  headline: string;
}

export const partIdsOf = ({ parts }: SessionEntry): string[] => parts.map(({ id }) => id);

/**
 * Sums sessions up, each given by the id of any of its parts. It reads their attempts and the
 * histories of their problems, and nothing else.
 */
export async function loadEntries(db: Reader, ids: string[]): Promise<SessionEntry[]> {
  if (ids.length === 0) return [];
  const { partIds, merges } = await loadPartIds(db, 'sessions', ids);
  const list = [JSON.stringify(partIds)];
  const [sessions, attempts, gyms, open] = await Promise.all([
    db.liveWith('sessions', 'id', partIds).then((rows) => merges.group(rows)),
    db.fields('attempts', ['sessionId', 'problemId'], `sessionId ${IN_LIST}`, list),
    db.live('gyms', `id IN (SELECT gymId FROM sessions WHERE id ${IN_LIST})`, list).then(byId),
    loadOpenSession(db),
  ]);
  const climbedIds = new Set(attempts.map(({ sessionId }) => sessionId));
  const problemIds = distinct(attempts.map(({ problemId }) => problemId));
  const goes = goesBySession(await loadHistories(db, problemIds));
  const byPartId = new Map<string, SessionEntry>();
  for (const parts of sessions) {
    const climbed = parts.filter(({ id }) => climbedIds.has(id));
    const summary = summarise(combinedOver(parts, climbed), goes.get(parts[0].id) ?? []);
    if (!summary) continue;
    const entry = {
      ...summary,
      parts,
      gymName: gyms.get(summary.session.gymId)?.name ?? 'Deleted gym',
      open: parts.some(({ id }) => id === open?.session.id),
    };
    for (const { id } of parts) byPartId.set(id, entry);
  }
  return distinct(ids.flatMap((id) => byPartId.get(id) ?? []));
}

export async function loadEntry(db: Reader, sessionId: string): Promise<SessionEntry | null> {
  const [entry] = await loadEntries(db, [sessionId]);
  return entry ?? null;
}

/** A session's summary with its leading sentence. Null once the session has no attempts. */
export async function loadSummary(db: Reader, sessionId: string): Promise<SessionReview | null> {
  const entry = await loadEntry(db, sessionId);
  if (!entry) return null;
  const milestones = await loadMilestones(db, [entry]);
  return { ...entry, headline: headline(entry, milestones.size > 0) };
}
