import { distinct, sorted } from '@logbook/core/collections';
import { isColorScale } from '@logbook/core/grades/swatches';
import type { LevelInput } from '@logbook/core/grades/systemInput';
import { plural } from '@logbook/core/text/plural';
import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { CheckRow } from '@/ui/CheckRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import type { GymValues } from './gymValues';

const USUAL_WEEKS = [2, 4, 6, 8, 12];

interface HoldsFieldProps {
  form: UseFormReturn<GymValues>;
  /** Those of the chosen system, which decide until the climber does. */
  levels: LevelInput[];
}

export function HoldsField({ form, levels }: HoldsFieldProps): ReactNode {
  const { value, onChange } = useController({
    control: form.control,
    name: 'holdsShowGrade',
  }).field;
  return (
    <CheckRow
      title="Holds show the grade"
      detail="A blue problem has blue holds, so you tell problems apart by left, middle and right."
      checked={value ?? isColorScale(levels)}
      onChange={onChange}
    />
  );
}

export function StayUpField({ form }: { form: UseFormReturn<GymValues> }): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'stayUpWeeks' }).field;
  const [offered] = useState(() =>
    sorted(distinct(USUAL_WEEKS.concat(value ?? [])), (a, b) => a - b),
  );
  const hint =
    value === null
      ? 'For a board or a spray wall. Problems stay in Up next until you archive them.'
      : 'Older ones leave Up next, unless you still climb them. Nothing is archived.';
  return (
    <Field label="Problems stay up about" hint={hint}>
      <ChipGrid>
        {[...offered, null].map((weeks) => (
          <Chip
            key={weeks}
            label={weeks === null ? 'Never reset' : plural(weeks, 'week')}
            selected={weeks === value}
            onPress={() => void onChange(weeks)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}
