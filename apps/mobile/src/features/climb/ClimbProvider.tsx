import type { Card, Deck } from '@logbook/client/deck/deck';
import { browseTo, pickFromWall } from '@logbook/client/deck/moves';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { WallDraft } from '@logbook/core/wall/wall';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useKeys } from '@/platform/keys';
import { preloadScreens } from '@/platform/preloadScreens';
import { reportFailure } from '@/shared/logbook/useCommand';
import { useOptimisticWrite, type OptimisticWrite } from '@/shared/logbook/useOptimisticWrite';
import { useStableCallback } from '@/ui/useStableCallback';
import { useLogging, type Logging } from './useLogging';
import { useWall, type WallControl } from './useWall';

interface Climb extends WallControl, Omit<Logging, 'moveOn'> {
  layout: GymLayout;
  deck: Deck;
  /** The deck's top card, unless the wall is in its place. */
  card: Card | null;
  play: OptimisticWrite<Deck>;
  /** Makes a problem on the wall the card. */
  pick: (card: Card) => void;
  /** Moves through the deck by some cards. */
  step: (by: number) => void;
}

const ClimbContext = createContext<Climb | null>(null);

interface ClimbProviderProps {
  layout: GymLayout;
  stored: Deck;
  children: ReactNode;
}

/** The screen's state. As a context, it lets an attempt render only the parts that it changes. */
export function ClimbProvider({ layout, stored, children }: ClimbProviderProps): ReactNode {
  const [deck, play] = useOptimisticWrite(stored);
  const { wall, setWall, choose, toggleArea } = useWall(layout, deck);
  const { log, settling, toRate, rate, moveOn } = useLogging(deck, play, wall, setWall);
  useKeys(useIsFocused() ? { ArrowLeft: () => log('fail'), ArrowRight: () => log('send') } : null);
  useEffect(() => preloadScreens(), []);

  const climb: Climb = {
    layout,
    deck,
    card: wall ? null : deck.top,
    wall,
    settling,
    toRate,
    play,
    setWall,
    log: useStableCallback(log),
    rate: useStableCallback(rate),
    choose: useStableCallback((patch: Partial<WallDraft>) => {
      moveOn();
      choose(patch);
    }),
    toggleArea: useStableCallback((areaId: string) => {
      moveOn();
      toggleArea(areaId);
    }),
    pick: useStableCallback((card: Card) => {
      moveOn();
      setWall(null);
      play(pickFromWall(deck, card)).catch(reportFailure);
    }),
    step: useStableCallback((by: number) => {
      play(browseTo(deck, deck.place.index + by)).catch(reportFailure);
    }),
  };
  return <ClimbContext value={climb}>{children}</ClimbContext>;
}

export function useClimb(): Climb {
  const climb = use(ClimbContext);
  if (!climb) throw new Error('This is not inside the Climb screen');
  return climb;
}
