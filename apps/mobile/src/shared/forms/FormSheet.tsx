import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { confirmDiscard, useDiscardGuard } from './useDiscardGuard';

interface FormSheetProps {
  title: string;
  /** The label of the button. */
  action?: string;
  unsaved: boolean;
  busy?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a button that saves. It asks before unsaved input is lost. */
export function FormSheet({
  title,
  action = 'Save',
  unsaved,
  busy,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  useDiscardGuard(unsaved);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Button large kind="primary" label={action} busy={busy} onPress={onSave} />}
    >
      {children}
    </Sheet>
  );
}
