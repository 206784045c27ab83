import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState title="There’s nothing at this address">
        <Button kind="primary" label="Go to Climb" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
