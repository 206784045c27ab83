import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { claimStorage, type StorageClaim } from '@/platform/claimStorage';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

const useClaim = create<{ claim?: StorageClaim }>(() => ({}));
claimStorage((claim) => useClaim.setState({ claim }));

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
  const { claim } = useClaim();
  if (claim === undefined) return null;
  if (claim === 'granted') return children;
  return (
    <Screen>
      <EmptyState {...obstacles[claim]} />
    </Screen>
  );
}
