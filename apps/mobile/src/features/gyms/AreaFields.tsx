import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/shared/forms/FormTextField';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { space, useColors } from '@/ui/theme';
import type { GymValues } from './gymValues';

export function AreaFields({ form }: { form: UseFormReturn<GymValues> }): ReactNode {
  const { control } = form;
  const colors = useColors();
  const { fields, append, remove } = useFieldArray({ control, name: 'areas', keyName: 'key' });
  const removedIds = useWatch({ control, name: 'removedAreaIds' });
  const removeArea = (id: string | null, index: number): void => {
    if (id !== null) form.setValue('removedAreaIds', [...removedIds, id], { shouldDirty: true });
    remove(index);
  };
  const hint =
    removedIds.length > 0
      ? 'The problems of a removed area stay, with no area.'
      : 'Optional. Walls or sectors, such as “Slab wall” or “Cave”.';
  return (
    <Field label="Areas" hint={hint}>
      {fields.map(({ key, id }, index) => (
        <View key={key} style={styles.row}>
          <View style={styles.name}>
            <FormTextField
              form={form}
              name={`areas.${index}.name`}
              label={`Area ${index + 1}`}
              hideLabel
              autoCapitalize="sentences"
            />
          </View>
          <IconButton
            icon={X}
            label={`Remove area ${index + 1}`}
            color={colors.muted}
            onPress={() => removeArea(id, index)}
            style={styles.remove}
          />
        </View>
      ))}
      <Button
        icon={Plus}
        label="Add area"
        onPress={() => append({ id: null, name: '' })}
        style={styles.add}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  name: { flex: 1 },
  remove: { marginTop: 2 },
  add: { alignSelf: 'flex-start' },
});
