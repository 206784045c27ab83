import {
  instantOn,
  likelyStart,
  minuteOfDay,
  noonOf,
  recentDays,
  type SessionTimes,
} from '@logbook/core/sessions/sessionTimes';
import { duration } from '@logbook/core/text/times';
import { MINUTE, localDay } from '@logbook/core/time';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { DateField } from '@/ui/DateField';
import { formatWeekday } from '@/ui/dates';
import { TextField } from '@/ui/TextField';
import { useNow } from '@/ui/useNow';
import { shortLength } from './sessionWords';

const USUAL_LENGTHS = [45, 60, 90, 120, 150, 180];

interface TimeFieldProps {
  times: SessionTimes;
  error?: string;
  onChange: (change: Partial<SessionTimes>) => void;
}

export function DayChips({ times, onChange }: TimeFieldProps): ReactNode {
  return (
    <ChipGrid>
      {recentDays(useNow(MINUTE), 7).map((day, daysAgo) => (
        <Chip
          key={day}
          label={['Today', 'Yesterday'][daysAgo] ?? formatWeekday(noonOf(day))}
          selected={day === times.day}
          onPress={() => onChange({ day })}
        />
      ))}
    </ChipGrid>
  );
}

export function DayField({ times, error, onChange }: TimeFieldProps): ReactNode {
  return (
    <DateField
      label="Date"
      mode="date"
      value={noonOf(times.day)}
      latest={useNow(MINUTE)}
      error={error}
      onChange={(picked) => onChange({ day: localDay(picked) })}
    />
  );
}

export function StartField({ times: { day, start }, error, onChange }: TimeFieldProps): ReactNode {
  if (start === null) {
    const add = (): void => onChange({ start: likelyStart(day, Date.now()) });
    return (
      <ButtonRow>
        <Button icon={Plus} label="Add a start time" onPress={add} />
      </ButtonRow>
    );
  }
  return (
    <DateField
      label="Started at"
      mode="time"
      value={instantOn(day, start)}
      error={error}
      onChange={(picked) => onChange({ start: minuteOfDay(picked) })}
    />
  );
}

export function LengthChips({ times, onChange }: TimeFieldProps): ReactNode {
  return (
    <ChipGrid>
      {USUAL_LENGTHS.map((length) => (
        <Chip
          key={length}
          label={shortLength(length)}
          selected={length === times.length}
          onPress={() => onChange({ length })}
        />
      ))}
    </ChipGrid>
  );
}

export function LengthField({ times: { length }, error, onChange }: TimeFieldProps): ReactNode {
  return (
    <TextField
      label="Length in minutes"
      inputMode="numeric"
      maxLength={4}
      value={String(length ?? '')}
      hint={length === null ? 'Leave it empty if you don’t know' : duration(length * MINUTE)}
      error={error}
      onChangeText={(typed) => {
        if (/^\d*$/.test(typed)) onChange({ length: typed === '' ? null : Number(typed) });
      }}
    />
  );
}
