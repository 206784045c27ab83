import type { Column } from '@logbook/core/entities/columns';

const sqlTypes: Record<Column['kind'], string> = {
  id: 'uuid',
  day: 'date',
  text: 'text',
  integer: 'bigint',
  boolean: 'boolean',
  list: 'text[]',
  json: 'jsonb',
};

export const sqlType = ({ kind }: Column): string => sqlTypes[kind];

/** The name of an entity's table or of a field's column. */
export const sqlName = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function literal(value: unknown): string {
  if (Array.isArray(value)) return `array[${value.map(literal).join()}]::text[]`;
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : JSON.stringify(value);
}

export const defaultLiteral = (column: Column): string => literal(column.default);
