import {
  createElement,
  type DOMAttributes,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import type { BaseButtonProps } from './BaseButton';
import { domProps } from './domProps.web';

const LONG_PRESS_MS = 500;
/** A finger that moves further is dragging. */
const LONG_PRESS_SLACK = 10;

type OnClick = ((event: MouseEvent) => void) | undefined;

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

/**
 * The browser's own button, which page.css dims while it is pressed. A `Pressable` would render
 * again for each hover, focus, press and release, all before the tap has done anything.
 */
export function BaseButton(props: BaseButtonProps): ReactNode {
  const { style, selected, disabled, onLongPress } = props;
  const onClick = props.onPress as unknown as OnClick;
  return createElement('button', {
    type: 'button',
    role: 'button',
    // Safari otherwise leaves buttons out of the Tab key's order.
    tabIndex: 0,
    disabled,
    // ARIA allows `aria-selected` on tabs and options only.
    'aria-pressed': selected,
    ...domProps('view button', props, style),
    ...(onLongPress && !disabled ? longPressHandlers(onClick, onLongPress) : { onClick }),
  });
}
