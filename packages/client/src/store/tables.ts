import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';

/** An entity's statements and row mapping, derived from its fields. */
interface Table {
  select: string;
  /** Takes the owner, the sync state and the result of `encode`. */
  upsert: string;
  encode(rows: readonly Row[]): string;
  decode(record: Record<string, unknown>): unknown;
}

function describe(entity: EntityName): Table {
  const columns = columnsOf(entity);
  const names = columns.map((column) => column.name);
  const booleans = columns.filter(({ kind }) => kind === 'boolean');
  const lists = columns.filter(({ kind }) => kind === 'list');
  const stored = ['userId', 'syncState', ...names];
  const changing = stored.filter((name) => name !== 'id');
  return {
    select: `SELECT ${names.join(', ')} FROM ${entity}`,
    // One JSON parameter for any number of rows: on the web each statement is a worker round trip.
    upsert: `INSERT INTO ${entity} (${stored.join(', ')})
      SELECT ?, ?, ${names.map((_, index) => `value ->> ${index}`).join(', ')}
      FROM jsonb_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${changing.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    encode: (rows) =>
      JSON.stringify(rows.map((row: Record<string, unknown>) => names.map((name) => row[name]))),
    decode(record) {
      for (const { name } of booleans) record[name] = record[name] === 1;
      for (const { name } of lists) record[name] = JSON.parse(record[name] as string);
      return record;
    },
  };
}

export const tables = Object.fromEntries(
  entityNames.map((entity) => [entity, describe(entity)]),
) as Record<EntityName, Table>;
