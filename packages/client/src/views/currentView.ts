import { id } from '@logbook/core/entities/fields';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { validate } from '@logbook/core/validation';
import { changesSchema, type ViewChanges } from '@logbook/core/views/definition';
import type { GymParts } from '@logbook/core/views/gymParts';
import { isOfferedIn, resolveView, type View } from '@logbook/core/views/view';
import { z } from 'zod';
import { loadGymLayout, selectGym } from '../gyms/currentGym';
import { loadGymHistories } from '../problems/histories';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const selectionSchema = z.object({ viewId: id.nullable(), changes: changesSchema.nullable() });

function selectionSlot(gymId: string): DeviceSlot<z.infer<typeof selectionSchema>> {
  return { key: `view:${gymId}`, schema: selectionSchema };
}

function listSlot(gymId: string): DeviceSlot<ViewChanges> {
  return { key: `list:${gymId}`, schema: changesSchema };
}

/** Filters or sorts the list on Problems, and leaves the deck as it is. */
export function changeList(tx: Writer, gymId: string, changes: ViewChanges): Promise<void> {
  return tx.remember(listSlot(gymId), validate(changesSchema, changes));
}

/** How the list differs from the selected view: by its own changes, or else by the deck's. */
export async function loadListChanges(
  db: Reader,
  gymId: string,
  selected: View,
): Promise<ViewChanges | null> {
  const own = await db.recall(listSlot(gymId));
  if (own || !selected.unsaved) return own;
  return (await db.recall(selectionSlot(gymId)))?.changes ?? null;
}

/** Gives the deck and the list a saved view, or Up next with null, and any unsaved changes to it. */
export async function selectView(
  tx: Writer,
  gymId: string,
  viewId: string | null,
  changes: ViewChanges | null = null,
): Promise<void> {
  await tx.remember(listSlot(gymId), null);
  await tx.remember(selectionSlot(gymId), validate(selectionSchema, { viewId, changes }));
}

/** "Climb these": makes a filter and sort that aren't saved the deck, and their gym the current one. */
export async function dealView(
  tx: Writer,
  gymId: string,
  viewId: string | null,
  changes: ViewChanges,
): Promise<void> {
  await selectGym(tx, gymId);
  await selectView(tx, gymId, viewId, changes);
}

export async function loadGymParts(db: Reader, gymId: string): Promise<GymParts> {
  return (await loadGymLayout(db, gymId)) ?? { gym: { stayUpWeeks: null }, levels: [], areas: [] };
}

/** The view of a gym's deck or, if that is gone or now belongs to another gym, Up next. */
export async function loadSelectedView(db: Reader, gymId: string, gym: GymParts): Promise<View> {
  const selection = await db.recall(selectionSlot(gymId));
  if (!selection?.viewId) return resolveView(null, selection?.changes ?? null, gym);
  const saved = await db.find('savedViews', selection.viewId);
  const offered = saved !== null && isOfferedIn(gymId, saved);
  return offered ? resolveView(saved, selection.changes, gym) : resolveView(null, null, gym);
}

/** What a view chooses from: the gym's active problems, and its archived ones if asked for. */
export async function loadViewProblems(
  db: Reader,
  gymId: string,
  withArchived: boolean,
): Promise<ProblemHistory[]> {
  const active = await loadGymHistories(db, gymId, 'active');
  return withArchived ? active.concat(await loadGymHistories(db, gymId, 'archived')) : active;
}
