import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { saveView, updateView } from '@logbook/client/views/savedViews';
import { describeView } from '@logbook/core/views/conditions';
import type { View as ProblemView } from '@logbook/core/views/view';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { Chip } from '@/ui/Chip';
import { space } from '@/ui/theme';
import { NameSheet } from '../NameSheet';

/** Keeps unsaved changes: in the saved view that they started from, or as a new one. */
export function SaveViewButtons({
  view,
  layout,
}: {
  view: ProblemView;
  layout: GymLayout;
}): ReactNode {
  const run = useCommand();
  const [naming, setNaming] = useState(false);
  const { saved } = view;
  const gymId = layout.gym.id;
  return (
    <View style={styles.buttons}>
      {saved && (
        <Chip label="Update view" onPress={() => void run(updateView, gymId, saved.id, view)} />
      )}
      <Chip label="Save as view" onPress={() => setNaming(true)} />
      {naming && (
        <NameSheet
          title="New view"
          label="View name"
          hint={describeView(view, layout)}
          save={(write, name) => write(saveView, gymId, name, view)}
          onClose={() => setNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
});
