import type { Size } from '@logbook/core/wall/pins';
import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/ui/IconButton';
import { radius, space, themedStyles } from '@/ui/theme';
import { WHOLE, keptInFrame, zoomedAt } from './zoom';

const STEP = 2.5;

/** Pinch or double-tap to zoom, and drag to look around. The button serves a mouse or a keyboard. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactNode {
  const styles = useStyles();
  const zoom = useSharedValue({ ...WHOLE });
  const frame = useSharedValue<Size>({ width: 1, height: 1 });
  const picture = useSharedValue<Size>({ width: 1, height: 1 });

  const toggleAt = (x: number, y: number): void => {
    'worklet';
    const next = zoom.get().scale > 1 ? WHOLE : zoomedAt(WHOLE, STEP, x, y, frame.get());
    zoom.set(withTiming({ ...keptInFrame(next, picture.get(), frame.get()) }));
  };
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = zoomedAt(zoom.get(), scaleChange, focalX, focalY, frame.get());
      zoom.set(keptInFrame(next, picture.get(), frame.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(keptInFrame({ scale, x: x + changeX, y: y + changeY }, picture.get(), frame.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleAt(x, y);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => {
            frame.set({ width: layout.width, height: layout.height });
            zoom.set(WHOLE);
          }}
          style={styles.frame}
        >
          <Animated.View testID="zoomed-photo" style={[styles.picture, transform]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              cachePolicy="memory"
              contentFit="contain"
              // The default decodes it at the size of the frame, which would blur when zoomed.
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => picture.set({ width, height })}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={ZoomIn}
        label="Zoom in or out"
        onPress={() => toggleAt(frame.get().width / 2, frame.get().height / 2)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
