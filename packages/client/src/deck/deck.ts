import { keeping, type DeckPosition } from '@logbook/core/deck/position';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { definitionKey } from '@logbook/core/views/definition';
import { applyView, type View } from '@logbook/core/views/view';
import { z } from 'zod';
import { loadHistories } from '../problems/histories';
import type { DeviceSlot } from '../store/deviceSlot';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadGymParts, loadSelectedView } from '../views/currentView';
import { loadLastUsedAreaId } from './drafting';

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
  view: View;
  place: DeckPlace;
  top: ProblemHistory | null;
  /** False while some of the order isn't stored, and so could still change. */
  frozen: boolean;
  /** How many problems the view chooses from. */
  problemCount: number;
  /** Where a new problem most likely is. */
  draftAreaId: string | null;
}

async function lastEndedSessionId(db: Reader): Promise<string | null> {
  const [session] = await db.live('sessions', `state = 'ended' ORDER BY startedAt DESC LIMIT 1`);
  return session?.id ?? null;
}

/** The ids that a view chooses from, each with whether Up next leaves it out. */
async function loadDismissals(
  db: Reader,
  gymId: string,
  view: View,
): Promise<Map<string, boolean>> {
  const status = view.filter.status.includes('archived') ? '' : `AND status = 'active'`;
  const [problems, merges] = await Promise.all([
    db.fields('problems', ['id', 'dismissed'], `gymId = ? ${status}`, [gymId]),
    loadMerges(db, 'problems'),
  ]);
  return new Map(
    merges.group(problems).map(([{ id, dismissed }]) => [id, view.isUpNext && dismissed]),
  );
}

/**
 * The current view as a deck. Its stored order holds until the view changes or a session ends,
 * so in between only the top card and the problems that might join are read whole.
 */
export async function loadDeck(db: Reader, gymId: string): Promise<Deck> {
  const [gym, stored, lastEndedId] = await Promise.all([
    loadGymParts(db, gymId),
    db.recall(deckSlot),
    lastEndedSessionId(db),
  ]);
  const [view, draftAreaId] = await Promise.all([
    loadSelectedView(db, gymId, gym),
    loadLastUsedAreaId(db, gymId, gym.areas),
  ]);
  const viewKey = `${gymId} ${view.saved?.id ?? ''} ${definitionKey(view)}`;
  const holds = stored?.viewKey === viewKey && stored.afterSessionId === lastEndedId;
  const from = holds ? stored : { order: [], index: 0 };

  const leftOut = await loadDismissals(db, gymId, view);
  const onTop = from.order[from.index];
  const kept = keeping(from, (id) => leftOut.has(id) && (!leftOut.get(id) || id === onTop));
  const dealt = new Set(kept.order);
  const others = Array.from(leftOut.keys()).filter((id) => !dealt.has(id) && !leftOut.get(id));
  const histories = await loadHistories(db, others.concat(kept.order[kept.index] ?? []));
  const joining = applyView(view, histories, gym, db.now)
    .map(({ problem }) => problem.id)
    .filter((id) => !dealt.has(id));
  const order = kept.order.concat(joining);
  return {
    view,
    place: { viewKey, order, index: kept.index },
    top: histories.find(({ problem }) => problem.id === order[kept.index]) ?? null,
    frozen: holds && joining.length === 0 && kept.order.length === from.order.length,
    problemCount: leftOut.size,
    draftAreaId,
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
