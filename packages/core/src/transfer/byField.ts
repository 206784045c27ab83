import { z } from 'zod';
import { distinct } from '../collections';
import { entities, type EntityName, type Row } from '../entities/entities';
import { ValidationError, validate } from '../validation';

/** Rows as one list of values for each field: half the text, and a repeated value is checked once. */
type ByField = Record<string, unknown[]>;

export function byField(entity: EntityName, rows: readonly Record<string, unknown>[]): ByField {
  return Object.fromEntries(
    Object.keys(entities[entity].shape).map((name) => [name, rows.map((row) => row[name])]),
  );
}

function parseValues(field: z.ZodType, values: unknown[]): unknown[] {
  const given = distinct(values);
  const parsed = validate(z.array(field), given);
  if (parsed.every((value, index) => value === given[index])) return values;
  const tidied = new Map(given.map((value, index) => [value, parsed[index]]));
  return values.map((value) => tidied.get(value));
}

/** The rows, checked as their entity's schema would check each. Throws a `ValidationError` for a bad one. */
export function parseByField<E extends EntityName>(entity: E, lists: ByField): Row<E>[] {
  const rows = Array.from(lists.id ?? [], (): Record<string, unknown> => ({}));
  for (const [name, field] of Object.entries<z.ZodType>(entities[entity].shape)) {
    // Rows of an older schema version lack the field. Its default, if it has one, fills the gaps.
    const values = lists[name] ?? rows.map(() => undefined);
    if (!lists.id || values.length !== rows.length)
      throw new ValidationError(`Not every row has a ${name}`);
    const parsed = parseValues(field, values);
    rows.forEach((row, index) => (row[name] = parsed[index]));
  }
  return rows as Row<E>[];
}
