import { saveSettings } from '@logbook/client/settings/settings';
import { scaleNames, type GradeAxis } from '@logbook/core/progress/axes';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';

interface AxisPickerProps {
  axes: GradeAxis[];
  axis: GradeAxis;
  onChange: (axisId: string) => void;
}

/** The grades to show, if there is a choice. Systems that share an axis have a chip for each scale. */
export function AxisPicker({ axes, axis, onChange }: AxisPickerProps): ReactNode {
  const run = useCommand();
  if (axes.length === 1 && axis.scale === null) return null;
  return (
    <ChipGrid>
      {axes.flatMap(({ id, name, scale }) =>
        scale === null ? (
          <Chip key={id} label={name} selected={id === axis.id} onPress={() => onChange(id)} />
        ) : (
          (['V', 'Font'] as const).map((gradeScale) => (
            <Chip
              key={gradeScale}
              label={scaleNames[gradeScale]}
              selected={gradeScale === axis.scale}
              onPress={() => {
                onChange(id);
                void run(saveSettings, { gradeScale });
              }}
            />
          ))
        ),
      )}
    </ChipGrid>
  );
}
