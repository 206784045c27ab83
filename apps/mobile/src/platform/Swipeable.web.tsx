import type { Outcome } from '@logbook/core/entities/entities';
import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from './haptics';
import { onSidewaysDrag } from './sidewaysDrag.web';
import {
  NEXT_CARD_SCALE,
  SETTLE_MS,
  outcomeAt,
  stampAt,
  tiltAt,
  type SwipeableProps,
} from './swipeRules';

const OUTCOMES: Outcome[] = ['fail', 'send'];

/** Takes an element back to rest. The browser animates it without the main thread. */
function settle(element: HTMLElement, from: Keyframe | null): void {
  element.style.transform = element.style.opacity = '';
  if (!from || matchMedia('(prefers-reduced-motion)').matches) return;
  const timing = { duration: SETTLE_MS, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' };
  element.animate([{ ...from, offset: 0 }], timing);
}

function followSwipes(card: HTMLElement, onSwipe: SwipeableProps['onSwipe']): () => void {
  const stamps = OUTCOMES.map((outcome) => ({
    outcome,
    element: card.querySelector(`[data-testid=stamp-${outcome}]`) as HTMLElement,
  }));
  let reached: Outcome | null = null;
  return onSidewaysDrag(card, {
    onMove(share) {
      card.style.transform = `translateX(${100 * share}%) rotate(${tiltAt(share)})`;
      for (const { outcome, element } of stamps) {
        const { opacity, scale } = stampAt(share, outcome);
        element.style.opacity = String(opacity);
        element.style.transform = `scale(${scale})`;
      }
      if (outcomeAt(share) !== reached) tick();
      reached = outcomeAt(share);
    },
    onEnd(cancelled) {
      const nextCard = !cancelled && reached !== null && onSwipe(reached);
      reached = null;
      settle(card, { transform: nextCard ? `scale(${NEXT_CARD_SCALE})` : card.style.transform });
      for (const { element } of stamps) {
        const { opacity } = element.style;
        settle(element, nextCard || opacity === '0' ? null : { opacity });
      }
    },
  });
}

/**
 * In a browser, Gesture Handler and Reanimated run on the main thread and are slow to load. A drag
 * here sets three styles, and renders nothing.
 */
export function Swipeable({
  style,
  scrolls,
  stamps,
  onSwipe,
  children,
}: SwipeableProps): ReactNode {
  const card = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  const swiped = useEffectEvent(onSwipe);
  useEffect(() => (card.current ? followSwipes(card.current, swiped) : undefined), []);
  return (
    <View
      ref={card}
      testID="deck-card"
      style={[style, styles.moving, scrolls ? styles.verticalScroll : styles.noScroll]}
    >
      {children}
      {OUTCOMES.map((outcome) => (
        <View
          key={outcome}
          aria-hidden
          testID={`stamp-${outcome}`}
          style={[stamps[outcome].style, styles.moving, styles.stamp]}
        >
          {stamps[outcome].content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a layer of its own, the element would be painted anew for each frame of a drag.
  moving: { willChange: 'transform, opacity', userSelect: 'none' },
  noScroll: { touchAction: 'none' },
  verticalScroll: { touchAction: 'pan-y' },
  stamp: { opacity: 0 },
});
