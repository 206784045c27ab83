import { additionsOf, hasDefault, type Column } from '@logbook/core/entities/columns';

/** A column's default as an SQL literal. */
export function defaultLiteral({ default: value }: Column): string {
  if (value === null) return 'NULL';
  if (typeof value === 'number' || typeof value === 'boolean') return String(Number(value));
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `'${text.replaceAll("'", "''")}'`;
}

function definition(column: Column): string {
  const type = column.kind === 'integer' || column.kind === 'boolean' ? 'INTEGER' : 'TEXT';
  const fallback = hasDefault(column) ? ` DEFAULT ${defaultLiteral(column)}` : '';
  return `${column.name} ${type}${column.nullable ? '' : ' NOT NULL'}${fallback}`;
}

/** The statements that add the entities and fields of one schema version. */
export function additions(version: number): string[] {
  return additionsOf(version).flatMap(({ entity, isNewEntity, columns }) =>
    isNewEntity
      ? [
          `CREATE TABLE ${entity} (userId TEXT NOT NULL, syncState TEXT NOT NULL,
             ${columns.map(definition).join(', ')}, PRIMARY KEY (id)) STRICT`,
          `CREATE INDEX ${entity}Unsynced ON ${entity} (syncState, deleted) WHERE syncState <> 'synced'`,
        ]
      : columns.map((column) => `ALTER TABLE ${entity} ADD COLUMN ${definition(column)}`),
  );
}
