import { create } from 'zustand';

const OFFERED = 'logbook-install-offered';

const { userAgent, maxTouchPoints } = navigator;
// An iPad calls itself a Mac.
const isIos =
  /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);
const isInstalled =
  matchMedia('(display-mode: standalone)').matches ||
  ('standalone' in navigator && navigator.standalone === true);

export const inIosBrowser = isIos && !isInstalled;
export const onIosHomeScreen = isIos && isInstalled;

const usePrompt = create<{ prompt: (() => void) | null }>(() => ({ prompt: null }));
const forgetPrompt = (): void => usePrompt.setState({ prompt: null });

addEventListener('appinstalled', forgetPrompt);
addEventListener('beforeinstallprompt', (event) => {
  // The browser's own banner would come at any moment, over the buttons that log.
  event.preventDefault();
  usePrompt.setState({
    prompt() {
      // An event can prompt only once.
      forgetPrompt();
      void (event as Event & { prompt(): Promise<unknown> }).prompt();
    },
  });
});

export function useInstallPrompt(): (() => void) | null {
  return usePrompt(({ prompt }) => prompt);
}

export function wasInstallOffered(): boolean {
  return localStorage.getItem(OFFERED) !== null;
}

export function markInstallOffered(): void {
  try {
    localStorage.setItem(OFFERED, 'true');
  } catch {
    // On full storage the offer comes once more.
  }
}
