import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { shownPhoto } from '@logbook/core/photos/shownPhoto';
import { getProblemParts } from '../problems/mergedProblems';
import type { Writer } from '../store/Writer';
import { storePhotoFiles } from './files';

/**
 * Gives a problem a photo in place of its own, or with null removes the one that it shows. A merged
 * duplicate's hidden photo stays.
 */
export async function setPhoto(
  tx: Writer,
  problemId: string,
  files: PhotoFiles | null,
): Promise<void> {
  const parts = await getProblemParts(tx, problemId);
  const [kept] = parts;
  const partIds = parts.map(({ id }) => id);
  const photos = await tx.liveWith('photos', 'problemId', partIds);
  const ownerId = files ? kept.id : shownPhoto(kept.id, photos)?.problemId;
  const replaced = photos.filter((photo) => photo.problemId === ownerId);
  await tx.remove('photos', replaced);
  if (!files) return;
  const photo = await tx.insert('photos', { problemId: kept.id, createdAt: tx.now });
  await storePhotoFiles(tx, photo.id, files);
}
