import { MAX_LEVELS, levelInUseMessage } from '@logbook/core/grades/systemInput';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { announce } from '@/platform/screenReader';
import { blankLevel, levelName, type LevelDraft, type SystemValues } from './levelDrafts';

/** A level in the editor, with what can be done to it. */
export interface EditableLevel extends LevelDraft {
  key: string;
  index: number;
  name: string;
  /** Why it can't be deleted, if problems use it. */
  protection: string | null;
  /** Missing where the level can go no further. */
  moveUp?: () => void;
  moveDown?: () => void;
  change: (patch: Partial<Omit<LevelDraft, 'id' | 'unranked'>>) => void;
  setUnranked: (unranked: boolean) => void;
  remove: () => void;
}

interface Levels {
  levels: EditableLevel[];
  /** Missing once the system is full. */
  add?: () => void;
  move: (from: number, to: number) => void;
}

/** The editor's list of levels. It keeps the unranked ones at the end. */
export function useLevels(
  form: UseFormReturn<SystemValues>,
  levelUse: Map<string, number>,
): Levels {
  const { control } = form;
  const list = useFieldArray({ control, name: 'levels', keyName: 'key' });
  // Watched to draw again as labels and colours change, which `fields` doesn't follow.
  const watched = useWatch({ control, name: 'levels' });
  const drafts = watched.length === list.fields.length ? watched : list.fields;
  const rankedCount = drafts.filter(({ unranked }) => !unranked).length;

  const move = (from: number, to: number): void => {
    if (from === to) return;
    const name = levelName(form.getValues(`levels.${from}.label`), from);
    list.move(from, to);
    announce(`${name} is now ${to + 1} of ${drafts.length}`);
  };

  const add = (): void => {
    form.clearErrors('levels');
    // The list places a new row a moment later. Until then, focus would go to its neighbour.
    list.insert(rankedCount, blankLevel(drafts), { shouldFocus: false });
  };

  const levels = list.fields.map((field, index): EditableLevel => {
    const draft = drafts[index] ?? field;
    const name = levelName(draft.label, index);
    const problemCount = levelUse.get(draft.id ?? '') ?? 0;
    const path = `levels.${index}` as const;
    const set = (patch: Partial<LevelDraft>): void =>
      form.setValue(path, { ...form.getValues(path), ...patch }, { shouldDirty: true });
    return {
      ...draft,
      key: field.key,
      index,
      name,
      protection: problemCount > 0 ? levelInUseMessage(name, problemCount) : null,
      moveUp: index > 0 && index < rankedCount ? () => move(index, index - 1) : undefined,
      moveDown: index < rankedCount - 1 ? () => move(index, index + 1) : undefined,
      change: set,
      setUnranked(unranked) {
        set({ unranked });
        move(index, unranked ? drafts.length - 1 : rankedCount);
      },
      remove() {
        const removedIds = [...form.getValues('removedLevelIds'), ...(draft.id ? [draft.id] : [])];
        form.setValue('removedLevelIds', removedIds);
        list.remove(index);
      },
    };
  });
  return { levels, add: drafts.length < MAX_LEVELS ? add : undefined, move };
}
