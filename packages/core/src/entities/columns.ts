import { z } from 'zod';
import { entities, type EntityName } from './entities';
import { day, id } from './fields';

export interface Column {
  name: string;
  kind: 'id' | 'day' | 'text' | 'integer' | 'boolean' | 'list';
  nullable: boolean;
}

function kindOf(field: z.core.$ZodType): Column['kind'] {
  if (field === id) return 'id';
  if (field === day) return 'day';
  if (field instanceof z.ZodNumber) return 'integer';
  if (field instanceof z.ZodBoolean) return 'boolean';
  if (field instanceof z.ZodArray) return 'list';
  return 'text';
}

/** An entity's fields in declared order, for mapping rows to either database. */
export function columnsOf(entity: EntityName): Column[] {
  return Object.entries<z.ZodType>(entities[entity].shape).map(([name, field]) =>
    field instanceof z.ZodNullable
      ? { name, kind: kindOf(field.unwrap()), nullable: true }
      : { name, kind: kindOf(field), nullable: false },
  );
}
