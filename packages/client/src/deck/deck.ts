import { refreshed, type DeckPosition } from '@logbook/core/deck/position';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadCurrentView, type CurrentView } from '../views/currentView';

/** A position in the deck of one view. */
export interface DeckPlace extends DeckPosition {
  viewKey: string;
}

const deckSlot: DeviceSlot<DeckPlace & { afterSessionId: string | null }> = {
  key: 'deck',
  schema: z.object({
    viewKey: z.string(),
    afterSessionId: z.string().nullable(),
    order: z.array(z.string()),
    index: z.int(),
  }),
};

export interface Deck {
  view: Omit<CurrentView, 'matching'>;
  place: DeckPlace;
  top: ProblemHistory | null;
  /** False while some of the order isn't stored, and so could still change. */
  frozen: boolean;
}

async function lastEndedSessionId(db: Reader): Promise<string | null> {
  const [session] = await db.live('sessions', `state = 'ended' ORDER BY startedAt DESC LIMIT 1`);
  return session?.id ?? null;
}

/** The current view as a deck. Its stored order holds until the view changes or a session ends. */
export async function loadDeck(db: Reader, gymId: string): Promise<Deck> {
  const [{ matching, ...view }, stored, lastEndedId] = await Promise.all([
    loadCurrentView(db, gymId),
    db.recall(deckSlot),
    lastEndedSessionId(db),
  ]);
  const holds = stored?.viewKey === view.key && stored.afterSessionId === lastEndedId;
  const from = holds ? stored : { order: [], index: 0 };
  const histories = new Map(view.all.map((history) => [history.problem.id, history]));
  const wanted = (id: string): boolean => !(view.isUpNext && histories.get(id)?.problem.dismissed);
  const { order, index } = refreshed(
    from,
    (id) => histories.has(id) && (wanted(id) || id === from.order[from.index]),
    matching.map(({ problem }) => problem.id).filter(wanted),
  );
  return {
    view,
    place: { viewKey: view.key, order, index },
    top: histories.get(order[index] ?? '') ?? null,
    frozen: holds && order.join() === from.order.join(),
  };
}

export async function moveDeck(tx: Writer, place: DeckPlace): Promise<void> {
  await tx.remember(deckSlot, { ...place, afterSessionId: await lastEndedSessionId(tx) });
}

/** Stores the order as it stands, so that neither logging nor a pull can change it. */
export async function freezeDeck(tx: Writer, gymId: string): Promise<void> {
  const { place, frozen } = await loadDeck(tx, gymId);
  if (!frozen) await moveDeck(tx, place);
}
