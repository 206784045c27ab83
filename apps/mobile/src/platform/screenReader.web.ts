/** A page can't tell, and react-native-web always answers yes. Timers pause on focus instead. */
export function useScreenReader(): boolean {
  return false;
}

/** In a browser, the live region that holds the message announces it. */
export function announce(): void {}
