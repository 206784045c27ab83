import { additionsOf, hasDefault, type Column } from '@logbook/core/entities/columns';
import { defaultLiteral, sqlName, sqlType } from '../entityColumns';

const USER = `nullif(current_setting('logbook.user_id', true), '')::uuid`;

function definition(column: Column): string {
  const fallback = hasDefault(column) ? ` default ${defaultLiteral(column)}` : '';
  return `${sqlName(column.name)} ${sqlType(column)}${column.nullable ? '' : ' not null'}${fallback}`;
}

function entityTable(name: string, columns: Column[]): string[] {
  return [
    `create table ${name} (user_id uuid not null references users on delete cascade,
       rev bigint not null, ${columns.map(definition).join(', ')}, primary key (user_id, id))`,
    `alter table ${name} enable row level security, force row level security`,
    `create policy own_rows on ${name} using (user_id = ${USER})`,
    `create index ${name}_by_rev on ${name} (user_id, rev) where rev > 0`,
  ];
}

/** The statements that add the entities and fields of one schema version. */
export function additions(version: number): string[] {
  return additionsOf(version).flatMap(({ entity, isNewEntity, columns }) =>
    isNewEntity
      ? entityTable(sqlName(entity), columns)
      : columns.map((column) => `alter table ${sqlName(entity)} add column ${definition(column)}`),
  );
}
