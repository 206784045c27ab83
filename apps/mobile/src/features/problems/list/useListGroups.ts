import { Cancelled, yieldingProgress } from '@logbook/client/transfer/yieldingProgress';
import type { ProblemHistory } from '@logbook/core/problems/history';
import type { ProgressCallback } from '@logbook/core/transfer/progress';
import type { GymParts } from '@logbook/core/views/gymParts';
import {
  listGroups,
  listInChunks,
  searchList,
  searchListInChunks,
  type ListGroups,
} from '@logbook/core/views/listGroups';
import type { View } from '@logbook/core/views/view';
import { useEffect, useMemo, useState } from 'react';

/** Sorting or searching more problems than this in one go would be felt on a phone. */
export const MOST_AT_ONCE = 3000;

type LongWork = (pause: ProgressCallback) => Promise<ListGroups>;

/** Groups that are at hand, or else those from the latest long work to have finished. */
function useFinished(work: ListGroups | LongWork | null): ListGroups | null {
  const [finished, setFinished] = useState<ListGroups | null>(null);
  useEffect(() => {
    if (typeof work !== 'function') return;
    const running = new AbortController();
    work(yieldingProgress(Date.now, running.signal)).then(setFinished, (error: unknown) => {
      if (!(error instanceof Cancelled)) throw error;
    });
    return () => running.abort();
  }, [work]);
  if (typeof work === 'function') return finished;
  if (finished) setFinished(null);
  return work;
}

/** A view's problems, and those of them that a search finds. Null until each is first known. */
export function useListGroups(
  view: View | undefined,
  all: ProblemHistory[] | undefined,
  parts: GymParts,
  now: number,
  query: string,
): Record<'groups' | 'found', ListGroups | null> {
  const isLong = (all?.length ?? 0) > MOST_AT_ONCE;
  const listing = useMemo((): ListGroups | LongWork | null => {
    if (!view || !all) return null;
    return isLong
      ? (pause) => listInChunks(view, all, parts, now, pause)
      : listGroups(view, all, parts, now);
  }, [view, all, parts, now, isLong]);
  const groups = useFinished(listing);
  const searching = useMemo((): ListGroups | LongWork | null => {
    if (!groups) return null;
    return isLong ? (pause) => searchListInChunks(groups, query, pause) : searchList(groups, query);
  }, [groups, query, isLong]);
  return { groups, found: useFinished(searching) };
}
