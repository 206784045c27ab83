import { closenessName } from '@logbook/core/attempts/closeness';
import { appearance, dotted } from '@logbook/core/problems/naming';
import type { SessionProblem } from '@logbook/core/sessions/problemLists';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { Rating } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';
import { Marks } from './Marks';

const MOST_MARKS_BESIDE_STARS = 2;

function Stars({ of: { kind, quality, highlight } }: { of: SessionProblem }): ReactNode {
  const { muted } = useColors();
  if (quality === null || kind === 'workedOn') return null;
  if (highlight?.kind !== 'improvedSend') return <Rating stars={quality} />;
  const label = `from ${highlight.previousQuality} to ${quality} stars`;
  return (
    <View accessible role="img" aria-label={label} style={styles.improvement}>
      <Rating stars={highlight.previousQuality} />
      <ArrowRight aria-hidden size={13} color={muted} />
      <Text variant="caption" tone="muted">
        {quality}
      </Text>
    </View>
  );
}

/** What the marks can't say: how long a project took, or how close it is. */
function remark({ kind, quality, highlight, history }: SessionProblem): string | null {
  if (kind === 'workedOn') return quality === null ? null : closenessName(quality).toLowerCase();
  if (highlight?.kind !== 'firstSend' || history.problem.climbedBefore !== 'no') return null;
  return highlight.sessionsTaken > 1 ? `${highlight.attemptsTaken} goes in all` : null;
}

interface SessionProblemRowProps {
  of: SessionProblem;
  onOpen: (problemId: string) => void;
}

export function SessionProblemRow({ of, onOpen }: SessionProblemRowProps): ReactNode {
  const stacks = useLargeText() || of.attempts.length > MOST_MARKS_BESIDE_STARS;
  const { problem, level } = of.history;
  return (
    <ProblemRow
      testID="session-problem"
      of={of.history}
      detail={dotted(appearance(problem), remark(of))}
      accessibilityHint="Opens its attempts for editing"
      trailing={
        <View style={stacks ? styles.stacked : styles.across}>
          <Stars of={of} />
          <Marks attempts={of.attempts} colorHex={level.colorHex} />
        </View>
      }
      onPress={() => onOpen(problem.id)}
    />
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { alignItems: 'flex-end', gap: space.xs },
  improvement: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
