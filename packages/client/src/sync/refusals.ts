import { groupBy } from '@logbook/core/collections';
import type { EntityName } from '@logbook/core/entities/entities';
import { rowKey } from '@logbook/core/protocol/pushedRows';
import type { PushedRow } from '@logbook/core/protocol/sync';
import { z } from 'zod';
import { loadPhotoUploads } from '../photos/uploads';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

export type RefusedRow = PushedRow & { reason: string };

/** Rows of one kind that the server refused for one reason. */
export interface Refused {
  entity: EntityName;
  reason: string;
  count: number;
}

const REFUSED = `${UNSYNCED} AND syncState = 'refused'`;

const reasonsSlot: DeviceSlot<Record<string, string>> = {
  key: 'refusalReasons',
  schema: z.record(z.string(), z.string()),
};

export async function rememberReasons(tx: Writer, refused: RefusedRow[]): Promise<void> {
  if (refused.length === 0) return;
  const reasons = (await tx.recall(reasonsSlot)) ?? {};
  for (const { entity, row, reason } of refused) reasons[rowKey(entity, row.id)] = reason;
  await tx.remember(reasonsSlot, reasons);
}

async function loadRefusedRows(db: Reader): Promise<Refused[]> {
  const reasons = await db.recall(reasonsSlot);
  if (!reasons) return [];
  const groups = new Map<string, Refused>();
  for (const entity of await loadUnsyncedEntities(db)) {
    for (const { id } of await db.stored(entity, REFUSED)) {
      const reason = reasons[rowKey(entity, id)] ?? 'The server gave no reason';
      const key = `${entity} ${reason}`;
      groups.set(key, { entity, reason, count: (groups.get(key)?.count ?? 0) + 1 });
    }
  }
  return Array.from(groups.values());
}

export async function loadRefused(db: Reader): Promise<Refused[]> {
  const reasons = (await loadPhotoUploads(db)).flatMap(({ refusal }) => refusal ?? []);
  const photos = Array.from(
    groupBy(reasons, (reason) => reason),
    ([reason, { length }]): Refused => ({ entity: 'photos', reason, count: length }),
  );
  return [...(await loadRefusedRows(db)), ...photos];
}

/** Offers refused rows again: the server may have been updated since. */
export async function requeueRefused(tx: Writer): Promise<void> {
  if (!(await tx.recall(reasonsSlot))) return;
  for (const entity of await loadUnsyncedEntities(tx)) {
    await tx.sql.execute(`UPDATE ${entity} SET syncState = 'pending' WHERE ${REFUSED}`);
  }
  await tx.remember(reasonsSlot, null);
}
