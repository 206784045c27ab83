import { z } from 'zod';
import { columnsOf, hasDefault, type Column } from '../entities/columns';
import { entityNames, type EntityName, type Row } from '../entities/entities';

/**
 * A row's values in the order of `columnsOf`: half the bytes of an object, and ready for SQL.
 * It may stop early, and the remaining columns then hold their defaults.
 */
export type PackedRow = unknown[];

const isText = (value: unknown): boolean => typeof value === 'string';

const isKind: Record<Column['kind'], (value: unknown) => boolean> = {
  id: isText,
  day: isText,
  text: isText,
  integer: Number.isSafeInteger,
  boolean: (value) => typeof value === 'boolean',
  list: (value) => Array.isArray(value) && value.every(isText),
  json: (value) => typeof value === 'object' && value !== null,
};

// Types only: the server checked the rules at the push, and a first pull has 100,000 rows to get through.
function rowsOf(entity: EntityName): z.ZodType<PackedRow[]> {
  const columns = columnsOf(entity);
  const fewest = columns.filter((column) => !hasDefault(column)).length;
  const checks = columns.map(({ kind, nullable }) =>
    nullable ? (value: unknown) => value === null || isKind[kind](value) : isKind[kind],
  );
  const fits = (row: unknown): row is PackedRow =>
    Array.isArray(row) && row.length >= fewest && row.every((value, at) => checks[at]?.(value));
  return z
    .unknown()
    .refine((rows): rows is PackedRow[] => Array.isArray(rows) && rows.every(fits))
    .meta({
      type: 'array',
      items: { type: 'array', items: {} },
      description: `Each row is [${columns.map(({ name }) => name).join(', ')}], or the first ${fewest} or more of them`,
    });
}

/** Rows by entity. Strict, so that an app never moves its cursor past rows it can't store. */
export const packedRows = z.strictObject(
  Object.fromEntries(entityNames.map((entity) => [entity, rowsOf(entity).optional()])),
) as z.ZodType<Partial<Record<EntityName, PackedRow[]>>>;

export function packRows<E extends EntityName>(entity: E, rows: readonly Row<E>[]): PackedRow[] {
  const columns = columnsOf(entity);
  return rows.map((row: Record<string, unknown>) => columns.map(({ name }) => row[name]));
}

export function unpackRows<E extends EntityName>(entity: E, rows: readonly PackedRow[]): Row<E>[] {
  const columns = columnsOf(entity);
  return rows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach((column, at) => {
      row[column.name] = at < values.length ? values[at] : column.default;
    });
    return row as Row<E>;
  });
}
