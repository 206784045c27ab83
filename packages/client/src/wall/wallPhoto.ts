import type { WallPhoto } from '@logbook/core/entities/entities';
import { jpegSize } from '@logbook/core/photos/jpegSize';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { newestPhoto } from '@logbook/core/wall/wall';
import { storePhotoFiles } from '../photos/files';
import { deleteRows } from '../store/deleteRows';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export async function loadWallPhoto(db: Reader, areaId: string | null): Promise<WallPhoto | null> {
  return areaId === null ? null : newestPhoto(await db.liveWith('wallPhotos', 'areaId', [areaId]));
}

/** Gives an area a photo in place of its own, or with null removes it. The old one's pins go. */
export async function setWallPhoto(
  tx: Writer,
  areaId: string,
  files: PhotoFiles | null,
  createdAt = tx.now,
): Promise<WallPhoto | null> {
  await tx.get('areas', areaId);
  await deleteRows(tx, 'wallPhotos', await tx.liveWith('wallPhotos', 'areaId', [areaId]));
  if (!files) return null;
  const fields = { areaId, ...jpegSize(files.full), createdAt };
  const photo = await tx.insert('wallPhotos', fields);
  await storePhotoFiles(tx, photo.id, files);
  return photo;
}
