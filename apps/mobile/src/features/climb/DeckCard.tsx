import { moveDeck, type Deck } from '@logbook/client/deck/deck';
import type { Outcome } from '@logbook/core/entities/entities';
import { MINUTE } from '@logbook/core/time';
import { upNextReason } from '@logbook/core/views/upNext';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { ProblemPhotoSheet } from '@/shared/photos/ProblemPhotoSheet';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/useNow';
import { CardFace } from './CardFace';
import { CardFoot } from './CardFoot';
import { CardMenu } from './CardMenu';
import { EmptyDeck, editFilter } from './EmptyDeck';
import { SwipeCard } from './SwipeCard';
import { UnderCard } from './UnderCard';

interface DeckCardProps {
  deck: Deck;
  onSwipe: (outcome: Outcome) => Promise<boolean>;
}

/** The deck's top card, with previous and next under it. */
export function DeckCard({ deck, onSwipe }: DeckCardProps): ReactNode {
  const run = useCommand();
  const now = useNow(MINUTE);
  const [sheet, setSheet] = useState<'menu' | 'photo' | null>(null);
  const { top, place, view } = deck;
  if (!top) return <EmptyDeck deck={deck} />;
  const count = place.order.length;
  const browse = (step: number): void =>
    void run(moveDeck, { ...place, index: (place.index + step + count) % count });
  return (
    <>
      <SwipeCard onSwipe={onSwipe}>
        <CardFace
          of={top}
          photo={top.photoId}
          reason={upNextReason(top, now)}
          onMenu={() => setSheet('menu')}
        />
        <CardFoot of={top} />
      </SwipeCard>
      <UnderCard>
        <IconButton
          icon={ChevronLeft}
          label="Previous"
          disabled={count < 2}
          onPress={() => browse(-1)}
        />
        {view.fault === null ? (
          <Text variant="label" tone="muted">{`${place.index + 1} of ${count}`}</Text>
        ) : (
          <Button kind="quiet" label="This view needs repair" onPress={editFilter} />
        )}
        <IconButton
          icon={ChevronRight}
          label="Next"
          disabled={count < 2}
          onPress={() => browse(1)}
        />
      </UnderCard>
      {sheet === 'menu' && (
        <CardMenu
          deck={deck}
          of={top}
          onPhoto={() => setSheet('photo')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'photo' && <ProblemPhotoSheet of={top} onClose={() => setSheet(null)} />}
    </>
  );
}
