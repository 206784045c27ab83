import { z } from 'zod';
import { sorted } from '../collections';
import {
  entities,
  entityNames,
  type EntityName,
  type Fields,
  type NewFields,
  type Row,
} from './entities';
import { day, id } from './fields';
import { versionOf } from './since';

export interface Column {
  name: string;
  kind: 'id' | 'day' | 'text' | 'integer' | 'boolean' | 'list' | 'json';
  nullable: boolean;
  /** The schema version that brought it. */
  since: number;
  /** What a row that lacks it holds. Undefined if every row must have it. */
  default: unknown;
}

function kindOf(field: z.core.$ZodType): Column['kind'] {
  if (field === id) return 'id';
  if (field === day) return 'day';
  if (field instanceof z.ZodNumber) return 'integer';
  if (field instanceof z.ZodBoolean) return 'boolean';
  if (field instanceof z.ZodArray) return 'list';
  return field instanceof z.ZodRecord ? 'json' : 'text';
}

function declaredColumns(entity: EntityName): Column[] {
  const columns = Object.entries<z.ZodType>(entities[entity].shape).map(([name, declared]) => {
    const defaulted = declared instanceof z.ZodDefault;
    const field = defaulted ? declared.unwrap() : declared;
    const nullable = field instanceof z.ZodNullable;
    return {
      name,
      kind: kindOf(nullable ? field.unwrap() : field),
      nullable,
      since: Math.max(versionOf(declared), versionOf(entities[entity])),
      default: defaulted ? declared.def.defaultValue : undefined,
    };
  });
  const place = (column: Column): number => (hasDefault(column) ? column.since : 0);
  return sorted(columns, (a, b) => place(a) - place(b));
}

export function hasDefault(column: Column): boolean {
  return column.default !== undefined;
}

/** Computes something once for each entity, when it is first asked for. */
export function perEntity<T>(compute: (entity: EntityName) => T): (entity: EntityName) => T {
  const known: Partial<Record<EntityName, T>> = {};
  return (entity) => (known[entity] ??= compute(entity));
}

/** An entity's columns. Those of an older schema version come first, in the order they had then. */
export const columnsOf = perEntity(declaredColumns);

export const SCHEMA_VERSION = Math.max(
  ...entityNames.flatMap((entity) => columnsOf(entity).map((column) => column.since)),
);

export function columnsAt(entity: EntityName, version: number): Column[] {
  return columnsOf(entity).filter((column) => column.since <= version);
}

export function entitiesAt(version: number): EntityName[] {
  return entityNames.filter((entity) => versionOf(entities[entity]) <= version);
}

export interface Addition {
  entity: EntityName;
  isNewEntity: boolean;
  columns: Column[];
}

/** What a schema version brought, for each database to write its migration from. */
export function additionsOf(version: number): Addition[] {
  return entitiesAt(version).map((entity) => ({
    entity,
    isNewEntity: versionOf(entities[entity]) === version,
    columns: columnsOf(entity).filter((column) => column.since === version),
  }));
}

export const defaultsOf = perEntity((entity): Record<string, unknown> => {
  const optional = columnsOf(entity).filter(hasDefault);
  return Object.fromEntries(optional.map((column) => [column.name, column.default]));
});

export function withDefaults<E extends EntityName>(entity: E, fields: NewFields<E>): Fields<E> {
  return { ...defaultsOf(entity), ...fields } as unknown as Fields<E>;
}

/** A row as it is first written. It is not validated. */
export function newRow<E extends EntityName>(
  entity: E,
  fields: NewFields<E>,
  rowId: string,
  now: number,
): Row<E> {
  const stored = { id: rowId, updatedAt: now, deleted: false, stamps: null };
  return { ...defaultsOf(entity), ...fields, ...stored } as unknown as Row<E>;
}
