import { z } from 'zod';
import { id, name, quality } from '../entities/fields';

const LIST_MAX = 50;
const count = z.int().min(0).max(9999);
const orNone = <T extends z.ZodType>(field: T): z.ZodDefault<z.ZodNullable<T>> =>
  field.nullable().default(null);

export const statuses = ['unsent', 'sent', 'flashed', 'archived'] as const;
export type Status = (typeof statuses)[number];

// Strict, because ignoring a condition that a newer app wrote would widen the view.
export const filterSchema = z.strictObject({
  // Levels rather than ranks, so that the bounds follow when levels are reordered.
  gradeMinId: orNone(id),
  gradeMaxId: orNone(id),
  areaIds: z.array(id).max(LIST_MAX, `Choose ${LIST_MAX} areas or fewer`).default([]),
  status: z.array(z.enum(statuses)).default([]),
  attemptsMin: orNone(count),
  attemptsMax: orNone(count),
  qualityMin: orNone(quality),
  qualityMax: orNone(quality),
  /** Not climbed for this many days, or never. */
  lastClimbedDays: orNone(count.min(1)),
  tags: z.array(name).max(LIST_MAX, `Choose ${LIST_MAX} tags or fewer`).default([]),
});

export const sortFields = [
  'upNext',
  'grade',
  'area',
  'attempts',
  'quality',
  'lastClimbed',
  'added',
] as const;

export const sortSchema = z.strictObject({
  field: z.enum(sortFields),
  dir: z.enum(['asc', 'desc']),
});

export type Filter = z.infer<typeof filterSchema>;
export type Sort = z.infer<typeof sortSchema>;

/** Which problems a view holds, and in what order. */
export interface ViewDefinition {
  filter: Filter;
  sort: Sort;
}

/** What has been changed of a view. The rest follows the saved view, which may change meanwhile. */
export interface ViewChanges {
  filter?: Partial<Filter>;
  sort?: Sort;
}

export const changesSchema: z.ZodType<ViewChanges> = z.object({
  // Parsing a filter would fill in the conditions that were left alone.
  filter: z.custom<Partial<Filter>>((filter) => filterSchema.safeParse(filter).success).optional(),
  sort: sortSchema.optional(),
});

export function addChanges(earlier: ViewChanges | null, later: ViewChanges): ViewChanges {
  return { filter: { ...earlier?.filter, ...later.filter }, sort: later.sort ?? earlier?.sort };
}

/** Not part of the schema, because a view that was saved with such a range must stay readable. */
export function attemptRangeError({ attemptsMin, attemptsMax }: Filter): string | undefined {
  const crossed = (attemptsMin ?? 0) > (attemptsMax ?? Infinity);
  return crossed ? `Enter ${attemptsMin} or more` : undefined;
}

export const MAX_VIEWS = 30;
export const UP_NEXT_NAME = 'Up next';
export const NO_FILTER: Filter = filterSchema.parse({});
export const UP_NEXT: ViewDefinition = { filter: NO_FILTER, sort: { field: 'upNext', dir: 'asc' } };

/** Equal for filters with the same conditions, in whatever order they were chosen. */
export function filterKey(filter: Filter): string {
  const conditions = Object.keys(NO_FILTER).map((key) => filter[key as keyof Filter]);
  return JSON.stringify(
    conditions.map((value) => (Array.isArray(value) ? [...value].sort() : value)),
  );
}

export function definitionKey({ filter, sort }: ViewDefinition): string {
  return `${filterKey(filter)} ${sort.field} ${sort.dir}`;
}

export function isFiltering(filter: Filter): boolean {
  return filterKey(filter) !== filterKey(NO_FILTER);
}

/** A view that names grades or areas belongs to their gym. Any other is offered in every gym. */
export function namesGymParts({ gradeMinId, gradeMaxId, areaIds }: Filter): boolean {
  return gradeMinId !== null || gradeMaxId !== null || areaIds.length > 0;
}
