import type { DeletedItem } from '@logbook/core/backup/deletedItems';
import { planRestore, type Place, type RestorePlan } from '@logbook/core/backup/planRestore';
import { derivedId } from '@logbook/core/entities/derivedId';
import {
  entityNames,
  photoEntities,
  type EntityName,
  type Row,
  type RowSet,
} from '@logbook/core/entities/entities';
import { withoutEquivalents } from '@logbook/core/reconcile/equivalents';
import { inChunks, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import { loadHeldPhotoIds, storePhotoFiles } from '../photos/files';
import { loadSetup, mergeIncoming } from '../reconcile/mergeIncoming';
import { repairAll } from '../reconcile/repair';
import { loadSuccessors } from '../reconcile/successors';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import type { Backup } from './openBackup';
import { hasRevivedRows } from './origins';

export interface RestoreSummary {
  /** How many rows of each entity are added or brought up to date. */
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
  const places = await locate(db, backup.rows, origins, onProgress);
  // A gym set up afresh on a new phone is the backup's gym of that name. One that is here is itself.
  const isHeld = (id: string): boolean => isKnown(places.get(id));
  const { rows } = withoutEquivalents(backup.rows, await loadSetup(db), isHeld);
  const plan = planRestore(rows, places, picked);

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
  );
  return {
    counts: counts as RestoreSummary['counts'],
    photos: photos.length,
    deleted: plan.deleted,
  };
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
    await progressBetween(onProgress, rowsEnd, 1)(index / work.photos.length);
    await storePhotoFiles(tx, id, await backup.readPhoto(backedUpId));
  }
  if (total > 0) await repairAll(tx);
  return summarise(work);
}
