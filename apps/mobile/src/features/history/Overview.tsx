import type { SessionReview } from '@logbook/client/history/summaries';
import { dotted } from '@logbook/core/problems/naming';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/ui/dates';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { clockTimes, restWords, sessionLength } from './sessionWords';
import { Timeline } from './Timeline';

/** The top of a summary: when and where, the leading sentence, the counts and the timeline. */
export function Overview({ review }: { review: SessionReview }): ReactNode {
  const largeText = useLargeText();
  const { tally, goes } = review;
  const counts = [
    { id: 'attempts', label: 'Attempts', value: tally.attempts },
    { id: 'sends', label: 'Sends', value: tally.sends },
    { id: 'fails', label: 'Fails', value: tally.fails },
    { id: 'send-rate', label: 'Send rate', value: `${tally.sendRate}%` },
  ];
  const spoken = goes.map(({ attempt, history }) => `${history.level.label} ${attempt.outcome}`);
  const times = dotted(clockTimes(review), restWords(review));
  return (
    <View testID="overview" style={styles.overview}>
      <Text variant="caption" tone="muted">
        {dotted(formatDay(review.startedAt), review.gymName, sessionLength(review))}
      </Text>
      <Text variant="display" role="heading" style={styles.headline}>
        {review.headline}
      </Text>
      <View style={styles.counts}>
        {counts.map(({ id, label, value }) => (
          <View key={id} accessible style={largeText && styles.half}>
            <Text variant="display" testID={`count-${id}`}>
              {value}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.timeline}>
        <View accessible role="img" aria-label={`Timeline: ${spoken.join(', ')}`}>
          <Timeline goes={goes} />
        </View>
        {times !== '' && (
          <Text variant="caption" tone="muted">
            {times}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.lg },
  headline: { fontSize: 27, lineHeight: 32 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
  timeline: { gap: space.sm },
  half: { width: '47%' },
});
