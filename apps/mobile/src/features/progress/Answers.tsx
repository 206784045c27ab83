import type { LoadedProgress } from '@logbook/client/progress/loadProgress';
import type { ProgressOptions } from '@logbook/client/progress/progressOptions';
import type { GradeLevel, Gym } from '@logbook/core/entities/entities';
import { gradeAxes } from '@logbook/core/progress/axes';
import { evidenceOf } from '@logbook/core/progress/level/level';
import { spanOf } from '@logbook/core/progress/range';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ChartBoard } from '@/ui/charts/ChartBoard';
import { Loading } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { AxisNote } from './AxisNote';
import { AxisPicker } from './AxisPicker';
import { BestsLink } from './BestsLink';
import { Charts } from './Charts';
import { misdatedNote } from './descriptions';
import { LevelAndStrengths } from './LevelAndStrengths';

interface AnswersProps {
  log: LoadedProgress;
  options: ProgressOptions;
  /** The gym in whose grades the level is named, and where problems are dealt if it has them. */
  homeGym: Gym;
  filter: GradeLevel[];
  onFilter: (levels: GradeLevel[]) => void;
  onAllTime: () => void;
}

/** The level, strengths and bests of a log that has sessions, with its charts below them. */
export function Answers({
  log,
  options,
  homeGym,
  filter,
  onFilter,
  onAllTime,
}: AnswersProps): ReactNode {
  const [axisId, setAxisId] = useState<string | null>(null);
  const { gradeScale } = options;
  const axes = useMemo(() => gradeAxes(log.systems, gradeScale), [log.systems, gradeScale]);
  const axis = axes.find(({ id }) => id === axisId) ?? axes[0];
  const evidence = useMemo(() => axis && evidenceOf(log.sessions, axis), [log.sessions, axis]);
  const span = useMemo(() => spanOf(log, log.now, log.scope.firstWeekday), [log]);
  // The first cards fill a phone's screen, and don't wait for the charts.
  const showCharts = useDeferredValue(true, false);
  // Part-way through a pull, attempts can be here before their grades.
  if (!axis || !evidence) return <Loading />;

  const widen = log.cutAt === null ? undefined : onAllTime;
  return (
    <ChartBoard>
      <AxisPicker axes={axes} axis={axis} onChange={setAxisId} />
      <AxisNote axis={axis} systems={log.systems} />
      <LevelAndStrengths
        log={log}
        evidence={evidence}
        span={span}
        areas={options.areas}
        homeGym={homeGym}
        onAllTime={widen}
      />
      <BestsLink gymId={log.scope.gymId} gradeScale={gradeScale} firstAxisId={axis.id} />
      {showCharts && (
        <Charts log={log} axis={axis} span={span} filter={filter} onFilter={onFilter} />
      )}
      {log.misdated > 0 && (
        <Text variant="caption" tone="muted">
          {misdatedNote(log.misdated)}
        </Text>
      )}
    </ChartBoard>
  );
}
