import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted, problemName } from '@logbook/core/problems/naming';
import { sendStatus } from '@logbook/core/problems/status';
import { plural } from '@logbook/core/text/plural';
import { statusNames } from '@logbook/core/views/conditions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { Section } from '@/ui/Section';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { SendStatus } from '../SendStatus';
import { drawnHolds, shortDetail } from '../wording';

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
  const large = useLargeText();
  const detail = shortDetail(history, now);
  const result = dotted(
    statusNames[sendStatus(stats)],
    stats.bestQuality !== null && plural(stats.bestQuality, 'star'),
  );
  const row = (
    <ProblemRow
      of={history}
      testID="problem-row"
      detail={large ? `${detail}\n${result}` : detail}
      trailing={!large && <SendStatus stats={stats} />}
      aria-label={dotted(problemName(history), detail, result, drawnHolds(history))}
      onPress={() => router.navigate(`/problem/${problem.id}`)}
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
