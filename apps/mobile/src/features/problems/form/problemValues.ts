import type { ProblemPatch } from '@logbook/client/problems/editProblem';
import type { Fields } from '@logbook/core/entities/entities';
import { parseTags } from '@logbook/core/problems/tags';

type Edited = Pick<
  Fields<'problems'>,
  'gradeLevelId' | 'areaId' | 'holdColor' | 'label' | 'tags' | 'note' | 'setDate' | 'climbedBefore'
>;

export interface ProblemValues extends Edited {
  /** Typed and not yet added. Saving adds it. */
  newTag: string;
}

export function valuesOf(problem: Edited): ProblemValues {
  const { gradeLevelId, areaId, holdColor, label, tags, note, setDate, climbedBefore } = problem;
  return {
    gradeLevelId,
    areaId,
    holdColor,
    label: label ?? '',
    tags,
    note: note ?? '',
    setDate,
    climbedBefore,
    newTag: '',
  };
}

export function fieldsOf({ newTag, tags, ...rest }: ProblemValues): Edited {
  return { ...rest, tags: [...tags, ...parseTags(newTag)] };
}

/** Only what was changed here, so that an edit which synced in meanwhile is kept. */
export function changesOf(before: ProblemValues, after: ProblemValues): ProblemPatch {
  const old: Record<string, unknown> = fieldsOf(before);
  return Object.fromEntries(
    Object.entries(fieldsOf(after)).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(old[key]),
    ),
  );
}
