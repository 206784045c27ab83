import { UnreadableLogbook } from '@logbook/client/store/migrate';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const tryAgain = <Button kind="primary" label="Try again" onPress={() => void retry()} />;
  return (
    <Screen>
      {error instanceof UnreadableLogbook ? (
        <EmptyState icon={CircleAlert} title="Your logbook can’t be opened" detail={error.message}>
          {tryAgain}
        </EmptyState>
      ) : (
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          detail="Everything you have logged is safe."
        >
          {tryAgain}
          <Button label="Go to Climb" onPress={() => void retry().then(goHome)} />
          <Text variant="caption" tone="muted" selectable>
            {error.message}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
