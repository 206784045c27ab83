import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { retryStorageClaim, useStorageClaim } from '@/platform/storageClaim';
import { Button } from '@/ui/Button';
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
  blocked: {
    icon: EyeOff,
    title: 'A private tab can’t keep a logbook',
    detail:
      'Open this address in an ordinary tab. If this is one, let the site store data in the browser’s settings.',
  },
  failed: {
    icon: CircleAlert,
    title: 'Your logbook can’t be opened',
    detail:
      'Nothing has been changed. Check that this device has free storage and a connection, and try again.',
    children: <Button kind="primary" label="Try again" onPress={retryStorageClaim} />,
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
