import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames, type EntityName, type Row } from '@logbook/core/entities/entities';

/** How an entity's rows are written, derived from its fields. */
interface Table {
  /** Takes the owner, the sync state and the result of `encode`. */
  upsert: string;
  encode(rows: readonly Row[]): string;
}

function describe(entity: EntityName): Table {
  const columns = columnsOf(entity);
  const names = columns.map((column) => column.name);
  const stored = ['userId', 'syncState', ...names];
  const changing = stored.filter((name) => name !== 'id');
  return {
    // One JSON parameter for any number of rows: on the web each statement is a worker round trip.
    upsert: `INSERT INTO ${entity} (${stored.join(', ')})
      SELECT ?, ?, ${names.map((_, index) => `value ->> ${index}`).join(', ')}
      FROM jsonb_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${changing.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    encode: (rows) =>
      JSON.stringify(rows.map((row: Record<string, unknown>) => names.map((name) => row[name]))),
  };
}

export const tables = Object.fromEntries(
  entityNames.map((entity) => [entity, describe(entity)]),
) as Record<EntityName, Table>;
