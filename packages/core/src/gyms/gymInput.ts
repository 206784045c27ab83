import { z } from 'zod';
import { entities } from '../entities/entities';
import { id } from '../entities/fields';
import { presetNames } from '../grades/presets';
import { swatchNames } from '../grades/swatches';
import { MIN_LEVELS } from '../grades/systemInput';
import { namedOnce } from '../text/uniqueNames';

const areaInput = entities.areas.pick({ name: true }).extend({
  /** Null for an area that isn't stored yet. */
  id: id.nullable(),
});

/** What the gym form saves. */
export const gymInput = entities.gyms.pick({ name: true, stayUpWeeks: true }).extend({
  /** A stored grading system's id, or the name of a preset. */
  system: z.union([z.enum(presetNames), id], 'Choose a grading system'),
  /** For the Colours preset: the gym's own, easiest first. With none, it gets the usual six. */
  colors: z
    .array(z.enum(swatchNames))
    .refine(
      ({ length }) => length === 0 || length >= MIN_LEVELS,
      `Tap at least ${MIN_LEVELS} colours`,
    )
    .default([]),
  /** Null leaves it to the grading system: holds show the grade where the levels are colours. */
  holdsShowGrade: z.boolean().nullable().default(null),
  areas: z.array(areaInput).check(namedOnce('name', 'Another area has this name')).default([]),
  /** Named outright, so that an area which synced in while the form was open is not deleted. */
  removedAreaIds: z.array(id).default([]),
  /** For a change of system: the label of the level that each old level (by id) becomes. */
  levelMapping: z.record(id, z.string()).default({}),
  /** For a change of system: archives the problems on the wall, so that they keep their levels. */
  archiveWall: z.boolean().default(false),
});

export type GymInput = z.input<typeof gymInput>;
