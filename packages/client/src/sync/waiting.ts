import { entityNames, photoEntities, type EntityName } from '@logbook/core/entities/entities';
import { keysFrom, keysTo, type ForeignKey } from '@logbook/core/entities/foreignKeys';
import { counted } from '@logbook/core/entities/nouns';
import { plural } from '@logbook/core/text/plural';
import { loadPhotoUploads } from '../photos/uploads';
import type { Reader } from '../store/Reader';
import { lastSyncedSlot } from './cursor';
import { loadNotices, type Notice } from '../reconcile/notices';
import { loadRefused } from './refusals';
import { loadLastShared, mayBeShared } from './unsentRows';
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

const without = (ids: string, covered: string[]): string => [ids, ...covered].join(' EXCEPT ');

const isPair = (pairs: [EntityName, EntityName][], key: ForeignKey): boolean =>
  pairs.some(([child, parent]) => key.child === child && key.parent === parent);

/** A child that counts as an edit of its parent. */
const isPart = (key: ForeignKey): boolean =>
  isPair(
    [
      ['gradeLevels', 'gradingSystems'],
      ['areas', 'gyms'],
    ],
    key,
  );

/** A parent that isn't counted when it came with its child. */
const bringsParent = (key: ForeignKey): boolean =>
  key.child === 'attempts' || isPair([['gyms', 'gradingSystems']], key);

const COUNTED = entityNames.filter((entity) => !keysFrom(entity).some(isPart)).reverse();

const isPhoto = (entity: EntityName): boolean => photoEntities.some((name) => name === entity);

/** One id for each thing that the climber saved. */
function savedIds(entity: EntityName): string {
  const edits = keysTo(entity)
    .filter(isPart)
    .flatMap(({ child, column }) => [unsynced(child, column, 0), unsynced(child, column, 1)]);
  const uploads = isPhoto(entity)
    ? [`SELECT photoId FROM photoUploads CROSS JOIN ${entity} ON id = photoId`]
    : [];
  const broughtAlong = keysTo(entity)
    .filter(bringsParent)
    .map(({ child, column }) => unsynced(child, column, 0));
  const deleted = edits.length > 0 ? [unsynced(entity, 'id', 1)] : [];
  const saved = [unsynced(entity, 'id', 0), ...edits, ...uploads];
  return without(saved.join(' UNION '), [...broughtAlong, ...deleted]);
}

/** One id for each deletion. A row that went along with another, or was never sent, has none. */
function deletedIds(entity: EntityName): string {
  // A session goes with its last attempt, and not the other way round.
  const owners = keysFrom(entity, 'cascade').filter(({ parent }) => parent !== 'sessions');
  const byItself = owners.flatMap(({ column, parent }) => [
    `coalesce(${column}, '') NOT IN (${unsynced(parent, 'id', 1)})`,
    // A photo that was replaced is counted as its replacement.
    ...(isPhoto(entity) ? [`${column} NOT IN (${unsynced(entity, column, 0)})`] : []),
  ]);
  const emptied = entity === 'sessions' ? keysTo(entity, 'cascade') : [];
  return without(
    [unsynced(entity, 'id', 1), mayBeShared(entity), ...byItself].join(' AND '),
    emptied.map(({ child, column }) => `${unsynced(child, column, 1)} AND ${mayBeShared(child)}`),
  );
}

const countOf = (ids: string): string => `(SELECT count(*) FROM (${ids}))`;

const COUNTS = `SELECT ${COUNTED.map((entity) => `${countOf(savedIds(entity))} AS ${entity}`).join(', ')},
  ${COUNTED.map(deletedIds).map(countOf).join(' + ')} AS deletions`;

async function loadWaiting(db: Reader): Promise<{ count: number; words: string }[]> {
  const [counts = {}] = await db.sql.execute(COUNTS, [await loadLastShared(db)]);
  const saved = COUNTED.map((entity) => {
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

/** The number on the badge, exact up to `BADGE_MOST`. It is zero when no change waits to be sent. */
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
