import type { PlacedProblem } from '@logbook/core/problems/history';
import { problemName } from '@logbook/core/problems/naming';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Button } from '@/ui/Button';
import { Dot } from '@/ui/Dot';
import { StarPicker } from '@/ui/Stars';
import { Text } from '@/ui/Text';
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
  const skip = useEffectEvent(() => onRate(null));
  useEffect(() => {
    if (!expired) return;
    const timer = setTimeout(skip, LATE_TAP_MS);
    return () => clearTimeout(timer);
  }, [expired]);
  if (expired) return <Pressable aria-hidden tabIndex={-1} style={styles.place} />;
  return (
    <View {...focusProps} style={[styles.place, styles.sheet]}>
      <View style={styles.header}>
        <Dot color={of.level.colorHex} />
        <View style={styles.titles}>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            How well did you climb it?
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {problemName(of)}
          </Text>
        </View>
        <Button kind="quiet" label="Skip" onPress={() => onRate(null)} />
      </View>
      <StarPicker value={null} onPick={onRate} />
      <View style={styles.scale}>
        {['Scrappy', 'Effortless'].map((word) => (
          <Text key={word} variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {word}
          </Text>
        ))}
      </View>
      {running && <Countdown />}
    </View>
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
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.sm },
  titles: { flex: 1 },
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
