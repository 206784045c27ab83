import { dotted } from '@logbook/core/problems/naming';
import type { GradeCharts, ProgressCharts } from '@logbook/core/progress/charts';
import type { RatioPoint } from '@logbook/core/progress/series';
import { scaleLinear } from 'd3-scale';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarChart } from '@/ui/charts/CalendarChart';
import { ChartBoard } from '@/ui/charts/ChartBoard';
import { TimeChart } from '@/ui/charts/TimeChart';
import { Text } from '@/ui/Text';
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

const titled = (title: string, { scale }: GradeCharts, all: GradeCharts[]): string =>
  dotted(title, all.length > 1 && scale.name);

interface ChartsProps {
  charts: ProgressCharts;
  now: number;
}

function LowerCharts({ charts, now }: ChartsProps): ReactNode {
  const { span, grades, quality, attemptsPerSend, days } = charts;
  const perSendTicks = attemptTicks(attemptsPerSend.points);
  const dayStarts = days.points.map(({ start }) => start);
  return (
    <>
      {grades.map((system) => (
        <HighestCard
          key={system.scale.id}
          title={titled('Highest grade sent', system, grades)}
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
          title={titled('Flash rate per grade', system, grades)}
          charts={system}
        />
      ))}
      <ProgressCard overTime title="Days climbed" chart={days} describe={describeDay}>
        {(frame) => <CalendarChart frame={frame} span={span} days={dayStarts} today={now} />}
      </ProgressCard>
      <Text variant="caption" tone="muted" style={styles.hint}>
        Tap or drag across a chart for its values and sessions.
      </Text>
    </>
  );
}

export function Charts(props: ChartsProps): ReactNode {
  const { span, grades, failRate } = props.charts;
  // The first charts fill a phone's screen, and don't wait for the rest.
  const lower = useDeferredValue<ChartsProps | null>(props, null);
  return (
    <ChartBoard>
      {grades.map((system) => (
        <SendsCard
          key={system.scale.id}
          title={titled('Sends per grade', system, grades)}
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
      {lower && <LowerCharts {...lower} />}
    </ChartBoard>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
