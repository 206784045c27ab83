import { loadCurrentGym } from '@logbook/client/gyms/currentGym';
import { loadHeldPhotoIds, loadPhotoFiles } from '@logbook/client/photos/files';
import type { Reader } from '@logbook/client/store/Reader';
import { loadBadgeCount } from '@logbook/client/sync/waiting';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import { entityNames } from '@logbook/core/entities/entities';

/** All that a logbook holds, as JSON. */
export async function loadWhole(db: Reader) {
  const rows = {};
  for (const entity of entityNames) rows[entity] = await db.stored(entity, 'true ORDER BY id');
  const photos = {};
  for (const id of await loadHeldPhotoIds(db)) {
    const { full, thumbnail } = (await loadPhotoFiles(db, id))!;
    photos[id] = [full, thumbnail].map((bytes) => Buffer.from(bytes).toString('base64'));
  }
  const gymId = (await loadCurrentGym(db))!.gym.id;
  const view = (await loadViewChoices(db, gymId)).selected.name;
  return { rows, photos, onDevice: { gymId, view, waiting: await loadBadgeCount(db) } };
}
