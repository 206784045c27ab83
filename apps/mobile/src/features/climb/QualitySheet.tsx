import type { PlacedProblem } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useKeys } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { Dot } from '@/ui/Dot';
import { StarPicker } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { radius, shadow, space, themedStyles } from '@/ui/theme';
import { DISMISS_AFTER_MS, useAutoDismiss } from '@/ui/useAutoDismiss';

/** A tap meant for a star that has just gone must not land on what was under it. */
const LATE_TAP_MS = 600;

// Declared, so that neither a phone nor a browser runs any code for its frames.
const shrinking = {
  animationName: { from: { transform: [{ scaleX: 1 }] }, to: { transform: [{ scaleX: 0 }] } },
  animationDuration: DISMISS_AFTER_MS,
  animationTimingFunction: 'linear',
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

function Countdown(): ReactNode {
  const styles = useStyles();
  return useReducedMotion() ? null : <Animated.View style={[styles.countdown, shrinking]} />;
}

interface QualitySheetProps {
  of: PlacedProblem;
  /** Null leaves the attempt unrated. */
  onRate: (stars: number | null) => void;
}

/** Lies over the foot of the card after an attempt, which is already stored. */
export function QualitySheet({ of, onRate }: QualitySheetProps): ReactNode {
  const styles = useStyles();
  const [expired, setExpired] = useState(false);
  const { running, focusProps } = useAutoDismiss(() => setExpired(true));
  useKeys(Object.fromEntries([1, 2, 3, 4, 5].map((stars) => [stars, () => onRate(stars)])));
  const skip = useEffectEvent(() => onRate(null));
  useEffect(() => {
    if (!expired) return;
    const timer = setTimeout(skip, LATE_TAP_MS);
    return () => clearTimeout(timer);
  }, [expired]);
  if (expired) return <Pressable aria-hidden tabIndex={-1} style={styles.place} />;
  return (
    <TextScaleLimit value={BAR_TEXT_SCALE}>
      <View {...focusProps} style={[styles.place, styles.sheet]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="heading">How well did you climb it?</Text>
            <View style={styles.problem}>
              <Dot color={of.level.colorHex} size={10} />
              <Text variant="caption" tone="muted" numberOfLines={1} style={styles.titles}>
                {problemName(of)}
              </Text>
            </View>
          </View>
          <Button kind="quiet" label="Skip" onPress={() => onRate(null)} />
        </View>
        <StarPicker value={null} onPick={onRate} />
        <View style={styles.scale}>
          {['Scrappy', 'Effortless'].map((word) => (
            <Text key={word} variant="caption" tone="muted">
              {word}
            </Text>
          ))}
        </View>
        {running && <Countdown />}
      </View>
    </TextScaleLimit>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.xs,
    minHeight: 132,
  },
  sheet: {
    ...shadow,
    padding: space.sm,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingLeft: space.xs + 2,
  },
  titles: { flex: 1 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.outline,
  },
}));
