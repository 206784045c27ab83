import { closenessName } from '@logbook/core/attempts/closeness';
import { problemName } from '@logbook/core/problems/naming';
import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { useKeys } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { StarPicker } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles } from '@/ui/theme';
import { useAutoDismiss } from '@/ui/useAutoDismiss';
import { useClimb } from './ClimbProvider';
import { useCooldown } from './useCooldown';

/** A tap meant for a star that has just gone must not land on what takes its place. */
const LATE_TAP_MS = 600;

const wording = {
  fail: { question: 'How close was it?', scale: [1, 5].map(closenessName) },
  send: { question: 'How well did you climb it?', scale: ['Scrappy', 'Effortless'] },
};

interface PromptProps {
  /** Null while there is nothing to rate. */
  attemptId: string | null;
  inert?: boolean;
  style: ViewStyle;
  onExpire?: () => void;
  children: ReactNode;
}

/** Shows for five seconds after an attempt. Its content waits out of sight, to come up at once. */
function Prompt({ attemptId, inert, style, onExpire, children }: PromptProps): ReactNode {
  const styles = useStyles();
  const { rate } = useClimb();
  const shown = attemptId !== null;
  const afterFirstPaint = useDeferredValue(true, false);
  const focusProps = useAutoDismiss(attemptId, () => {
    onExpire?.();
    rate(null);
  });
  useKeys(
    shown ? Object.fromEntries([1, 2, 3, 4, 5].map((stars) => [stars, () => rate(stars)])) : null,
  );
  if (!shown && !afterFirstPaint) return null;
  return (
    <View
      {...focusProps}
      role="group"
      aria-disabled={inert}
      style={[shown ? style : styles.hidden, inert && styles.inert]}
    >
      <TextScaleLimit value={BAR_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}

/** The stars as the foot of a card, under its marks. */
export function StarsOnCard(): ReactNode {
  const styles = useStyles();
  const { card, toRate, rate } = useClimb();
  const lateTap = useCooldown(LATE_TAP_MS);
  const asked = card && toRate;
  const { question, scale } = wording[asked?.attempt.outcome ?? 'fail'];
  return (
    <>
      <Prompt attemptId={asked?.attempt.id ?? null} style={styles.foot} onExpire={lateTap.start}>
        <View style={styles.row}>
          <View style={styles.question}>
            {asked && <Text variant="heading">{question}</Text>}
            {asked && asked.attempt.problemId !== card.problem.id && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {problemName(asked.card)}
              </Text>
            )}
          </View>
          <Button kind="quiet" label="Skip" onPress={() => rate(null)} />
        </View>
        <StarPicker value={null} size={32} onPick={rate} />
        <View style={styles.scale}>
          {asked &&
            scale.map((word) => (
              <Text key={word} variant="caption" tone="muted">
                {word}
              </Text>
            ))}
        </View>
      </Prompt>
      {card && !asked && lateTap.active && (
        <Pressable aria-hidden tabIndex={-1} style={styles.shield} />
      )}
    </>
  );
}

/**
 * The stars after a send that leaves no card to log on. They lie over Fail and Send, which are off,
 * so that nothing on the wall is covered or moves. A second tap on Send doesn't rate.
 */
export function StarsOverButtons(): ReactNode {
  const styles = useStyles();
  const { card, toRate, settling, rate } = useClimb();
  const attemptId = toRate && !card ? toRate.attempt.id : null;
  return (
    <Prompt attemptId={attemptId} inert={settling} style={styles.overButtons}>
      {toRate && !card && (
        <Text variant="caption" numberOfLines={1} style={styles.shortQuestion}>
          {wording[toRate.attempt.outcome].question}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.fill}>
          <StarPicker value={null} size={32} onPick={rate} />
        </View>
        <Button kind="quiet" label="Skip" onPress={() => rate(null)} />
      </View>
    </Prompt>
  );
}

const useStyles = themedStyles((colors) => ({
  hidden: { display: 'none' },
  inert: { pointerEvents: 'none' },
  foot: { borderTopWidth: 1, borderColor: colors.line },
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2.6 * TARGET },
  overButtons: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.lg,
    right: space.lg,
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  fill: { flex: 1 },
  question: { flex: 1, paddingLeft: space.lg, paddingVertical: space.xs + 2 },
  shortQuestion: { paddingHorizontal: space.lg, fontWeight: '600' },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
}));
