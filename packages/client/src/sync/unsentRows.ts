import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

/**
 * Each table's last rowid when sync last stopped. A later row was made here and hasn't been sent.
 * It is empty while rows travel, because a push arrives even if its reply is lost or the app dies.
 */
const lastSharedSlot: DeviceSlot<Record<string, number>> = {
  key: 'lastSharedRowids',
  schema: z.record(z.string(), z.int()),
};

const LAST_ROWIDS = `SELECT ${entityNames
  .map((entity) => `coalesce((SELECT max(rowid) FROM ${entity}), 0) AS ${entity}`)
  .join(', ')}`;

/** Call it with every pulled page, and before pushing. */
export function startSharing(tx: Writer): Promise<void> {
  return tx.remember(lastSharedSlot, null);
}

export async function stopSharing(tx: Writer): Promise<void> {
  if (await tx.recall(lastSharedSlot)) return;
  const [rowids] = await tx.sql.execute(LAST_ROWIDS);
  await tx.remember(lastSharedSlot, lastSharedSlot.schema.parse(rowids));
}

/** SQL for whether the server may have a row. The statement's first parameter is `loadLastShared`. */
export const mayBeShared = (entity: EntityName): string =>
  `rowid <= coalesce(?1 ->> '${entity}', rowid)`;

export async function loadLastShared(db: Reader): Promise<string> {
  return JSON.stringify(await db.recall(lastSharedSlot));
}
