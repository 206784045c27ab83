import { retimeSession } from '@logbook/client/history/editSessions';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { changedFields } from '@logbook/core/changes';
import { timesOf, type SessionTimes } from '@logbook/core/sessions/sessionTimes';
import { ValidationError } from '@logbook/core/validation';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/shared/forms/FormSheet';
import { reportFailure, useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Text } from '@/ui/Text';
import { DayField, LengthField, StartField } from './TimeFields';

interface RetimeSheetProps {
  entry: SessionEntry;
  onClose: () => void;
}

/** Corrects a session's day, start and length. */
export function RetimeSheet({ entry, onClose }: RetimeSheetProps): ReactNode {
  const write = useWrite();
  const [opened] = useState(() => timesOf(entry));
  const [times, setTimes] = useState(opened);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const changes = changedFields(opened, times);
  const hasClockTimes = entry.goes.some(({ attempt }) => attempt.timeKnown);

  const onChange = (change: Partial<SessionTimes>): void => {
    setTimes({ ...times, ...change });
    setErrors({});
  };
  const save = (): void => {
    write(retimeSession, entry.session.id, changes).then(onClose, (failure: unknown) => {
      const fields = failure instanceof ValidationError ? failure.fields : {};
      if (Object.keys(fields).length > 0) setErrors(fields);
      else reportFailure(failure);
    });
  };

  return (
    <FormSheet
      title="When was it?"
      unsaved={Object.keys(changes).length > 0}
      onSave={save}
      onClose={onClose}
    >
      <DayField
        times={times}
        error={errors.day ?? (times.start === null ? errors.start : undefined)}
        onChange={onChange}
      />
      <StartField times={times} error={errors.start} onChange={onChange} />
      {times.start !== null && !hasClockTimes && (
        <ButtonRow>
          <Button label="Remove the start time" onPress={() => onChange({ start: null })} />
        </ButtonRow>
      )}
      <LengthField times={times} error={errors.length} onChange={onChange} />
      <Text variant="caption" tone="muted">
        The session’s attempts move with its date and start.
      </Text>
    </FormSheet>
  );
}
