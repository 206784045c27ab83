import { keeping, redealt, withJoiners, withinReach } from '@logbook/core/deck/position';
import { unmetConditions } from '@logbook/core/deck/unmetConditions';
import type { Gym } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import type { GymParts } from '@logbook/core/views/gymParts';
import { applyView, type View } from '@logbook/core/views/view';
import { loadHistories } from '../problems/histories';
import type { Reader } from '../store/Reader';
import { loadViewProblems } from '../views/currentView';
import { loadProblemsUp } from '../wall/problemsUp';
import type { DeckPlace } from './place';
import { loadRevision } from './revision';

/** What a deck is dealt from. */
export interface DeckSource {
  gymId: string;
  /** Null if it has just been deleted. */
  gym: Gym | null;
  parts: GymParts;
  view: View;
  viewKey: string;
}

interface Deal {
  place: DeckPlace;
  /** At least the cards within reach. */
  histories: ProblemHistory[];
  problemCount: number;
}

const idOf = ({ problem }: ProblemHistory): string => problem.id;
const showsArchived = (view: View): boolean => view.filter.status.includes('archived');

async function revisionSince(
  db: Reader,
  { gymId, parts, view }: DeckSource,
  since: number,
): ReturnType<typeof loadRevision> {
  const revision = await loadRevision(db, gymId, showsArchived(view), since);
  // The order of the grades, and how long problems stay up, also decide what a view holds.
  const levelEdits = parts.levels.reduce((sum, { updatedAt }) => sum + updatedAt, 0);
  return { ...revision, checksum: `${revision.checksum} ${levelEdits} ${parts.gym.stayUpWeeks}` };
}

/** Those of the held cards that no edit has taken out of the view. */
function stillHeld(
  held: DeckPlace['held'],
  histories: ProblemHistory[],
  { view, parts }: DeckSource,
): DeckPlace['held'] {
  return Object.fromEntries(
    histories.flatMap((history) => {
      const allowed = held[idOf(history)];
      if (!allowed) return [];
      const fits = unmetConditions(history, view, parts.levels).every((name) =>
        allowed.includes(name),
      );
      return fits ? [[idOf(history), allowed]] : [];
    }),
  );
}

/**
 * A frozen deck as it was stored, if no card has joined or left it. This follows every swipe, and
 * so reads only the cards within reach and those of this session, however many the gym has.
 */
export async function resume(
  db: Reader,
  source: DeckSource,
  place: DeckPlace,
): Promise<Deal | null> {
  const { checksum, recentIds, problemCount } = await revisionSince(db, source, place.dealtAt);
  if (checksum !== place.checksum) return null;
  const ids = [...withinReach(place), ...recentIds, ...Object.keys(place.held)];
  const histories = await loadHistories(db, ids);
  const belonging = new Set([
    ...applyView(source.view, histories, source.parts, db.now).map(idOf),
    ...Object.keys(stillHeld(place.held, histories, source)),
  ]);
  const agrees = ids.every((id) => belonging.has(id) === place.order.includes(id));
  return agrees ? { place, histories, problemCount } : null;
}

function loadCandidates(db: Reader, { gymId, gym, view }: DeckSource): Promise<ProblemHistory[]> {
  return gym && view.isUpNext
    ? loadProblemsUp(db, gym)
    : loadViewProblems(db, gymId, showsArchived(view));
}

/** Reads the whole view, and brings the stored place into line with it. */
export async function deal(
  db: Reader,
  source: DeckSource,
  stored: DeckPlace | null,
  frozen: boolean,
): Promise<Deal> {
  const { parts, view, viewKey } = source;
  const heldIds = Object.keys(stored?.held ?? {});
  const [{ checksum, problemCount }, candidates, heldCards] = await Promise.all([
    revisionSince(db, source, db.now),
    loadCandidates(db, source),
    heldIds.length > 0 ? loadHistories(db, heldIds) : [],
  ]);
  const ranked = applyView(view, candidates, parts, db.now).map(idOf);
  const held = stillHeld(stored?.held ?? {}, heldCards, source);
  const inView = new Set(ranked);
  const isHeld = (id: string): boolean => id in held;
  const kept = keeping(stored ?? { order: [], index: 0 }, (id) => inView.has(id) || isHeld(id));
  const position = stored?.frozen ? withJoiners(kept, ranked) : redealt(kept, ranked, isHeld);
  const fromWall = stored?.fromWall ?? null;
  return {
    place: { viewKey, ...position, frozen, held, fromWall, dealtAt: db.now, checksum },
    histories: candidates.concat(heldCards),
    problemCount,
  };
}
