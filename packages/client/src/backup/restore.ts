import type { DeletedItem } from '@logbook/core/backup/deletedItems';
import { findCopies } from '@logbook/core/backup/findCopies';
import { joinRows } from '@logbook/core/backup/joinRows';
import { planRestore, type Place, type RestorePlan } from '@logbook/core/backup/planRestore';
import { derivedId } from '@logbook/core/entities/derivedId';
import {
  entityNames,
  photoEntities,
  type EntityName,
  type Photo,
  type Row,
  type RowSet,
  type WallPhoto,
} from '@logbook/core/entities/entities';
import { mergesAmong } from '@logbook/core/entities/merges';
import { filterInChunks } from '@logbook/core/transfer/chunked';
import {
  forEachInChunks,
  inChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '@logbook/core/transfer/progress';
import { loadHeldPhotoIds, storePhotoFiles } from '../photos/files';
import { loadSetup, mergeIncoming } from '../reconcile/mergeIncoming';
import { repairAll } from '../reconcile/repair';
import { loadSuccessors } from '../reconcile/successors';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadHeld } from '../transfer/loadHeld';
import type { Backup } from './openBackup';
import { hasRevivedRows } from './origins';

export interface RestoreSummary {
  /** How many rows of each entity are added or brought up to date. Merged ones count once. */
  counts: Record<EntityName, number>;
  /** Photos whose files this device gains. */
  photos: number;
  deleted: DeletedItem[];
}

const isKnown = (place?: Place): place is Place => Boolean(place?.live ?? place?.tombstone);

async function locate(
  db: Reader,
  rows: RowSet,
  origins: Record<string, string>,
  onProgress: ProgressCallback,
): Promise<Map<string, Place>> {
  const places = new Map<string, Place>();
  const total = entityNames.reduce((sum, entity) => sum + rows[entity].length, 0);
  for (const entity of entityNames) {
    const revivals = await hasRevivedRows(db, entity);
    await inChunks<Row>(
      rows[entity],
      () => onProgress(places.size / total),
      async (some) => {
        const found = await loadSuccessors(
          db,
          entity,
          some.map(({ id }) => id),
        );
        // Another backup may have put the row here under an earlier id or a later one.
        const aliases = some
          .filter(({ id }) => (revivals || id in origins) && !isKnown(found.get(id)))
          .map(({ id }) => ({
            id,
            earlier: origins[id],
            later: revivals ? derivedId(id) : undefined,
          }));
        const others = await loadSuccessors(
          db,
          entity,
          aliases.flatMap(({ earlier, later }) => [earlier ?? [], later ?? []].flat()),
        );
        found.forEach((place, id) => places.set(id, place));
        for (const { id, earlier = '', later = '' } of aliases) {
          const place = others.get(earlier)?.live ? others.get(earlier) : others.get(later);
          if (isKnown(place)) places.set(id, place);
        }
      },
    );
  }
  return places;
}

/** Only a logbook and a backup that each have problems unknown to the other can hold copies. */
async function loadCopies(
  db: Reader,
  rows: RowSet,
  places: Map<string, Place>,
  pause: ProgressCallback,
): Promise<Map<string, Row>> {
  const isLive = ({ id }: Row): boolean => Boolean(places.get(id)?.live);
  const shared = (await filterInChunks(rows.problems, pause, isLive)).length;
  if (shared === rows.problems.length || shared === (await db.count('problems'))) return new Map();
  const liveIds = new Set<string>();
  await forEachInChunks(
    Array.from(places.values()),
    pause,
    (place) => place.live && liveIds.add(place.id),
  );
  const isShared = (id: string): boolean => liveIds.has(id) || isKnown(places.get(id));
  return findCopies(rows, await loadHeld(db, pause), isShared, pause);
}

/** A photo that a newer one has replaced would never be shown, so it isn't offered. */
async function withoutReplacedPhotos(
  db: Reader,
  rows: RowSet,
  places: Map<string, Place>,
): Promise<RowSet> {
  const ownerOf = (photo: Photo | WallPhoto): string =>
    'areaId' in photo ? photo.areaId : photo.problemId;
  const newest = new Map<string, number>();
  for (const entity of photoEntities) {
    for (const photo of await db.live(entity, 'true ORDER BY createdAt'))
      newest.set(ownerOf(photo), photo.createdAt);
  }
  const isShown = (photo: Photo | WallPhoto): boolean =>
    photo.createdAt >= (newest.get(places.get(ownerOf(photo))?.id ?? ownerOf(photo)) ?? 0);
  return {
    ...rows,
    photos: rows.photos.filter(isShown),
    wallPhotos: rows.wallPhotos.filter(isShown),
  };
}

interface Work {
  plan: RestorePlan;
  /** For each photo whose files are wanted, its id in the backup and its id in the logbook. */
  photos: [string, string][];
}

async function compare(
  db: Reader,
  backup: Backup,
  picked: ReadonlySet<string>,
  onProgress: ProgressCallback,
): Promise<Work> {
  const { origins } = backup.manifest;
  const places = await locate(db, backup.rows, origins, progressBetween(onProgress, 0, 0.7));
  const pause = pauseAt(onProgress, 0.7);
  const copies = await loadCopies(db, backup.rows, places, pause);
  await forEachInChunks(Array.from(copies.values()), pause, (live) =>
    places.set(live.id, { id: live.id, live, tombstone: null }),
  );
  const isHeld = (id: string): boolean => isKnown(places.get(id));
  const rows = await joinRows(backup.rows, copies, await loadSetup(db), isHeld, pause);
  const plan = await planRestore(
    await withoutReplacedPhotos(db, rows, places),
    places,
    picked,
    pause,
  );

  const restored = new Set(
    photoEntities.flatMap((entity) => plan.rows[entity].map(({ id }) => id)),
  );
  const onDevice = new Set(await loadHeldPhotoIds(db));
  const photos = backup.manifest.photos.flatMap((id): [string, string][] => {
    const place = places.get(id);
    return place && (place.live || restored.has(place.id)) && !onDevice.has(place.id)
      ? [[id, place.id]]
      : [];
  });
  return { plan, photos };
}

function summarise({ plan, photos }: Work): RestoreSummary {
  const counts = Object.fromEntries(
    entityNames.map((entity) => [entity, plan.rows[entity].length]),
  ) as RestoreSummary['counts'];
  for (const entity of ['problems', 'sessions'] as const) {
    counts[entity] -= mergesAmong(plan.rows[entity]).duplicateIds.length;
  }
  return { counts, photos: photos.length, deleted: plan.deleted };
}

/** What restoring would add, and what of the backup has been deleted since. */
export async function previewRestore(
  db: Reader,
  backup: Backup,
  onProgress: ProgressCallback,
): Promise<RestoreSummary> {
  return summarise(await compare(db, backup, new Set(), onProgress));
}

/** Merges a backup into the logbook, bringing back the picked ones of the deleted items. */
export async function restoreBackup(
  tx: Writer,
  backup: Backup,
  picked: ReadonlySet<string>,
  onProgress: ProgressCallback,
): Promise<RestoreSummary> {
  const work = await compare(tx, backup, picked, progressBetween(onProgress, 0, 0.3));
  const { rows } = work.plan;
  const total = entityNames.reduce((sum, entity) => sum + rows[entity].length, 0);
  const rowsEnd = work.photos.length === 0 ? 1 : 0.5;
  let written = 0;
  for (const entity of entityNames) {
    await inChunks<Row>(
      rows[entity],
      () => progressBetween(onProgress, 0.3, rowsEnd)(written / total),
      (some) => {
        written += some.length;
        return mergeIncoming(tx, entity, some);
      },
    );
  }
  for (const [index, [backedUpId, id]] of work.photos.entries()) {
    const pause = pauseAt(progressBetween(onProgress, rowsEnd, 1), index / work.photos.length);
    await storePhotoFiles(tx, id, await backup.readPhoto(backedUpId, pause));
  }
  if (total > 0) await repairAll(tx);
  return summarise(work);
}
