import { MAX_LEVELS, gradingSystemInput } from '@logbook/core/grades/systemInput';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useListErrors } from '@/shared/forms/useListErrors';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { SortableList, type Scroller } from '@/ui/SortableList';
import { space } from '@/ui/theme';
import { EquivalentsRow } from './EquivalentsRow';
import type { SystemValues } from './levelDrafts';
import { LevelRow } from './LevelRow';
import { LevelSheet } from './LevelSheet';
import { useLevels } from './useLevels';

interface LevelListProps {
  form: UseFormReturn<SystemValues>;
  /** The number of problems on each stored level. */
  levelUse: Map<string, number>;
  scroller: Scroller;
}

export function LevelList({ form, levelUse, scroller }: LevelListProps): ReactNode {
  const { levels, add, move } = useLevels(form, levelUse);
  const { errors } = useFormState({ control: form.control });
  useListErrors(form, 'levels', gradingSystemInput.shape.levels);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = levels.find(({ key }) => key === openKey);
  return (
    <>
      <Field
        label="Levels, easiest first"
        hint="Drag a level to reorder it. Tap its colour to change that, or to make it unranked."
        error={errors.levels?.message ?? errors.removedLevelIds?.message}
      >
        <View style={styles.list}>
          <SortableList
            items={levels}
            keyOf={({ key }) => key}
            renderRow={(level) => (
              <LevelRow form={form} level={level} onOpen={() => setOpenKey(level.key)} />
            )}
            gap={space.sm}
            scroller={scroller}
            onMove={move}
          />
        </View>
        <Button
          icon={add && Plus}
          label={add ? 'Add level' : `${MAX_LEVELS} levels is the most`}
          disabled={!add}
          onPress={add}
          style={styles.add}
        />
        {open && <LevelSheet level={open} levels={levels} onClose={() => setOpenKey(null)} />}
      </Field>
      <EquivalentsRow levels={levels.filter(({ unranked }) => !unranked)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md },
  add: { alignSelf: 'flex-start', marginVertical: space.xs },
});
