import { id } from '@logbook/core/entities/fields';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const photoPurpose = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('problem'), problemId: id }),
  z.object({ kind: z.literal('wall'), areaId: id }),
  z.object({ kind: z.literal('draft'), fields: z.looseObject({ gymId: id, gradeLevelId: id }) }),
  z.object({
    kind: z.literal('form'),
    path: z.string(),
    values: z.record(z.string(), z.unknown()),
  }),
]);

/** What a photo is being taken for, with whatever the climber has entered and not saved. */
export type PhotoPurpose = z.infer<typeof photoPurpose>;

const pendingPhotoSlot: DeviceSlot<PhotoPurpose> = { key: 'pendingPhoto', schema: photoPurpose };

/** Stored while the camera is open, since the app may be killed behind it. */
export function setPendingPhoto(tx: Writer, purpose: PhotoPurpose | null): Promise<void> {
  return tx.remember(pendingPhotoSlot, purpose);
}

export function loadPendingPhoto(db: Reader): Promise<PhotoPurpose | null> {
  return db.recall(pendingPhotoSlot);
}
