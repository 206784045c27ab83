import type { Point } from '@logbook/core/wall/pins';
import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const AT_REST: Point = { x: 0, y: 0 };

interface DraggablePinProps {
  /** Called with how far it was dragged. It stays there until this resolves. */
  onDrop: (by: Point) => Promise<unknown>;
  children: ReactNode;
}

export function DraggablePin({ onDrop, children }: DraggablePinProps): ReactNode {
  const downAt = useSharedValue(AT_REST);
  const offset = useSharedValue(AT_REST);
  const drop = (by: Point): void => void onDrop(by).then(() => offset.set(AT_REST));
  const pan = usePanGesture({
    minDistance: 6,
    onBegin: (event) => {
      'worklet';
      downAt.set({ x: event.absoluteX, y: event.absoluteY });
    },
    onUpdate: (event) => {
      'worklet';
      offset.set({ x: event.absoluteX - downAt.get().x, y: event.absoluteY - downAt.get().y });
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.canceled) offset.set(AT_REST);
      else scheduleOnRN(drop, offset.get());
    },
  });
  const movement = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={movement}>{children}</Animated.View>
    </GestureDetector>
  );
}
