import { z } from 'zod';
import { columnsOf, hasDefault, perEntity } from '../entities/columns';
import { entities, entityNames, type EntityName, type Row } from '../entities/entities';
import { isSameRow, mergeRows } from '../reconcile/mergeRows';
import { completeRow, type PartialRow } from '../reconcile/partialRows';
import { ServiceError } from './errors';
import { PUSH_MAX_ROWS } from './limits';
import type { PushedRow, PushReply } from './sync';

const envelope = z.object({ entity: z.enum(entityNames), row: z.unknown() });

const ALWAYS_SENT = ['id', 'updatedAt', 'deleted'];

// Strict, because dropping a field would lose data. No default is filled in: a field left out is kept.
const partialSchemaOf = perEntity((entity) => {
  const fields = Object.entries<z.ZodType>(entities[entity].shape).map(([name, field]) => {
    const given = field instanceof z.ZodDefault ? field.unwrap() : field;
    return [name, ALWAYS_SENT.includes(name) ? given : z.optional(given)];
  });
  return z.strictObject(Object.fromEntries(fields)) as unknown as z.ZodType<PartialRow>;
});

export interface CheckedPush {
  /** With their positions in the push. */
  valid: { index: number; entity: EntityName; row: PartialRow }[];
  refused: PushReply['refused'];
}

/** The row, or why it is refused. */
function check(pushed: unknown): { entity: EntityName; row: PartialRow } | string {
  const { data: outer } = envelope.safeParse(pushed);
  if (!outer) return 'The server doesn’t know this kind of row';
  const { entity } = outer;
  const { data: row, error } = partialSchemaOf(entity).safeParse(outer.row);
  if (row) return { entity, row };
  const [issue] = error?.issues ?? [];
  if (issue?.code === 'unrecognized_keys') return 'The server doesn’t know all of its fields';
  return `${issue?.path.join('.').slice(0, 100) || 'row'}: ${issue?.message}`;
}

/** Splits a push into well-formed rows and refusals. */
export function checkPush(rows: readonly unknown[]): CheckedPush {
  if (rows.length > PUSH_MAX_ROWS) {
    throw new ServiceError('too_large', { message: `A push holds ${PUSH_MAX_ROWS} rows at most` });
  }
  const push: CheckedPush = { valid: [], refused: [] };
  for (const [index, result] of rows.map(check).entries()) {
    if (typeof result === 'string') push.refused.push({ index, reason: result });
    else push.valid.push({ index, ...result });
  }
  return push;
}

export function rowKey(entity: string, id: string): string {
  return `${entity}/${id}`;
}

export interface MergedPush extends Pick<PushReply, 'refused'> {
  /** The rows to store that the device has exactly so. */
  asSent: PushedRow[];
  /** The rows to store that it has yet to pull. They take the later revisions. */
  combined: PushedRow[];
}

/** Merges a push into the rows held under their `rowKey`, and returns those that change. */
export function mergePush(
  push: CheckedPush,
  held: ReadonlyMap<string, Row>,
  schemaVersion: number,
): MergedPush {
  const refused = [...push.refused];
  const changed = new Map<string, { pushed: PushedRow; isAsSent: boolean }>();
  for (const { index, entity, row: partial } of push.valid) {
    const key = rowKey(entity, partial.id);
    const before = changed.get(key)?.pushed.row ?? held.get(key);
    const lacking = columnsOf(entity).find((one) => !hasDefault(one) && !(one.name in partial));
    if (lacking && !before) {
      refused.push({ index, reason: `${lacking.name}: A new row needs this field` });
      continue;
    }
    const sent = completeRow(entity, partial, before);
    const row = before ? mergeRows(entity, before, sent) : sent;
    if (before && isSameRow(entity, row, before)) continue;
    const isAsSent = !before || (!lacking && isSameRow(entity, row, sent, schemaVersion));
    changed.set(key, { pushed: { entity, row } as PushedRow, isAsSent });
  }
  const those = (wanted: boolean): PushedRow[] =>
    Array.from(changed.values()).flatMap(({ pushed, isAsSent }) =>
      isAsSent === wanted ? [pushed] : [],
    );
  return { asSent: those(true), combined: those(false), refused };
}
