import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, problemName } from '@logbook/core/problems/naming';
import { sendStatus } from '@logbook/core/problems/status';
import { statusNames } from '@logbook/core/views/conditions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { Section } from '@/ui/Section';
import { space } from '@/ui/theme';
import { SendStatus } from '../SendStatus';
import { fullDetail, shortDetail } from '../wording';

interface ListedProblemProps {
  history: ProblemHistory;
  now: number;
  /** The first of the problems marked "Not for me" carries their heading. */
  startsSetAside: boolean;
  onSelect: (id: string) => void;
}

export function ListedProblem({
  history,
  now,
  startsSetAside,
  onSelect,
}: ListedProblemProps): ReactNode {
  const { problem, stats } = history;
  const row = (
    <ProblemRow
      of={history}
      testID="problem-row"
      detail={shortDetail(history, now)}
      trailing={<SendStatus stats={stats} />}
      aria-label={dotted(
        problemName(history),
        fullDetail(history, now),
        statusNames[sendStatus(stats)],
        stats.bestQuality !== null && `rated ${stats.bestQuality} of 5`,
      )}
      onPress={() => router.push(`/problem/${problem.id}`)}
      onLongPress={() => onSelect(problem.id)}
    />
  );
  if (!startsSetAside) return row;
  return (
    <View style={styles.setAside}>
      <Section title="Not for me">{row}</Section>
    </View>
  );
}

const styles = StyleSheet.create({ setAside: { paddingTop: space.xl } });
