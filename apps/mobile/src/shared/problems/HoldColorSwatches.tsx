import { swatchNames, swatches } from '@logbook/core/grades/swatches';
import type { ReactNode } from 'react';
import { Swatch } from '@/ui/Swatch';

interface HoldColorSwatchesProps {
  value: string | null;
  onChange: (holdColor: string | null) => void;
  /** A swatch's accessible name. */
  nameOf?: (color: string) => string;
}

/** One swatch per hold colour, for a ChipRow or ChipGrid. Tapping the chosen one clears it. */
export function HoldColorSwatches({
  value,
  onChange,
  nameOf = (color) => `${color} holds`,
}: HoldColorSwatchesProps): ReactNode {
  return swatchNames.map((name) => (
    <Swatch
      key={name}
      color={swatches[name]}
      label={nameOf(name)}
      selected={name === value}
      onPress={() => onChange(name === value ? null : name)}
    />
  ));
}
