import type { LoadedProgress } from '@logbook/client/progress/loadProgress';
import type { GradeLevel } from '@logbook/core/entities/entities';
import type { GradeAxis } from '@logbook/core/progress/axes';
import { onlyLevels } from '@logbook/core/progress/log';
import type { Span } from '@logbook/core/progress/range';
import { climbedWeeks } from '@logbook/core/progress/weeks';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { FlashesCard, HighestCard, SendsCard } from './GradeCards';
import { GradeFilter } from './GradeFilter';
import { AttemptsPerSendCard, DaysCard, FailRateCard, QualityCard } from './WeekCards';

interface ChartsProps {
  log: LoadedProgress;
  axis: GradeAxis;
  span: Span;
  /** The levels to cover. None means all. */
  filter: GradeLevel[];
  onFilter: (levels: GradeLevel[]) => void;
}

/** The seven charts, under their grade filter. Each card works out its own points. */
export function Charts({ log, axis, span, filter, onFilter }: ChartsProps): ReactNode {
  const levels = useDeferredValue(filter);
  const { sessions, weeks } = useMemo(() => {
    const levelIds = levels.map(({ id }) => id);
    const kept = onlyLevels(log.sessions, levelIds);
    return { sessions: kept, weeks: climbedWeeks(kept, log.scope.firstWeekday) };
  }, [log, levels]);
  // A grade chart that leaves out other systems says which one it shows.
  const only = axis.systems.length < log.systems.length ? axis.name : null;
  return (
    <>
      <GradeFilter systems={log.systems} chosen={filter} onChange={onFilter} />
      {sessions.length === 0 ? (
        <EmptyState
          title="No attempts at these grades"
          detail="Choose a longer range or other grades."
        >
          <Button label="Show every grade" onPress={() => onFilter([])} />
        </EmptyState>
      ) : (
        <>
          <SendsCard sessions={sessions} axis={axis} only={only} />
          <FailRateCard weeks={weeks} span={span} />
          <HighestCard weeks={weeks} axis={axis} only={only} span={span} now={log.now} />
          <QualityCard weeks={weeks} span={span} />
          <AttemptsPerSendCard weeks={weeks} span={span} />
          <FlashesCard sessions={sessions} axis={axis} only={only} />
          <DaysCard weeks={weeks} span={span} now={log.now} />
          <Text variant="caption" tone="muted" style={styles.hint}>
            Tap or drag across a chart for its values and sessions.
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
