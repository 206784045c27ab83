import { byId } from '@logbook/core/collections';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { unpackRows } from '@logbook/core/protocol/packedRows';
import type { PullReply } from '@logbook/core/protocol/sync';
import { isSameRow } from '@logbook/core/reconcile/mergeRows';
import { hasTypedText } from '@logbook/core/reconcile/overwrittenText';
import { keepTextOfDeleted } from '../reconcile/deletedText';
import { mergeWithHeld } from '../reconcile/mergeIncoming';
import { reportOverwrittenText } from '../reconcile/overwriteNotices';
import { markAllForRepair, markForRepair } from '../reconcile/repairScope';
import { IN_LIST } from '../store/sql';
import { tables } from '../store/tables';
import type { Writer } from '../store/Writer';
import { loadHasPulled, saveCursor } from './cursor';
import { startSharing } from './unsentRows';
import { UNSYNCED, loadUnsyncedEntities } from './unsynced';

/** A page with each entity's rows as `upsert` takes them, made while the one before is stored. */
export type Page = PullReply & { encoded: [EntityName, string][] };

export function encodePage(page: PullReply): Page {
  const entities = entityNames.filter((entity) => page.rows[entity]);
  return {
    ...page,
    encoded: entities.map((entity) => [entity, JSON.stringify(page.rows[entity])]),
  };
}

/** Saves what pulled rows are about to replace. Returns those that gain this device's own edits. */
async function mergeWithOwn(tx: Writer, entity: EntityName, pulled: Row[]): Promise<Row[]> {
  const deletedIds = pulled.flatMap(({ id, deleted }) => (deleted ? [id] : []));
  await keepTextOfDeleted(tx, entity, deletedIds);
  const ids = JSON.stringify(pulled.map(({ id }) => id));
  const held = async (condition: string): Promise<Map<string, Row>> =>
    byId(await tx.stored(entity, `id ${IN_LIST} AND ${condition}`, [ids]));
  const unsynced = await held(`+${UNSYNCED}`);
  const synced = hasTypedText(entity) ? await held(`syncState = 'synced'`) : null;
  const stillPending: Row[] = [];
  for (const row of pulled) {
    const [edited, replaced] = [unsynced.get(row.id), synced?.get(row.id)];
    // The server has merged a synced row already.
    if (replaced) await reportOverwrittenText(tx, entity, replaced, row);
    const merged = edited && (await mergeWithHeld(tx, entity, edited, row));
    if (merged && !isSameRow(entity, merged, row)) stillPending.push(merged);
  }
  return stillPending;
}

/** Stores a page together with its cursor. */
export async function storePage(tx: Writer, { rows, encoded, cursor }: Page): Promise<void> {
  const [hasPulled, edited] = await Promise.all([loadHasPulled(tx), loadUnsyncedEntities(tx)]);
  if (!hasPulled) await markAllForRepair(tx);
  for (const [entity, json] of encoded) {
    // A new device has nothing to compare with, and 100,000 rows to get through.
    const compared = hasPulled || edited.includes(entity);
    const pulled = compared ? unpackRows(entity, rows[entity] ?? []) : [];
    const stillPending = compared ? await mergeWithOwn(tx, entity, pulled) : [];
    await tx.sql.execute(tables[entity].upsert, [tx.userId, 'synced', json]);
    await tx.put(entity, stillPending);
    if (compared) await markForRepair(tx, entity, pulled);
  }
  await startSharing(tx);
  await saveCursor(tx, cursor);
}
