import { loadHeldPhotoIds } from '../photos/files';
import { loadPhotoIds } from '../photos/photoRows';
import type { Reader } from '../store/Reader';

/** The photos whose files are only on the server, and so can't move with this device's logbook. */
export async function loadAbsentPhotoIds(db: Reader): Promise<string[]> {
  const held = new Set(await loadHeldPhotoIds(db));
  return (await loadPhotoIds(db)).filter((id) => !held.has(id));
}
