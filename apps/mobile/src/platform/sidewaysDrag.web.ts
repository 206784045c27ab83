import { DRAG_STARTS_AT } from './swipeRules';

interface DragHandlers {
  /** Gets the distance from the touch down, as a share of the element's width. */
  onMove: (share: number) => void;
  onEnd: (cancelled: boolean) => void;
}

const swallow = (event: Event): void => event.stopPropagation();

/** A mouse drag ends in a click on whatever moved along under the pointer. */
function swallowClick(): void {
  addEventListener('click', swallow, true);
  setTimeout(() => removeEventListener('click', swallow, true));
}

/** Follows one finger, or the mouse, across an element. Returns a function that stops listening. */
export function onSidewaysDrag(element: HTMLElement, { onMove, onEnd }: DragHandlers): () => void {
  let press: { pointerId: number; x: number; width: number } | null = null;
  let dragging = false;

  const end = (cancelled: boolean): void => {
    press = null;
    if (!dragging) return;
    dragging = false;
    swallowClick();
    onEnd(cancelled);
  };
  const down = ({ isPrimary, button, pointerId, clientX }: PointerEvent): void => {
    end(true);
    if (isPrimary && button === 0) press = { pointerId, x: clientX, width: element.offsetWidth };
  };
  const move = ({ pointerId, clientX }: PointerEvent): void => {
    if (pointerId !== press?.pointerId) return;
    const distance = clientX - press.x;
    dragging ||= Math.abs(distance) > DRAG_STARTS_AT;
    if (dragging) onMove(distance / press.width);
  };
  const lift = ({ pointerId, type }: PointerEvent): void => {
    if (pointerId === press?.pointerId) end(type === 'pointercancel');
  };

  const listening = new AbortController();
  const { signal } = listening;
  element.addEventListener('pointerdown', down, { signal });
  addEventListener('pointermove', move, { signal, capture: true });
  // React would look for handlers of each move, which is a good part of a frame on a slow phone.
  for (const type of ['pointermove', 'touchmove']) {
    addEventListener(type, (event) => dragging && swallow(event), { signal, capture: true });
  }
  addEventListener('pointerup', lift, { signal });
  addEventListener('pointercancel', lift, { signal });
  return () => listening.abort();
}
