import type { ReactNode } from 'react';
import { DateInput } from '@/platform/DateInput';
import type { DateInputProps } from '@/platform/dateInputProps';
import { Field, type FieldProps } from './Field';
import { useColors } from './theme';

type DateFieldProps = FieldProps & Omit<DateInputProps, 'colors'>;

/** Edits the day or the time of day of an instant, with the platform's own picker. */
export function DateField({ hideLabel, hint, error, ...props }: DateFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Field label={props.label} hideLabel={hideLabel} hint={hint} error={error}>
      <DateInput {...props} colors={colors} />
    </Field>
  );
}
