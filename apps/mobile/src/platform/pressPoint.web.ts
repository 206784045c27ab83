import type { MouseEvent } from 'react';

/** In a browser a press is a click, and one from the keyboard has a count of zero. */
export function pressPoint({ nativeEvent }: MouseEvent): { x: number; y: number } | null {
  return nativeEvent.detail > 0 ? { x: nativeEvent.offsetX, y: nativeEvent.offsetY } : null;
}
