import type { Card, Deck } from '@logbook/client/deck/deck';
import { editProblem } from '@logbook/client/problems/editProblem';
import type { Gym } from '@logbook/core/entities/entities';
import { appearance, dotted, problemName } from '@logbook/core/problems/naming';
import { MINUTE } from '@logbook/core/time';
import { upNextReason } from '@logbook/core/views/upNext';
import { absenceReason } from '@logbook/core/wall/presence';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { TextSheet } from '@/shared/forms/TextSheet';
import type { OptimisticWrite } from '@/shared/logbook/useOptimisticWrite';
import { ProblemPhotoSheet } from '@/shared/photos/ProblemPhotoSheet';
import { textOn } from '@/ui/contrast';
import { IconButton } from '@/ui/IconButton';
import { useNow } from '@/ui/useNow';
import { CardBand } from './CardBand';
import { CardFoot } from './CardFoot';
import { CardMenu } from './CardMenu';
import { CardPicture } from './CardPicture';

type SheetName = 'menu' | 'note' | 'photo';

interface DeckCardProps {
  gym: Gym;
  deck: Deck;
  card: Card;
  play: OptimisticWrite<Deck>;
}

/** The face of a known problem's card. */
export function DeckCard({ gym, deck, card, play }: DeckCardProps): ReactNode {
  const now = useNow(MINUTE);
  const { problem, level, area } = card;
  const { id, note } = problem;
  // A sheet closes if its card leaves, and never carries on with the next one.
  const [opened, setOpened] = useState<{ id: string; name: SheetName } | null>(null);
  if (opened && opened.id !== id) setOpened(null);
  const open = (name: SheetName): void => setOpened({ id, name });
  const close = (): void => setOpened(null);
  const ink = textOn(level.colorHex);
  return (
    <>
      <CardPicture
        card={card}
        reason={absenceReason(card, gym, now) ?? upNextReason(card, now, gym)}
      />
      <CardBand
        color={level.colorHex}
        title={dotted(level.label, area?.name)}
        detail={dotted(appearance(problem), problem.label)}
        note={note}
      >
        <IconButton
          icon={PenLine}
          label={note === null ? 'Add a note' : 'Change the note'}
          color={ink}
          onPress={() => open('note')}
        />
        <IconButton icon={Ellipsis} label="More" color={ink} onPress={() => open('menu')} />
      </CardBand>
      <CardFoot of={card} sessionId={deck.session?.id} now={now} />
      {opened?.name === 'menu' && (
        <CardMenu
          deck={deck}
          card={card}
          play={play}
          onPhoto={() => open('photo')}
          onClose={close}
        />
      )}
      {opened?.name === 'note' && (
        <TextSheet
          multiline
          title={problemName(card)}
          label="Note"
          placeholder="Your beta, or what to try next"
          stored={note ?? ''}
          save={(write, text) => write(editProblem, id, { note: text })}
          onClose={close}
        />
      )}
      {opened?.name === 'photo' && <ProblemPhotoSheet of={card} onClose={close} />}
    </>
  );
}
