import { addArea } from '@logbook/client/gyms/areas';
import type { ReactNode } from 'react';
import { TextSheet } from '../forms/TextSheet';

interface NewAreaSheetProps {
  gymId: string;
  onAdded: (areaId: string) => void;
  onClose: () => void;
}

export function NewAreaSheet({ gymId, onAdded, onClose }: NewAreaSheetProps): ReactNode {
  return (
    <TextSheet
      title="New area"
      label="Area name"
      action="Add area"
      save={async (write, name) => onAdded((await write(addArea, gymId, name)).id)}
      onClose={onClose}
    />
  );
}
