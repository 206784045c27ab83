import { applyView } from '@logbook/core/views/view';
import { loadDeck } from '../src/deck/deck';
import type { Reader } from '../src/store/Reader';
import { loadGymParts, loadViewProblems } from '../src/views/currentView';

/** A gym's selected view, with what the Problems list shows for it and the key of its deck. */
export async function loadListedView(db: Reader, gymId: string) {
  const { view, place } = await loadDeck(db, gymId);
  const all = await loadViewProblems(db, gymId, view.filter.status.includes('archived'));
  const matching = applyView(view, all, await loadGymParts(db, gymId), db.now);
  return { ...view, key: place.viewKey, matching };
}
