import type { Fields } from '@logbook/core/entities/entities';
import { parseTags } from '@logbook/core/problems/tags';
import type { PinFields } from '@logbook/core/wall/pins';
import type { UseFormReturn } from 'react-hook-form';
import type { AnyPhoto } from '@/shared/photos/PhotoFill';

const EDITED = [
  'gradeLevelId',
  'areaId',
  'holdColor',
  'secondHoldColor',
  'position',
  'label',
  'tags',
  'note',
  'setDate',
  'climbedBefore',
] as const;

type Edited = Pick<Fields<'problems'>, (typeof EDITED)[number]>;

export interface ProblemValues extends Edited {
  /** Typed and not yet added. Saving adds it. */
  newTag: string;
  photo: AnyPhoto | null;
  pin: PinFields;
}

export interface InForm {
  form: UseFormReturn<ProblemValues>;
}

function editedPart(source: Edited): Edited {
  return Object.fromEntries(EDITED.map((name) => [name, source[name]])) as Edited;
}

export function valuesOf(problem: Edited & PinFields, photo: string | null = null): ProblemValues {
  const { label, note, wallPhotoId, pinX, pinY } = problem;
  return {
    ...editedPart(problem),
    label: label ?? '',
    note: note ?? '',
    newTag: '',
    photo,
    pin: { wallPhotoId, pinX, pinY },
  };
}

export function fieldsOf(values: ProblemValues): Edited & PinFields {
  const tags = [...values.tags, ...parseTags(values.newTag)];
  return { ...editedPart(values), ...values.pin, tags };
}
