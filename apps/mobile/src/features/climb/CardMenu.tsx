import type { Card, Deck } from '@logbook/client/deck/deck';
import { archiveCard, dismissCard, type UndoableMove } from '@logbook/client/deck/moves';
import { tagProblems, untagProblems } from '@logbook/client/problems/tags';
import type { Problem } from '@logbook/core/entities/entities';
import { problemName } from '@logbook/core/problems/naming';
import { styleTags } from '@logbook/core/problems/styleTags';
import { nameKey } from '@logbook/core/text/names';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { reportFailure, useCommand } from '@/shared/logbook/useCommand';
import type { OptimisticWrite } from '@/shared/logbook/useOptimisticWrite';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Menu } from '@/ui/Menu';
import { toast } from '@/ui/toast';

function StyleTags({ of: { id, tags } }: { of: Problem }): ReactNode {
  const run = useCommand();
  const chosen = tags.map(nameKey);
  return (
    <Field label="Style">
      <ChipGrid>
        {styleTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            selected={chosen.includes(tag)}
            onPress={() => void run(chosen.includes(tag) ? untagProblems : tagProblems, [id], tag)}
          />
        ))}
      </ChipGrid>
    </Field>
  );
}

interface CardMenuProps {
  deck: Deck;
  card: Card;
  play: OptimisticWrite<Deck>;
  onPhoto: () => void;
  onClose: () => void;
}

export function CardMenu({ deck, card, play, onPhoto, onClose }: CardMenuProps): ReactNode {
  const { id, status } = card.problem;
  const remove = (move: UndoableMove, message: string): void => {
    play(move).catch(reportFailure);
    const undo = (): void => void play(move.undo).catch(reportFailure);
    toast({ message, action: { label: 'Undo', onPress: undo } });
  };
  return (
    <Menu
      title={problemName(card)}
      onClose={onClose}
      items={[
        { label: 'Open problem', icon: List, onPress: () => router.navigate(`/problem/${id}`) },
        { label: 'Edit', icon: Pencil, onPress: () => router.navigate(`/problem/${id}/edit`) },
        Boolean(card.photoId) && {
          label: 'Open photo',
          icon: Maximize,
          onPress: () => router.navigate(`/photo/${id}`),
        },
        { label: card.photoId ? 'Change photo' : 'Add a photo', icon: Camera, onPress: onPhoto },
        deck.view.isUpNext && {
          label: 'Not for me',
          icon: EyeOff,
          onPress: () => remove(dismissCard(deck, card), 'Left out of Up next'),
        },
        status === 'active' && {
          label: 'Archive',
          icon: Archive,
          onPress: () => remove(archiveCard(deck, card), 'Archived'),
        },
      ]}
    >
      <StyleTags of={card.problem} />
    </Menu>
  );
}
