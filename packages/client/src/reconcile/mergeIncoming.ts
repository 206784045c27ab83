import { byId } from '@logbook/core/collections';
import type { EntityName, Row } from '@logbook/core/entities/entities';
import { stampEdit } from '@logbook/core/entities/stamps';
import { setupEntities, type Setup } from '@logbook/core/reconcile/equivalents';
import { isSameRow, mergeRows } from '@logbook/core/reconcile/mergeRows';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { reportOverwrittenText } from './overwriteNotices';

/** Merges a row from elsewhere with the one held here. Text that this replaces goes in a notice. */
export async function mergeWithHeld(
  tx: Writer,
  entity: EntityName,
  held: Row,
  incoming: Row,
): Promise<Row> {
  const merged = mergeRows(entity, held, incoming);
  for (const version of [held, incoming]) await reportOverwrittenText(tx, entity, version, merged);
  return merged;
}

/** Stores rows from a backup or another logbook, merged with any held under their ids. */
export async function mergeIncoming(
  tx: Writer,
  entity: EntityName,
  rows: readonly Row[],
): Promise<void> {
  const ids = JSON.stringify(rows.map(({ id }) => id));
  const heldRows = byId(await tx.stored(entity, `id ${IN_LIST}`, [ids]));
  const changed: Row[] = [];
  for (const row of rows) {
    const held = heldRows.get(row.id);
    const merged = held ? await mergeWithHeld(tx, entity, held, row) : row;
    if (held && isSameRow(entity, merged, held)) continue;
    // A push that is under way tells by `updatedAt` that the row has changed.
    const looksUnchanged = merged.updatedAt === held?.updatedAt;
    changed.push(looksUnchanged ? repaired(entity, merged, {}) : merged);
  }
  await tx.put(entity, changed);
}

/**
 * An edit that no climber made. Its stamps only just beat the version it was made from, so devices
 * that repair the same rows write the same result, and an edit by the climber wins over it.
 */
export function repaired(entity: EntityName, row: Row, patch: Record<string, unknown>): Row {
  if (row.deleted) return { ...row, updatedAt: row.updatedAt + 1 };
  return stampEdit(entity, row, { ...row, ...patch }, 0);
}

/** The rows, tombstones included, that incoming ones may be the equivalents of. */
export async function loadSetup(db: Reader): Promise<Setup> {
  const rows = setupEntities.map(async (entity) => [entity, await db.stored(entity)]);
  return Object.fromEntries(await Promise.all(rows)) as Setup;
}
