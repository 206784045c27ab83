import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { saveView, updateView } from '@logbook/client/views/savedViews';
import { describeView } from '@logbook/core/views/conditions';
import type { View } from '@logbook/core/views/view';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { NameSheet } from '../NameSheet';

/** Keeps unsaved changes: in the saved view that they started from, or as a new one. */
export function SaveViewButtons({ view, layout }: { view: View; layout: GymLayout }): ReactNode {
  const run = useCommand();
  const [naming, setNaming] = useState(false);
  const { saved } = view;
  const gymId = layout.gym.id;
  return (
    <>
      {saved && (
        <Button
          kind="quiet"
          label="Update view"
          onPress={() => void run(updateView, gymId, saved.id, view)}
        />
      )}
      <Button
        kind="quiet"
        icon={BookmarkPlus}
        label="Save as view"
        onPress={() => setNaming(true)}
      />
      {naming && (
        <NameSheet
          title="New view"
          label="View name"
          hint={describeView(view, layout)}
          save={(write, name) => write(saveView, gymId, name, view)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
