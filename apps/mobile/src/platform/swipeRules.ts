// How a swipe behaves on every platform. A share is the drag's distance over the card's width.
import type { Outcome } from '@logbook/core/entities/entities';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

/** The share that a swipe must pass, whatever its speed. */
const THRESHOLD = 0.35;
/** Further than a scroll view waits, so that the wall and its row of colours can still scroll. */
export const DRAG_STARTS_AT = 15;
export const SETTLE_MS = 260;
/** The size from which the next card grows into place. */
export const NEXT_CARD_SCALE = 0.94;

export interface SwipeableProps {
  style: ViewStyle;
  /** The card is in a scroll view, which keeps the vertical drags. */
  scrolls: boolean;
  /** What a drag reveals on its way to each outcome. */
  stamps: Record<Outcome, { style: ViewStyle[]; content: ReactNode }>;
  /** Returns whether another card takes this one's place. */
  onSwipe: (outcome: Outcome) => boolean;
  children: ReactNode;
}

/** What letting go would log. */
export function outcomeAt(share: number): Outcome | null {
  'worklet';
  if (Math.abs(share) <= THRESHOLD) return null;
  return share > 0 ? 'send' : 'fail';
}

export function tiltAt(share: number): `${number}deg` {
  'worklet';
  return `${10 * share}deg`;
}

/** A stamp jumps to full strength at the threshold, with the haptic tick. */
export function stampAt(share: number, outcome: Outcome): { opacity: number; scale: number } {
  'worklet';
  if (outcomeAt(share) === outcome) return { opacity: 1, scale: 1.1 };
  const progress = (outcome === 'send' ? share : -share) / THRESHOLD;
  return { opacity: Math.max(0, 0.7 * progress), scale: 1 };
}
