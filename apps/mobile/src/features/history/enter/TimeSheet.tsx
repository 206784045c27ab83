import { likelyStart, sessionTimes, type SessionTimes } from '@logbook/core/sessions/sessionTimes';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { DayChips, DayField, LengthChips, LengthField, StartField } from '../TimeFields';

const questions = {
  day: { title: 'Which day?', Chips: DayChips, Input: DayField },
  start: { title: 'When did you start?', Chips: null, Input: StartField },
  length: { title: 'How long was it?', Chips: LengthChips, Input: LengthField },
};

interface TimeSheetProps {
  part: keyof SessionTimes;
  initial: SessionTimes;
  onPick: (times: SessionTimes) => void;
  onClose: () => void;
}

/** Asks for a new session's day, start or length. A usual answer takes one tap. */
export function TimeSheet({ part, initial, onPick, onClose }: TimeSheetProps): ReactNode {
  const { title, Chips, Input } = questions[part];
  const [error, setError] = useState<string>();
  const [times, setTimes] = useState(() =>
    part === 'start'
      ? { ...initial, start: initial.start ?? likelyStart(initial.day, Date.now()) }
      : initial,
  );
  const finish = (change: Partial<SessionTimes>): void => {
    const checked = sessionTimes.safeParse({ ...times, ...change });
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    onClose();
    onPick(checked.data);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button large kind="primary" label="Done" onPress={() => finish({})} />
          {part !== 'day' && (
            <Button kind="quiet" label="Leave it out" onPress={() => finish({ [part]: null })} />
          )}
        </>
      }
    >
      {Chips && <Chips times={times} onChange={finish} />}
      <Input
        times={times}
        error={error}
        onChange={(change) => {
          setTimes({ ...times, ...change });
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
