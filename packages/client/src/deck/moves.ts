import { keeping, withOnTop } from '@logbook/core/deck/position';
import { unmetConditions } from '@logbook/core/deck/unmetConditions';
import { archiveProblems, unarchiveProblems } from '../problems/archive';
import { setDismissed } from '../problems/editProblem';
import type { Writer } from '../store/Writer';
import { deckAt, type Card, type Deck } from './deck';
import { storePlace, type DeckPlace } from './place';

/** Something done to the deck: a command, and how the deck will look once it has run. */
export interface Move<Result = unknown> {
  predict: (deck: Deck) => Deck;
  command: (tx: Writer) => Promise<Result>;
}

export interface UndoableMove<Result = unknown> extends Move<Result> {
  undo: Move;
}

/** The place with a card on top, where it stays whether or not the view holds it. */
export function placeWithOnTop({ place, view, levels }: Deck, card: Card): DeckPlace {
  const { id } = card.problem;
  const position = withOnTop({ order: place.order, index: place.frozen ? place.index : 0 }, id);
  return {
    ...place,
    ...position,
    held: { ...place.held, [id]: unmetConditions(card, view, levels) },
  };
}

function moveTo(place: DeckPlace, cards: Card[], edit?: (tx: Writer) => Promise<unknown>): Move {
  return {
    predict: (deck) => deckAt(deck, place, cards),
    command: async (tx) => {
      await edit?.(tx);
      await storePlace(tx, place);
    },
  };
}

/** Shows the card at an index, counting round the ends. */
export function browseTo({ place }: Deck, index: number): Move {
  const count = place.order.length;
  return moveTo({ ...place, index: (index + count) % count }, []);
}

export function pickFromWall(deck: Deck, card: Card): Move {
  return moveTo({ ...placeWithOnTop(deck, card), fromWall: card.problem.id }, [card]);
}

function placeWithout(place: DeckPlace, { problem }: Card): DeckPlace {
  const held = Object.fromEntries(Object.entries(place.held).filter(([id]) => id !== problem.id));
  return { ...place, ...keeping(place, (id) => id !== problem.id), held };
}

/** "Not for me": takes a card out of Up next. */
export function dismissCard({ place }: Deck, card: Card): UndoableMove {
  const { id } = card.problem;
  return {
    ...moveTo(placeWithout(place, card), [], (tx) => setDismissed(tx, id, true)),
    undo: moveTo(place, [card], (tx) => setDismissed(tx, id, card.problem.dismissed)),
  };
}

/** Archives a card that is on the wall. */
export function archiveCard({ place }: Deck, card: Card): UndoableMove {
  const ids = [card.problem.id];
  return {
    ...moveTo(placeWithout(place, card), [], (tx) => archiveProblems(tx, ids)),
    undo: moveTo(place, [card], (tx) => unarchiveProblems(tx, ids)),
  };
}
