import { closenessName } from '@logbook/core/attempts/closeness';
import type { Outcome } from '@logbook/core/entities/entities';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useKeys } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { StarPicker } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles } from '@/ui/theme';
import { useAutoDismiss } from '@/ui/useAutoDismiss';

/** A tap meant for a star that has just gone must not land on what takes its place. */
const LATE_TAP_MS = 600;

const wording = {
  fail: { question: 'How close was it?', scale: [1, 5].map(closenessName) },
  send: { question: 'How well did you climb it?', scale: ['Scrappy', 'Effortless'] },
};

interface QualityPromptProps {
  outcome: Outcome;
  /** The problem's name, if the card shows another by now. */
  about?: string;
  /** It lies over Fail and Send, which have no card to log on. Otherwise it is the card's foot. */
  overButtons?: boolean;
  /** A second tap on Send could still land on a star. */
  settling?: boolean;
  /** Null leaves the attempt unrated. */
  onRate: (stars: number | null) => void;
}

/** The stars, for five seconds after an attempt. They cover nothing that could be tapped. */
export function QualityPrompt({
  outcome,
  about,
  overButtons,
  settling,
  onRate,
}: QualityPromptProps): ReactNode {
  const styles = useStyles();
  const [expired, setExpired] = useState(false);
  const { focusProps } = useAutoDismiss(() => setExpired(true));
  useKeys(Object.fromEntries([1, 2, 3, 4, 5].map((stars) => [stars, () => onRate(stars)])));
  const close = useEffectEvent(() => onRate(null));
  useEffect(() => {
    if (!expired) return;
    const timer = setTimeout(close, LATE_TAP_MS);
    return () => clearTimeout(timer);
  }, [expired]);
  if (expired) return !overButtons && <Pressable aria-hidden tabIndex={-1} style={styles.shield} />;

  const { question, scale } = wording[outcome];
  const tap = (stars: number | null): void => {
    if (!settling) onRate(stars);
  };
  const picker = <StarPicker value={null} size={32} onPick={tap} />;
  const skip = <Button kind="quiet" label="Skip" onPress={() => tap(null)} />;
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      {overButtons ? (
        <View {...focusProps} role="group" aria-disabled={settling} style={styles.overButtons}>
          <Text variant="caption" numberOfLines={1} style={styles.shortQuestion}>
            {question}
          </Text>
          <View style={styles.row}>
            <View style={styles.fill}>{picker}</View>
            {skip}
          </View>
        </View>
      ) : (
        <View {...focusProps} style={styles.foot}>
          <View style={styles.row}>
            <View style={styles.question}>
              <Text variant="heading">{question}</Text>
              {about !== undefined && (
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {about}
                </Text>
              )}
            </View>
            {skip}
          </View>
          {picker}
          <View style={styles.scale}>
            {scale.map((word) => (
              <Text key={word} variant="caption" tone="muted">
                {word}
              </Text>
            ))}
          </View>
        </View>
      )}
    </TextScaleLimit>
  );
}

const useStyles = themedStyles((colors) => ({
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
  question: { flex: 1, paddingLeft: space.lg },
  shortQuestion: { paddingHorizontal: space.lg, fontWeight: '600' },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
}));
