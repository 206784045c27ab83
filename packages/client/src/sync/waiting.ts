import type { EntityName } from '@logbook/core/entities/entities';
import { plural } from '@logbook/core/text/plural';
import { loadPhotoUploads } from '../photos/uploads';
import type { Reader } from '../store/Reader';
import { lastSyncedSlot } from './bookmarks';
import { loadNotices, type Notice } from './notices';
import { counted } from './nouns';
import { loadRefused } from './refusals';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

export interface SyncDetails {
  lastSyncedAt: number | null;
  /** What the badge counts, in words: "3 attempts", "1 deletion". */
  waiting: string[];
  /** Those of them that the server refused: `what` is such as "1 problem". */
  refused: { what: string; reason: string }[];
  notices: Notice[];
}

// Left to itself, SQLite answers EXCEPT by walking the whole table in order of the column.
const unsynced = (entity: EntityName, column: string, deleted: 0 | 1): string =>
  `SELECT ${column} FROM ${entity} INDEXED BY ${entity}Unsynced
   WHERE ${UNSYNCED} AND deleted = ${deleted}`;

const without = (ids: string, ...covered: string[]): string => [ids, ...covered].join(' EXCEPT ');

const underLiveParent = (entity: EntityName, column: string, parent: EntityName): string =>
  `${unsynced(entity, 'id', 1)} AND coalesce(${column}, '') NOT IN (${unsynced(parent, 'id', 1)})`;

// Levels count as an edit of their system and areas as an edit of their gym.
const editedWith = (parent: EntityName, child: EntityName, column: string): string =>
  without(
    [unsynced(parent, 'id', 0), unsynced(child, column, 0), unsynced(child, column, 1)].join(
      ' UNION ',
    ),
    unsynced(parent, 'id', 1),
  );

/** One id for each thing that the climber did. What an attempt or a gym brought along has none. */
const SAVED: [EntityName, string][] = [
  ['attempts', unsynced('attempts', 'id', 0)],
  ['sessions', without(unsynced('sessions', 'id', 0), unsynced('attempts', 'sessionId', 0))],
  ['problems', without(unsynced('problems', 'id', 0), unsynced('attempts', 'problemId', 0))],
  ['photos', `${unsynced('photos', 'id', 0)} UNION SELECT photoId FROM photoUploads`],
  ['gyms', editedWith('gyms', 'areas', 'gymId')],
  [
    'gradingSystems',
    without(
      editedWith('gradingSystems', 'gradeLevels', 'systemId'),
      unsynced('gyms', 'systemId', 0),
    ),
  ],
  ['savedViews', unsynced('savedViews', 'id', 0)],
  ['settings', unsynced('settings', 'id', 0)],
];

/** One id for each deletion. What went along with its parent has none. */
const DELETED = [
  underLiveParent('attempts', 'problemId', 'problems'),
  without(underLiveParent('sessions', 'gymId', 'gyms'), unsynced('attempts', 'sessionId', 1)),
  underLiveParent('problems', 'gymId', 'gyms'),
  // A photo that was replaced is counted as its replacement.
  `${underLiveParent('photos', 'problemId', 'problems')}
     AND problemId NOT IN (${unsynced('photos', 'problemId', 0)})`,
  underLiveParent('savedViews', 'gymId', 'gyms'),
  unsynced('gyms', 'id', 1),
  unsynced('gradingSystems', 'id', 1),
];

const countOf = (ids: string): string => `(SELECT count(*) FROM (${ids}))`;

const COUNTS = `SELECT ${SAVED.map(([entity, ids]) => `${countOf(ids)} AS ${entity}`).join(', ')},
  ${DELETED.map(countOf).join(' + ')} AS deletions`;

async function loadWaiting(db: Reader): Promise<{ count: number; words: string }[]> {
  const [counts = {}] = await db.sql.execute(COUNTS);
  const saved = SAVED.map(([entity]) => {
    const count = Number(counts[entity]);
    return { count, words: counted(entity, count) };
  });
  const deletions = Number(counts.deletions);
  return [...saved, { count: deletions, words: plural(deletions, 'deletion') }].filter(
    ({ count }) => count > 0,
  );
}

/** Past this many, the badge only says that there are more. */
export const BADGE_MOST = 999;

/** The number on the badge, exact up to `BADGE_MOST`. It is zero only when the server has everything. */
export async function loadBadgeCount(db: Reader): Promise<number> {
  // This runs after every commit, and a swipe would wait while a whole import was counted.
  const tooMany = await db.sql.execute(
    `${unsynced('attempts', 'id', 0)} LIMIT 1 OFFSET ${BADGE_MOST}`,
  );
  if (tooMany.length > 0) return BADGE_MOST + 1;
  return (await loadWaiting(db)).reduce((sum, { count }) => sum + count, 0);
}

/** Whether erasing this device's copy would lose nothing. */
export async function isAllSynced(db: Reader): Promise<boolean> {
  return (await loadUnsyncedEntities(db)).length + (await loadPhotoUploads(db)).length === 0;
}

export async function loadSyncDetails(db: Reader): Promise<SyncDetails> {
  return {
    lastSyncedAt: await db.recall(lastSyncedSlot),
    waiting: (await loadWaiting(db)).map(({ words }) => words),
    refused: (await loadRefused(db)).map(({ entity, count, reason }) => ({
      what: counted(entity, count),
      reason,
    })),
    notices: await loadNotices(db),
  };
}
