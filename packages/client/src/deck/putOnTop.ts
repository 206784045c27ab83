import { selectGym } from '../gyms/currentGym';
import { loadHistory } from '../problems/histories';
import { deletedElsewhere } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadDeck } from './deck';
import { placeWithOnTop } from './moves';
import { storePlace } from './place';

/** Makes a problem the card that Climb shows, whether or not the view holds it. */
export async function putOnTop(tx: Writer, problemId: string): Promise<void> {
  const card = await loadHistory(tx, problemId);
  if (!card) throw deletedElsewhere();
  await selectGym(tx, card.problem.gymId);
  await storePlace(tx, placeWithOnTop(await loadDeck(tx, card.problem.gymId), card));
}
