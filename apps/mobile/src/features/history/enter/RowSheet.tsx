import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { problemName } from '@logbook/core/problems/naming';
import {
  withDescription,
  withRow,
  withRowChanged,
  type PlacedRow,
  type SessionDraft,
} from '@logbook/core/sessions/sessionDraft';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { DescriptionFields } from '@/shared/attempts/DescriptionFields';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Sheet } from '@/ui/Sheet';
import type { EditDraft } from './useDraft';

interface RowSheetProps {
  row: PlacedRow;
  layout: GymLayout;
  edit: EditDraft;
  onClose: () => void;
}

/** Says more about a new problem, adds a second row for any problem, or removes the row. */
export function RowSheet({ row, layout, edit, onClose }: RowSheetProps): ReactNode {
  const { key, problem, placed, described } = row;
  const finishWith = (change: (draft: SessionDraft) => SessionDraft): void => {
    onClose();
    edit(change);
  };
  return (
    <Sheet
      title={problemName(placed)}
      onClose={onClose}
      footer={described && <Button large kind="primary" label="Done" onPress={onClose} />}
    >
      {described && (
        <DescriptionFields
          layout={layout}
          value={described}
          onChange={(value) => edit((draft) => withDescription(draft, problem, value))}
        />
      )}
      <ButtonRow>
        <Button
          icon={Repeat}
          label="Climbed it again"
          onPress={() => finishWith((draft) => withRow(draft, problem))}
        />
        <Button
          kind="danger"
          label="Remove"
          onPress={() => finishWith((draft) => withRowChanged(draft, key, () => ({ goes: 0 })))}
        />
      </ButtonRow>
    </Sheet>
  );
}
