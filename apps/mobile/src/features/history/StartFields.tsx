import { MINUTE } from '@logbook/core/time';
import type { ReactNode } from 'react';
import { DateField } from '@/ui/DateField';
import { useNow } from '@/ui/useNow';

interface StartFieldsProps {
  value: number;
  onChange: (startedAt: number) => void;
  error?: string;
}

/** The day and the time at which a past session began. */
export function StartFields({ value, onChange, error }: StartFieldsProps): ReactNode {
  const now = useNow(MINUTE);
  return (
    <>
      <DateField label="Date" mode="date" value={value} latest={now} onChange={onChange} />
      <DateField label="Started at" mode="time" value={value} error={error} onChange={onChange} />
    </>
  );
}
