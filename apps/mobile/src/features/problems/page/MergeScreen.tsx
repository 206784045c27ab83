import { loadMergeCandidates, type ProblemDetails } from '@logbook/client/problems/problemDetails';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import { searchProblems } from '@logbook/core/problems/search';
import { MINUTE } from '@logbook/core/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { ProblemList } from '../ProblemList';
import { SearchField } from '../SearchField';
import { useProblemActions } from '../useProblemActions';
import { withProblem } from '../withProblem';
import { fullDetail } from '../wording';

function Merge({ history }: ProblemDetails): ReactNode {
  const now = useNow(MINUTE);
  const { merge } = useProblemActions();
  const candidates = useLogbookQuery(loadMergeCandidates, history.problem.id);
  const [query, setQuery] = useState('');
  const pick = async (into: ProblemHistory): Promise<void> => {
    if (await merge(history, into)) goBack();
  };
  return (
    <Screen title="Merge into…" scroll={false}>
      <SearchField value={query} onChangeText={setQuery} />
      <ProblemList
        problems={searchProblems(candidates ?? [], query)}
        orderKey={query}
        renderRow={(other) => (
          <ProblemRow
            of={other}
            testID="merge-candidate"
            detail={fullDetail(other, now)}
            onPress={() => void pick(other)}
          />
        )}
        ListHeaderComponent={
          <Text tone="muted" style={styles.question}>
            Which is the same climb as {problemName(history)}? The likeliest come first.
          </Text>
        }
        ListEmptyComponent={
          candidates ? (
            <EmptyState
              title="No other problem found"
              detail="Only problems of the same gym can be merged."
            />
          ) : (
            <Loading />
          )
        }
      />
    </Screen>
  );
}

export const MergeScreen = withProblem(Merge);

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
