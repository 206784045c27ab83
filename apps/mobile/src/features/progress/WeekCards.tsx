import {
  attemptsPerSendChart,
  daysChart,
  failRateChart,
  qualityChart,
  type Chart,
} from '@logbook/core/progress/charts';
import type { Span } from '@logbook/core/progress/range';
import type { RatioPoint } from '@logbook/core/progress/series';
import type { Week } from '@logbook/core/progress/weeks';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { CalendarChart } from '@/ui/charts/CalendarChart';
import type { Description } from '@/ui/charts/ChartTable';
import { TimeChart } from '@/ui/charts/TimeChart';
import type { Tick } from '@/ui/charts/timeLayout';
import {
  describeAttemptsPerSend,
  describeDay,
  describeFailRate,
  describeQuality,
} from './descriptions';
import { ProgressCard } from './ProgressCard';

const PERCENT_TICKS = [1, 0.5, 0].map((value) => ({ value, label: `${100 * value}%` }));
const STAR_TICKS = [5, 4, 3, 2, 1].map((value) => ({ value, label: `${value} ★` }));

function attemptTicks(points: RatioPoint[]): Tick[] {
  const highest = Math.max(3, ...points.map(({ value }) => value));
  const ticks = scaleLinear([0, highest], [0, 1]).nice(3).ticks(3);
  return ticks.reverse().map((value) => ({ value, label: String(value) }));
}

interface RatioCardProps {
  title: string;
  chart: Chart<RatioPoint>;
  describe: (point: RatioPoint) => Description;
  span: Span;
  ticks: Tick[];
}

function RatioCard({ title, chart, describe, span, ticks }: RatioCardProps): ReactNode {
  return (
    <ProgressCard overTime line title={title} chart={chart} describe={describe}>
      {(frame) => <TimeChart frame={frame} span={span} points={chart.points} ticks={ticks} />}
    </ProgressCard>
  );
}

interface WeekCardProps {
  weeks: Week[];
  span: Span;
}

export function FailRateCard({ weeks, span }: WeekCardProps): ReactNode {
  return (
    <RatioCard
      title="Fail rate per session"
      chart={failRateChart(weeks)}
      describe={describeFailRate}
      span={span}
      ticks={PERCENT_TICKS}
    />
  );
}

export function QualityCard({ weeks, span }: WeekCardProps): ReactNode {
  return (
    <RatioCard
      title="Average send quality per week"
      chart={qualityChart(weeks)}
      describe={describeQuality}
      span={span}
      ticks={STAR_TICKS}
    />
  );
}

export function AttemptsPerSendCard({ weeks, span }: WeekCardProps): ReactNode {
  const chart = attemptsPerSendChart(weeks);
  return (
    <RatioCard
      title="Attempts per send"
      chart={chart}
      describe={describeAttemptsPerSend}
      span={span}
      ticks={attemptTicks(chart.points)}
    />
  );
}

export function DaysCard({ weeks, span, now }: WeekCardProps & { now: number }): ReactNode {
  const chart = daysChart(weeks, span);
  const days = chart.points.map(({ start }) => start);
  return (
    <ProgressCard overTime title="Days climbed" chart={chart} describe={describeDay}>
      {(frame) => <CalendarChart frame={frame} span={span} days={days} today={now} />}
    </ProgressCard>
  );
}
