import { withinReach } from '@logbook/core/deck/position';
import type { GradeLevel } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { definitionKey } from '@logbook/core/views/definition';
import type { View } from '@logbook/core/views/view';
import { loadRunningSession, type RunningSession } from '../sessions/runningSession';
import type { Reader } from '../store/Reader';
import { loadGymParts, loadSelectedView } from '../views/currentView';
import { deal, resume, type DeckSource } from './deal';
import { loadLastUsedAreaId, type Draft } from './drafting';
import { recallPlace, type DeckPlace } from './place';

export interface Card extends ProblemHistory {
  /** What to store it from, while it is shown ahead of its write. */
  draft?: Draft;
}

/** All that Climb shows but the wall, read at one moment. */
export interface Deck {
  view: View;
  levels: GradeLevel[];
  place: DeckPlace;
  top: Card | null;
  /** By id, the cards near the top, so that the next one shows without waiting for a read. */
  cards: Record<string, Card>;
  /** It may be at another gym. */
  session: RunningSession | null;
  /** How many problems the view chooses from. */
  problemCount: number;
  /** Where a new problem most likely is. */
  draftAreaId: string | null;
}

async function loadSource(db: Reader, gymId: string): Promise<DeckSource> {
  const [gym, parts] = await Promise.all([db.find('gyms', gymId), loadGymParts(db, gymId)]);
  const view = await loadSelectedView(db, gymId, parts);
  return {
    gymId,
    gym,
    parts,
    view,
    viewKey: `${gymId} ${view.saved?.id ?? ''} ${definitionKey(view)}`,
  };
}

/** The deck at another place, and with any cards that are new or have changed. */
export function deckAt(
  deck: Omit<Deck, 'place' | 'top'>,
  place: DeckPlace,
  added: Card[] = [],
): Deck {
  const cards = { ...deck.cards };
  for (const card of added) cards[card.problem.id] = card;
  return { ...deck, place, cards, top: cards[place.order[place.index] ?? ''] ?? null };
}

/** The selected view as a deck. Its order is frozen while a session is open at the gym. */
export async function loadDeck(db: Reader, gymId: string): Promise<Deck> {
  const [source, recalled, session] = await Promise.all([
    db.cached(`deck source ${gymId}`, (part) => loadSource(part, gymId)),
    recallPlace(db),
    loadRunningSession(db),
  ]);
  const { view, viewKey, parts } = source;
  const frozen = session?.gymId === gymId;
  const stored = recalled?.viewKey === viewKey && (frozen || !recalled.frozen) ? recalled : null;
  const [resumed, draftAreaId] = await Promise.all([
    stored?.frozen ? resume(db, source, stored) : null,
    loadLastUsedAreaId(db, gymId, parts.areas),
  ]);
  const { place, histories, problemCount } = resumed ?? (await deal(db, source, stored, frozen));
  const near = new Set(withinReach(place));
  return deckAt(
    { view, levels: parts.levels, cards: {}, session, problemCount, draftAreaId },
    place,
    histories.filter(({ problem }) => near.has(problem.id)),
  );
}
