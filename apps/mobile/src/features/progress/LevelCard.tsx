import { rankedOnly, type GradeAxis } from '@logbook/core/progress/axes';
import { usualGrades, type Level } from '@logbook/core/progress/level/level';
import type { Span } from '@logbook/core/progress/range';
import { plural } from '@logbook/core/text/plural';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { BandChart } from '@/ui/charts/BandChart';
import type { Tick } from '@/ui/charts/timeLayout';
import { Text } from '@/ui/Text';
import { GradeFigures } from './GradeFigures';
import { describeLevel, trendAsides, trendSentence } from './levelWords';
import { ProgressCard } from './ProgressCard';

const LINE_NAMES = { upper: 'Sent in a session', lower: 'Flashed' };

/** The grades that the lines pass, from the one below them. There are at least two if possible. */
function gradeTicks({ points }: Level, axis: GradeAxis): Tick[] {
  const grades = rankedOnly(axis.grades);
  const countUpTo = (limit: number): number =>
    grades.filter(({ position }) => position <= limit).length;
  const lowest = countUpTo(Math.min(...points.map(({ flashed }) => flashed.value))) - 1;
  const start = Math.max(0, Math.min(lowest, grades.length - 2));
  const end = Math.max(start + 2, countUpTo(Math.max(...points.map(({ sent }) => sent.high))));
  return grades
    .slice(start, end)
    .map(({ position, label }) => ({ value: position, label }))
    .reverse();
}

function readingOf({ sendsOnlySessions }: Level): string {
  const meaning = 'The grade at which you manage half of new problems, give or take the shading.';
  return sendsOnlySessions === 0
    ? meaning
    : `${meaning} It leaves out ${plural(sendsOnlySessions, 'session')} in which every new problem was sent.`;
}

interface LevelCardProps {
  level: Level;
  axis: GradeAxis;
  /** The system whose names are used, if it is on the axis. */
  systemId: string;
  span: Span;
  now: number;
  /** Given if there are earlier sessions. */
  onAllTime?: () => void;
}

export function LevelCard({
  level,
  axis,
  systemId,
  span,
  now,
  onAllTime,
}: LevelCardProps): ReactNode {
  const system = axis.systems.find(({ id }) => id === systemId) ?? axis;
  const usual = usualGrades(level, system.grades);
  const aside = trendAsides[level.trend.kind];
  const ticks = gradeTicks(level, axis);
  const bands = level.points.map((point) => ({
    ...point,
    upper: point.sent,
    lower: point.flashed,
  }));
  return (
    <ProgressCard
      overTime
      line
      title="Your level"
      chart={{ points: level.points, reading: readingOf(level) }}
      describe={(point) => describeLevel(point, axis.grades)}
      lead={
        <>
          <Text variant="title" role="heading" aria-level={2}>
            {trendSentence(level.trend, now)}
          </Text>
          {aside !== undefined && (
            <Text variant="caption" tone="muted">
              {aside}
            </Text>
          )}
          <GradeFigures
            figures={[
              { name: 'Usually flash', grade: usual.flashed },
              { name: 'Usually send', grade: usual.sent },
              { name: 'Project', grade: usual.project },
            ]}
          />
          {level.trend.kind === 'unknown' && onAllTime && (
            <Button label="Show earlier sessions" onPress={onAllTime} />
          )}
        </>
      }
    >
      {(frame) => (
        <BandChart frame={frame} span={span} points={bands} names={LINE_NAMES} ticks={ticks} />
      )}
    </ProgressCard>
  );
}
