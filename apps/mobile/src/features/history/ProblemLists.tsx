import { problemLists, type ListKind, type ProblemList } from '@logbook/core/sessions/problemLists';
import type { SessionSummary } from '@logbook/core/sessions/summary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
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

/** The least that the overview and the footer take of the window, and that a row does. */
const ROOM_TAKEN = 400;
const ROW_HEIGHT = 65;

/** The lists, cut off after so many rows in all. */
function firstRows(lists: ProblemList[], count: number): ProblemList[] {
  const [first, ...others] = lists;
  if (!first || count <= 0) return [];
  if (first.shown.length > count) return [{ ...first, shown: first.shown.slice(0, count) }];
  return [first, ...firstRows(others, count - first.shown.length)];
}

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
  const { height } = useWindowDimensions();
  const lists = useMemo(() => problemLists(summary), [summary]);
  // The first paint draws only the rows in sight. The rest follow without holding it up.
  const painted = useDeferredValue(true, false);
  const drawn = painted ? lists : firstRows(lists, Math.ceil((height - ROOM_TAKEN) / ROW_HEIGHT));
  return drawn.map((list) => <List key={list.kind} list={list} onOpen={onOpen} />);
}

const styles = StyleSheet.create({
  fold: { alignSelf: 'flex-start', marginLeft: -space.xs - 1, marginBottom: -space.md },
});
