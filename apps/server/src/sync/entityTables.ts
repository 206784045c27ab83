import {
  SCHEMA_VERSION,
  columnsAt,
  columnsOf,
  hasDefault,
  perEntity,
  type Column,
} from '@logbook/core/entities/columns';
import type { EntityName } from '@logbook/core/entities/entities';
import { defaultLiteral, sqlName, sqlType } from '../database/entityColumns';
import { prepared, type Prepared } from '../database/prepared';

/** Takes a JSON list of rows, and the revision of each. */
type Store = Prepared<[userId: string, rows: string, revs: number[]]>;

/** The statements that write an entity's rows, derived from its fields. */
export const storesOf = perEntity((entity): { insert: Store; upsert: Store } => {
  const columns = columnsOf(entity);
  const names = ['rev', ...columns.map(({ name }) => sqlName(name))];
  const fields = columns.map((column) => `"${column.name}" ${sqlType(column)}`);
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  // Without `users`, Citus would send the rows by COPY, which row-level security forbids.
  const insert = `
    insert into ${sqlName(entity)} (user_id, ${names.join()})
    select user_id, pushed.* from users,
      rows from (unnest($3::bigint[]), json_to_recordset($2::json) as (${fields.join()})) as pushed
    where user_id = $1`;
  const upsert = `${insert} on conflict (user_id, id) do update set ${updates.join()}`;
  return { insert: prepared(insert), upsert: prepared(upsert) };
});

/** One lookup an id. Given `id = any(…)`, Postgres reads the whole of an account it takes for small. */
export const finderOf = perEntity((entity) =>
  prepared<[userId: string, ids: string[]], { packed: string }>(`
    select ${packedRow(entity)} as packed from unnest($2::uuid[]) as wanted_id, lateral (
      select * from ${sqlName(entity)} where user_id = $1 and id = wanted_id limit 1
    ) as held`),
);

/** SQL for a row as the JSON text of a `PackedRow`, in the shape of a schema version. */
export function packedRow(entity: EntityName, version = SCHEMA_VERSION): string {
  const columns = columnsAt(entity, version);
  const newer = columnsOf(entity).filter(({ since }) => since > version);
  // An app that kept a newer field's stamp would, once upgraded, take its default for that edit.
  const knownStamps = `stamps - '{${newer.map(({ name }) => name).join()}}'::text[]`;
  const value = ({ name }: Column): string =>
    name === 'stamps' && newer.length > 0 ? knownStamps : sqlName(name);
  const pack = (some: Column[]): string => `json_build_array(${some.map(value).join()})::text`;
  const optional = columns.filter(hasDefault);
  if (optional.length === 0) return pack(columns);
  const allDefault = optional
    .map((column) => `${sqlName(column.name)} is not distinct from ${defaultLiteral(column)}`)
    .join(' and ');
  const required = columns.slice(0, -optional.length);
  return `case when ${allDefault} then ${pack(required)} else ${pack(columns)} end`;
}
