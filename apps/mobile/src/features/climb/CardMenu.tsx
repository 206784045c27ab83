import type { Deck } from '@logbook/client/deck/deck';
import { dismissCard } from '@logbook/client/deck/play';
import { archiveProblems, unarchiveProblems } from '@logbook/client/problems/archive';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { Menu } from '@/ui/Menu';
import { toast } from '@/ui/toast';

interface CardMenuProps {
  deck: Deck;
  of: ProblemHistory;
  onPhoto: () => void;
  onClose: () => void;
}

export function CardMenu({ deck, of, onPhoto, onClose }: CardMenuProps): ReactNode {
  const run = useCommand();
  const { id } = of.problem;
  const archive = async (): Promise<void> => {
    if (!(await run(archiveProblems, [id]))) return;
    toast({
      message: 'Archived',
      action: { label: 'Undo', onPress: () => void run(unarchiveProblems, [id]) },
    });
  };
  return (
    <Menu
      title={problemName(of)}
      onClose={onClose}
      items={[
        { label: 'Open problem', icon: List, onPress: () => router.navigate(`/problem/${id}`) },
        { label: 'Edit', icon: Pencil, onPress: () => router.navigate(`/problem/${id}/edit`) },
        Boolean(of.photoId) && {
          label: 'Open photo',
          icon: Maximize,
          onPress: () => router.navigate(`/photo/${id}`),
        },
        { label: of.photoId ? 'Change photo' : 'Add a photo', icon: Camera, onPress: onPhoto },
        deck.view.isUpNext && {
          label: 'Not for me',
          icon: EyeOff,
          onPress: () => void run(dismissCard, deck.place, id),
        },
        { label: 'Archive', icon: Archive, onPress: () => void archive() },
      ]}
    />
  );
}
