import { problemLists, type ListKind, type ProblemList } from '@logbook/core/sessions/problemLists';
import type { SessionSummary } from '@logbook/core/sessions/summary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { space } from '@/ui/theme';
import { SessionProblemRow } from './SessionProblemRow';

const headings: Record<ListKind, { title: string; testID: string }> = {
  firstSend: { title: 'First sends', testID: 'first-sends' },
  flash: { title: 'Flashes', testID: 'flashes' },
  improvedSend: { title: 'Improved sends', testID: 'improved-sends' },
  workedOn: { title: 'Worked on', testID: 'worked-on' },
  repeat: { title: 'Repeats', testID: 'repeats' },
};

/** The first paint draws only the lists in sight. The rest follow without holding it up. */
const LISTS_IN_SIGHT = 2;

interface Opening {
  onOpen: (problemId: string) => void;
}

function List({
  list: { kind, shown, folded },
  onOpen,
}: Opening & { list: ProblemList }): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const { title, testID } = headings[kind];
  return (
    <View testID={testID}>
      <Section title={title}>
        {(unfolded ? [...shown, ...folded] : shown).map((each) => (
          <SessionProblemRow key={each.history.problem.id} of={each} onOpen={onOpen} />
        ))}
        {!unfolded && folded.length > 0 && (
          <Button
            kind="quiet"
            iconAfter
            icon={ChevronDown}
            label={`and ${folded.length} easier`}
            onPress={() => setUnfolded(true)}
            style={styles.fold}
          />
        )}
      </Section>
    </View>
  );
}

/** A row for each of a session's problems. An empty list is left out. */
export function ProblemLists({
  summary,
  onOpen,
}: Opening & { summary: SessionSummary }): ReactNode {
  const painted = useDeferredValue(true, false);
  return problemLists(summary)
    .slice(0, painted ? undefined : LISTS_IN_SIGHT)
    .map((list) => <List key={list.kind} list={list} onOpen={onOpen} />);
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', marginLeft: -space.xs - 1, marginBottom: -space.md },
});
