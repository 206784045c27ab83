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
  stamps,
  text,
} from './fields';
import { since } from './since';

export const DEFAULT_AUTO_END_MINUTES = 180;
const MAX_AUTO_END_MINUTES = 1440;
const AUTO_END_RANGE = `Enter a whole number from 1 to ${MAX_AUTO_END_MINUTES}`;

/** Every device writes its settings under this id, so that they merge as one row. */
export const SETTINGS_ID = '00000000-0000-7000-8000-000000000001';

export const DEFAULT_STAY_UP_WEEKS = 6;

/** A pin's place runs from 0 to this across its photo, and down it. */
export const PIN_SCALE = 10_000;
const pinPlace = z.int().min(0).max(PIN_SCALE);
const pixels = z.int().min(1).max(100_000);

const row = z.object({
  id,
  updatedAt: instant,
  deleted: z.boolean(),
  stamps: since(2, stamps.nullable().default(null)),
});

/**
 * Every synced entity, parents before children. Types, validation, columns and new migrations
 * derive from it. Changes only add: a released field keeps its type, values and meaning.
 */
export const entities = {
  settings: row.extend({
    autoEndMinutes: z
      .int(AUTO_END_RANGE)
      .min(1, AUTO_END_RANGE)
      .max(MAX_AUTO_END_MINUTES, AUTO_END_RANGE),
    /** The scale in which Progress compares gyms. Null until the climber chooses. */
    gradeScale: since(2, z.enum(['V', 'Font']).nullable().default(null)),
  }),

  gradingSystems: row.extend({ name, createdAt: instant }),

  gradeLevels: row.extend({
    systemId: id,
    label: name,
    colorHex,
    rank: position,
    /** A joker or wildcard: it sorts last and is never a highest grade. */
    unranked: z.boolean(),
    /** The V or Font grade that it is about as hard as, such as "V3" or "6A+". */
    equivalent: since(2, optionalText(NAME_MAX).default(null)),
  }),

  gyms: row.extend({
    name,
    systemId: id,
    archived: z.boolean(),
    createdAt: instant,
    /** A problem's holds have its grade's colour, so they don't tell two problems apart. */
    holdsShowGrade: since(2, z.boolean().default(false)),
    /** About how long its problems stay up. Null if they never come down, as on a board. */
    stayUpWeeks: since(2, z.int().min(1).max(104).nullable().default(DEFAULT_STAY_UP_WEEKS)),
  }),

  areas: row.extend({ gymId: id, name, sortOrder: position }),

  /** The record of a photo of a whole area, on which its problems are pinned. */
  wallPhotos: since(
    2,
    row.extend({ areaId: id, width: pixels, height: pixels, createdAt: instant }),
  ),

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
    secondHoldColor: since(2, optionalText(NAME_MAX).default(null)),
    position: since(2, z.enum(['left', 'middle', 'right']).nullable().default(null)),
    wallPhotoId: since(2, id.nullable().default(null)),
    pinX: since(2, pinPlace.nullable().default(null)),
    pinY: since(2, pinPlace.nullable().default(null)),
    /** When the climber last said that it is still up. */
    confirmedAt: since(2, instant.nullable().default(null)),
  }),

  /** The record of a photo. Its bytes are stored and synced apart from rows. */
  photos: row.extend({ problemId: id, createdAt: instant }),

  sessions: row.extend({
    gymId: id,
    startedAt: instant,
    endedAt: instant.nullable(),
    state: z.enum(['open', 'ended']),
    note: since(2, optionalText(NOTE_MAX).default(null)),
    /** The session that this one was joined to. */
    mergedInto: since(2, id.nullable().default(null)),
    /** False if only the day of `startedAt` was given. */
    startKnown: since(2, z.boolean().default(true)),
    lengthKnown: since(2, z.boolean().default(true)),
  }),

  attempts: row.extend({
    sessionId: id,
    problemId: id,
    outcome: z.enum(['fail', 'send']),
    quality: quality.nullable(),
    at: instant,
    /** False if `at` was made up, to put the attempt on its day and in its order. */
    timeKnown: since(2, z.boolean().default(true)),
    /** A fingerprint of the row that it was imported from, by which a later import knows it. */
    importKey: since(2, optionalText(80).default(null)),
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

export type RowSet = { [E in EntityName]: Row<E>[] };

/** The columns that the store fills in, as opposed to the fields that a command sets. */
export const storeColumns = row.keyof().options;
type StoreColumn = (typeof storeColumns)[number];

export type Fields<E extends EntityName> = Omit<Row<E>, StoreColumn>;

/** The fields of a new row. Those that have a default may be left out. */
export type NewFields<E extends EntityName> = Omit<z.input<(typeof entities)[E]>, StoreColumn>;

/** Fields that only make sense together, and so merge as one. They come in one schema version. */
export const jointFields: { [E in EntityName]?: (keyof Fields<E>)[][] } = {
  problems: [['wallPhotoId', 'pinX', 'pinY']],
  sessions: [['startedAt', 'endedAt', 'state']],
  savedViews: [['gymId', 'filter']],
};

/** The entities whose rows have JPEG files. */
export const photoEntities = ['wallPhotos', 'photos'] as const satisfies EntityName[];

export const entityNames = Object.keys(entities) as EntityName[];

export function schemaOf<E extends EntityName>(entity: E): z.ZodType<Row<E>> {
  const schemas: { [K in EntityName]: z.ZodType<Row<K>> } = entities;
  return schemas[entity];
}

export type GradingSystem = Row<'gradingSystems'>;
export type GradeLevel = Row<'gradeLevels'>;
export type Gym = Row<'gyms'>;
export type Area = Row<'areas'>;
export type WallPhoto = Row<'wallPhotos'>;
export type Problem = Row<'problems'>;
export type Photo = Row<'photos'>;
export type Session = Row<'sessions'>;
export type Attempt = Row<'attempts'>;
export type SavedView = Row<'savedViews'>;
export type Outcome = Attempt['outcome'];
