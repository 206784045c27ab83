import { columnsOf, type Column } from '@logbook/core/entities/columns';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';
import { defaultLiteral } from './additions';

/** How an entity's rows are written, derived from its fields. */
interface Table {
  /** Takes the owner, the sync state and the result of `encode`. */
  upsert: string;
  encode(rows: readonly Row[]): string;
}

/** A packed row may stop short. `->` is NULL only then, while `->>` also is for a JSON null. */
function packedValue(column: Column, index: number): string {
  const value = `value ->> ${index}`;
  if ((column.default ?? null) === null) return value;
  return `iif(value -> ${index} IS NULL, ${defaultLiteral(column)}, ${value})`;
}

function describe(entity: EntityName): Table {
  const columns = columnsOf(entity);
  const names = columns.map((column) => column.name);
  const stored = ['userId', 'syncState', ...names];
  const changing = stored.filter((name) => name !== 'id');
  return {
    // One JSON parameter for any number of rows: on the web each statement is a worker round trip.
    upsert: `INSERT INTO ${entity} (${stored.join(', ')})
      SELECT ?, ?, ${columns.map(packedValue).join(', ')}
      FROM jsonb_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${changing.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    encode: (rows) =>
      JSON.stringify(rows.map((row: Record<string, unknown>) => names.map((name) => row[name]))),
  };
}

export const tables = Object.fromEntries(
  entityNames.map((entity) => [entity, describe(entity)]),
) as Record<EntityName, Table>;
