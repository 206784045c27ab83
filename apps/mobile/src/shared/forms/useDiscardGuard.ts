import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/ui/confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you have entered here hasn’t been saved.',
    action: 'Discard',
    danger: true,
    cancel: 'Keep editing',
  });
}

/** Asks before a screen with unsaved input is left. Call the result to leave without asking. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const [released, setReleased] = useState(false);
  // Saving releases the guard; typing again afterwards arms it again.
  if (released && !unsaved) setReleased(false);
  const disable = usePreventRemove(unsaved && !released, ({ repeat }) => {
    void confirmDiscard().then((discard) => {
      if (!discard) return;
      setReleased(true);
      repeat();
    });
  });
  return () => {
    setReleased(true);
    disable();
  };
}
