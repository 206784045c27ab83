import type { z } from 'zod';

/** The schema version of whatever doesn't name one. */
export const FIRST_SCHEMA_VERSION = 1;

const versions = new WeakMap<z.core.$ZodType, number>();

/** Declares the schema version that brought an entity, or a field with its default. */
export function since<S extends z.ZodDefault | z.ZodObject>(version: number, schema: S): S {
  versions.set(schema, version);
  return schema;
}

export function versionOf(schema: z.core.$ZodType): number {
  return versions.get(schema) ?? FIRST_SCHEMA_VERSION;
}
