import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

/** A photo whose files the server isn't known to have. */
export interface PhotoUpload {
  photoId: string;
  /** Why the server turned it down, the last time that it was tried. */
  refusal: string | null;
}

export async function loadPhotoUploads(db: Reader): Promise<PhotoUpload[]> {
  const rows = await db.sql.execute('SELECT photoId, refusal FROM photoUploads ORDER BY photoId');
  return rows.map((row) => ({
    photoId: row.photoId as string,
    refusal: row.refusal as string | null,
  }));
}

const QUEUE_HELD = 'INSERT OR IGNORE INTO photoUploads (photoId) SELECT photoId FROM photoFiles';

export async function queuePhotoUpload(tx: Writer, photoId: string): Promise<void> {
  await tx.sql.execute(`${QUEUE_HELD} WHERE photoId = ?`, [photoId]);
  tx.hasPending = true;
}

/** For a restored server. Only the files that it turns out to lack are sent again. */
export async function requeuePhotoUploads(tx: Writer): Promise<void> {
  await tx.sql.execute(QUEUE_HELD);
}

export async function finishPhotoUploads(tx: Writer, photoIds: string[]): Promise<void> {
  await tx.sql.execute(
    'DELETE FROM photoUploads WHERE photoId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
}

export async function refusePhotoUploads(
  tx: Writer,
  photoIds: string[],
  refusal: string,
): Promise<void> {
  await tx.sql.execute(
    'UPDATE photoUploads SET refusal = ? WHERE photoId IN (SELECT value FROM json_each(?))',
    [refusal, JSON.stringify(photoIds)],
  );
}
