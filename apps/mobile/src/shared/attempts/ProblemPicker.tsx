import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { loadProblemsAround } from '@logbook/client/history/attemptChoices';
import type { AttemptInput } from '@logbook/client/history/editAttempts';
import type { GradeLevel } from '@logbook/core/entities/entities';
import type { PlacedProblem, ProblemHistory } from '@logbook/core/problems/history';
import { appearance, dotted } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { ChipRow } from '@/ui/ChipRow';
import { formatShortDay } from '@/ui/dates';
import { Field } from '@/ui/Field';
import { Section } from '@/ui/Section';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { LevelChips } from '../grading/LevelChips';
import { useLogbookQuery } from '../logbook/useLogbookQuery';
import { ProblemRow } from '../problems/ProblemRow';
import { NewProblemFields } from './NewProblemFields';

const PAGE_SIZE = 20;
/** More than these go in one line that scrolls, so that what they lead to stays in sight. */
const MOST_LEVELS_WRAPPED = 10;

export interface ProblemChoice {
  target: AttemptInput['problem'];
  placed: PlacedProblem;
}

interface PickerProps {
  gymId: string;
  /** When the attempt was made. */
  at: number;
  onPick: (choice: ProblemChoice) => void;
}

function Choices({
  title,
  problems,
  onPick,
}: Pick<PickerProps, 'onPick'> & { title: string; problems: ProblemHistory[] }): ReactNode {
  if (problems.length === 0) return null;
  return (
    <Section title={title}>
      {problems.map((history) => {
        const { problem, stats } = history;
        return (
          <ProblemRow
            key={problem.id}
            of={history}
            detail={dotted(
              appearance(problem),
              plural(stats.attemptCount, 'attempt'),
              stats.lastClimbedAt !== null && formatShortDay(stats.lastClimbedAt),
              problem.status === 'archived' && 'Archived',
            )}
            onPress={() => onPick({ target: problem.id, placed: history })}
          />
        );
      })}
    </Section>
  );
}

function ChoicesOfLevel({
  gymId,
  at,
  level,
  onPick,
}: PickerProps & { level: GradeLevel }): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const found = useLogbookQuery(loadProblemsAround, { gymId, levelId: level.id, at, limit });
  return (
    <>
      <Choices title="Or one you know" problems={found?.problems ?? []} onPick={onPick} />
      {found?.more && <Button label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />}
    </>
  );
}

/** Offers the session's problems and, by grade, a new one or any other at the gym. */
export function ProblemPicker({
  climbed,
  ...props
}: PickerProps & { climbed: ProblemHistory[] }): ReactNode {
  const layout = useLogbookQuery(loadGymLayout, props.gymId);
  const [level, setLevel] = useState<GradeLevel | null>(null);
  const [drafting, setDrafting] = useState(false);
  const largeText = useLargeText();
  if (!layout) return null;
  const chips = (
    <LevelChips
      levels={layout.levels}
      isSelected={({ id }) => id === level?.id}
      onPress={(pressed) => {
        setLevel(pressed.id === level?.id ? null : pressed);
        setDrafting(false);
      }}
    />
  );
  return (
    <>
      <Field label="Grade">
        {layout.levels.length > MOST_LEVELS_WRAPPED || largeText ? (
          <View style={styles.edgeToEdge}>
            <ChipRow>{chips}</ChipRow>
          </View>
        ) : (
          chips
        )}
      </Field>
      {!level && (
        <Choices title="Or one from this session" problems={climbed} onPick={props.onPick} />
      )}
      {level && drafting && (
        <NewProblemFields layout={layout} level={level} onPick={props.onPick} />
      )}
      {level && !drafting && (
        <>
          <Button
            icon={Plus}
            label={`New ${level.label} problem`}
            onPress={() => setDrafting(true)}
          />
          <ChoicesOfLevel key={level.id} {...props} level={level} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
