import type { EntityName, Row } from '@logbook/core/entities/entities';
import { keysFrom, parentId } from '@logbook/core/entities/foreignKeys';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Writer } from '../store/Writer';
import { hasUniqueName } from './duplicateNames';

/** Past this many rows, one pass over the tables costs less than keeping a list. */
const MOST_LISTED = 2000;

const repairScope = z.object({
  /** The rows that may now be deleted while they have live children. */
  parentIds: z.union([z.array(z.string()), z.literal('all')]),
  names: z.boolean(),
});

/** What the rows that came in since the last repair may have broken. It outlives a broken-off pull. */
export type RepairScope = z.infer<typeof repairScope>;

export const repairScopeSlot: DeviceSlot<RepairScope> = {
  key: 'repairScope',
  schema: repairScope,
};

/** A tombstone may have live children, and a live row may have deleted parents. */
export function parentsToCheck(entity: EntityName, rows: readonly Row[]): string[] {
  const keys = keysFrom(entity);
  return rows.flatMap((row) =>
    row.deleted ? row.id : keys.flatMap((key) => parentId(row, key) ?? []),
  );
}

export function markAllForRepair(tx: Writer): Promise<void> {
  return tx.remember(repairScopeSlot, { parentIds: 'all', names: true });
}

export async function markForRepair(
  tx: Writer,
  entity: EntityName,
  rows: readonly Row[],
): Promise<void> {
  const before = (await tx.recall(repairScopeSlot)) ?? { parentIds: [], names: false };
  if (before.parentIds === 'all') return;
  const parentIds = Array.from(new Set([...before.parentIds, ...parentsToCheck(entity, rows)]));
  if (parentIds.length > MOST_LISTED) return markAllForRepair(tx);
  await tx.remember(repairScopeSlot, { parentIds, names: before.names || hasUniqueName(entity) });
}
