import { columnsOf } from '@logbook/core/entities/columns';
import type { EntityName, Row } from '@logbook/core/entities/entities';
import { tombstone } from '@logbook/core/entities/tombstone';
import {
  packRows,
  packedRows,
  unpackRows,
  type PackedRow,
} from '@logbook/core/protocol/packedRows';
import type { PullReply } from '@logbook/core/protocol/sync';
import { SECOND } from '@logbook/core/time';
import { HAS_ATTEMPTS } from '../../attempts/removeAttempts';
import type { DeviceSlot } from '../../store/deviceSlot';
import type { Writer } from '../../store/Writer';
import { loadSuccessors } from '../successors';
import { PROBLEM_HAS_ATTEMPTS } from './families';

/** For each entity, SQL that is true of a row that settling might bring back. */
const revivable: [EntityName, string][] = [
  ['gradingSystems', 'true'],
  ['gradeLevels', 'true'],
  ['gyms', 'true'],
  ['areas', 'true'],
  ['problems', PROBLEM_HAS_ATTEMPTS],
  ['sessions', `state = 'ended' AND ${HAS_ATTEMPTS}`],
];

const lastSeenSlot: DeviceSlot<PullReply['rows']> = {
  key: 'lastSeenOfDeleted',
  schema: packedRows,
  quiet: true,
};

function tombstoneIds(entity: EntityName, rows: PackedRow[] = []): string[] {
  const at = columnsOf(entity).findIndex(({ name }) => name === 'deleted');
  const tombstones = rows.filter((row) => row[at] === true);
  return unpackRows(entity, tombstones).map(({ id }) => id);
}

/** Tombstones have no text, so the rows that they replace are kept until the pull is settled. */
export async function keepTextOfDeleted(tx: Writer, pulled: PullReply['rows']): Promise<void> {
  for (const [entity, condition] of revivable) {
    const ids = tombstoneIds(entity, pulled[entity]);
    if (ids.length === 0) continue;
    const rows = await tx.live(entity, `id IN (SELECT value FROM json_each(?)) AND ${condition}`, [
      JSON.stringify(ids),
    ]);
    if (rows.length === 0) continue;
    const kept = (await tx.recall(lastSeenSlot)) ?? {};
    kept[entity] = [...(kept[entity] ?? []), ...packRows(entity, rows)];
    await tx.remember(lastSeenSlot, kept);
  }
}

/** What a tombstone of this row may lack: its text, or that the session has ended. */
function lostFields(entity: EntityName, row: Row): Record<string, unknown> {
  if ('state' in row) return { state: row.state, endedAt: row.endedAt };
  const blank: Record<string, unknown> = { ...tombstone(entity, row), deleted: false };
  return Object.fromEntries(Object.entries(row).filter(([name, value]) => blank[name] !== value));
}

/** Gives rows that have come back the text that this device last saw, and forgets the rest. */
export async function restoreLostText(tx: Writer): Promise<void> {
  const kept = await tx.recall(lastSeenSlot);
  if (!kept) return;
  for (const [entity] of revivable) {
    const lastSeen = unpackRows(entity, kept[entity] ?? []);
    const ids = lastSeen.map(({ id }) => id);
    const successors = await loadSuccessors(tx, entity, ids);
    const restored = lastSeen.flatMap((row) => {
      const { live, tombstone: last } = successors.get(row.id) ?? {};
      if (!live || !last) return [];
      // Later than any amendment by settling, and earlier than an edit by the climber.
      const updatedAt = last.updatedAt + SECOND;
      return live.updatedAt < updatedAt ? [{ ...live, ...lostFields(entity, row), updatedAt }] : [];
    });
    await tx.put(entity, restored);
  }
  await tx.remember(lastSeenSlot, null);
}
