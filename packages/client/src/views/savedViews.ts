import type { Fields, SavedView } from '@logbook/core/entities/entities';
import { Refusal, parseOrRefuse } from '@logbook/core/refusal';
import { nameKey } from '@logbook/core/text/names';
import {
  MAX_VIEWS,
  UP_NEXT_NAME,
  filterSchema,
  namesGymParts,
  sortSchema,
  type ViewDefinition,
} from '@logbook/core/views/definition';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { selectView } from './currentView';

/** Every saved view of every gym, in the climber's order. */
export function loadViews(db: Reader): Promise<SavedView[]> {
  return db.live('savedViews', 'true ORDER BY sortOrder, id');
}

function storedForm(
  gymId: string,
  { filter, sort }: ViewDefinition,
): Pick<Fields<'savedViews'>, 'gymId' | 'filter' | 'sort'> {
  return {
    gymId: namesGymParts(filter) ? gymId : null,
    filter: JSON.stringify(parseOrRefuse(filterSchema, filter)),
    sort: JSON.stringify(parseOrRefuse(sortSchema, sort)),
  };
}

/** Two views may share a name only if no picker offers both. */
function checkName(name: string, gymId: string | null, others: SavedView[]): void {
  const neighbours = others.filter((other) => gymId === null || (other.gymId ?? gymId) === gymId);
  const names = [UP_NEXT_NAME, ...neighbours.map((other) => other.name)];
  const taken = names.find((other) => nameKey(other) === nameKey(name));
  if (taken !== undefined) throw Refusal.of('name', `You already have a view called “${taken}”`);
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
    throw Refusal.of('name', `You can keep ${MAX_VIEWS} views. Delete one to save another.`);
  }
  const fields = storedForm(gymId, definition);
  checkName(name, fields.gymId, views);
  const sortOrder = (views.at(-1)?.sortOrder ?? -1) + 1;
  const view = await tx.insert('savedViews', { ...fields, name, sortOrder });
  await selectView(tx, gymId, view.id);
  return view;
}

/** Gives a view another filter and sort that were made in this gym, and selects it there. */
export async function updateView(
  tx: Writer,
  gymId: string,
  viewId: string,
  definition: ViewDefinition,
): Promise<void> {
  const view = await tx.get('savedViews', viewId);
  const fields = storedForm(gymId, definition);
  if (fields.gymId !== view.gymId) checkName(view.name, fields.gymId, await otherViews(tx, viewId));
  await tx.update('savedViews', [view], fields);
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
