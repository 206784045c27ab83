import { gymInput } from '@logbook/core/gyms/gymInput';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useListErrors } from '@/shared/forms/useListErrors';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { deferred } from '@/ui/deferred';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { space, useColors } from '@/ui/theme';
import type { GymValues } from './gymValues';

const AreaOrderSheet = deferred(async () => (await import('./AreaOrderSheet')).AreaOrderSheet);

export function AreaFields({ form }: { form: UseFormReturn<GymValues> }): ReactNode {
  const { control } = form;
  const colors = useColors();
  const { fields, append, remove, move } = useFieldArray({
    control,
    name: 'areas',
    keyName: 'key',
  });
  useListErrors(form, 'areas', gymInput.shape.areas);
  const [ordering, setOrdering] = useState(false);
  const removedIds = useWatch({ control, name: 'removedAreaIds' });
  const removeArea = (id: string | null, index: number): void => {
    if (id !== null) form.setValue('removedAreaIds', [...removedIds, id], { shouldDirty: true });
    remove(index);
  };
  const addArea = (): void => append({ id: null, name: '' });
  /** The keyboard's Next key goes down the list, and on to a new row. */
  const goPast = (index: number): void => {
    if (index < fields.length - 1) form.setFocus(`areas.${index + 1}.name`);
    else if (form.getValues(`areas.${index}.name`).trim() !== '') addArea();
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
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => goPast(index)}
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
      <ButtonRow>
        <Button icon={Plus} label="Add area" onPress={addArea} />
        {fields.length > 1 && (
          <Button
            icon={ArrowUpDown}
            label="Reorder"
            aria-label="Reorder areas"
            onPress={() => setOrdering(true)}
          />
        )}
      </ButtonRow>
      {ordering && (
        <AreaOrderSheet
          areas={fields.map(({ key }, index) => ({
            key,
            index,
            name: form.getValues(`areas.${index}.name`).trim() || `Area ${index + 1}`,
          }))}
          onMove={move}
          onClose={() => setOrdering(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  name: { flex: 1 },
  remove: { marginTop: 2 },
});
