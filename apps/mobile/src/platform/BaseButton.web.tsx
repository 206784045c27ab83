import {
  createElement,
  type DOMAttributes,
  type PointerEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import type { BaseButtonProps } from './BaseButton';
import { domProps } from './domProps.web';

const LONG_PRESS_MS = 500;
/** A finger that moves further is dragging. */
const LONG_PRESS_SLACK = 10;

type OnClick = ((event: SyntheticEvent) => void) | undefined;

/** The latest press on a button that can be held. */
let press: { down: PointerEvent; timer: number; held: boolean } | undefined;

function stopTimer(): void {
  clearTimeout(press?.timer);
}

function longPressHandlers(onClick: OnClick, onLongPress: () => void): DOMAttributes<HTMLElement> {
  return {
    onPointerDown(down) {
      stopTimer();
      if (down.button !== 0) return;
      const button = down.currentTarget;
      const timer = window.setTimeout(() => {
        press = { down, timer, held: true };
        if (button.isConnected) onLongPress();
      }, LONG_PRESS_MS);
      press = { down, timer, held: false };
    },
    onPointerMove({ pageX, pageY }) {
      const moved = press ? Math.hypot(pageX - press.down.pageX, pageY - press.down.pageY) : 0;
      if (moved > LONG_PRESS_SLACK) stopTimer();
    },
    onPointerUp: stopTimer,
    onPointerLeave: stopTimer,
    onContextMenu(event) {
      if (press?.down.pointerType === 'touch') event.preventDefault();
    },
    onClick(event) {
      // A click from the keyboard has a count of zero.
      const endsLongPress = press?.held && event.detail > 0;
      press = undefined;
      if (!endsLongPress) onClick?.(event);
    },
  };
}

/** The browser has taken the latest touch for a pan or a zoom. */
let panning = false;

/** A tap's click comes only after a round trip to the browser's process and five mouse events. */
function immediateHandlers(onClick: OnClick): DOMAttributes<HTMLElement> {
  return {
    onClick,
    onPointerDown: () => (panning = false),
    onPointerCancel: () => (panning = true),
    onTouchEnd(event) {
      const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
      const { clientX: x = -1, clientY: y = -1 } = event.changedTouches[0] ?? {};
      if (panning || !event.cancelable || x < left || x > right || y < top || y > bottom) return;
      event.preventDefault();
      onClick?.(event);
    },
  };
}

function handlers({
  disabled,
  immediate,
  onPress,
  onLongPress,
}: BaseButtonProps): DOMAttributes<HTMLElement> {
  const onClick = onPress as unknown as OnClick;
  if (disabled) return {};
  if (onLongPress) return longPressHandlers(onClick, onLongPress);
  return immediate ? immediateHandlers(onClick) : { onClick };
}

/**
 * The browser's own button, which page.css dims while it is pressed. A `Pressable` would render
 * again for each hover, focus, press and release, all before the tap has done anything.
 */
export function BaseButton(props: BaseButtonProps): ReactNode {
  const { selected, disabled } = props;
  return createElement('button', {
    type: 'button',
    role: 'button',
    // Safari otherwise leaves buttons out of the Tab key's order.
    tabIndex: 0,
    disabled,
    // ARIA allows `aria-selected` on tabs and options only.
    'aria-pressed': selected,
    ...domProps('view button', props),
    ...handlers(props),
  });
}
