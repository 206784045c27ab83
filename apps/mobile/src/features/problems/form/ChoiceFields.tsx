import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { GradeLevel } from '@logbook/core/entities/entities';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { LevelChips } from '@/shared/grading/LevelChips';
import { NewAreaSheet } from '@/shared/gyms/NewAreaSheet';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import type { InForm } from './problemValues';

export function GradeField({ form, levels }: InForm & { levels: GradeLevel[] }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'gradeLevelId' });
  return (
    <Field label="Grade" error={fieldState.error?.message}>
      <LevelChips
        levels={levels}
        isSelected={({ id }) => id === field.value}
        onPress={({ id }) => {
          field.onChange(id);
          form.clearErrors('gradeLevelId');
        }}
      />
    </Field>
  );
}

export function AreaField({ form, layout }: InForm & { layout: GymLayout }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'areaId' });
  const [adding, setAdding] = useState(false);
  return (
    <Field label="Area" error={fieldState.error?.message}>
      <ChipGrid>
        {layout.areas.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === field.value}
            onPress={() => field.onChange(id === field.value ? null : id)}
          />
        ))}
        <Chip icon={Plus} label="New area" onPress={() => setAdding(true)} />
      </ChipGrid>
      {adding && (
        <NewAreaSheet
          gymId={layout.gym.id}
          onAdded={field.onChange}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}

const climbedBefore = [
  { value: 'no', label: 'No', hint: undefined },
  { value: 'tried', label: 'Tried', hint: 'A send won’t count as a flash.' },
  {
    value: 'sent',
    label: 'Sent',
    hint: 'It counts as sent, and a send won’t count as a first send.',
  },
] as const;

export function ClimbedBeforeField({ form }: InForm): ReactNode {
  const { field } = useController({ control: form.control, name: 'climbedBefore' });
  const hint = climbedBefore.find(({ value }) => value === field.value)?.hint;
  return (
    <Field label="Climbed before this logbook" hint={hint}>
      <ChipGrid>
        {climbedBefore.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
