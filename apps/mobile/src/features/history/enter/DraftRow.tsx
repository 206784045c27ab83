import { appearance, dotted } from '@logbook/core/problems/naming';
import { MAX_GOES, withRowChanged, type PlacedRow } from '@logbook/core/sessions/sessionDraft';
import { plural } from '@logbook/core/text/plural';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '@/platform/screenReader';
import { ProblemChip } from '@/shared/problems/ProblemChip';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import type { EditDraft } from './useDraft';

function Step({ icon: Icon, ...props }: TouchableProps & { icon: LucideIcon }): ReactNode {
  const styles = useStyles();
  const { ink } = useColors();
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.pill, styles.step]}>
        <Icon aria-hidden size={16} color={ink} />
      </View>
    </Touchable>
  );
}

interface DraftRowProps {
  row: PlacedRow;
  edit: EditDraft;
  onOpen: (key: number) => void;
}

/** A problem with a stepper for its goes, and a switch for whether the last of them was a send. */
export function DraftRow({ row, edit, onOpen }: DraftRowProps): ReactNode {
  const styles = useStyles();
  const largeText = useLargeText();
  const { key, goes, sent, placed, described, again } = row;
  const { problem, level, area } = placed;
  const origin = again ? 'Again' : described && 'New';
  const detail = dotted(origin, area?.name, problem.label, appearance(problem));
  const step = (by: number): void => {
    edit((draft) => withRowChanged(draft, key, (old) => ({ goes: old.goes + by })));
    announce(plural(goes + by, 'go', 'goes'));
  };
  const toggle = (): void =>
    edit((draft) => withRowChanged(draft, key, (old) => ({ sent: !old.sent })));
  return (
    <View
      testID="draft-row"
      role="group"
      aria-label={dotted(level.label, detail)}
      style={styles.row}
    >
      <Touchable
        accessibilityHint="Describes, repeats or removes this row"
        onPress={() => onOpen(key)}
        style={[styles.problem, largeText && styles.ownLine]}
      >
        <ProblemChip of={placed} size={38} />
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={3}>
            {level.label}
          </Text>
          {detail !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.controls}>
        <Step
          icon={Minus}
          aria-label={goes > 1 ? 'One go fewer' : 'Remove row'}
          onPress={() => step(-1)}
        />
        <Text variant="heading" style={styles.goes}>
          {goes}
        </Text>
        <Step
          icon={Plus}
          aria-label="One go more"
          disabled={goes >= MAX_GOES}
          onPress={() => step(1)}
        />
        <Touchable
          role="switch"
          aria-checked={sent}
          onPress={toggle}
          style={[styles.target, styles.switch]}
        >
          <View style={[styles.pill, styles.unsent, sent && styles.sent]}>
            <Text variant="label" tone={sent ? 'onInk' : 'muted'}>
              Sent
            </Text>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const PILL = 37;

const useStyles = themedStyles((colors) => ({
  row: {
    paddingVertical: space.xs + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  problem: {
    flex: 1,
    minWidth: 110,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    borderRadius: radius.sm,
  },
  ownLine: { minWidth: '100%' },
  words: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: PILL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  step: { width: PILL, backgroundColor: colors.sunken },
  goes: { minWidth: space.xl, textAlign: 'center', fontVariant: ['tabular-nums'] },
  switch: { marginLeft: space.xs },
  unsent: {
    paddingHorizontal: space.sm + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  sent: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
