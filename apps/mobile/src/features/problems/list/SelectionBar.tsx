import { sorted } from '@logbook/core/collections';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { compareAdded } from '@logbook/core/views/order';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space, themedStyles } from '@/ui/theme';
import { useProblemActions } from '../useProblemActions';
import { useUnarchive } from '../useUnarchive';
import { TagSheet } from './TagSheet';

interface SelectionBarProps {
  rows: ProblemHistory[];
  /** All that is ticked, also under an earlier search or filter. */
  chosen: ProblemHistory[];
  /** Null ends the selection. */
  onChange: (chosen: ProblemHistory[] | null) => void;
}

const idsOf = (histories: ProblemHistory[]): string[] => histories.map(({ problem }) => problem.id);

export function SelectionBar({ rows, chosen, onChange }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const actions = useProblemActions();
  const { unarchive, question } = useUnarchive(() => onChange(null));
  const [tagging, setTagging] = useState(false);
  const chosenIds = new Set(idsOf(chosen));
  const unticked = rows.filter(({ problem }) => !chosenIds.has(problem.id));
  const active = chosen.filter(({ problem }) => problem.status === 'active');
  const everything = unticked.length === 0;
  const [older, newer] = chosen.length === 2 ? sorted(chosen, compareAdded) : [];
  const finish = (action: Promise<boolean>): void =>
    void action.then((done) => done && onChange(null));

  return (
    <View style={styles.bar}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <View style={styles.summary}>
          <Text variant="heading" aria-live="polite" style={styles.count}>
            {chosen.length} selected
          </Text>
          <Button
            kind="quiet"
            label={everything ? 'Select none' : 'Select all'}
            onPress={() => onChange(everything ? [] : [...chosen, ...unticked])}
          />
          <Button kind="quiet" label="Done" onPress={() => onChange(null)} />
        </View>
        <ChipRow>
          <Chip
            icon={Archive}
            label="Archive"
            disabled={active.length === 0}
            onPress={() => finish(actions.archive(idsOf(active)))}
          />
          {active.length < chosen.length && (
            <Chip
              icon={ArchiveRestore}
              label="Unarchive"
              onPress={() => unarchive(idsOf(chosen))}
            />
          )}
          <Chip
            icon={Tag}
            label="Tag"
            disabled={chosen.length === 0}
            onPress={() => setTagging(true)}
          />
          {older && newer && (
            <Chip
              icon={Merge}
              label="Merge both"
              onPress={() => finish(actions.merge(newer, older))}
            />
          )}
        </ChipRow>
      </TextScaleLimit>
      {question}
      {tagging && (
        <TagSheet
          problems={chosen.map(({ problem }) => problem)}
          onClose={() => setTagging(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingBottom: space.sm, borderTopWidth: 1, borderColor: colors.line },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    columnGap: space.sm,
  },
  count: { flex: 1 },
}));
