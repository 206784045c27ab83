import { setSessionNote } from '@logbook/client/history/editSessions';
import type { SessionReview } from '@logbook/client/history/summaries';
import { sessionProblems } from '@logbook/core/sessions/problemLists';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextSheet } from '@/shared/forms/TextSheet';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Joining } from './Joining';
import { Overview } from './Overview';
import { ProblemAttemptsSheet } from './ProblemAttemptsSheet';
import { ProblemLists } from './ProblemLists';

/** All that a summary and a past session show. The route's `problem` opens that one's attempts. */
export function SessionBody({ review }: { review: SessionReview }): ReactNode {
  const { problem } = useLocalSearchParams<{ problem?: string }>();
  const [openedId, setOpenedId] = useState(problem ?? null);
  const [noting, setNoting] = useState(false);
  const { session } = review;
  const opened =
    openedId && sessionProblems(review).find(({ history }) => history.problem.id === openedId);
  if (openedId !== null && !opened) setOpenedId(null);
  return (
    <>
      <Overview review={review} />
      <ProblemLists summary={review} onOpen={setOpenedId} />
      <Section title="Note">
        <Touchable
          accessibilityHint="Edits the note"
          onPress={() => setNoting(true)}
          style={styles.note}
        >
          <Text tone={session.note === null ? 'muted' : 'ink'}>{session.note ?? 'Add a note'}</Text>
        </Touchable>
      </Section>
      <Joining entry={review} />
      {opened && (
        <ProblemAttemptsSheet entry={review} of={opened} onClose={() => setOpenedId(null)} />
      )}
      {noting && (
        <TextSheet
          multiline
          title="How did it go?"
          label="Note"
          stored={session.note ?? ''}
          save={(write, note) => write(setSessionNote, session.id, note)}
          onClose={() => setNoting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: TARGET } });
