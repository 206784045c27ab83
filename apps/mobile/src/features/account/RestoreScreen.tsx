import type { Connection } from '@logbook/client/account/connection';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '@/platform/backButton';
import { accounts } from '@/shared/account/accounts';
import { syncNow, useSyncStatus } from '@/shared/account/connection';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';

const cancel = (): void => void accounts.cancelRestore();

/** The first pull on this device. */
export function RestoreScreen({ connection }: { connection: Connection }): ReactNode {
  const { state, failure, progress } = useSyncStatus(connection);
  useBackButton(cancel);
  return (
    <Screen footer={<Button kind="quiet" label="Cancel" onPress={cancel} />}>
      {failure && state !== 'syncing' ? (
        <EmptyState
          icon={CloudOff}
          title="Your logbook hasn’t arrived yet"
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
            <ProgressBar label="Getting your logbook" fraction={progress ?? 0} />
          </View>
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 220 } });
