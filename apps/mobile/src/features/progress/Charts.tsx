import { dotted } from '@logbook/core/problems/naming';
import type { GradeCharts, ProgressCharts } from '@logbook/core/progress/charts';
import type { RatioPoint } from '@logbook/core/progress/series';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CalendarChart } from '@/ui/charts/CalendarChart';
import { TimeChart } from '@/ui/charts/TimeChart';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import {
  describeAttemptsPerSend,
  describeDay,
  describeFailRate,
  describeQuality,
} from './descriptions';
import { FlashesCard, HighestCard, SendsCard } from './GradeCards';
import { ProgressCard } from './ProgressCard';

const PERCENT_TICKS = [1, 0.5, 0].map((value) => ({ value, label: `${100 * value}%` }));
const STAR_TICKS = [5, 4, 3, 2, 1].map((value) => ({ value, label: `${value} ★` }));

function attemptTicks(points: RatioPoint[]): { value: number; label: string }[] {
  const highest = Math.max(3, ...points.map(({ value }) => value));
  const ticks = scaleLinear([0, highest], [0, 1]).nice(3).ticks(3);
  return ticks.reverse().map((value) => ({ value, label: String(value) }));
}

export function Charts({ charts, now }: { charts: ProgressCharts; now: number }): ReactNode {
  const { span, grades, failRate, quality, attemptsPerSend, days } = charts;
  const perSendTicks = attemptTicks(attemptsPerSend.points);
  const dayStarts = days.points.map(({ start }) => start);
  const titled = (title: string, { scale }: GradeCharts): string =>
    dotted(title, grades.length > 1 && scale.name);
  return (
    <ScrollView contentContainerStyle={styles.cards}>
      {grades.map((system) => (
        <SendsCard
          key={system.scale.id}
          title={titled('Sends per grade', system)}
          charts={system}
        />
      ))}
      <ProgressCard
        overTime
        title="Fail rate per session"
        chart={failRate}
        describe={describeFailRate}
      >
        {(frame) => (
          <TimeChart frame={frame} span={span} points={failRate.points} ticks={PERCENT_TICKS} />
        )}
      </ProgressCard>
      {grades.map((system) => (
        <HighestCard
          key={system.scale.id}
          title={titled('Highest grade sent', system)}
          charts={system}
          span={span}
        />
      ))}
      <ProgressCard
        overTime
        title="Average send quality per week"
        chart={quality}
        describe={describeQuality}
      >
        {(frame) => (
          <TimeChart frame={frame} span={span} points={quality.points} ticks={STAR_TICKS} />
        )}
      </ProgressCard>
      <ProgressCard
        overTime
        title="Attempts per send"
        chart={attemptsPerSend}
        describe={describeAttemptsPerSend}
      >
        {(frame) => (
          <TimeChart
            frame={frame}
            span={span}
            points={attemptsPerSend.points}
            ticks={perSendTicks}
          />
        )}
      </ProgressCard>
      {grades.map((system) => (
        <FlashesCard
          key={system.scale.id}
          title={titled('Flash rate per grade', system)}
          charts={system}
        />
      ))}
      <ProgressCard overTime title="Days climbed" chart={days} describe={describeDay}>
        {(frame) => <CalendarChart frame={frame} span={span} days={dayStarts} today={now} />}
      </ProgressCard>
      <Text variant="caption" tone="muted" style={styles.hint}>
        Tap or drag across a chart for its values and sessions.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.lg, paddingTop: space.sm, gap: space.sm + 2 },
  hint: { textAlign: 'center' },
});
