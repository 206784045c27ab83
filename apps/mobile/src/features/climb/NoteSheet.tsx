import { editProblem } from '@logbook/client/problems/editProblem';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

export function NoteSheet({ of, onClose }: { of: PlacedProblem; onClose: () => void }): ReactNode {
  const { form, submit, unsaved } = useCommandForm<{ note: string }, void>({
    values: { note: of.problem.note ?? '' },
    save: (write, { note }, opened) =>
      write(editProblem, of.problem.id, note === opened.note ? {} : { note }),
    onSaved: onClose,
  });
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={problemName(of)}
      onClose={() => void close()}
      footer={<Button large kind="primary" label="Save" onPress={submit} />}
    >
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder="Your beta, or what to try next"
        multiline
        autoFocus
      />
    </Sheet>
  );
}
