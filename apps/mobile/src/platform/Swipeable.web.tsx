import type { Outcome } from '@logbook/core/entities/entities';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterPaint } from './afterPaint.web';
import { domProps } from './domProps.web';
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

/** A frame in, so that the first one after a lift already moves. */
const TIMING = { duration: SETTLE_MS, delay: -16, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' };
/** The share at which a card has left the screen. */
const GONE = 1.3;

const transformAt = (share: number): string =>
  `translateX(${100 * share}%) rotate(${tiltAt(share)})`;

const gliding = new WeakMap<HTMLElement, Animation>();

/** Takes an element to a transform, or to rest. The browser animates it without the main thread. */
function glide(element: HTMLElement, from: Keyframe | null, transform = ''): void {
  gliding.get(element)?.cancel();
  Object.assign(element.style, { transform, opacity: '' });
  if (!from || matchMedia('(prefers-reduced-motion)').matches) return;
  gliding.set(element, element.animate([{ ...from, offset: 0 }], TIMING));
}

function followSwipes(card: HTMLElement, onSwipe: SwipeableProps['onSwipe']): () => void {
  const stamps = OUTCOMES.map((outcome) => ({
    outcome,
    element: card.querySelector(`[data-testid=stamp-${outcome}]`) as HTMLElement,
  }));
  const hideStamps = (fading: boolean): void => {
    for (const { element } of stamps) {
      const { opacity } = element.style;
      glide(element, fading && opacity !== '0' ? { opacity } : null);
    }
  };
  let reached: Outcome | null = null;
  return onSidewaysDrag(card, {
    onMove(share) {
      card.style.transform = transformAt(share);
      for (const { outcome, element } of stamps) {
        const { opacity, scale } = stampAt(share, outcome);
        element.style.opacity = String(opacity);
        element.style.transform = `scale(${scale})`;
      }
      if (outcomeAt(share) !== reached) tick();
      reached = outcomeAt(share);
    },
    onEnd(cancelled) {
      const outcome = cancelled ? null : reached;
      reached = null;
      const leaving = outcome === 'send';
      glide(card, { transform: card.style.transform }, leaving ? transformAt(GONE) : '');
      if (!leaving) hideStamps(true);
      if (outcome === null) return;
      // So the card is already moving while the attempt is rendered.
      afterPaint(() => {
        const nextCard = onSwipe(outcome);
        if (!leaving) return;
        hideStamps(false);
        glide(card, { transform: nextCard ? `scale(${NEXT_CARD_SCALE})` : transformAt(GONE) });
      });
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
  const card = useRef<HTMLDivElement>(null);
  const swiped = useEffectEvent(onSwipe);
  useEffect(() => (card.current ? followSwipes(card.current, swiped) : undefined), []);
  const cardStyle = [style, styles.moving, scrolls ? styles.verticalScroll : styles.noScroll];
  return (
    <div ref={card} {...domProps('view', { testID: 'deck-card', style: cardStyle })}>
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
    </div>
  );
}

const styles = StyleSheet.create({
  // Without a layer of its own, the element would be painted anew for each frame of a drag.
  moving: { willChange: 'transform, opacity', userSelect: 'none' },
  noScroll: { touchAction: 'none' },
  verticalScroll: { touchAction: 'pan-y' },
  stamp: { opacity: 0 },
});
