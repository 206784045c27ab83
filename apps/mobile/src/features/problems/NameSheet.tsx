import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { failureMessage } from '@/shared/logbook/failureMessage';
import { useWrite, type Write } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  initial?: string;
  /** The label of the button. */
  action?: string;
  save: (write: Write, name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one name. A validation error appears beside the field. */
export function NameSheet({
  title,
  label,
  hint,
  initial = '',
  action = 'Save',
  save,
  onClose,
}: NameSheetProps): ReactNode {
  const write = useWrite();
  const [name, setName] = useState(initial);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  const submit = (): void => {
    if (busy) return;
    setBusy(true);
    save(write, name).then(onClose, (failure: unknown) => {
      setError(failureMessage(failure));
      setBusy(false);
    });
  };
  const close = async (): Promise<void> => {
    if (name === initial || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Button large kind="primary" label={action} busy={busy} onPress={submit} />}
    >
      <TextField
        autoFocus
        label={label}
        hint={hint}
        value={name}
        error={error}
        returnKeyType="done"
        onSubmitEditing={submit}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
