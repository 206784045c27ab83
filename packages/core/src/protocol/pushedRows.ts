import { z } from 'zod';
import { entities, entityNames, type Row } from '../entities/entities';
import { beats, type Version } from '../entities/mergeOrder';
import { tombstone } from '../entities/tombstone';
import { ServiceError } from './errors';
import { PUSH_MAX_ROWS } from './limits';
import type { PushedRow, PushReply } from './sync';

const envelope = z.object({ entity: z.enum(entityNames), row: z.unknown() });

// Strict, because dropping a field that a newer app sent would lose data.
const strictRows = Object.fromEntries(
  entityNames.map((entity) => [entity, z.strictObject(entities[entity].shape)]),
) as unknown as Record<PushedRow['entity'], z.ZodType<Row>>;

/** The row as it will be stored, or why it is refused. */
function check(pushed: unknown): PushedRow | string {
  const { data: outer } = envelope.safeParse(pushed);
  if (!outer) return 'The server doesn’t know this kind of row';
  const { entity } = outer;
  const { data: row, error } = strictRows[entity].safeParse(outer.row);
  if (row) return { entity, row: row.deleted ? tombstone(entity, row) : row } as PushedRow;
  const [issue] = error?.issues ?? [];
  if (issue?.code === 'unrecognized_keys') return 'The server doesn’t know all of its fields';
  return `${issue?.path.join('.') || 'row'}: ${issue?.message}`;
}

/** Splits a push into well-formed rows, with tombstones emptied of text, and refusals. */
export function checkPush(rows: readonly unknown[]): {
  valid: PushedRow[];
  refused: PushReply['refused'];
} {
  if (rows.length > PUSH_MAX_ROWS) {
    throw new ServiceError('too_large', { message: `A push holds ${PUSH_MAX_ROWS} rows at most` });
  }
  const checked = rows.map(check);
  return {
    valid: checked.filter((result) => typeof result !== 'string'),
    refused: checked.flatMap((reason, index) =>
      typeof reason === 'string' ? [{ index, reason }] : [],
    ),
  };
}

export function rowKey(entity: string, id: string): string {
  return `${entity}/${id}`;
}

/** The rows to store: those that beat the version held under their `rowKey`, each id once. */
export function winners(
  rows: readonly PushedRow[],
  held: ReadonlyMap<string, Version>,
): PushedRow[] {
  const best = new Map<string, PushedRow>();
  for (const pushed of rows) {
    const key = rowKey(pushed.entity, pushed.row.id);
    const holder = best.get(key)?.row ?? held.get(key);
    if (!holder || beats(pushed.row, holder)) best.set(key, pushed);
  }
  return Array.from(best.values());
}
