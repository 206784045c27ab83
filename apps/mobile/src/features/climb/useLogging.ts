import {
  SessionOpenElsewhere,
  rateAttempt,
  type LoggedAttempt,
} from '@logbook/client/attempts/logAttempt';
import type { DeckPlace } from '@logbook/client/deck/deck';
import { logCard, undoCard, type DraftCard } from '@logbook/client/deck/play';
import { endSession } from '@logbook/client/sessions/endSession';
import { newsOf } from '@logbook/core/deck/news';
import type { Attempt, Outcome } from '@logbook/core/entities/entities';
import type { PlacedProblem } from '@logbook/core/problems/history';
import { useFocusEffect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { reportFailure, useCommand, useWrite } from '@/shared/logbook/useCommand';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

/** The card on top: a stored problem, or a draft as it would look. */
export interface Card {
  shown: PlacedProblem & { attempts: Attempt[] };
  draft: DraftCard | null;
}

export interface Logging {
  /** Resolves to whether the attempt was stored. */
  log: (place: DeckPlace, card: Card, outcome: Outcome) => Promise<boolean>;
  /** The attempt that the quality sheet asks about. */
  toRate: { attemptId: string; of: PlacedProblem } | null;
  rate: (stars: number | null) => void;
}

/** An attempt from swipe to rating: it is stored first, and then undo and stars are offered. */
export function useLogging(setDraft: Dispatch<SetStateAction<DraftCard | null>>): Logging {
  const write = useWrite();
  const run = useCommand();
  const [toRate, setToRate] = useState<Logging['toRate']>(null);
  const storing = useRef(false);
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

  const store = (
    place: DeckPlace,
    { shown, draft }: Card,
    outcome: Outcome,
  ): Promise<LoggedAttempt | null> => {
    const card = draft ?? shown.problem.id;
    return write(logCard, place, card, outcome).catch(async (error: unknown) => {
      if (!(error instanceof SessionOpenElsewhere)) throw error;
      const agreed = await confirm({
        title: `End your session at ${error.gymName}?`,
        message: 'One session is open at a time. This attempt starts a new one here.',
        action: 'End it and log',
      });
      if (!agreed) return null;
      return write(async (tx) => {
        await endSession(tx);
        return logCard(tx, place, card, outcome);
      });
    });
  };

  const log: Logging['log'] = async (place, card, outcome) => {
    if (storing.current) return false;
    storing.current = true;
    const logged = await store(place, card, outcome).catch(reportFailure);
    storing.current = false;
    if (!logged) return false;
    const undo = async (): Promise<void> => {
      setToRate(null);
      const undone = await run(undoCard, place, logged);
      if (undone) setDraft(undone.result ? card.draft : null);
    };
    // A draft that was begun while this attempt was being stored stays.
    setDraft((current) => (current === card.draft ? null : current));
    setToRate({ attemptId: logged.attempt.id, of: card.shown });
    hideUndo.current = toast({
      message: newsOf(card.shown.problem, card.shown.attempts, logged.attempt),
      icon: outcome === 'send' ? Check : X,
      action: { label: 'Undo', onPress: () => void undo() },
    });
    return true;
  };

  const rate = (stars: number | null): void => {
    if (toRate && stars !== null) void run(rateAttempt, toRate.attemptId, stars);
    setToRate(null);
  };

  return { log, toRate, rate };
}
