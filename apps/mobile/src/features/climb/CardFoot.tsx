import type { ProblemHistory } from '@logbook/core/problems/history';
import { plural } from '@logbook/core/text/plural';
import { daysAgo, restTime } from '@logbook/core/text/times';
import { SECOND, localDay } from '@logbook/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutcomeMark } from '@/shared/attempts/OutcomeMark';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { TARGET, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useNow } from '@/ui/useNow';

const MARKS_SHOWN = 5;

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

/** Today's goes, the note and the total so far. */
export function CardFoot({ of: { problem, attempts, stats } }: { of: ProblemHistory }): ReactNode {
  const now = useNow(SECOND);
  const today = attempts.filter(({ at }) => localDay(at) === localDay(now));
  const last = attempts.at(-1);
  const rest = last && `Today · last go ${restTime(now - last.at)} ago`;
  return (
    <View style={styles.foot}>
      {last && rest && today.length > 0 ? (
        <Touchable
          accessibilityHint="Opens the attempts for editing"
          onPress={() => router.navigate(`/session/${last.sessionId}`)}
          style={styles.today}
        >
          {today.length > MARKS_SHOWN && <Caption>{`+${today.length - MARKS_SHOWN}`}</Caption>}
          {today.slice(-MARKS_SHOWN).map(({ id, outcome }) => (
            <OutcomeMark key={id} outcome={outcome} />
          ))}
          <View style={styles.rest}>
            <Caption>{rest}</Caption>
          </View>
        </Touchable>
      ) : (
        <View style={styles.today}>
          <Caption>
            {last ? `Last go ${daysAgo(last.at, now)}` : 'Swipe left for a fail, right for a send'}
          </Caption>
        </View>
      )}
      {problem.note !== null && (
        <Text numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.note}>
          {problem.note}
        </Text>
      )}
      <Caption>
        {last
          ? `${plural(stats.attemptCount, 'attempt')} over ${plural(stats.sessionCount, 'session')}`
          : 'No attempts yet'}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  today: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rest: { flex: 1, alignItems: 'flex-end' },
  caption: { maxWidth: '100%' },
  note: { marginBottom: space.xs + 2 },
});
