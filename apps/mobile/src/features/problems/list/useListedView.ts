import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { hasArchivedProblems } from '@logbook/client/problems/archive';
import type { Reader } from '@logbook/client/store/Reader';
import { changeList, loadViewProblems } from '@logbook/client/views/currentView';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { addChanges, definitionKey, type ViewChanges } from '@logbook/core/views/definition';
import { dealtOf, emptyGroups, type ListGroups } from '@logbook/core/views/listGroups';
import { resolveView, type View } from '@logbook/core/views/view';
import { useMemo, useState } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { MOST_AT_ONCE, useListGroups } from './useListGroups';

interface Loaded {
  all: ProblemHistory[];
  /** The result says what it holds, because the previous one stays until it arrives. */
  withArchived: boolean;
  /** The gym has archived problems that weren't read. */
  hidesArchived: boolean;
}

export interface ListedView extends Pick<Loaded, 'all' | 'hidesArchived'> {
  view: View;
  offered: SavedView[];
  matching: ProblemHistory[];
  /** What the list shows, given the search. */
  found: ListGroups;
  /** The view asks for archived problems, and they are still being read. */
  loading: boolean;
  /** The list's changes, while the deck doesn't follow them. */
  undealt: ViewChanges | null;
  /** Shows a change at once, from the problems in memory, and stores nothing. */
  preview: (changes: ViewChanges) => void;
  /** Also stores it, with all that was previewed. */
  apply: (changes?: ViewChanges) => void;
}

/** React Query compares each result with the last, value by value, unless it is of a class. */
class TooLongToCompare {}

async function loadProblems(db: Reader, gymId: string, withArchived: boolean): Promise<Loaded> {
  const [all, hasArchived] = await Promise.all([
    loadViewProblems(db, gymId, withArchived),
    hasArchivedProblems(db, gymId),
  ]);
  const loaded = { all, withArchived, hidesArchived: hasArchived && !withArchived };
  return all.length > MOST_AT_ONCE ? Object.assign(new TooLongToCompare(), loaded) : loaded;
}

export function useListedView(layout: GymLayout, now: number, query: string): ListedView | null {
  const run = useCommand();
  const gymId = layout.gym.id;
  const [draft, setDraft] = useState<ViewChanges | null>(null);
  const choices = useLogbookQuery(loadViewChoices, gymId);
  const changes = draft ?? choices?.listChanges ?? null;
  const view = useMemo(
    () => choices && resolveView(choices.selected.saved, changes, layout),
    [choices, changes, layout],
  );
  const withArchived = view?.filter.status.includes('archived') ?? false;
  const loaded = useLogbookQuery(loadProblems, gymId, withArchived);
  const { groups, found } = useListGroups(view, loaded?.all, layout, now, query);
  if (!choices || !view || !loaded || (!found && !loaded.withArchived)) return null;

  const store = async (next: ViewChanges): Promise<void> => {
    setDraft(next);
    await run(changeList, gymId, next);
    setDraft((latest) => (latest === next ? null : latest));
  };
  return {
    view,
    offered: choices.offered,
    all: loaded.all,
    hidesArchived: loaded.hidesArchived,
    matching: groups ? dealtOf(view, groups) : [],
    found: found ?? emptyGroups(),
    loading: !found || (withArchived && !loaded.withArchived),
    undealt: definitionKey(view) === definitionKey(choices.selected) ? null : changes,
    preview: (more) => setDraft(addChanges(changes, more)),
    apply(more) {
      const next = more ? addChanges(changes, more) : draft;
      if (next) void store(next);
    },
  };
}
