import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { unpackRows } from '@logbook/core/protocol/packedRows';
import type { PullReply } from '@logbook/core/protocol/sync';
import { z } from 'zod';
import type { DeviceSlot } from '../../store/deviceSlot';
import type { Writer } from '../../store/Writer';
import { hasUniqueName } from './twins';

/** Past this many, one pass over the tables costs less than keeping the list. */
const MOST_SUSPECTS = 2000;

const unsettled = z.object({
  /** The rows that may now be deleted while they have live children. */
  suspects: z.union([z.array(z.string()), z.literal('all')]),
  names: z.boolean(),
});

/** What the rows synced since the last settling may have broken. It outlives a broken-off pull. */
export type Unsettled = z.infer<typeof unsettled>;

export const EVERYTHING: Unsettled = { suspects: 'all', names: true };

export const unsettledSlot: DeviceSlot<Unsettled> = {
  key: 'unsettled',
  schema: unsettled,
  quiet: true,
};

const linkColumns = new Map(
  entityNames.map((entity) => [
    entity,
    columnsOf(entity).filter(({ kind, name }) => kind === 'id' && name !== 'id'),
  ]),
);

/** A tombstone may have live children, and a live row may have deleted parents. */
export function suspectsOf(entity: EntityName, row: Row): string[] {
  if (row.deleted) return [row.id];
  const values: Record<string, unknown> = row;
  const links = linkColumns.get(entity)?.map(({ name }) => values[name]) ?? [];
  return links.filter((id) => typeof id === 'string');
}

export async function noteChanged(
  tx: Writer,
  changed: { entity: EntityName; row: Row }[],
): Promise<void> {
  const before = (await tx.recall(unsettledSlot)) ?? { suspects: [], names: false };
  if (before.suspects === 'all' || changed.length === 0) return;
  const suspects = new Set(before.suspects);
  for (const { entity, row } of changed) for (const id of suspectsOf(entity, row)) suspects.add(id);
  const names = before.names || changed.some(({ entity }) => hasUniqueName(entity));
  await tx.remember(
    unsettledSlot,
    suspects.size > MOST_SUSPECTS ? EVERYTHING : { suspects: Array.from(suspects), names },
  );
}

export function notePulled(tx: Writer, rows: PullReply['rows']): Promise<void> {
  const count = Object.values(rows).reduce((sum, packed) => sum + packed.length, 0);
  if (count > MOST_SUSPECTS) return tx.remember(unsettledSlot, EVERYTHING);
  return noteChanged(
    tx,
    entityNames.flatMap((entity) =>
      unpackRows(entity, rows[entity] ?? []).map((row) => ({ entity, row })),
    ),
  );
}
