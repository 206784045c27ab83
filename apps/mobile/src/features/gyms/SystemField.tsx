import type { PresetName } from '@logbook/core/grades/presets';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { createdSystem } from '@/shared/grading/createdSystem';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Dot } from '@/ui/Dot';
import { Field } from '@/ui/Field';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ColorPalette } from './ColorPalette';
import { editLevels } from './editLevels';
import type { GymValues } from './gymValues';
import { findChoice, type SystemChoice } from './systemChoices';

interface SystemFieldProps {
  form: UseFormReturn<GymValues>;
  choices: SystemChoice[];
  /** Null for a new gym. */
  gymId: string | null;
}

function ColorsField({ form }: { form: UseFormReturn<GymValues> }): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'colors' });
  return (
    <View style={styles.colors}>
      <Field label="Tap your gym’s colours, easiest first" error={error?.message}>
        <ColorPalette
          value={value}
          onChange={(colors) => {
            onChange(colors);
            form.clearErrors('colors');
          }}
        />
      </Field>
      <Text variant="caption" tone="muted">
        {value.length === 0
          ? 'Or start with these, and change them later:'
          : 'Tap a colour again to take it out.'}
      </Text>
    </View>
  );
}

export function SystemField({ form, choices, gymId }: SystemFieldProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'system' });
  useEffect(() => createdSystem.subscribe(({ systemId }) => void onChange(systemId)), [onChange]);
  const chosen = findChoice(choices, value);
  return (
    <Field label="Grading system" error={chosen ? undefined : error?.message}>
      <ChipGrid>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.name}
            selected={choice === chosen}
            onPress={() => void onChange(choice.value)}
          />
        ))}
        <Chip
          icon={Plus}
          label="New grading system"
          onPress={() => router.navigate('/grading/new')}
        />
      </ChipGrid>
      {value === ('Colours' satisfies PresetName) && <ColorsField form={form} />}
      {chosen && (
        <Panel style={styles.panel}>
          <View style={styles.levels}>
            {chosen.levels.map(({ label, colorHex }, index) => (
              <View key={index} style={styles.level}>
                <Dot color={colorHex} />
                <Text variant="label" style={styles.label}>
                  {label}
                </Text>
              </View>
            ))}
          </View>
          <Button
            kind="quiet"
            label="Edit levels"
            onPress={() => void editLevels(chosen, gymId, form.getValues())}
            style={styles.edit}
          />
        </Panel>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  colors: { marginTop: space.sm, gap: space.md },
  panel: { paddingBottom: space.xs, gap: space.xs },
  levels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  level: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  label: { flexShrink: 1 },
  edit: { alignSelf: 'flex-end' },
});
