import { useState, type ReactNode } from 'react';
import { announce } from '@/platform/screenReader';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { failureMessage } from '../logbook/failureMessage';
import { useWrite, type Write } from '../logbook/useCommand';
import { FormSheet } from './FormSheet';

interface TextSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'multiline'
> {
  title: string;
  /** The label of the button. */
  action?: string;
  /** The text to edit. Left as it was, it isn't saved, so an edit that synced in since is kept. */
  stored?: string;
  save: (write: Write, text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one name or note. A validation error appears beside the field. */
export function TextSheet({
  title,
  action,
  stored,
  save,
  onClose,
  ...field
}: TextSheetProps): ReactNode {
  const write = useWrite();
  const [opened] = useState(stored);
  const [text, setText] = useState(opened ?? '');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  const submit = (): void => {
    if (busy) return;
    if (text === opened) return onClose();
    setBusy(true);
    save(write, text).then(onClose, (failure: unknown) => {
      const message = failureMessage(failure);
      setError(message);
      announce(message);
      setBusy(false);
    });
  };
  return (
    <FormSheet
      title={title}
      action={action}
      unsaved={text !== (opened ?? '')}
      busy={busy}
      onSave={submit}
      onClose={onClose}
    >
      <TextField
        {...field}
        {...(!field.multiline && { returnKeyType: 'done', onSubmitEditing: submit })}
        autoFocus
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </FormSheet>
  );
}
