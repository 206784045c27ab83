import { loadCurrentGym, type GymLayout } from '@logbook/client/gyms/currentGym';
import { Redirect } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useLogbookQuery } from '../logbook/useLogbookQuery';

const CurrentGymContext = createContext<GymLayout | null>(null);

export function CurrentGymProvider({ children }: { children: ReactNode }): ReactNode {
  const layout = useLogbookQuery(loadCurrentGym);
  if (layout === undefined) return null;
  return <CurrentGymContext value={layout}>{children}</CurrentGymContext>;
}

/** Null until the climber has a gym that isn't archived. */
export function useCurrentGym(): GymLayout | null {
  return use(CurrentGymContext);
}

/** Makes a route of a screen that needs the current gym. It starts afresh when the gym changes. */
export function withGym(Screen: (props: { layout: GymLayout }) => ReactNode): () => ReactNode {
  return function ScreenWithGym() {
    const layout = useCurrentGym();
    return layout ? <Screen key={layout.gym.id} layout={layout} /> : <Redirect href="/" />;
  };
}
