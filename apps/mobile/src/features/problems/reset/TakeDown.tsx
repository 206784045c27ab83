import { archiveProblems } from '@logbook/client/problems/archive';
import type { ResetTarget } from '@logbook/core/problems/wallReset';
import { plural } from '@logbook/core/text/plural';
import { MINUTE } from '@logbook/core/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommand } from '@/shared/logbook/useCommand';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/useNow';
import { ProblemCheckRow } from '../ProblemCheckRow';
import { ProblemList } from '../ProblemList';
import { toggled } from '../toggle';
import { TargetChoice } from './TargetChoice';

interface TakeDownProps {
  targets: ResetTarget[];
  onArchived: (target: ResetTarget, ids: string[]) => void;
}

function hintFor(target: ResetTarget | undefined): string {
  if (!target) return 'What has come down is archived, and stays in your history and charts.';
  return target.problems.length > 0 ? 'Untick what is still on the wall.' : 'Nothing to archive.';
}

/** Pick an area or a grade, untick what stays, archive the rest. */
export function TakeDown({ targets, onArchived }: TakeDownProps): ReactNode {
  const run = useCommand();
  const now = useNow(MINUTE);
  const [pickedId, setPickedId] = useState<ResetTarget['id']>();
  const [staying, setStaying] = useState<string[]>([]);
  const target = targets.find(({ id }) => id === pickedId);
  const problems = target?.problems ?? [];
  const ids = problems.map(({ problem }) => problem.id);
  const stays = new Set(staying);
  const going = ids.filter((id) => !stays.has(id));

  const archive = async (from: ResetTarget): Promise<void> => {
    const done = await run(archiveProblems, going);
    if (done) onArchived(from, done.result);
  };

  const choices = (
    <View style={styles.choices}>
      <TargetChoice
        targets={targets}
        picked={target}
        onPick={(picked) => {
          setPickedId(picked?.id);
          setStaying([]);
        }}
      />
      <View style={styles.hint}>
        <Text variant="caption" tone="muted" style={styles.hintText}>
          {hintFor(target)}
        </Text>
        {problems.length > 1 && (
          <Button
            kind="quiet"
            label={going.length > 0 ? 'Untick all' : 'Tick all'}
            onPress={() => setStaying(going.length > 0 ? ids : [])}
          />
        )}
      </View>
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
        orderKey={String(pickedId)}
        ListHeaderComponent={choices}
        renderRow={(history) => (
          <ProblemCheckRow
            history={history}
            now={now}
            checked={!stays.has(history.problem.id)}
            onToggle={(id) => setStaying(toggled(staying, id))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, gap: space.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hintText: { flex: 1 },
});
