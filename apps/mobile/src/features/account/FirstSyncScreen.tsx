import type { Connection } from '@logbook/client/account/connection';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBackButton } from '@/platform/backButton';
import { accounts } from '@/shared/account/accounts';
import { syncNow, useSyncStatus } from '@/shared/account/connection';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { useColors } from '@/ui/theme';

const cancel = (): void => void accounts.cancelFirstSync();

/** The first pull on this device. */
export function FirstSyncScreen({ connection }: { connection: Connection }): ReactNode {
  const { state, failure, progress } = useSyncStatus(connection);
  const { muted } = useColors();
  useBackButton(cancel);
  return (
    <Screen
      title="Signing in"
      back={false}
      footer={<Button kind="quiet" label="Cancel" onPress={cancel} />}
    >
      {failure && state !== 'syncing' ? (
        <EmptyState
          icon={CloudOff}
          title="Your logbook isn’t here yet"
          detail={`${failure.message}.`}
        >
          <Button kind="primary" label="Try again" onPress={() => syncNow(connection)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CloudDownload}
          title="Getting your logbook"
          detail={connection.account.email}
        >
          <View style={styles.progress}>
            {progress === null ? (
              <ActivityIndicator aria-label="Loading" color={muted} />
            ) : (
              <ProgressBar label="Getting your logbook" fraction={progress} />
            )}
          </View>
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 220, height: 24, justifyContent: 'center' },
});
