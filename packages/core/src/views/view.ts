import type { z } from 'zod';
import type { SavedView } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import {
  NO_FILTER,
  UP_NEXT,
  UP_NEXT_NAME,
  definitionKey,
  filterKey,
  filterSchema,
  sortSchema,
  type Filter,
  type ViewChanges,
  type ViewDefinition,
} from './definition';
import type { GymParts } from './gymParts';
import { dealtOf, listGroups } from './listGroups';
import { followingRevived } from './revivedParts';

/** Up next or a saved view, with any changes that haven't been saved. */
export interface View extends ViewDefinition {
  /** The saved view that it starts from, or null for Up next. */
  saved: SavedView | null;
  name: string;
  /** What differs from the view that it starts from. A changed filter outweighs a changed sort. */
  unsaved: 'filter' | 'sort' | null;
  isUpNext: boolean;
  /** The stored filter can't be read. The view then holds nothing, rather than everything. */
  unreadable: boolean;
  fault: string | null;
}

export function isOfferedIn(gymId: string, view: SavedView): boolean {
  return view.gymId === null || view.gymId === gymId;
}

function parseStored<T>(schema: z.ZodType<T>, json: string): T | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}

/** The filter without the grades and areas that the gym no longer has. */
export function withoutDeleted(filter: Filter, { levels, areas }: GymParts): Filter {
  const ifPresent = (levelId: string | null): string | null =>
    levels.some(({ id }) => id === levelId) ? levelId : null;
  return {
    ...filter,
    gradeMinId: ifPresent(filter.gradeMinId),
    gradeMaxId: ifPresent(filter.gradeMaxId),
    areaIds: filter.areaIds.filter((areaId) => areas.some(({ id }) => id === areaId)),
  };
}

function deletedPartFault(filter: Filter, gym: GymParts): string | null {
  const intact = withoutDeleted(filter, gym);
  if (intact.gradeMinId !== filter.gradeMinId || intact.gradeMaxId !== filter.gradeMaxId) {
    return 'This view names a grade that the gym no longer has.';
  }
  return intact.areaIds.length < filter.areaIds.length
    ? 'This view names an area that has been deleted.'
    : null;
}

export function resolveView(
  saved: SavedView | null,
  changes: ViewChanges | null,
  gym: GymParts,
): View {
  const storedFilter = saved ? parseStored(filterSchema, saved.filter) : UP_NEXT.filter;
  const storedSort = saved ? parseStored(sortSchema, saved.sort) : UP_NEXT.sort;
  const stored = {
    filter: followingRevived(storedFilter ?? NO_FILTER, gym),
    sort: storedSort ?? UP_NEXT.sort,
  };
  const filter = followingRevived({ ...stored.filter, ...changes?.filter }, gym);
  const sort = changes?.sort ?? stored.sort;

  const readable = storedFilter !== undefined && storedSort !== undefined;
  const refiltered =
    changes !== null && (!readable || filterKey(filter) !== filterKey(stored.filter));
  const changed = definitionKey({ filter, sort }) !== definitionKey(stored);
  const unreadable = !readable && changes === null;
  const unsaved = refiltered ? 'filter' : changed ? 'sort' : null;
  const name = saved?.name ?? UP_NEXT_NAME;
  const unsavedNames = {
    filter: saved ? `${name} (edited)` : 'Filtered',
    sort: `${name} (sorted)`,
  };
  return {
    filter,
    sort,
    saved,
    name: unsaved ? unsavedNames[unsaved] : name,
    unsaved,
    isUpNext: saved === null && !refiltered,
    unreadable,
    fault: unreadable
      ? 'This view’s filter can’t be read. It may come from a newer version of the app.'
      : deletedPartFault(filter, gym),
  };
}

/** The problems that a view holds, in its order. */
export function applyView(
  view: View,
  histories: ProblemHistory[],
  parts: GymParts,
  now: number,
): ProblemHistory[] {
  return dealtOf(view, listGroups(view, histories, parts, now));
}
