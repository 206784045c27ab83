import type { GradeCharts } from '@logbook/core/progress/charts';
import { repeats } from '@logbook/core/progress/counts';
import type { Span } from '@logbook/core/progress/range';
import type { ReactNode } from 'react';
import { BarChart } from '@/ui/charts/BarChart';
import { TimeChart } from '@/ui/charts/TimeChart';
import { describeFlashes, describeHighest, describeSends, flashRate } from './descriptions';
import { ProgressCard } from './ProgressCard';

interface GradeCardProps {
  title: string;
  charts: GradeCharts;
}

export function SendsCard({ title, charts: { sends } }: GradeCardProps): ReactNode {
  const bars = sends.points.map(({ level, counts }) => ({
    label: level.label,
    color: level.colorHex,
    parts: [counts.flashes, counts.firstSends, repeats(counts)],
    figure: String(counts.sends),
  }));
  return (
    <ProgressCard title={title} chart={sends} describe={describeSends}>
      {(frame) => (
        <BarChart frame={frame} bars={bars} legend={['Flashes', 'First sends', 'Repeats']} />
      )}
    </ProgressCard>
  );
}

export function FlashesCard({ title, charts: { flashes } }: GradeCardProps): ReactNode {
  const bars = flashes.points.map(({ level, counts }) => ({
    label: level.label,
    color: level.colorHex,
    parts: [counts.flashes / counts.newProblems],
    figure: `${flashRate(counts)} of ${counts.newProblems}`,
  }));
  return (
    <ProgressCard title={title} chart={flashes} describe={describeFlashes}>
      {(frame) => <BarChart frame={frame} bars={bars} whole={1} />}
    </ProgressCard>
  );
}

export function HighestCard({
  title,
  charts: { highest },
  span,
}: GradeCardProps & { span: Span }): ReactNode {
  const ticks = highest.axis.map(({ label }, value) => ({ value, label })).reverse();
  const points = highest.points.map(({ at, afterGap, level }) => ({
    at,
    afterGap,
    value: highest.axis.indexOf(level),
    color: level.colorHex,
  }));
  return (
    <ProgressCard overTime title={title} chart={highest} describe={describeHighest}>
      {(frame) => <TimeChart stepped frame={frame} span={span} points={points} ticks={ticks} />}
    </ProgressCard>
  );
}
