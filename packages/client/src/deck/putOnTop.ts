import { withOnTop } from '@logbook/core/deck/position';
import { selectGym } from '../gyms/currentGym';
import { getProblem } from '../problems/mergedProblems';
import type { Writer } from '../store/Writer';
import { loadDeck, moveDeck } from './deck';

/** Makes a problem the card that Climb shows, whether or not the view holds it. */
export async function putOnTop(tx: Writer, problemId: string): Promise<void> {
  const { id, gymId } = await getProblem(tx, problemId);
  await selectGym(tx, gymId);
  const { place } = await loadDeck(tx, gymId);
  await moveDeck(tx, { ...place, ...withOnTop(place, id) });
}
