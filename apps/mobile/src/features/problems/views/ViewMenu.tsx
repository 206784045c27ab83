import { selectView } from '@logbook/client/views/currentView';
import { deleteView, reorderViews } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { confirm } from '@/ui/confirm';
import { Menu } from '@/ui/Menu';

interface ViewMenuProps {
  saved: SavedView;
  /** The current gym's views. Only those can be edited and moved here. */
  offered: SavedView[];
  gymId: string;
  onRename: () => void;
  onClose: () => void;
}

export function ViewMenu({ saved, offered, gymId, onRename, onClose }: ViewMenuProps): ReactNode {
  const run = useCommand();
  const index = offered.indexOf(saved);
  const above = offered[index - 1];
  const below = index < 0 ? undefined : offered[index + 1];

  const edit = async (): Promise<void> => {
    if (await run(selectView, gymId, saved.id)) router.dismissTo('/problems?filter=open');
  };
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete “${saved.name}”?`,
      message: 'Its problems and their attempts stay in your logbook.',
      action: 'Delete',
      danger: true,
    });
    if (agreed) await run(deleteView, saved.id);
  };

  return (
    <Menu
      title={saved.name}
      onClose={onClose}
      items={[
        index >= 0 && { label: 'Edit filter', icon: SlidersHorizontal, onPress: () => void edit() },
        { label: 'Rename', icon: Pencil, onPress: onRename },
        above !== undefined && {
          label: 'Move up',
          icon: ArrowUp,
          onPress: () => void run(reorderViews, [saved.id, above.id]),
        },
        below !== undefined && {
          label: 'Move down',
          icon: ArrowDown,
          onPress: () => void run(reorderViews, [below.id, saved.id]),
        },
        { label: 'Delete view', icon: Trash, danger: true, onPress: () => void remove() },
      ]}
    />
  );
}
