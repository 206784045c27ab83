import { useEffect } from 'react';
import type { OnArrow } from './arrowKeys';

const directions: Record<string, 'left' | 'right'> = { ArrowLeft: 'left', ArrowRight: 'right' };

/** Reports a plain press of the left or right arrow, unless a dialog is open. */
export function useArrowKeys(onArrow: OnArrow): void {
  useEffect(() => {
    if (!onArrow) return;
    const listener = (event: KeyboardEvent): void => {
      const direction = directions[event.key];
      const modified =
        event.repeat || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
      if (!direction || modified || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      onArrow(direction);
    };
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [onArrow]);
}
