import type { GestureResponderEvent, ViewProps } from 'react-native';

export interface PressPoint {
  /** Within the view. */
  x: number;
  y: number;
  pageX: number;
  pageY: number;
}

export type PressHandlers = Record<'onStart' | 'onMove' | 'onLift', (at: PressPoint) => void>;

function pointOf({ nativeEvent }: GestureResponderEvent): PressPoint {
  const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
  return { x, y, pageX, pageY };
}

/** The props with which a view follows a press, unless a scroll takes that away. */
export function trackPress({ onStart, onMove, onLift }: PressHandlers): ViewProps {
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => onStart(pointOf(event)),
    onResponderMove: (event) => onMove(pointOf(event)),
    onResponderRelease: (event) => onLift(pointOf(event)),
  };
}
