import { instant } from '@logbook/core/entities/fields';
import { FIRST_CURSOR, cursor, type Cursor } from '@logbook/core/protocol/sync';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';

export const cursorSlot: DeviceSlot<Cursor> = { key: 'syncCursor', schema: cursor, quiet: true };

export const hasPulledSlot: DeviceSlot<true> = { key: 'hasPulled', schema: z.literal(true) };

export const lastSyncedSlot: DeviceSlot<number> = {
  key: 'lastSyncedAt',
  schema: instant,
  quiet: true,
};

export async function loadCursor(db: Reader): Promise<Cursor> {
  return (await db.recall(cursorSlot)) ?? FIRST_CURSOR;
}

/** False until a first pull is complete. Until then, an empty logbook proves nothing. */
export async function loadHasPulled(db: Reader): Promise<boolean> {
  return (await db.recall(hasPulledSlot)) ?? false;
}
