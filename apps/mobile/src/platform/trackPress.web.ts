import type { DOMAttributes, PointerEvent } from 'react';
import type { PressHandlers, PressPoint } from './trackPress';

function pointOf({ currentTarget, clientX, clientY, pageX, pageY }: PointerEvent): PressPoint {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top, pageX, pageY };
}

const isPressing = ({ currentTarget, pointerId }: PointerEvent): boolean =>
  currentTarget.hasPointerCapture(pointerId);

export function trackPress({ onStart, onMove, onLift }: PressHandlers): DOMAttributes<Element> {
  return {
    onPointerDown(event) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      onStart(pointOf(event));
    },
    onPointerMove: (event) => isPressing(event) && onMove(pointOf(event)),
    onPointerUp: (event) => isPressing(event) && onLift(pointOf(event)),
  };
}
