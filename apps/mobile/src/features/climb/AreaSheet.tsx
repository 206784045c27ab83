import { addArea } from '@logbook/client/gyms/areas';
import type { ReactNode } from 'react';
import { FormTextField } from '@/shared/forms/FormTextField';
import { useCommandForm } from '@/shared/forms/useCommandForm';
import { confirmDiscard } from '@/shared/forms/useDiscardGuard';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

interface AreaSheetProps {
  gymId: string;
  onAdded: (areaId: string) => void;
  onClose: () => void;
}

export function AreaSheet({ gymId, onAdded, onClose }: AreaSheetProps): ReactNode {
  const { form, submit, unsaved } = useCommandForm({
    values: { name: '' },
    save: (write, { name }: { name: string }) => write(addArea, gymId, name),
    onSaved: (area) => {
      onAdded(area.id);
      onClose();
    },
  });
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title="New area"
      onClose={() => void close()}
      footer={<Button large kind="primary" label="Save" onPress={submit} />}
    >
      <FormTextField form={form} name="name" label="Area name" autoFocus onSubmitEditing={submit} />
    </Sheet>
  );
}
