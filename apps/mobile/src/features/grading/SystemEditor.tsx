import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useFieldInSight } from '@/platform/useFieldInSight';
import { FormTextField } from '@/shared/forms/FormTextField';
import type { CommandForm } from '@/shared/forms/useCommandForm';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';
import type { SystemValues } from './levelDrafts';
import { LevelList } from './LevelList';

interface SystemEditorProps {
  title: string;
  editing: CommandForm<SystemValues>;
  /** The number of problems on each stored level. */
  levelUse: Map<string, number>;
  above: ReactNode;
  below?: ReactNode;
}

/** The part of the editor that new and stored grading systems share. */
export function SystemEditor({
  title,
  editing,
  levelUse,
  above,
  below,
}: SystemEditorProps): ReactNode {
  const { form, submit } = editing;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const inSight = useFieldInSight(scroller);
  return (
    <Screen
      title={title}
      scroll={false}
      footer={<Button large kind="primary" label="Save" onPress={submit} />}
    >
      <Animated.ScrollView
        {...inSight}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {above}
        <FormTextField form={form} name="name" label="System name" returnKeyType="done" />
        <LevelList form={form} levelUse={levelUse} scroller={scroller} />
        {below}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm, gap: space.xl },
});
