import { photoVariants, type PhotoFiles } from '@logbook/core/photos/photoFiles';
import { checkPhoto, type PhotoFile } from '@logbook/core/protocol/photos';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { LIVE_PHOTOS } from './photoRows';
import { queuePhotoUpload } from './uploads';

/** Null if the file isn't on this device. */
export async function loadPhotoFile(
  db: Reader,
  { id, variant }: PhotoFile,
): Promise<Uint8Array | null> {
  const [row] = await db.sql.execute(
    'SELECT bytes FROM photoFiles WHERE photoId = ? AND variant = ?',
    [id, variant],
  );
  // A blob comes as an ArrayBuffer on a phone and as a Uint8Array elsewhere. This takes either.
  return row ? new Uint8Array(row.bytes as ArrayBuffer) : null;
}

/** Null unless both files are on this device. */
export async function loadPhotoFiles(db: Reader, id: string): Promise<PhotoFiles | null> {
  const full = await loadPhotoFile(db, { id, variant: 'full' });
  const thumbnail = await loadPhotoFile(db, { id, variant: 'thumbnail' });
  return full && thumbnail && { full, thumbnail };
}

/** The photos that have both their files on this device. */
export async function loadHeldPhotoIds(db: Reader): Promise<string[]> {
  const rows = await db.sql.execute(
    'SELECT photoId FROM photoFiles GROUP BY photoId HAVING count(*) = ?',
    [photoVariants.length],
  );
  return rows.map(({ photoId }) => photoId as string);
}

/** Keeps a file, unless its photo has been deleted in the meantime. */
export async function keepPhotoFile(tx: Writer, file: PhotoFile, jpeg: Uint8Array): Promise<void> {
  checkPhoto(file.variant, jpeg);
  await tx.sql.execute(
    `INSERT OR IGNORE INTO photoFiles (photoId, variant, bytes)
     SELECT id, ?, ? FROM ${LIVE_PHOTOS} WHERE id = ?`,
    [file.variant, jpeg, file.id],
  );
}

/** Keeps files that the server may not have, and queues their upload. */
export async function storePhotoFiles(tx: Writer, id: string, files: PhotoFiles): Promise<void> {
  for (const variant of photoVariants) await keepPhotoFile(tx, { id, variant }, files[variant]);
  await queuePhotoUpload(tx, id);
}
