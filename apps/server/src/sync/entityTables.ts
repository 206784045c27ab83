import { columnsOf, type Column } from '@logbook/core/entities/columns';
import { entityNames, type EntityName } from '@logbook/core/entities/entities';

/** An entity's table, derived from its fields. */
export interface EntityTable {
  entity: EntityName;
  name: string;
  columns: (Column & { sqlName: string; sqlType: string })[];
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

export const entityTables: EntityTable[] = entityNames.map((entity) => ({
  entity,
  name: snakeCase(entity),
  columns: columnsOf(entity).map((column) => ({
    ...column,
    sqlName: snakeCase(column.name),
    sqlType: sqlTypes[column.kind],
  })),
}));
