import { useState, type ReactNode } from 'react';
import { inIosBrowser, useInstallPrompt } from '@/platform/install';
import { HomeScreenSheet } from './HomeScreenSheet';

interface Install {
  /** Null where the app is installed already, or can't be. */
  install: (() => void) | null;
  /** To be rendered by the caller. */
  sheet: ReactNode;
}

/** Installs the web app through the browser's dialog, or shows how on iOS, which has none. */
export function useInstall(): Install {
  const prompt = useInstallPrompt();
  const [guiding, setGuiding] = useState(false);
  return {
    install: inIosBrowser ? () => setGuiding(true) : prompt,
    sheet: guiding && <HomeScreenSheet onClose={() => setGuiding(false)} />,
  };
}
