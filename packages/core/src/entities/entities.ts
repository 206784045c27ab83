import { z } from 'zod';
import {
  NAME_MAX,
  NOTE_MAX,
  TAGS_MAX,
  colorHex,
  day,
  id,
  instant,
  name,
  optionalText,
  position,
  quality,
  text,
} from './fields';

export const DEFAULT_AUTO_END_MINUTES = 180;
const MAX_AUTO_END_MINUTES = 1440;
const AUTO_END_RANGE = `Enter a whole number from 1 to ${MAX_AUTO_END_MINUTES}`;

/** Every device writes its settings under this id, so that they merge as one row. */
export const SETTINGS_ID = '00000000-0000-7000-8000-000000000001';

const row = z.object({ id, updatedAt: instant, deleted: z.boolean() });

/** Every synced entity, parents before children. Types, validation and columns derive from it. */
export const entities = {
  settings: row.extend({
    autoEndMinutes: z
      .int(AUTO_END_RANGE)
      .min(1, AUTO_END_RANGE)
      .max(MAX_AUTO_END_MINUTES, AUTO_END_RANGE),
  }),

  gradingSystems: row.extend({ name, createdAt: instant }),

  gradeLevels: row.extend({
    systemId: id,
    label: name,
    colorHex,
    rank: position,
    /** A joker or wildcard: it sorts last and is never a highest grade. */
    unranked: z.boolean(),
  }),

  gyms: row.extend({ name, systemId: id, archived: z.boolean(), createdAt: instant }),

  areas: row.extend({ gymId: id, name, sortOrder: position }),

  problems: row.extend({
    gymId: id,
    areaId: id.nullable(),
    gradeLevelId: id,
    label: optionalText(NAME_MAX),
    /** A colour's name, so that an imported "Mint" survives without a swatch. */
    holdColor: optionalText(NAME_MAX),
    tags: z.array(name).max(TAGS_MAX, `Use ${TAGS_MAX} tags or fewer`),
    note: optionalText(NOTE_MAX),
    setDate: day,
    status: z.enum(['active', 'archived']),
    climbedBefore: z.enum(['no', 'tried', 'sent']),
    /** "Not for me": left out of Up next, and of nothing else. */
    dismissed: z.boolean(),
    mergedInto: id.nullable(),
    createdAt: instant,
  }),

  /** The record of a photo. Its bytes are stored and synced apart from rows. */
  photos: row.extend({ problemId: id, createdAt: instant }),

  sessions: row.extend({
    gymId: id,
    startedAt: instant,
    endedAt: instant.nullable(),
    state: z.enum(['open', 'ended']),
  }),

  attempts: row.extend({
    sessionId: id,
    problemId: id,
    outcome: z.enum(['fail', 'send']),
    quality: quality.nullable(),
    at: instant,
  }),

  savedViews: row.extend({
    gymId: id.nullable(),
    name,
    // JSON text, parsed where it is used: a filter that this version can't read still syncs.
    filter: text(8000),
    sort: text(200),
    sortOrder: position,
  }),
};

export type EntityName = keyof typeof entities;
type Rows = { [E in EntityName]: z.infer<(typeof entities)[E]> };
export type Row<E extends EntityName = EntityName> = Rows[E];

/** What a command supplies for a row. The store adds the rest. */
export type Fields<E extends EntityName> = Omit<Row<E>, 'id' | 'updatedAt' | 'deleted'>;

export const entityNames = Object.keys(entities) as EntityName[];

export function schemaOf<E extends EntityName>(entity: E): z.ZodType<Row<E>> {
  const schemas: { [K in EntityName]: z.ZodType<Row<K>> } = entities;
  return schemas[entity];
}

export type GradingSystem = Row<'gradingSystems'>;
export type GradeLevel = Row<'gradeLevels'>;
export type Gym = Row<'gyms'>;
export type Area = Row<'areas'>;
export type Problem = Row<'problems'>;
export type Photo = Row<'photos'>;
export type Session = Row<'sessions'>;
export type Attempt = Row<'attempts'>;
export type SavedView = Row<'savedViews'>;
export type Outcome = Attempt['outcome'];
