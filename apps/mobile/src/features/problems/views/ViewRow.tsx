import { loadGymLayout, type GymLayout } from '@logbook/client/gyms/currentGym';
import type { SavedView } from '@logbook/core/entities/entities';
import { describeView } from '@logbook/core/views/conditions';
import { resolveView } from '@logbook/core/views/view';
import type { ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ListRow } from '@/ui/ListRow';
import { DragHandle } from '@/ui/SortableList';

interface RowProps {
  saved: SavedView;
  onPress: () => void;
}

export function ViewRow({ saved, layout, onPress }: RowProps & { layout: GymLayout }): ReactNode {
  const view = resolveView(saved, null, layout);
  return (
    <ListRow
      testID="view-row"
      title={saved.name}
      tone={view.fault === null ? 'ink' : 'danger'}
      detail={view.fault ?? describeView(view, layout)}
      onPress={onPress}
      action={<DragHandle testID="drag-view" />}
    />
  );
}

export function OtherGymViewRow({ saved, onPress }: RowProps): ReactNode {
  const layout = useLogbookQuery(loadGymLayout, saved.gymId ?? '');
  return <ListRow title={saved.name} detail={layout?.gym.name} onPress={onPress} />;
}
