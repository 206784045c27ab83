import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { Reader } from '@logbook/client/store/Reader';
import { loadViewProblems, selectView } from '@logbook/client/views/currentView';
import { loadViewChoices } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import type { ViewDefinition } from '@logbook/core/views/definition';
import { applyView, resolveView, type View } from '@logbook/core/views/view';
import { useState } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';

export interface ListedView {
  view: View;
  offered: SavedView[];
  all: ProblemHistory[];
  matching: ProblemHistory[];
  /** The view asks for archived problems, and they are still being read. */
  loading: boolean;
  /** Shows a filter and sort at once, from the problems in memory, and stores nothing. */
  preview: (changes: ViewDefinition) => void;
  /** Also makes it the selection, which the deck follows. By default, what was previewed. */
  apply: (changes?: ViewDefinition) => void;
}

/** The result says what it holds, because the previous one stays until it arrives. */
async function loadProblems(
  db: Reader,
  gymId: string,
  withArchived: boolean,
): Promise<{ all: ProblemHistory[]; withArchived: boolean }> {
  return { all: await loadViewProblems(db, gymId, withArchived), withArchived };
}

export function useListedView(layout: GymLayout, now: number): ListedView | null {
  const run = useCommand();
  const gymId = layout.gym.id;
  const [draft, setDraft] = useState<ViewDefinition | null>(null);
  const choices = useLogbookQuery(loadViewChoices, gymId);
  const view =
    choices && (draft ? resolveView(choices.selected.saved, draft, layout) : choices.selected);
  const withArchived = view?.filter.status.includes('archived') ?? false;
  const loaded = useLogbookQuery(loadProblems, gymId, withArchived);
  if (!choices || !view || !loaded) return null;
  const { all } = loaded;

  const apply = async (changes: ViewDefinition): Promise<void> => {
    setDraft(changes);
    await run(selectView, gymId, view.saved?.id ?? null, changes);
    setDraft((latest) => (latest === changes ? null : latest));
  };
  return {
    view,
    offered: choices.offered,
    all,
    matching: applyView(view, all, layout, now),
    loading: withArchived && !loaded.withArchived,
    preview: setDraft,
    apply(changes) {
      const chosen = changes ?? draft;
      if (chosen) void apply(chosen);
    },
  };
}
