import { setSessionNote } from '@logbook/client/history/editSessions';
import type { Session } from '@logbook/core/entities/entities';
import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useWrite } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

export function NoteSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactNode {
  const write = useWrite();
  const [typed, setTyped] = useState<{ note: string; error?: string } | null>(null);
  const save = (): void => {
    if (!typed) return onClose();
    write(setSessionNote, session.id, typed.note).then(onClose, (failure: unknown) =>
      setTyped((now) => now && { ...now, error: failureMessage(failure) }),
    );
  };
  const close = async (): Promise<void> => {
    if (!typed || typed.note === (session.note ?? '') || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title="How did it go?"
      onClose={() => void close()}
      footer={<Button large kind="primary" label="Save" onPress={save} />}
    >
      <TextField
        autoFocus
        multiline
        label="Note"
        value={typed?.note ?? session.note ?? ''}
        error={typed?.error}
        onChangeText={(note) => setTyped({ note })}
      />
    </Sheet>
  );
}
