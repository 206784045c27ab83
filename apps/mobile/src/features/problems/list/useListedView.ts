import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { hasArchivedProblems } from '@logbook/client/problems/archive';
import type { Reader } from '@logbook/client/store/Reader';
import { changeList, loadViewProblems } from '@logbook/client/views/currentView';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { addChanges, definitionKey, type ViewChanges } from '@logbook/core/views/definition';
import { applyView, resolveView, type View } from '@logbook/core/views/view';
import { useState } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';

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
  /** The view asks for archived problems, and they are still being read. */
  loading: boolean;
  /** The list's changes, while the deck doesn't follow them. */
  undealt: ViewChanges | null;
  /** Shows a change at once, from the problems in memory, and stores nothing. */
  preview: (changes: ViewChanges) => void;
  /** Also stores it, with all that was previewed. */
  apply: (changes?: ViewChanges) => void;
}

async function loadProblems(db: Reader, gymId: string, withArchived: boolean): Promise<Loaded> {
  const [all, hasArchived] = await Promise.all([
    loadViewProblems(db, gymId, withArchived),
    hasArchivedProblems(db, gymId),
  ]);
  return { all, withArchived, hidesArchived: hasArchived && !withArchived };
}

export function useListedView(layout: GymLayout, now: number): ListedView | null {
  const run = useCommand();
  const gymId = layout.gym.id;
  const [draft, setDraft] = useState<ViewChanges | null>(null);
  const choices = useLogbookQuery(loadViewChoices, gymId);
  const changes = draft ?? choices?.listChanges ?? null;
  const view = choices && resolveView(choices.selected.saved, changes, layout);
  const withArchived = view?.filter.status.includes('archived') ?? false;
  const loaded = useLogbookQuery(loadProblems, gymId, withArchived);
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
    matching: applyView(view, loaded.all, layout, now),
    loading: withArchived && !loaded.withArchived,
    undealt: definitionKey(view) === definitionKey(choices.selected) ? null : changes,
    preview: (more) => setDraft(addChanges(changes, more)),
    apply(more) {
      const next = more ? addChanges(changes, more) : draft;
      if (next) void store(next);
    },
  };
}
