import type { KeyboardEvent } from 'react';

/** react-native-web gives the space bar to buttons only, and a checkbox is expected to take it. */
export function spaceKey(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
