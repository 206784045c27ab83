import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { toggled } from '../toggle';

interface AnyOfFieldProps<T> {
  label: string;
  options: [value: T, name: string][];
  chosen: T[];
  onChange: (chosen: T[]) => void;
}

export function AnyOfField<T extends string>({
  label,
  options,
  chosen,
  onChange,
}: AnyOfFieldProps<T>): ReactNode {
  if (options.length === 0) return null;
  return (
    <Field label={label}>
      <ChipGrid>
        {options.map(([value, name]) => (
          <Chip
            key={value}
            label={name}
            selected={chosen.includes(value)}
            onPress={() => onChange(toggled(chosen, value))}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
