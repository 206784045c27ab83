import type { ProblemHistory } from '@logbook/core/problems/history';
import { plural } from '@logbook/core/text/plural';
import { daysAgo } from '@logbook/core/text/times';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MARKS_SHOWN = 6;

function Caption({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      tone="muted"
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

interface CardFootProps {
  of: ProblemHistory;
  /** The open session, whose goes are marked, on whichever side of midnight they were. */
  sessionId?: string;
  now: number;
}

/** This session's goes, and the total so far. */
export function CardFoot({
  of: { problem, attempts, stats },
  sessionId,
  now,
}: CardFootProps): ReactNode {
  const styles = useStyles();
  if (stats.lastClimbedAt === null) {
    return (
      <View style={styles.foot}>
        <Caption>Swipe left for a fail, right for a send</Caption>
      </View>
    );
  }
  const total = `${plural(stats.attemptCount, 'go', 'goes')} in ${plural(stats.sessionCount, 'session')}`;
  const goes = attempts.filter((attempt) => attempt.sessionId === sessionId);
  if (goes.length === 0) {
    return (
      <View style={styles.foot}>
        <Caption>{`Last go ${daysAgo(stats.lastClimbedAt, now)}`}</Caption>
        <Caption>{total}</Caption>
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens the attempts for editing"
      onPress={() => router.navigate(`/session/${sessionId}?problem=${problem.id}`)}
      style={styles.foot}
    >
      <View style={styles.marks}>
        {goes.length > MARKS_SHOWN && <Caption>{`+${goes.length - MARKS_SHOWN}`}</Caption>}
        {goes.slice(-MARKS_SHOWN).map(({ id, outcome }) => (
          <View
            key={id}
            role="img"
            aria-label={outcome === 'send' ? 'sent' : 'failed'}
            style={[styles.mark, outcome === 'send' && styles.sent]}
          />
        ))}
      </View>
      <Caption>{total}</Caption>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: {
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    outlineOffset: -3,
  },
  caption: { flexShrink: 1 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mark: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.muted,
  },
  sent: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
