import { byId, groupBy } from '../collections';
import {
  entityNames,
  type EntityName,
  type Row,
  type RowSet,
  type Session,
} from '../entities/entities';
import { ownerKeys, parentId } from '../entities/foreignKeys';
import { dotted } from '../problems/naming';
import { hasRealTime, withTimeFlags } from '../sessions/knownTimes';
import { byIdInChunks, filterInChunks } from '../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';

/** Something in a backup that has been deleted since, with all that went with it. */
export interface DeletedItem {
  id: string;
  entity: EntityName;
  title: string;
  /** When it was climbed, for a session or an attempt. */
  at: number | null;
  /** False if only the day of `at` is known. */
  timeKnown: boolean;
  problems: number;
  attempts: number;
  /** Its own id and those of the rows that went with it. */
  rowIds: string[];
}

/** Where a backup's row stands in the logbook. */
export type Standing = (id: string) => 'live' | 'deleted' | 'unknown';

async function titler(
  rows: RowSet,
  pause: ProgressCallback,
): Promise<(entity: EntityName, row: Row) => string> {
  const [gyms, levels, areas] = [byId(rows.gyms), byId(rows.gradeLevels), byId(rows.areas)];
  const problems = await byIdInChunks(rows.problems, pause);
  const problemTitle = (id: string): string => {
    const problem = problems.get(id);
    if (!problem) return 'A problem';
    const { gradeLevelId, areaId, label, gymId } = problem;
    return dotted(
      levels.get(gradeLevelId)?.label,
      areas.get(areaId ?? '')?.name,
      label,
      gyms.get(gymId)?.name,
    );
  };
  return (entity, row) => {
    if (entity === 'problems') return problemTitle(row.id);
    if ('problemId' in row) return problemTitle(row.problemId);
    return dotted(
      'name' in row && row.name,
      'label' in row && row.label,
      'areaId' in row && areas.get(row.areaId ?? '')?.name,
      'gymId' in row && gyms.get(row.gymId ?? '')?.name,
    );
  };
}

function climbedAt(
  row: Row,
  sessions: ReadonlyMap<string, Session>,
): Pick<DeletedItem, 'at' | 'timeKnown'> {
  if ('at' in row) return { at: row.at, timeKnown: hasRealTime(row, sessions.get(row.sessionId)) };
  if ('startedAt' in row) return { at: row.startedAt, timeKnown: withTimeFlags(row).startKnown };
  return { at: null, timeKnown: false };
}

/**
 * Deleting a session deletes problems that were climbed only in it, so this moves their rows to the
 * session's item and returns them. A session's only problem stays an item, and stands for both.
 */
async function foldIntoSessions(
  { attempts }: RowSet,
  itemOf: ReadonlyMap<string, DeletedItem>,
  pause: ProgressCallback,
): Promise<Set<DeletedItem>> {
  const onlySession = new Map<DeletedItem, DeletedItem | undefined>();
  await forEachInChunks(attempts, pause, ({ id, sessionId }) => {
    const problem = itemOf.get(id);
    if (problem?.entity !== 'problems') return;
    const session = itemOf.get(sessionId);
    const hasAnother = onlySession.has(problem) && onlySession.get(problem) !== session;
    onlySession.set(problem, hasAnother ? undefined : session);
  });
  const folded = new Set<DeletedItem>();
  for (const [session, problems] of groupBy(onlySession.keys(), (one) => onlySession.get(one))) {
    if (!session || (session.attempts === 0 && problems.length === 1)) continue;
    for (const problem of problems) {
      session.rowIds.push(...problem.rowIds);
      session.problems += problem.problems;
      session.attempts += problem.attempts;
      folded.add(problem);
    }
  }
  return folded;
}

/** Groups what has been deleted as the climber deleted it: a gym is one item, not its thousand rows. */
export async function deletedItems(
  rows: RowSet,
  standing: Standing,
  pause: ProgressCallback,
): Promise<DeletedItem[]> {
  const items: DeletedItem[] = [];
  const itemOf = new Map<string, DeletedItem>();
  const titleOf = await titler(rows, pause);
  const sessions = byId(rows.sessions);
  const isDuplicate = (row: Row): boolean => 'mergedInto' in row && row.mergedInto !== null;
  for (const entity of entityNames) {
    const owners = ownerKeys(entity);
    const all: Row[] = rows[entity];
    const kept = await filterInChunks(all, pause, (row) => !isDuplicate(row));
    const keptFirst = kept.concat(await filterInChunks(all, pause, isDuplicate));
    await forEachInChunks(keptFirst, pause, (row) => {
      const stands = standing(row.id);
      if (stands === 'live' || (stands === 'unknown' && items.length === 0)) return;
      let item = owners.map((key) => itemOf.get(parentId(row, key) ?? '')).find(Boolean);
      if (!item && stands === 'unknown') return;
      if (!item) {
        item = {
          id: row.id,
          entity,
          title: titleOf(entity, row),
          ...climbedAt(row, sessions),
          problems: 0,
          attempts: 0,
          rowIds: [],
        };
        items.push(item);
      }
      itemOf.set(row.id, item);
      item.rowIds.push(row.id);
      if (entity === 'attempts' || (entity === 'problems' && !isDuplicate(row))) item[entity]++;
    });
  }
  const folded = await foldIntoSessions(rows, itemOf, pause);
  // A session that went only because its problems did comes back with them.
  return items.filter((item) =>
    item.entity === 'sessions' ? item.attempts > 0 : !folded.has(item),
  );
}
