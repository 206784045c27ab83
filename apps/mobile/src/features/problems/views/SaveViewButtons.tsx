import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { saveView, takesFromOtherGyms, updateView } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import { describeView } from '@logbook/core/views/conditions';
import type { View } from '@logbook/core/views/view';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';
import { TextSheet } from '@/shared/forms/TextSheet';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { reportFailure, useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/confirm';

/** Keeps unsaved changes: in the saved view that they started from, or as a new one. */
export function SaveViewButtons({ view, layout }: { view: View; layout: GymLayout }): ReactNode {
  const logbook = useLogbook();
  const run = useCommand();
  const [naming, setNaming] = useState(false);
  const { saved } = view;
  const gymId = layout.gym.id;
  const update = async (target: SavedView): Promise<void> => {
    const answer = (await logbook.read(takesFromOtherGyms, target, view.filter))
      ? await ask({
          title: `Take “${target.name}” from your other gyms?`,
          message: `It now names grades or areas of ${layout.gym.name}, so it would be offered only there.`,
          action: 'Update it anyway',
          alternative: 'Save as a new view',
        })
      : 'yes';
    if (answer === 'yes') await run(updateView, gymId, target.id, view);
    if (answer === 'alternative') setNaming(true);
  };
  return (
    <>
      {saved && (
        <Button
          kind="quiet"
          label="Update view"
          onPress={() => void update(saved).catch(reportFailure)}
        />
      )}
      <Button
        kind="quiet"
        icon={BookmarkPlus}
        label="Save as view"
        onPress={() => setNaming(true)}
      />
      {naming && (
        <TextSheet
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
