import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { changeList } from '@logbook/client/views/currentView';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { addChanges, definitionKey, type ViewChanges } from '@logbook/core/views/definition';
import { dealtOf, emptyGroups, type ListGroups } from '@logbook/core/views/listGroups';
import { resolveView, type View } from '@logbook/core/views/view';
import { useMemo, useState } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { loadListed, type Loaded } from './loadListed';
import { useListGroups } from './useListGroups';

export interface ListedView extends Pick<Loaded, 'all' | 'hidesArchived'> {
  view: View;
  offered: SavedView[];
  matching: ProblemHistory[];
  /** What the list shows, given the search. */
  found: ListGroups;
  /** Older or archived problems of the view are still being read. */
  loading: boolean;
  /** The list's changes, while the deck doesn't follow them. */
  undealt: ViewChanges | null;
  /** Shows a change at once, from the problems in memory, and stores nothing. */
  preview: (changes: ViewChanges) => void;
  /** Also stores it, with all that was previewed. */
  apply: (changes?: ViewChanges) => void;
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
  // A climber who never archives sees what is up while years of older problems are being read.
  const [firstShown, setFirstShown] = useState<ProblemHistory[]>();
  const wanted = withArchived ? 'all' : firstShown ? 'active' : 'up';
  const loaded = useLogbookQuery(loadListed, gymId, wanted);
  if (loaded?.extent === 'up' && !firstShown) setFirstShown(loaded.all);
  const { groups, found } = useListGroups(view, loaded?.all, layout, now, query);
  const early = useListGroups(view, found ? undefined : firstShown, layout, now, query);
  if (!choices || !view || !loaded) return null;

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
    found: found ?? early.found ?? emptyGroups(),
    loading: !found || loaded.extent === 'up' || (withArchived && loaded.extent !== 'all'),
    undealt: definitionKey(view) === definitionKey(choices.selected) ? null : changes,
    preview: (more) => setDraft(addChanges(changes, more)),
    apply(more) {
      const next = more ? addChanges(changes, more) : draft;
      if (next) void store(next);
    },
  };
}
