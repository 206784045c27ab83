import { rateAttempt } from '@logbook/client/attempts/logAttempt';
import type { Card, Deck } from '@logbook/client/deck/deck';
import { draftCard } from '@logbook/client/deck/draftCard';
import { logCard, moveToKnown, sessionAt, type AttemptMove } from '@logbook/client/deck/logCard';
import type { LogbookPorts } from '@logbook/client/store/ports';
import { newsOf } from '@logbook/core/deck/news';
import type { Outcome } from '@logbook/core/entities/entities';
import { pinOn } from '@logbook/core/wall/pins';
import { matchingProblem } from '@logbook/core/wall/wall';
import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { useLogbook } from '@/shared/logbook/LogbookProvider';
import { holdUntilSaved } from '@/shared/logbook/unsavedAttempts';
import { reportFailure, useCommand } from '@/shared/logbook/useCommand';
import type { OptimisticWrite } from '@/shared/logbook/useOptimisticWrite';
import { toast } from '@/ui/toast';
import { DISMISS_AFTER_MS } from '@/ui/useAutoDismiss';
import { askToEndSession, endingSessionFirst } from './endOtherSession';
import { useCooldown } from './useCooldown';
import { idleWall, type OpenWall, type WallChoices } from './useWall';

/** After a send, a second tap or swipe is still meant for the card that has gone. */
const NEXT_CARD_MS = 500;

export interface Logging {
  /** Logs on the card that is showing. Returns whether the attempt was taken. */
  log: (outcome: Outcome) => boolean;
  /** The card came up by itself a moment ago, and takes no attempt yet. */
  settling: boolean;
  /** The attempt that the stars ask about. */
  toRate: AttemptMove | null;
  rate: (stars: number | null) => void;
  /** The climber has turned to another problem: the stars go, and it can be logged at once. */
  moveOn: () => void;
}

function cardOfWall({ draft, level, area, contents }: OpenWall, ports: LogbookPorts): Card | null {
  if (!draft || !level) return null;
  return draftCard(draft, { level, area, pin: pinOn(contents?.photo, draft.fields) }, ports);
}

/** An attempt from swipe to rating. The card, the toast and the stars don't wait for its write. */
export function useLogging(
  deck: Deck,
  play: OptimisticWrite<Deck>,
  wall: OpenWall | null,
  setWall: (choices: WallChoices | null) => void,
): Logging {
  const logbook = useLogbook();
  const run = useCommand();
  const [toRate, setToRate] = useState<AttemptMove | null>(null);
  const nextCard = useCooldown(NEXT_CARD_MS);
  /** The last attempt, until the climber does something else. */
  const latest = useRef<AttemptMove>(null);
  const failedAt = useRef(-Infinity);
  const hideUndo = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(
      () => () => {
        hideUndo.current?.();
        setToRate(null);
      },
      [],
    ),
  );

  const moveOn = (): void => {
    latest.current = null;
    setToRate(null);
    nextCard.stop();
  };
  const takeBack = (): void => {
    moveOn();
    setWall(wall);
  };

  const announce = (move: AttemptMove, onSameOne?: () => void): void => {
    const { card, attempt } = move;
    const news = newsOf(card.problem, card.attempts, attempt);
    // This toast takes the place of the one about the failure.
    const followsFailure = Math.abs(attempt.at - failedAt.current) < DISMISS_AFTER_MS;
    const undo = (): void => {
      takeBack();
      play(move.undo).catch(reportFailure);
    };
    hideUndo.current = toast({
      message: followsFailure ? `${news}. An earlier attempt wasn’t saved.` : news,
      icon: attempt.outcome === 'send' ? Check : X,
      action: { label: 'Undo', onPress: undo },
      otherAction: onSameOne && { label: 'Same one', onPress: onSameOne },
    });
  };

  const show = (move: AttemptMove, onSameOne?: () => void): void => {
    const { problem } = move.card;
    const sent = move.attempt.outcome === 'send';
    const fromWall = wall !== null || deck.place.fromWall === problem.id;
    latest.current = move;
    holdUntilSaved({ attempt: move.attempt, draft: move.card.draft?.fields }, play(move)).catch(
      (error: unknown) => {
        failedAt.current = logbook.ports.clock();
        if (latest.current === move) takeBack();
        reportFailure(error);
      },
    );
    setWall(sent && fromWall ? idleWall(problem) : null);
    setToRate(move);
    if (sent) nextCard.start();
    announce(move, onSameOne);
  };

  const begin = (move: AttemptMove): void => {
    const match = wall?.contents && matchingProblem(wall.contents, wall.fields);
    show(move, match ? () => show(moveToKnown(deck, move, match)) : undefined);
  };

  const log = (outcome: Outcome): boolean => {
    const shownCard = (): Card | null => (wall ? cardOfWall(wall, logbook.ports) : deck.top);
    const card = shownCard();
    if (!card || nextCard.active) return false;
    // Made after any question: their ids show that a problem was added by logging on it.
    const move = (): AttemptMove => logCard(deck, shownCard() ?? card, outcome, logbook.ports);
    const session = sessionAt(deck, logbook.ports.clock());
    if (session && session.gymId !== card.problem.gymId) {
      void askToEndSession(logbook, session, () => begin(endingSessionFirst(move())));
      return false;
    }
    begin(move());
    return true;
  };

  const rate = (stars: number | null): void => {
    if (toRate && stars !== null) void run(rateAttempt, toRate.attempt.id, stars);
    setToRate(null);
  };

  return { log, settling: nextCard.active, toRate, rate, moveOn };
}
