import type { Fields, SavedView } from '@logbook/core/entities/entities';
import { ValidationError, validate } from '@logbook/core/validation';
import { findNamed } from '@logbook/core/text/uniqueNames';
import {
  MAX_VIEWS,
  UP_NEXT_NAME,
  attemptRangeError,
  filterKey,
  filterSchema,
  namesGymParts,
  sortSchema,
  type Filter,
  type ViewChanges,
  type ViewDefinition,
} from '@logbook/core/views/definition';
import type { StartingPoint } from '@logbook/core/views/startingPoints';
import { isOfferedIn, resolveView, type View } from '@logbook/core/views/view';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadGymParts, loadListChanges, loadSelectedView, selectView } from './currentView';

/** Every saved view of every gym, in the climber's order. */
export function loadViews(db: Reader): Promise<SavedView[]> {
  return db.live('savedViews', 'true ORDER BY sortOrder, id');
}

export interface ViewChoices {
  /** The saved views that this gym's picker offers. */
  offered: SavedView[];
  /** The deck's view. */
  selected: View;
  /** The list's view, and the changes that it is made of. */
  listed: View;
  listChanges: ViewChanges | null;
}

async function loadOfferedViews(db: Reader, gymId: string): Promise<SavedView[]> {
  return (await loadViews(db)).filter((view) => isOfferedIn(gymId, view));
}

export async function loadViewChoices(db: Reader, gymId: string): Promise<ViewChoices> {
  const [offered, parts] = await Promise.all([
    loadOfferedViews(db, gymId),
    loadGymParts(db, gymId),
  ]);
  const selected = await loadSelectedView(db, gymId, parts);
  const listChanges = await loadListChanges(db, gymId, selected);
  return {
    offered,
    selected,
    listed: resolveView(selected.saved, listChanges, parts),
    listChanges,
  };
}

function storedForm(
  gymId: string,
  { filter, sort }: ViewDefinition,
): Pick<Fields<'savedViews'>, 'gymId' | 'filter' | 'sort'> {
  if (attemptRangeError(filter)) {
    throw new ValidationError(
      'The filter asks for more attempts than it allows. Change either number.',
    );
  }
  return {
    gymId: namesGymParts(filter) ? gymId : null,
    filter: JSON.stringify(validate(filterSchema, filter)),
    sort: JSON.stringify(validate(sortSchema, sort)),
  };
}

/** Two views may share a name only if no picker offers both. */
function checkName(name: string, gymId: string | null, others: SavedView[]): void {
  const neighbours = others.filter((other) => gymId === null || isOfferedIn(gymId, other));
  const taken = findNamed([{ name: UP_NEXT_NAME }, ...neighbours], name);
  if (taken) throw ValidationError.of('name', `You already have a view called “${taken.name}”`);
}

async function otherViews(db: Reader, viewId: string): Promise<SavedView[]> {
  return (await loadViews(db)).filter(({ id }) => id !== viewId);
}

/** Saves a filter and sort that were made in this gym as a new view, and selects it there. */
export async function saveView(
  tx: Writer,
  gymId: string,
  name: string,
  definition: ViewDefinition,
): Promise<SavedView> {
  await tx.get('gyms', gymId);
  const views = await loadViews(tx);
  if (views.length >= MAX_VIEWS) {
    throw ValidationError.of(
      'name',
      `You can keep ${MAX_VIEWS} views. Delete one to save another.`,
    );
  }
  const fields = storedForm(gymId, definition);
  checkName(name, fields.gymId, views);
  const sortOrder = (views.at(-1)?.sortOrder ?? -1) + 1;
  const view = await tx.insert('savedViews', { ...fields, name, sortOrder });
  await selectView(tx, gymId, view.id);
  return view;
}

/** Adds a starting point as a view. A second tap finds it there, and only selects it. */
export async function addStartingPoint(
  tx: Writer,
  gymId: string,
  start: StartingPoint,
): Promise<void> {
  const added = findNamed(await loadOfferedViews(tx, gymId), start.name);
  await (added ? selectView(tx, gymId, added.id) : saveView(tx, gymId, start.name, start));
}

/** Whether this filter would take a view from other gyms, because it names one gym's parts. */
export async function takesFromOtherGyms(
  db: Reader,
  view: SavedView,
  filter: Filter,
): Promise<boolean> {
  return view.gymId === null && namesGymParts(filter) && (await db.count('gyms')) > 1;
}

/**
 * Gives a view a filter and sort that were made in this gym, and selects it there. Only the one
 * that differs is written, so that another device's edit of the other survives.
 */
export async function updateView(
  tx: Writer,
  gymId: string,
  viewId: string,
  definition: ViewDefinition,
): Promise<void> {
  const view = await tx.get('savedViews', viewId);
  const before = resolveView(view, null, await loadGymParts(tx, gymId));
  const refiltered = before.unreadable || filterKey(before.filter) !== filterKey(definition.filter);
  const fields = storedForm(gymId, definition);
  if (fields.gymId !== view.gymId) checkName(view.name, fields.gymId, await otherViews(tx, viewId));
  await tx.update('savedViews', [view], refiltered ? fields : { sort: fields.sort });
  await selectView(tx, gymId, viewId);
}

export async function renameView(tx: Writer, viewId: string, name: string): Promise<void> {
  const view = await tx.get('savedViews', viewId);
  checkName(name, view.gymId, await otherViews(tx, viewId));
  await tx.update('savedViews', [view], { name });
}

/** Puts these views in this order. Views that aren't named keep their places. */
export async function reorderViews(tx: Writer, viewIds: string[]): Promise<void> {
  const views = await loadViews(tx);
  const moved = viewIds.flatMap((viewId) => views.filter(({ id }) => id === viewId));
  const reordered = views.map((view) => (viewIds.includes(view.id) && moved.shift()) || view);
  await tx.update('savedViews', reordered, (_, sortOrder) => ({ sortOrder }));
}

export async function deleteView(tx: Writer, viewId: string): Promise<void> {
  await tx.remove('savedViews', await tx.liveWith('savedViews', 'id', [viewId]));
}
