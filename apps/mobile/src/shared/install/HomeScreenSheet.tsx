import { loadLastBackup } from '@logbook/client/backup/lastBackup';
import type { ReactNode } from 'react';
import { useConnection } from '@/shared/account/connection';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { BackUpButton } from './BackUpButton';
import { Steps } from './Steps';
import { ADD_TO_HOME_SCREEN, describeLastBackup } from './wording';

/** How to take a logbook from a tab on iOS to the Home Screen app, whose storage is its own. */
export function HomeScreenSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useConnection()?.account;
  const lastBackup = useLogbookQuery(loadLastBackup);
  return (
    <Sheet title="Move to your Home Screen" onClose={onClose}>
      <Text tone="muted">
        The Home Screen app keeps your logbook however long you stay away. It starts empty, so bring
        the logbook along.
      </Text>
      <Steps>
        {account ? (
          <Text>Open Sync in Settings, and check that nothing is waiting.</Text>
        ) : (
          <>
            <Text>Save a fresh backup to Files.</Text>
            <BackUpButton />
            <Text variant="caption" tone="muted" role="status">
              {lastBackup && describeLastBackup(lastBackup)}
            </Text>
          </>
        )}
        <Text>{ADD_TO_HOME_SCREEN}</Text>
        <Text>
          {account
            ? `Open Logbook from there, and sign in as ${account.email}.`
            : 'Open Logbook from there. Tap “Start without an account”, then “Restore a backup”.'}
        </Text>
      </Steps>
    </Sheet>
  );
}
