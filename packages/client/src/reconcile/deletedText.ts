import { changedFields } from '@logbook/core/changes';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { keysTo } from '@logbook/core/entities/foreignKeys';
import { tombstone } from '@logbook/core/entities/tombstone';
import { packRows, packedRows, unpackRows } from '@logbook/core/protocol/packedRows';
import { completeRow } from '@logbook/core/reconcile/partialRows';
import { SECOND } from '@logbook/core/time';
import type { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import { isInUse } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { mergeIncoming } from './mergeIncoming';
import { loadSuccessors } from './successors';

const lastSeenSlot: DeviceSlot<z.infer<typeof packedRows>> = {
  key: 'lastSeenOfDeleted',
  schema: packedRows,
};

/** Tombstones have no text, so rows that might come back are kept until the next repair. */
export async function keepTextOfDeleted(
  tx: Writer,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const children = keysTo(entity).map(({ child }) => child);
  if (ids.length === 0 || children.length === 0) return;
  const mightComeBack = children.includes('attempts') ? isInUse(entity) : 'true';
  const rows = await tx.live(entity, `id ${IN_LIST} AND ${mightComeBack}`, [JSON.stringify(ids)]);
  if (rows.length === 0) return;
  const kept = (await tx.recall(lastSeenSlot)) ?? {};
  kept[entity] = [...(kept[entity] ?? []), ...packRows(entity, rows)];
  await tx.remember(lastSeenSlot, kept);
}

/** What a tombstone of this row may lack: its text, or that the session has ended. */
function lostFields(entity: EntityName, row: Row): Record<string, unknown> {
  const lost = changedFields(tombstone(entity, row), { ...row, stamps: null });
  if (!('state' in row) || row.state === 'open') return lost;
  return { ...lost, startedAt: row.startedAt, endedAt: row.endedAt, state: row.state };
}

/** Gives rows that have come back the text that this device last saw, and forgets the rest. */
export async function recoverDeletedText(tx: Writer): Promise<void> {
  const kept = await tx.recall(lastSeenSlot);
  if (!kept) return;
  for (const entity of entityNames.filter((name) => kept[name])) {
    const lastSeen = unpackRows(entity, kept[entity] ?? []);
    const ids = lastSeen.map(({ id }) => id);
    const successors = await loadSuccessors(tx, entity, ids);
    const recovered = lastSeen.flatMap((row) => {
      const { live, tombstone: last } = successors.get(row.id) ?? {};
      if (!live || !last) return [];
      // Later than any repair, and earlier than an edit by the climber.
      const version = { id: live.id, updatedAt: last.updatedAt + SECOND, deleted: false };
      return [completeRow(entity, { ...lostFields(entity, row), ...version }, live)];
    });
    await mergeIncoming(tx, entity, recovered);
  }
  await tx.remember(lastSeenSlot, null);
}
