import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;

/** How much the phone's settings enlarge text. */
export function useTextScale(): number {
  return Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale);
}

/** Text is so large that what sits side by side should stack. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.4;
}

/** An icon or a dot beside text grows with it, by half as much. */
export function useIconSize(size: number): number {
  return Math.round((size * (1 + Math.max(1, useTextScale()))) / 2);
}
