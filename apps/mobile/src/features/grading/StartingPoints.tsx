import { presetNames, type PresetName } from '@logbook/core/grades/presets';
import type { ReactNode } from 'react';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';

interface StartingPointsProps {
  /** Null for starting from nothing. */
  value: PresetName | null;
  onChange: (preset: PresetName | null) => void;
}

export function StartingPoints({ value, onChange }: StartingPointsProps): ReactNode {
  return (
    <Field label="Start from">
      <ChipGrid>
        {[null, ...presetNames].map((name) => (
          <Chip
            key={name}
            label={name ?? 'Nothing'}
            selected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
