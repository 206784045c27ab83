import { loadGymLayout, type GymLayout } from '@logbook/client/gyms/currentGym';
import type { SavedView } from '@logbook/core/entities/entities';
import { describeView } from '@logbook/core/views/conditions';
import { resolveView } from '@logbook/core/views/view';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ListRow } from '@/ui/ListRow';
import { TARGET, themedStyles, useColors } from '@/ui/theme';

interface RowProps {
  saved: SavedView;
  onPress: () => void;
}

export function ViewRow({ saved, layout, onPress }: RowProps & { layout: GymLayout }): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  const view = resolveView(saved, null, layout);
  return (
    <View style={styles.row}>
      <ListRow
        testID="view-row"
        title={saved.name}
        tone={view.fault === null ? 'ink' : 'danger'}
        detail={view.fault ?? describeView(view, layout)}
        onPress={onPress}
        action={
          <Sortable.Handle>
            <View testID="drag-view" style={styles.handle}>
              <GripVertical aria-hidden size={20} color={muted} />
            </View>
          </Sortable.Handle>
        }
      />
    </View>
  );
}

export function OtherGymViewRow({ saved, onPress }: RowProps): ReactNode {
  const layout = useLogbookQuery(loadGymLayout, saved.gymId ?? '');
  return <ListRow title={saved.name} detail={layout?.gym.name} onPress={onPress} />;
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
