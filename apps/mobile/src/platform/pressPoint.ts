import type { GestureResponderEvent } from 'react-native';

/** Where a press landed in the view that it hit. Null if no finger made it. */
export function pressPoint({
  nativeEvent,
}: GestureResponderEvent): { x: number; y: number } | null {
  const { locationX: x, locationY: y } = nativeEvent;
  return Number.isFinite(x) ? { x, y } : null;
}
