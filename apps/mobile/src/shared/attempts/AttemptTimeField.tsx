import type { SessionSummary } from '@logbook/core/sessions/summary';
import { timeNear } from '@logbook/core/sessions/amending';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { DateField } from '@/ui/DateField';
import { formatDay } from '@/ui/dates';

interface AttemptTimeFieldProps {
  summary: SessionSummary;
  /** Null if the attempt has no time. */
  value: number | null;
  error: string | undefined;
  onChange: (at: number) => void;
}

/** An attempt's time. One that has none can be given one, once its session has a start. */
export function AttemptTimeField({
  summary,
  value,
  error,
  onChange,
}: AttemptTimeFieldProps): ReactNode {
  if (value === null) {
    return (
      summary.session.startKnown && (
        <ButtonRow>
          <Button icon={Plus} label="Add a time" onPress={() => onChange(summary.startedAt)} />
        </ButtonRow>
      )
    );
  }
  return (
    <DateField
      label="Time"
      mode="time"
      value={value}
      hint={formatDay(value)}
      error={error}
      onChange={(picked) => {
        const time = new Date(picked);
        onChange(timeNear(summary, time.getHours(), time.getMinutes()));
      }}
    />
  );
}
