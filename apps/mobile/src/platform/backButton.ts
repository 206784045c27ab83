import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export type OnBack = (() => void) | null;

/** Takes over Android's back button, unless given null. A screen out of sight must give null. */
export function useBackButton(onBack: OnBack): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
