import { photoEntities } from '@logbook/core/entities/entities';
import { photoVariants } from '@logbook/core/photos/photoFiles';
import type { PhotoFile } from '@logbook/core/protocol/photos';
import type { Reader } from '../store/Reader';
import { UNSYNCED, loadUnsyncedEntities } from '../sync/unsynced';
import { LIVE_PHOTOS } from './photoRows';

/** Refused rows don't count: they may stay for ever, and must not hold photos back. */
export async function hasPendingRows(db: Reader): Promise<boolean> {
  for (const entity of await loadUnsyncedEntities(db)) {
    const pending = await db.stored(entity, `${UNSYNCED} AND syncState = 'pending' LIMIT 1`);
    if (pending.length > 0) return true;
  }
  return false;
}

/** The queued photos whose rows the server has, oldest first. It takes no bytes before the row. */
export async function loadReadyUploads(db: Reader, withRefused: boolean): Promise<string[]> {
  const rows = await db.sql.execute(
    `SELECT id FROM photoUploads CROSS JOIN ${LIVE_PHOTOS} ON id = photoId
     WHERE syncState = 'synced' AND (refusal IS NULL OR ?) ORDER BY createdAt, id`,
    [Number(withRefused)],
  );
  return rows.map(({ id }) => id as string);
}

const IS_ON_SHOW = {
  wallPhotos: `EXISTS (SELECT 1 FROM areas JOIN gyms ON gyms.id = gymId
    WHERE areas.id = wallPhotos.areaId AND NOT archived)`,
  photos: `EXISTS (SELECT 1 FROM problems JOIN gyms ON gyms.id = gymId
    WHERE problems.id = photos.problemId AND status = 'active' AND NOT archived)`,
};

/** The absent files of what is on the walls: all thumbnails first, and new photos before old. */
export async function loadWantedFiles(db: Reader): Promise<PhotoFile[]> {
  const files: PhotoFile[] = [];
  for (const variant of photoVariants) {
    for (const entity of photoEntities) {
      const photos = await db.live(
        entity,
        `NOT EXISTS (SELECT 1 FROM photoFiles WHERE photoId = ${entity}.id AND variant = ?)
         AND ${IS_ON_SHOW[entity]} ORDER BY createdAt DESC, id`,
        [variant],
      );
      files.push(...photos.map(({ id }) => ({ id, variant })));
    }
  }
  return files;
}
