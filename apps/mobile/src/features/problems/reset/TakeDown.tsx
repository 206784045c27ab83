import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { archiveProblems } from '@logbook/client/problems/archive';
import type { ResetTarget } from '@logbook/core/problems/wallReset';
import { plural } from '@logbook/core/text/plural';
import { MINUTE } from '@logbook/core/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGrid } from '@/ui/ChipRow';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { ProblemCheckRow } from '../ProblemCheckRow';
import { ProblemList } from '../ProblemList';
import { toggled } from '../toggle';

interface TakeDownProps {
  layout: GymLayout;
  targets: ResetTarget[];
  onArchived: (target: ResetTarget, ids: string[]) => void;
}

const groups = [
  { kind: 'area', label: 'Which area was reset?' },
  { kind: 'grade', label: 'Or which grade?' },
] as const;

/** Pick an area or a grade, untick what stays, archive the rest. */
export function TakeDown({ layout, targets, onArchived }: TakeDownProps): ReactNode {
  const run = useCommand();
  const now = useNow(MINUTE);
  const [pickedId, setPickedId] = useState<ResetTarget['id']>();
  const [staying, setStaying] = useState<string[]>([]);
  const target = targets.find(({ id }) => id === pickedId);
  const problems = target?.problems ?? [];
  const going = problems.map(({ problem }) => problem.id).filter((id) => !staying.includes(id));

  const archive = async (from: ResetTarget): Promise<void> => {
    const done = await run(archiveProblems, going);
    if (done) onArchived(from, done.result);
  };

  const choices = (
    <View style={styles.choices}>
      {groups.map(({ kind, label }) => (
        <Field key={kind} label={label}>
          <ChipGrid>
            {targets
              .filter((each) => each.kind === kind)
              .map(({ id, name, problems: { length } }) => (
                <Chip
                  key={id}
                  label={`${name} · ${length}`}
                  aria-label={`${name}, ${plural(length, 'problem')}`}
                  dot={layout.levels.find((level) => level.id === id)?.colorHex}
                  selected={id === pickedId}
                  onPress={() => setPickedId(id)}
                />
              ))}
          </ChipGrid>
        </Field>
      ))}
      <Text variant="caption" tone="muted">
        {problems.length > 0 && 'Untick what is still on the wall. '}Archived problems stay in your
        history and charts.
      </Text>
    </View>
  );
  return (
    <Screen
      title="Wall reset"
      scroll={false}
      footer={
        target && (
          <Button
            large
            kind="primary"
            label={
              going.length > 0 ? `Archive ${plural(going.length, 'problem')}` : 'Add the new set'
            }
            onPress={() => void archive(target)}
          />
        )
      }
    >
      <ProblemList
        problems={problems}
        ListHeaderComponent={choices}
        renderRow={(history) => (
          <ProblemCheckRow
            history={history}
            now={now}
            checked={!staying.includes(history.problem.id)}
            onToggle={(id) => setStaying(toggled(staying, id))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { paddingHorizontal: space.lg, gap: space.md } });
