import { useEffect } from 'react';
import type { KeyActions } from './keys';

/** Acts on a plain press of a key, unless a dialog is open. */
export function useKeys(actions: KeyActions): void {
  useEffect(() => {
    if (!actions) return;
    const listener = (event: KeyboardEvent): void => {
      const act = actions[event.key];
      // Some keyboards type digits with Shift, which the key's name already reflects.
      const shifted = event.shiftKey && event.key.length > 1;
      const modified = event.repeat || event.altKey || event.ctrlKey || event.metaKey || shifted;
      if (!act || modified || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      act();
    };
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [actions]);
}
