import { dotted } from '@logbook/core/problems/naming';
import type { GradeAxis } from '@logbook/core/progress/axes';
import { flashChart, highestChart, sendsChart } from '@logbook/core/progress/charts';
import { repeats } from '@logbook/core/progress/counts';
import type { ClimbedSession } from '@logbook/core/progress/log';
import type { Span } from '@logbook/core/progress/range';
import type { Week } from '@logbook/core/progress/weeks';
import type { ReactNode } from 'react';
import { BarChart } from '@/ui/charts/BarChart';
import { TimeChart } from '@/ui/charts/TimeChart';
import { describeFlashes, describeHighest, describeSends } from './descriptions';
import { ProgressCard } from './ProgressCard';

interface GradeCardProps {
  axis: GradeAxis;
  /** Follows the title. */
  only: string | null;
}

type BarCardProps = GradeCardProps & { sessions: ClimbedSession[] };

export function SendsCard({ sessions, axis, only }: BarCardProps): ReactNode {
  const chart = sendsChart(sessions, axis);
  const bars = chart.points.map(({ grade, counts }) => ({
    label: grade.label,
    color: grade.colorHex,
    parts: [counts.flashes, counts.firstSends, repeats(counts)],
    figure: String(counts.sends),
  }));
  return (
    <ProgressCard title={dotted('Sends per grade', only)} chart={chart} describe={describeSends}>
      {(frame) => (
        <BarChart frame={frame} bars={bars} legend={['Flashes', 'First sends', 'Repeats']} />
      )}
    </ProgressCard>
  );
}

export function FlashesCard({ sessions, axis, only }: BarCardProps): ReactNode {
  const chart = flashChart(sessions, axis);
  const bars = chart.points.map(({ grade, counts }) => ({
    label: grade.label,
    color: grade.colorHex,
    parts: [counts.flashes / counts.newProblems],
    figure: `${counts.flashes} of ${counts.newProblems}`,
  }));
  const title = dotted('Flash rate per grade', only);
  return (
    <ProgressCard title={title} chart={chart} describe={describeFlashes}>
      {(frame) => <BarChart frame={frame} bars={bars} whole={1} />}
    </ProgressCard>
  );
}

export function HighestCard({
  weeks,
  axis,
  only,
  span,
  now,
}: GradeCardProps & { weeks: Week[]; span: Span; now: number }): ReactNode {
  const chart = highestChart(weeks, axis, now);
  const ticks = chart.grades.map(({ label }, value) => ({ value, label })).reverse();
  const points = chart.points.map(({ at, afterGap, grade }) => ({
    at,
    afterGap,
    value: chart.grades.indexOf(grade),
    color: grade.colorHex,
  }));
  const title = dotted('Highest grade sent', only);
  return (
    <ProgressCard overTime line title={title} chart={chart} describe={describeHighest}>
      {(frame) => <TimeChart stepped frame={frame} span={span} points={points} ticks={ticks} />}
    </ProgressCard>
  );
}
