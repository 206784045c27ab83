import { moveSession } from '@logbook/client/history/editSessions';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { useState, type ReactNode } from 'react';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { StartFields } from './StartFields';

export function MoveSessionSheet({
  entry,
  onClose,
}: {
  entry: SessionEntry;
  onClose: () => void;
}): ReactNode {
  const write = useWrite();
  const [{ startedAt, error }, setState] = useState<{ startedAt: number; error?: string }>({
    startedAt: entry.startedAt,
  });
  const save = (): void => {
    write(moveSession, entry.session.id, startedAt).then(onClose, (failure: unknown) =>
      setState({ startedAt, error: failureMessage(failure) }),
    );
  };
  return (
    <Sheet
      title="When was it?"
      onClose={onClose}
      footer={<Button large kind="primary" label="Save" onPress={save} />}
    >
      <StartFields
        value={startedAt}
        error={error}
        onChange={(value) => setState({ startedAt: value })}
      />
      <Text variant="caption" tone="muted">
        The session’s attempts move with it.
      </Text>
    </Sheet>
  );
}
