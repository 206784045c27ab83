import type { ReactNode } from 'react';
import { AccountGate } from '@/features/account/AccountGate';
import { AppFrame } from '@/features/shell/AppFrame';
import { LogbookStack } from '@/features/shell/LogbookStack';

export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';

// A screen opened by its address has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <AccountGate>
        <LogbookStack />
      </AccountGate>
    </AppFrame>
  );
}
