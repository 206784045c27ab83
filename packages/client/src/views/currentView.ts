import { id } from '@logbook/core/entities/fields';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { validate } from '@logbook/core/validation';
import { filterSchema, sortSchema, type ViewDefinition } from '@logbook/core/views/definition';
import type { GymParts } from '@logbook/core/views/gymParts';
import { isOfferedIn, resolveView, type View } from '@logbook/core/views/view';
import { z } from 'zod';
import { loadGymLayout, selectGym } from '../gyms/currentGym';
import { loadGymHistories } from '../problems/histories';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const selectionSchema = z.object({
  viewId: id.nullable(),
  changes: z.object({ filter: filterSchema, sort: sortSchema }).nullable(),
});

function selectionSlot(gymId: string): DeviceSlot<z.infer<typeof selectionSchema>> {
  return { key: `view:${gymId}`, schema: selectionSchema };
}

/** Selects a saved view, or Up next with null, and any changes to it that aren't saved. */
export function selectView(
  tx: Writer,
  gymId: string,
  viewId: string | null,
  changes: ViewDefinition | null = null,
): Promise<void> {
  return tx.remember(selectionSlot(gymId), validate(selectionSchema, { viewId, changes }));
}

/** "Climb these": makes a filter and sort that aren't saved the deck, and their gym the current one. */
export async function dealView(
  tx: Writer,
  gymId: string,
  viewId: string | null,
  changes: ViewDefinition,
): Promise<void> {
  await selectGym(tx, gymId);
  await selectView(tx, gymId, viewId, changes);
}

export async function loadGymParts(db: Reader, gymId: string): Promise<GymParts> {
  return (await loadGymLayout(db, gymId)) ?? { gym: { stayUpWeeks: null }, levels: [], areas: [] };
}

/** The view selected in a gym or, if that is gone or now belongs to another gym, Up next. */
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
