import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { addProblem } from '@logbook/client/problems/editProblem';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import { undoWallReset, type DoneReset } from '@logbook/client/wall/resetWall';
import type { Problem } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { appearance, dotted, problemName } from '@logbook/core/problems/naming';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import { newSetChoices, type ResetTarget } from '@logbook/core/problems/wallReset';
import { plural } from '@logbook/core/text/plural';
import { localDay } from '@logbook/core/time';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { HoldColorSwatches } from '@/shared/problems/HoldColorSwatches';
import { ProblemRow } from '@/shared/problems/ProblemRow';
import { PositionChoice } from '@/shared/wall/PositionChoice';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Panel, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useProblemActions } from '../useProblemActions';

interface NewSetProps {
  layout: GymLayout;
  target: ResetTarget;
  done: DoneReset;
  resetAt: number;
  active: ProblemHistory[];
  onUndone: () => void;
}

/** After a reset: Undo, for as long as the screen is open, and one tap for each new problem. */
export function NewSet({
  layout,
  target,
  done,
  resetAt,
  active,
  onUndone,
}: NewSetProps): ReactNode {
  const run = useCommand();
  const { remove } = useProblemActions();
  const [holdColor, setHoldColor] = useState<string | null>(null);
  const [position, setPosition] = useState<Problem['position']>(null);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const added = addedIds.flatMap((id) => active.filter(({ problem }) => problem.id === id));

  const add = async (place: Omit<ProblemDraft, 'gymId'>): Promise<void> => {
    setHoldColor(null);
    setPosition(null);
    const setDate = localDay(resetAt);
    const saved = await run(addProblem, {
      ...place,
      gymId: layout.gym.id,
      holdColor,
      position,
      setDate,
    });
    if (saved) setAddedIds((ids) => [saved.result.id, ...ids]);
  };
  const takeBack = (history: ProblemHistory): Promise<unknown> =>
    history.stats.attemptCount > 0 ? remove(history) : run(removeProblems, [history.problem.id]);
  const undo = async (): Promise<void> => {
    if (await run(undoWallReset, done, addedIds)) onUndone();
  };

  return (
    <Screen
      title="New set"
      actions={<Button label="Done" onPress={goBack} style={styles.done} />}
      footer={
        added[0] && (
          <Text variant="label" tone="muted" aria-live="polite" numberOfLines={1}>
            {dotted(`${added.length} added`, problemName(added[0]))}
          </Text>
        )
      }
    >
      {done.archivedIds.length > 0 && (
        <Panel style={styles.archived}>
          <Text role="alert" style={styles.message}>
            {plural(done.archivedIds.length, 'problem')} archived
          </Text>
          <Button label="Undo" onPress={() => void undo()} />
        </Panel>
      )}
      {layout.gym.holdsShowGrade ? (
        <Field label="Position of the next one, if you like">
          <PositionChoice value={position} onChange={setPosition} />
        </Field>
      ) : (
        <Field label="Hold colour of the next one, if you like">
          <ChipGrid>
            <HoldColorSwatches value={holdColor} onChange={setHoldColor} />
          </ChipGrid>
        </Field>
      )}
      <Field
        label={dotted(
          target.name,
          `Tap ${target.kind === 'area' ? 'a grade' : 'an area'} for each new problem`,
        )}
      >
        <ChipGrid>
          {newSetChoices(target, layout).map(({ name, colorHex, place }) => (
            <Chip
              key={`${place.gradeLevelId} ${place.areaId}`}
              label={name}
              aria-label={`Add ${name}`}
              dot={colorHex}
              onPress={() => void add(place)}
            />
          ))}
        </ChipGrid>
      </Field>
      {added.length > 0 && (
        <Section title="Added">
          {added.map((history) => (
            <ProblemRow
              key={history.problem.id}
              of={history}
              detail={appearance(history.problem)}
              onPress={() => router.navigate(`/problem/${history.problem.id}`)}
              action={
                <IconButton
                  icon={X}
                  label={`Remove ${problemName(history)}`}
                  onPress={() => void takeBack(history)}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { marginRight: space.sm },
  archived: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  message: { flex: 1 },
});
