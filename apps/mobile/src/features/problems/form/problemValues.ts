import type { Fields } from '@logbook/core/entities/entities';
import { parseTags } from '@logbook/core/problems/tags';
import type { AnyPhoto } from '@/shared/photos/PhotoFill';

type Edited = Pick<
  Fields<'problems'>,
  'gradeLevelId' | 'areaId' | 'holdColor' | 'label' | 'tags' | 'note' | 'setDate' | 'climbedBefore'
>;

export interface ProblemValues extends Edited {
  /** Typed and not yet added. Saving adds it. */
  newTag: string;
  photo: AnyPhoto | null;
}

function editedPart(source: Edited): Edited {
  const { gradeLevelId, areaId, holdColor, label, tags, note, setDate, climbedBefore } = source;
  return { gradeLevelId, areaId, holdColor, label, tags, note, setDate, climbedBefore };
}

export function valuesOf(problem: Edited, photo: string | null = null): ProblemValues {
  return {
    ...editedPart(problem),
    label: problem.label ?? '',
    note: problem.note ?? '',
    newTag: '',
    photo,
  };
}

export function fieldsOf(values: ProblemValues): Edited {
  return { ...editedPart(values), tags: [...values.tags, ...parseTags(values.newTag)] };
}
