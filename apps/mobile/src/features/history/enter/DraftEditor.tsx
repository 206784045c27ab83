import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import {
  addToSession,
  enterSession,
  loadKnownProblems,
} from '@logbook/client/history/enterSession';
import type { SessionEntry } from '@logbook/client/history/summaries';
import type { Gym } from '@logbook/core/entities/entities';
import { dotted } from '@logbook/core/problems/naming';
import {
  countGoes,
  knownProblemIds,
  placeRows,
  withNewProblem,
  withRow,
  type SessionDraft,
} from '@logbook/core/sessions/sessionDraft';
import { noonOf } from '@logbook/core/sessions/sessionTimes';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GradeStrip } from '@/shared/grading/GradeStrip';
import { useCommand } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { formatDay } from '@/ui/dates';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { DraftRows } from './DraftRows';
import { KnownProblemsSheet } from './KnownProblemsSheet';
import { useDraft } from './useDraft';
import { WhenAndWhere } from './WhenAndWhere';

/** In a shorter window, the gym and the times scroll away with the rows. */
const ROOM_FOR_HEADING = 640;

interface DraftEditorProps {
  title: string;
  gyms: Gym[];
  /** The id and the summary of the session that is added to. Both are null for a new one. */
  addTo: string | null;
  entry: SessionEntry | null;
  initial: () => SessionDraft;
}

export function DraftEditor({ title, gyms, addTo, entry, initial }: DraftEditorProps): ReactNode {
  const run = useCommand();
  const [draft, edit] = useDraft(addTo, initial);
  const [picking, setPicking] = useState(false);
  const saving = useRef(false);
  const cramped = useWindowDimensions().height < ROOM_FOR_HEADING;
  const knownIds = knownProblemIds(draft);
  const known = useLogbookQuery(loadKnownProblems, knownIds);
  const layout = useLogbookQuery(loadGymLayout, draft.gymId);
  const [savedId, setSavedId] = useState<string | null>(null);
  // In an effect, so that a climber who has left during the save isn't taken anywhere.
  useEffect(() => {
    if (savedId === null) return;
    if (addTo === null) router.replace(`/session/${savedId}`);
    else goBack();
  }, [savedId, addTo]);
  if (!layout || !known) return <Screen title={title} />;
  const rows = placeRows(draft, layout, known);
  const isRead = layout.gym.id === draft.gymId && knownIds.every((id) => id in known);

  const save = async (): Promise<void> => {
    if (saving.current) return;
    saving.current = true;
    const saved = await (addTo === null
      ? run(enterSession, draft)
      : run(addToSession, addTo, draft));
    if (saved) setSavedId(saved.result);
    else saving.current = false;
  };
  const clear = async (): Promise<void> => {
    const message = `${plural(countGoes(draft.rows), 'attempt')} that you haven’t saved will go.`;
    const agreed = await confirm({ title: 'Start again?', message, action: 'Clear', danger: true });
    if (agreed) edit((old) => ({ ...old, rows: [], newProblems: {} }));
  };

  const heading = entry ? (
    <Text variant="caption" tone="muted" numberOfLines={2} style={styles.margins}>
      {dotted(
        formatDay(entry.startedAt),
        entry.gymName,
        `after its ${plural(entry.tally.attempts, 'attempt')}`,
      )}
    </Text>
  ) : (
    <WhenAndWhere gyms={gyms} draft={draft} edit={edit} />
  );

  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        draft.rows.length > 0 && (
          <IconButton icon={Trash} label="Clear all rows" onPress={() => void clear()} />
        )
      }
      footer={
        <Button
          large
          kind="primary"
          label={rows.length > 0 ? `Save ${plural(countGoes(rows), 'attempt')}` : 'Save'}
          disabled={rows.length === 0}
          onPress={() => void save()}
        />
      }
    >
      {!cramped && heading}
      <DraftRows
        heading={cramped && heading}
        rows={rows}
        leftOut={isRead ? draft.rows.length - rows.length : 0}
        layout={layout}
        edit={edit}
      />
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={[styles.margins, styles.adding]}>
          <Text variant="caption" tone="muted" style={styles.hint}>
            Tap a grade to add a problem
          </Text>
          <Touchable onPress={() => setPicking(true)} style={styles.known}>
            <Text variant="label" style={styles.knownLabel}>
              Pick a known one
            </Text>
          </Touchable>
        </View>
      </TextScaleLimit>
      <GradeStrip
        levels={layout.levels}
        onPick={({ id }) => edit((old) => withNewProblem(old, id))}
      />
      {picking && (
        <KnownProblemsSheet
          layout={layout}
          at={entry?.startedAt ?? noonOf(draft.times.day)}
          pickedIds={knownIds}
          onPick={(id) => edit((old) => withRow(old, id))}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.lg },
  adding: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hint: { flex: 1 },
  known: { minHeight: TARGET, justifyContent: 'center' },
  knownLabel: { fontWeight: '600' },
});
