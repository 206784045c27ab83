import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { space } from '@/ui/theme';
import type { SystemValues } from './levelDrafts';
import { LevelRow } from './LevelRow';
import { LevelSheet } from './LevelSheet';
import { useLevels } from './useLevels';

interface LevelListProps {
  form: UseFormReturn<SystemValues>;
  /** The number of problems on each stored level. */
  levelUse: Map<string, number>;
  /** Scrolls by itself when a level is dragged to its edge. */
  scroller: AnimatedRef<Animated.ScrollView>;
}

export function LevelList({ form, levelUse, scroller }: LevelListProps): ReactNode {
  const { levels, add, move } = useLevels(form, levelUse);
  const { errors } = useFormState({ control: form.control });
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = levels.find(({ key }) => key === openKey);
  return (
    <Field
      label="Levels, easiest first"
      hint="Drag a level to reorder it. Tap its colour to change that, or to make it unranked."
      error={errors.levels?.message ?? errors.removedLevelIds?.message}
    >
      <View style={styles.list}>
        <Sortable.Grid
          customHandle
          data={levels}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => (
            <LevelRow form={form} level={item} onOpen={() => setOpenKey(item.key)} />
          )}
          rowGap={space.sm}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={0.7}
          scrollableRef={scroller}
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        />
      </View>
      <Button icon={Plus} label="Add level" onPress={add} style={styles.add} />
      {open && <LevelSheet level={open} levels={levels} onClose={() => setOpenKey(null)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.md },
  add: { alignSelf: 'flex-start', marginVertical: space.xs },
});
