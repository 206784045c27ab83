import type { ProblemHistory } from '../problems/history';
import { searchProblems } from '../problems/search';
import { flatMapInChunks, sortInChunks } from '../transfer/chunked';
import { forEachInChunks, inChunks, type ProgressCallback } from '../transfer/progress';
import { isProbablyGone } from '../wall/presence';
import type { ViewDefinition } from './definition';
import type { GymParts } from './gymParts';
import { matcher } from './matches';
import { compareRanked, ranker, type Ranked } from './order';

const groupNames = ['up', 'dismissed', 'gone'] as const;
type GroupName = (typeof groupNames)[number];

/** The groups that have a heading. */
export type ListGroup = Exclude<GroupName, 'up'>;
export type ListGroups = Record<GroupName, ProblemHistory[]>;

type ListedView = ViewDefinition & { isUpNext: boolean; unreadable: boolean };
type Entry = Ranked & { group: GroupName };

export const emptyGroups = (): ListGroups => ({ up: [], dismissed: [], gone: [] });

/** Where a view lists a problem, if it does. */
function placer(view: ListedView, parts: GymParts, now: number): (one: ProblemHistory) => Entry[] {
  const matches = matcher(view.filter, parts.levels, now);
  const rankOf = ranker(view.sort, parts, now);
  const goneRankOf = view.isUpNext ? ranker({ field: 'added', dir: 'desc' }, parts, now) : rankOf;
  return (history) => {
    if (view.unreadable || !matches(history)) return [];
    if (isProbablyGone(history, parts.gym, now)) {
      return [{ history, group: 'gone', rank: goneRankOf(history) }];
    }
    const group = view.isUpNext && history.problem.dismissed ? 'dismissed' : 'up';
    return [{ history, group, rank: rankOf(history) }];
  };
}

/**
 * A view's problems in its order. The list and the deck both come from here. What Up next leaves out
 * of the deck ends its list, so that it can be found and brought back.
 */
export function listGroups(
  view: ListedView,
  all: ProblemHistory[],
  parts: GymParts,
  now: number,
): ListGroups {
  const groups = emptyGroups();
  const entries = all.flatMap(placer(view, parts, now)).sort(compareRanked);
  for (const { group, history } of entries) groups[group].push(history);
  return groups;
}

/** Like `listGroups`, for more problems than one frame has time for. */
export async function listInChunks(
  view: ListedView,
  all: ProblemHistory[],
  parts: GymParts,
  now: number,
  pause: ProgressCallback,
): Promise<ListGroups> {
  const groups = emptyGroups();
  const placed = await flatMapInChunks(all, pause, placer(view, parts, now));
  const entries = await sortInChunks(placed, pause, compareRanked);
  await forEachInChunks(entries, pause, ({ group, history }) => groups[group].push(history));
  return groups;
}

/** What the deck gets. Up next leaves out what is probably gone, and any other view puts it last. */
export function dealtOf(view: ListedView, { up, gone }: ListGroups): ProblemHistory[] {
  return view.isUpNext ? up : up.concat(gone);
}

export function searchList(groups: ListGroups, query: string): ListGroups {
  const found = emptyGroups();
  for (const name of groupNames) found[name] = searchProblems(groups[name], query);
  return found;
}

export async function searchListInChunks(
  groups: ListGroups,
  query: string,
  pause: ProgressCallback,
): Promise<ListGroups> {
  const found = emptyGroups();
  for (const name of groupNames) {
    await inChunks(groups[name], pause, (some) => {
      found[name].push(...searchProblems(some, query));
    });
  }
  return found;
}
