import type { Logbook } from '../store/Logbook';
import { loadHeldPhotoIds, loadPhotoFiles, storePhotoFiles } from './files';

/** For a logbook whose rows have moved into another. One photo is in memory at a time. */
export async function copyPhotoFiles(from: Logbook, into: Logbook): Promise<void> {
  for (const id of await from.read(loadHeldPhotoIds)) {
    const files = await from.read(loadPhotoFiles, id);
    if (files) await into.write(storePhotoFiles, id, files);
  }
}
