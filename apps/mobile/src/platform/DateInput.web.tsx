import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import type { DateInputProps } from './dateInputProps';
import { fontFamily } from './font';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateInput({
  label,
  mode,
  value,
  onChange,
  latest,
  colors,
}: DateInputProps): ReactNode {
  const parts = {
    date: lightFormat(value, patterns.date),
    time: lightFormat(value, patterns.time),
  };
  const change = (typed: string): void => {
    const { date, time } = mode === 'date' ? { ...parts, date: typed } : { ...parts, time: typed };
    // Without a zone this is read as local time. A half-typed value is empty, and so NaN.
    const instant = new Date(`${date}T${time}`).getTime();
    if (!Number.isNaN(instant)) onChange(instant);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      max={
        mode === 'date' ? lightFormat(latest ?? new Date(9999, 11, 31), patterns.date) : undefined
      }
      onChange={(event) => change(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: '0 12px',
        borderRadius: 12,
        border: `1px solid ${colors.outline}`,
        background: colors.surface,
        color: colors.ink,
        fontFamily,
        fontSize: 16,
      }}
    />
  );
}
