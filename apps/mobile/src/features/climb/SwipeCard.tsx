import type { Outcome } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cancelPress } from '@/platform/cancelPress';
import { tick } from '@/platform/haptics';
import { ownLayer } from '@/platform/ownLayer';
import { Text } from '@/ui/Text';
import { radius, shadow, space, themedStyles } from '@/ui/theme';
import { useCramped } from './useCramped';

/** The share of the card's width that a swipe must pass, whatever its speed. */
const THRESHOLD = 0.35;
const SPRING = { duration: 260, dampingRatio: 0.85 };

interface StampProps {
  outcome: Outcome;
  offset: SharedValue<number>;
  width: SharedValue<number>;
}

function Stamp({ outcome, offset, width }: StampProps): ReactNode {
  const styles = useStyles();
  const direction = outcome === 'send' ? 1 : -1;
  const reveal = useAnimatedStyle(() => {
    const progress = (direction * offset.get()) / (THRESHOLD * width.get());
    // It jumps to full strength at the threshold, with the haptic tick.
    const past = progress > 1;
    return {
      opacity: past ? 1 : Math.max(0, 0.7 * progress),
      transform: [{ scale: past ? 1.1 : 1 }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[outcome], reveal]}>
      <Text variant="display">{outcome.toUpperCase()}</Text>
    </Animated.View>
  );
}

interface SwipeCardProps {
  /** Returns whether the attempt was taken. */
  onSwipe: (outcome: Outcome) => boolean;
  children: ReactNode;
}

/** The card's movement. A drag runs on the UI thread and renders nothing. */
export function SwipeCard({ onSwipe, children }: SwipeCardProps): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  const width = useSharedValue(Infinity);
  const downAt = useSharedValue(0);
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);

  const swiped = (outcome: Outcome): void => {
    const nextCard = onSwipe(outcome) && outcome === 'send';
    offset.set(nextCard ? 0 : withSpring(0, SPRING));
    if (nextCard) scale.set(withSequence(withTiming(0.94, { duration: 0 }), withSpring(1, SPRING)));
  };

  const pan = usePanGesture({
    testID: 'deck-swipe',
    // Further than a scroll view waits, so that the wall and its row of colours can still scroll.
    activeOffsetX: [-15, 15],
    maxPointers: 1,
    // translationX restarts when the gesture activates, so distance is taken from the touch down.
    onBegin: (event) => {
      'worklet';
      downAt.set(event.absoluteX);
    },
    onUpdate: (event) => {
      'worklet';
      const distance = event.absoluteX - downAt.get();
      const limit = THRESHOLD * width.get();
      if (Math.abs(distance) > limit !== Math.abs(offset.get()) > limit) scheduleOnRN(tick);
      offset.set(distance);
    },
    onDeactivate: (event) => {
      'worklet';
      const distance = event.absoluteX - downAt.get();
      scheduleOnRN(cancelPress);
      if (event.canceled || Math.abs(distance) <= THRESHOLD * width.get()) {
        offset.set(withSpring(0, SPRING));
        return;
      }
      scheduleOnRN(swiped, distance > 0 ? 'send' : 'fail');
    },
  });

  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${(10 * offset.get()) / width.get()}deg` },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View
      testID="deck-card"
      // A card that is out of sight measures zero, which any touch would pass.
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || Infinity)}
      style={[styles.card, movement]}
    >
      <GestureDetector gesture={pan} touchAction={cramped ? 'pan-y' : 'none'}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
      <Stamp outcome="fail" offset={offset} width={width} />
      <Stamp outcome="send" offset={offset} width={width} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...shadow,
    ...ownLayer,
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  stamp: {
    ...ownLayer,
    position: 'absolute',
    top: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  fail: { right: space.xl },
  send: { left: space.xl },
}));
