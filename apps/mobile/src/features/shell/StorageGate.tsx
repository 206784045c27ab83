import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStorageClaim } from '@/platform/storageClaim';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

const obstacles = {
  otherTab: {
    icon: AppWindow,
    title: 'Your logbook is open in another tab',
    detail: 'Carry on there, or close that tab and it will open here.',
  },
  unsupported: {
    icon: Lock,
    title: 'This browser can’t store a logbook here',
    detail:
      'Storage needs an up-to-date browser and an address that starts with https:// or is localhost.',
  },
};

/** Nothing below it touches a database until this copy of the app has the storage to itself. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const claim = useStorageClaim();
  if (claim === 'pending') return null;
  if (claim === 'granted') return children;
  return (
    <Screen>
      <EmptyState {...obstacles[claim]} />
    </Screen>
  );
}
