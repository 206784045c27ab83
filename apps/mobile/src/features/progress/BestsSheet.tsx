import { loadBests, type BestSend } from '@logbook/client/progress/loadBests';
import { effortWords } from '@logbook/core/attempts/effort';
import { distinct } from '@logbook/core/collections';
import type { GradeScale } from '@logbook/core/grades/equivalents';
import { dotted } from '@logbook/core/problems/naming';
import { gradeAxes } from '@logbook/core/progress/axes';
import { bestsOf } from '@logbook/core/progress/bests';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { formatDay } from '@/ui/dates';
import { Loading } from '@/ui/EmptyState';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { AxisPicker } from './AxisPicker';

export interface BestsScope {
  gymId: string | null;
  gradeScale: GradeScale | null;
  /** The grades to start with. */
  firstAxisId: string;
}

type BestsProps = BestsScope & { onClose: () => void };

function effortOf({ flashed, history, attempts, sessions }: BestSend): string | null {
  return flashed ? 'Flashed' : effortWords(history.problem, attempts, sessions);
}

function BestsList({ gymId, gradeScale, firstAxisId, onClose }: BestsProps): ReactNode {
  const [year, setYear] = useState<number | null>(null);
  const [axisId, setAxisId] = useState(firstAxisId);
  const loaded = useLogbookQuery(loadBests, gymId);
  if (!loaded) return <Loading />;
  const axes = gradeAxes(loaded.systems, gradeScale);
  // Over all time, a system may share an axis that it had to itself within the range.
  const axis = axes.find((one) => [one, ...one.systems].some(({ id }) => id === axisId)) ?? axes[0];
  if (!axis || loaded.candidates.length === 0) {
    return <Text tone="muted">Send a problem, and your bests start here.</Text>;
  }
  const years = distinct(loaded.candidates.map(({ session }) => session.year)).sort(
    (a, b) => b - a,
  );
  const { firsts, hardestFlash, longestProject } = bestsOf(loaded.candidates, axis, year);

  const row = (send: BestSend, grade = send.history.level.label): ReactNode => (
    <ProblemRow
      key={send.problemId}
      chevron
      of={send.history}
      detail={dotted(
        grade !== send.history.level.label && grade,
        effortOf(send),
        formatDay(send.session.startedAt),
        gymId === null && send.session.gymName,
      )}
      onPress={() => {
        onClose();
        router.navigate(`/session/${send.session.id}`);
      }}
    />
  );
  return (
    <>
      <AxisPicker axes={axes} axis={axis} onChange={setAxisId} />
      <ChipGrid>
        {[null, ...years].map((one) => (
          <Chip
            key={one ?? 'all'}
            label={String(one ?? 'All time')}
            selected={one === year}
            onPress={() => setYear(one)}
          />
        ))}
      </ChipGrid>
      {hardestFlash && <Section title="Hardest flash">{row(hardestFlash)}</Section>}
      {longestProject && <Section title="Longest project">{row(longestProject)}</Section>}
      <Section title={year === null ? 'First of each grade' : `First of each grade in ${year}`}>
        {firsts.map(({ grade, send }) => row(send, grade.label))}
        {firsts.length === 0 && <Text tone="muted">No ranked sends in {axis.name} here.</Text>}
      </Section>
    </>
  );
}

export function BestsSheet(props: BestsProps): ReactNode {
  return (
    <Sheet title="Bests" onClose={props.onClose}>
      <BestsList {...props} />
    </Sheet>
  );
}
