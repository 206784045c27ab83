import { withOnTop } from '@logbook/core/deck/position';
import type { Outcome } from '@logbook/core/entities/entities';
import type { PhotoFiles } from '@logbook/core/photos/photoFiles';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { logAttempt, undoAttempt, type LoggedAttempt } from '../attempts/logAttempt';
import { setPhoto } from '../photos/problemPhoto';
import { addProblem, setDismissed } from '../problems/editProblem';
import type { Writer } from '../store/Writer';
import { moveDeck, type DeckPlace } from './deck';

/** A problem that is on a card and not yet stored. */
export interface DraftCard {
  fields: ProblemDraft;
  photo: PhotoFiles | null;
}

/** Stores a draft, with no attempt. It joins the deck like any other new problem. */
export async function keepDraft(tx: Writer, { fields, photo }: DraftCard): Promise<string> {
  const { id } = await addProblem(tx, fields);
  if (photo) await setPhoto(tx, id, photo);
  return id;
}

/** Logs the card on top (a problem's id or a draft). A fail keeps it there; a send moves on. */
export async function logCard(
  tx: Writer,
  place: DeckPlace,
  card: string | DraftCard,
  outcome: Outcome,
): Promise<LoggedAttempt> {
  const known = typeof card === 'string';
  const logged = await logAttempt(tx, known ? card : card.fields, outcome);
  const { problemId } = logged.attempt;
  if (!known && card.photo) await setPhoto(tx, problemId, card.photo);
  const { order, index } = withOnTop(place, problemId);
  await moveDeck(tx, { ...place, order, index: outcome === 'send' ? index + 1 : index });
  return logged;
}

/** Takes back `logCard`, given the place that it was called with. True if its problem went too. */
export async function undoCard(
  tx: Writer,
  place: DeckPlace,
  logged: LoggedAttempt,
): Promise<boolean> {
  const { removedProblem } = await undoAttempt(tx, logged);
  await moveDeck(
    tx,
    removedProblem ? place : { ...place, ...withOnTop(place, logged.attempt.problemId) },
  );
  return removedProblem;
}

/** "Not for me": takes the card on top out of Up next. */
export async function dismissCard(tx: Writer, place: DeckPlace, problemId: string): Promise<void> {
  await setDismissed(tx, problemId, true);
  await moveDeck(tx, { ...place, order: place.order.filter((id) => id !== problemId) });
}
