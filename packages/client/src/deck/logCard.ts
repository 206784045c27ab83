import { newRow } from '@logbook/core/entities/columns';
import type { Attempt, Outcome } from '@logbook/core/entities/entities';
import { problemStats } from '@logbook/core/problems/history';
import { logAttempt, removeIfUnused, undoAttempt } from '../attempts/logAttempt';
import { setPhoto } from '../photos/problemPhoto';
import { editProblem } from '../problems/editProblem';
import type { RunningSession } from '../sessions/runningSession';
import type { LogbookPorts } from '../store/ports';
import type { Writer } from '../store/Writer';
import { deckAt, type Card, type Deck } from './deck';
import { placeWithOnTop, type UndoableMove } from './moves';
import { storePlace, type DeckPlace } from './place';

export interface AttemptMove extends UndoableMove {
  /** As it is shown until it is stored. It keeps its id. */
  attempt: Attempt;
  /** The card as it was before the attempt. */
  card: Card;
}

/** The deck's session, unless it has timed out since the deck was read. */
export function sessionAt({ session }: Deck, now: number): RunningSession | null {
  return session && now < session.deadline ? session : null;
}

/** Of a session that has timed out, only the top card and the next stay. The rest is dealt afresh. */
function placeInSession(deck: Deck, now: number): DeckPlace {
  const place = { ...deck.place, frozen: true };
  if (deck.session === sessionAt(deck, now)) return place;
  const order = place.order.slice(place.index, place.index + 2);
  return { ...place, order, index: 0, held: {}, checksum: '' };
}

/** A fail keeps the card on top, and a send moves on. */
function placeAfter(
  deck: Deck,
  card: Card,
  { outcome, at }: Attempt,
  fromWall: string | null,
): DeckPlace {
  const place = placeWithOnTop({ ...deck, place: placeInSession(deck, at) }, card);
  return outcome === 'send'
    ? { ...place, index: place.index + 1, fromWall: null }
    : { ...place, fromWall };
}

function withAttempt(deck: Deck, place: DeckPlace, card: Card, attempt: Attempt): Deck {
  const { gymId, areaId } = card.problem;
  const known = deck.cards[attempt.problemId];
  // The deck's own card comes first, as it lacks any earlier attempt whose write has failed.
  const attempts = [...(known?.attempts ?? (card.draft ? [] : card.attempts)), attempt];
  const running = sessionAt(deck, attempt.at);
  const session =
    running?.gymId === gymId
      ? running
      : { id: attempt.sessionId, gymId, startedAt: attempt.at, attemptCount: 0 };
  return {
    ...deckAt(deck, place, [{ ...card, attempts, stats: problemStats(card.problem, attempts) }]),
    session: {
      ...session,
      attemptCount: session.attemptCount + 1,
      lastAttemptAt: attempt.at,
      // The write brings the real one.
      deadline: Infinity,
    },
    problemCount: deck.problemCount + (card.draft && !known ? 1 : 0),
    draftAreaId: areaId,
  };
}

function attemptMove(
  before: Deck,
  card: Card,
  attempt: Attempt,
  fromWall: string | null,
  store: (tx: Writer) => Promise<void>,
): AttemptMove {
  const place = placeAfter(before, card, attempt, fromWall);
  return {
    attempt,
    card,
    predict: (deck) => withAttempt(deck, place, card, attempt),
    command: async (tx) => {
      await store(tx);
      await storePlace(tx, place);
    },
    undo: {
      predict: () => before,
      command: async (tx) => {
        await undoAttempt(tx, { attempt, createdProblem: card.draft !== undefined });
        await storePlace(tx, before.place);
      },
    },
  };
}

/** Logs an attempt on the deck's top card, or on the card of a draft. */
export function logCard(
  deck: Deck,
  card: Card,
  outcome: Outcome,
  { clock, newId }: Pick<LogbookPorts, 'clock' | 'newId'>,
): AttemptMove {
  const { draft } = card;
  const { id: problemId, gymId } = card.problem;
  const at = clock();
  const running = sessionAt(deck, at);
  const sessionId = running?.gymId === gymId ? running.id : newId();
  const attempt = newRow(
    'attempts',
    { sessionId, problemId, outcome, quality: null, at },
    newId(),
    at,
  );
  return attemptMove(deck, card, attempt, draft ? problemId : deck.place.fromWall, async (tx) => {
    // Of quick attempts on a draft, the first whose write succeeds stores the problem.
    const isNew = draft && (card.attempts.length === 0 || !(await tx.find('problems', problemId)));
    await logAttempt(tx, isNew ? draft.fields : problemId, outcome, attempt);
    if (isNew && draft.photo) await setPhoto(tx, problemId, draft.photo);
  });
}

/**
 * "Same one": moves an attempt from the problem that it added to a known one, which also gets a
 * photo or a pin that it lacked. `before` is the deck that the attempt was logged on.
 */
export function moveToKnown(before: Deck, logged: AttemptMove, known: Card): AttemptMove {
  const problemId = known.problem.id;
  const { draft, pin, problem } = logged.card;
  const { wallPhotoId, pinX, pinY } = problem;
  const attempt = { ...logged.attempt, problemId };
  const move = attemptMove(before, known, attempt, problemId, async (tx) => {
    await editProblem(tx, problemId, pin && !known.pin ? { wallPhotoId, pinX, pinY } : {});
    if (draft?.photo && !known.photoId) await setPhoto(tx, problemId, draft.photo);
    await tx.update('attempts', [await tx.get('attempts', logged.attempt.id)], { problemId });
    await removeIfUnused(tx, problem.id);
  });
  return { ...move, predict: () => move.predict(before) };
}
