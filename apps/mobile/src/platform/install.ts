/** A tab of any browser on an iPhone or iPad. */
export const inIosBrowser: boolean = false;

/** The web app, opened from the Home Screen of an iPhone or iPad. It shares no storage with a tab. */
export const onIosHomeScreen: boolean = false;

/** Opens the browser's own dialog for installing the web app. Null while it has none to show. */
export function useInstallPrompt(): (() => void) | null {
  return null;
}

export function wasInstallOffered(): boolean {
  return true;
}

export function markInstallOffered(): void {}
