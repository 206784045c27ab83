import { z } from 'zod';
import { entities } from '../entities/entities';
import { NAME_MAX, id, text } from '../entities/fields';
import { plural } from '../text/plural';
import { namedOnce } from '../text/uniqueNames';

export const MIN_LEVELS = 2;
export const MAX_LEVELS = 30;
const LEVEL_COUNT = `A grading system needs ${MIN_LEVELS} to ${MAX_LEVELS} levels`;

const levelInput = entities.gradeLevels.pick({ colorHex: true, unranked: true }).extend({
  /** Null for a level that isn't stored yet. */
  id: id.nullable(),
  label: text(NAME_MAX).min(1, 'Enter a label'),
});

/** What the grading system editor saves. Levels go from easiest to hardest. */
export const gradingSystemInput = entities.gradingSystems.pick({ name: true }).extend({
  levels: z
    .array(levelInput)
    .min(MIN_LEVELS, LEVEL_COUNT)
    .max(MAX_LEVELS, LEVEL_COUNT)
    .check(namedOnce('label', 'Another level has this label')),
  /** Named outright, so that a level which synced in while the editor was open is not deleted. */
  removedLevelIds: z.array(id).default([]),
});

export type LevelInput = z.infer<typeof levelInput>;
export type GradingSystemInput = z.input<typeof gradingSystemInput>;

/** Why a level can't be deleted. */
export function levelInUseMessage(label: string, problemCount: number): string {
  return `${label} is used by ${plural(problemCount, 'problem')}, so it can’t be deleted. You can rename or recolour it.`;
}
