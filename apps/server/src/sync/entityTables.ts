import { columnsOf, type Column } from '@logbook/core/entities/columns';
import { entityNames, type EntityName } from '@logbook/core/entities/entities';
import { prepared, type Prepared } from '../database/prepared';

/** Takes a JSON list of rows, each with its `rev`. */
type Store = Prepared<[userId: string, rows: string]>;

/** An entity's table, derived from its fields. */
export interface EntityTable {
  entity: EntityName;
  name: string;
  columns: (Column & { sqlName: string; sqlType: string })[];
  insert: Store;
  upsert: Store;
}

const sqlTypes: Record<Column['kind'], string> = {
  id: 'uuid',
  day: 'date',
  text: 'text',
  integer: 'bigint',
  boolean: 'boolean',
  list: 'text[]',
};

const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function tableOf(entity: EntityName): EntityTable {
  const name = snakeCase(entity);
  const columns = columnsOf(entity).map((column) => ({
    ...column,
    sqlName: snakeCase(column.name),
    sqlType: sqlTypes[column.kind],
  }));
  const names = ['rev', ...columns.map(({ sqlName }) => sqlName)];
  const fields = ['rev bigint', ...columns.map(({ name, sqlType }) => `"${name}" ${sqlType}`)];
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  // Without `users`, Citus would send the rows by COPY, which row-level security forbids.
  const insert = `
    insert into ${name} (user_id, ${names.join()})
    select user_id, pushed.* from users, json_to_recordset($2::json) as pushed (${fields.join()})
    where user_id = $1`;
  const upsert = `${insert} on conflict (user_id, id) do update set ${updates.join()}`;
  return { entity, name, columns, insert: prepared(insert), upsert: prepared(upsert) };
}

export const entityTables: EntityTable[] = entityNames.map(tableOf);
