import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import { getSurvivor, loadMerges, withDuplicates } from '../problems/merges';
import type { Writer } from '../store/Writer';
import { storePhotoFiles } from './files';

/** Gives a problem a photo in place of any that it had, or with null leaves it with none. */
export async function setPhoto(
  tx: Writer,
  problemId: string,
  files: PhotoFiles | null,
): Promise<void> {
  const problem = await getSurvivor(tx, problemId);
  const partIds = withDuplicates([problem.id], await loadMerges(tx));
  await tx.remove('photos', await tx.liveWith('photos', 'problemId', partIds));
  if (!files) return;
  const photo = await tx.insert('photos', { problemId: problem.id, createdAt: tx.now });
  await storePhotoFiles(tx, photo.id, files);
}
