import type { Outcome } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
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
import { tick } from './haptics';
import {
  DRAG_STARTS_AT,
  NEXT_CARD_SCALE,
  SETTLE_MS,
  outcomeAt,
  stampAt,
  tiltAt,
  type SwipeableProps,
} from './swipeRules';

const SPRING = { duration: SETTLE_MS, dampingRatio: 0.85 };

interface StampProps {
  outcome: Outcome;
  offset: SharedValue<number>;
  width: SharedValue<number>;
  style: ViewStyle[];
  content: ReactNode;
}

function Stamp({ outcome, offset, width, style, content }: StampProps): ReactNode {
  const reveal = useAnimatedStyle(() => {
    const { opacity, scale } = stampAt(offset.get() / width.get(), outcome);
    return { opacity, transform: [{ scale }] };
  });
  return (
    <Animated.View aria-hidden style={[style, reveal]}>
      {content}
    </Animated.View>
  );
}

/** The card's movement. A drag runs on the UI thread and renders nothing. */
export function Swipeable({ style, stamps, onSwipe, children }: SwipeableProps): ReactNode {
  const width = useSharedValue(Infinity);
  const downAt = useSharedValue(0);
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);

  const swiped = (outcome: Outcome): void => {
    const nextCard = onSwipe(outcome);
    offset.set(nextCard ? 0 : withSpring(0, SPRING));
    if (!nextCard) return;
    scale.set(withSequence(withTiming(NEXT_CARD_SCALE, { duration: 0 }), withSpring(1, SPRING)));
  };

  const pan = usePanGesture({
    testID: 'deck-swipe',
    activeOffsetX: [-DRAG_STARTS_AT, DRAG_STARTS_AT],
    maxPointers: 1,
    // translationX restarts when the gesture activates, so distance is taken from the touch down.
    onBegin: (event) => {
      'worklet';
      downAt.set(event.absoluteX);
    },
    onUpdate: (event) => {
      'worklet';
      const before = outcomeAt(offset.get() / width.get());
      offset.set(event.absoluteX - downAt.get());
      if (outcomeAt(offset.get() / width.get()) !== before) scheduleOnRN(tick);
    },
    onDeactivate: (event) => {
      'worklet';
      const outcome = outcomeAt((event.absoluteX - downAt.get()) / width.get());
      if (outcome && !event.canceled) scheduleOnRN(swiped, outcome);
      else offset.set(withSpring(0, SPRING));
    },
  });

  const movement = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: tiltAt(offset.get() / width.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <Animated.View
      testID="deck-card"
      // A card that is out of sight measures zero, which any touch would pass.
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || Infinity)}
      style={[style, movement]}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
      <Stamp outcome="fail" offset={offset} width={width} {...stamps.fail} />
      <Stamp outcome="send" offset={offset} width={width} {...stamps.send} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 } });
