import { createContext, use } from 'react';
import { useFontScale } from '@/platform/fontScale';

export const MAX_TEXT_SCALE = 2;

/** A bar has a fixed place and can't scroll, so its text grows less, as in the phones' own apps. */
export const BAR_TEXT_SCALE = 1.3;

/** Limits how much the text and icons below it grow. */
export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

/** How much the phone's settings enlarge text. */
export function useTextScale(): number {
  return Math.min(use(TextScaleLimit), useFontScale());
}

/** Text is so large that what sits side by side should stack. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.4;
}

/** An icon or a dot beside text grows with it, by half as much. */
export function useIconSize(size: number): number {
  return Math.round((size * (1 + Math.max(1, useTextScale()))) / 2);
}
