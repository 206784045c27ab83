import { loadGymList } from '@logbook/client/gyms/gymList';
import { loadSessionDraft } from '@logbook/client/history/enterSession';
import { loadEntries } from '@logbook/client/history/summaries';
import { emptyDraft } from '@logbook/core/sessions/sessionDraft';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { SessionMissing } from '../SessionMissing';
import { DraftEditor } from './DraftEditor';

/** Enters a session afterwards or, with the route's `addTo`, more attempts for that session. */
export function EnterSessionScreen(): ReactNode {
  const { addTo = null } = useLocalSearchParams<{ addTo?: string }>();
  const list = useLogbookQuery(loadGymList);
  const stored = useLogbookQuery(loadSessionDraft, addTo);
  const entries = useLogbookQuery(loadEntries, addTo === null ? [] : [addTo]);
  const title = addTo === null ? 'Add a session' : 'Add attempts';
  const loading = !list || !entries || stored === undefined;
  const entry = entries?.[0] ?? null;
  if (loading || (addTo !== null && !entry)) {
    return (
      <Screen title={title}>
        <SessionMissing loading={loading} />
      </Screen>
    );
  }
  const gymIds = list.gyms.map(({ id }) => id);
  const gymId = [entry?.session.gymId, stored?.gymId, list.currentGymId, ...gymIds].find(
    (id) => id && gymIds.includes(id),
  );
  if (!gymId) {
    return (
      <Screen title={title}>
        <EmptyState
          title="Add a gym first"
          detail="A session’s problems take their grades from it."
        >
          <Button label="Add gym" onPress={() => router.navigate('/gym/new')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DraftEditor
      // It starts again from the stored draft if a gym, perhaps its own, is deleted.
      key={gymIds.join()}
      title={title}
      gyms={list.gyms}
      addTo={addTo}
      entry={entry}
      initial={() => (stored ? { ...stored, gymId } : emptyDraft(gymId, Date.now()))}
    />
  );
}
