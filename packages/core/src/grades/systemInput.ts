import { z } from 'zod';
import { entities } from '../entities/entities';
import { NAME_MAX, id, text } from '../entities/fields';
import { plural } from '../text/plural';
import { namedOnce } from '../text/uniqueNames';
import { equivalentsOf } from './equivalents';

export const MIN_LEVELS = 2;
export const MAX_LEVELS = 30;
const LEVEL_COUNT = `A grading system needs ${MIN_LEVELS} to ${MAX_LEVELS} levels`;

const levelInput = entities.gradeLevels.pick({ colorHex: true, unranked: true }).extend({
  /** Null for a level that isn't stored yet. */
  id: id.nullable(),
  label: text(NAME_MAX).min(1, 'Enter a label'),
  /** Left out, it stays as it is. */
  equivalent: entities.gradeLevels.shape.equivalent.unwrap().optional(),
});

/** What is wrong if a level is given an easier equivalent than an easier level has. */
export function equivalentsFault(levels: LevelInput[]): string | undefined {
  const known = equivalentsOf(levels).flatMap((equivalent, index) =>
    equivalent && equivalent.source !== 'filled'
      ? { ...equivalent, label: levels[index]?.label }
      : [],
  );
  for (const [index, harder] of known.entries()) {
    const easier = known[index - 1];
    if (!easier || easier.difficulty <= harder.difficulty) continue;
    if (easier.source === 'given' || harder.source === 'given') {
      return `${harder.label} is harder than ${easier.label}, so its equivalent can’t be easier`;
    }
  }
  return undefined;
}

/** What the grading system editor saves. Levels go from easiest to hardest. */
export const gradingSystemInput = entities.gradingSystems.pick({ name: true }).extend({
  levels: z
    .array(levelInput)
    .min(MIN_LEVELS, LEVEL_COUNT)
    .max(MAX_LEVELS, LEVEL_COUNT)
    .check(namedOnce('label', 'Another level has this label'))
    .refine(
      (levels) => levels.some(({ unranked }) => !unranked),
      'At least one level must be ranked',
    )
    .check(({ value, issues }) => {
      const message = equivalentsFault(value);
      if (message) issues.push({ code: 'custom', input: value, message });
    }),
  /** Named outright, so that a level which synced in while the editor was open is not deleted. */
  removedLevelIds: z.array(id).default([]),
});

export type LevelInput = z.infer<typeof levelInput>;
export type GradingSystemInput = z.input<typeof gradingSystemInput>;

/** Why a level can't be deleted. */
export function levelInUseMessage(label: string, problemCount: number): string {
  return `${label} is used by ${plural(problemCount, 'problem')}, so it can’t be deleted. You can rename or recolour it.`;
}
