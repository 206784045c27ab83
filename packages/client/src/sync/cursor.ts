import { SCHEMA_VERSION } from '@logbook/core/entities/columns';
import { instant } from '@logbook/core/entities/fields';
import { FIRST_CURSOR, cursor, type Cursor } from '@logbook/core/protocol/sync';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

/** With the schema version in which the rows up to it were pulled. */
const cursorSlot: DeviceSlot<Cursor & { schemaVersion?: number }> = {
  key: 'syncCursor',
  schema: cursor.extend({ schemaVersion: z.int().optional() }),
};

export const hasPulledSlot: DeviceSlot<true> = { key: 'hasPulled', schema: z.literal(true) };

export const lastSyncedSlot: DeviceSlot<number> = {
  key: 'lastSyncedAt',
  schema: instant,
};

/** After an upgrade it is back at the start, to fetch the fields and entities that weren't sent. */
export async function loadCursor(db: Reader): Promise<Cursor> {
  const stored = await db.recall(cursorSlot);
  if (!stored) return FIRST_CURSOR;
  return {
    revision: stored.schemaVersion === SCHEMA_VERSION ? stored.revision : 0,
    tag: stored.tag,
  };
}

export function saveCursor(tx: Writer, position: Cursor): Promise<void> {
  return tx.remember(cursorSlot, { ...position, schemaVersion: SCHEMA_VERSION });
}

/** False until a first pull is complete. Until then, an empty logbook proves nothing. */
export async function loadHasPulled(db: Reader): Promise<boolean> {
  return (await db.recall(hasPulledSlot)) ?? false;
}
