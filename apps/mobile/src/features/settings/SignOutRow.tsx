import type { Connection } from '@logbook/client/account/connection';
import { serverName } from '@logbook/client/account/serverAddress';
import { loadSyncDetails } from '@logbook/client/sync/waiting';
import { SECOND } from '@logbook/core/time';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { accounts } from '@/shared/account/accounts';
import { reportFailure } from '@/shared/logbook/useCommand';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

/** After this long the other ways out are offered, while the sync goes on. */
const PATIENCE = 3 * SECOND;

async function askToErase(): Promise<void> {
  const agreed = await confirm({
    title: 'Erase this device’s copy?',
    message: 'Whatever the server doesn’t have is lost for good.',
    action: 'Erase',
    danger: true,
  });
  if (agreed) await accounts.signOutAndErase();
}

interface UnsyncedSheetProps extends Pick<Connection, 'account'> {
  stillSyncing: boolean;
  onClose: () => void;
}

function UnsyncedSheet({ account, stillSyncing, onClose }: UnsyncedSheetProps): ReactNode {
  const waiting = useLogbookQuery(loadSyncDetails)?.waiting ?? [];
  const backUp = (): void => {
    onClose();
    router.navigate('/data');
  };
  return (
    <Sheet
      title="Your logbook isn’t synced"
      onClose={onClose}
      footer={
        <>
          <Button
            large
            kind="primary"
            label="Sign out and keep the copy"
            onPress={() => void accounts.signOutKeepingCopy()}
          />
          <Button
            large
            kind="danger"
            label="Sign out and erase"
            onPress={() => void askToErase()}
          />
        </>
      }
    >
      <Text>
        {waiting.length > 0
          ? `Not on the server yet: ${waiting.join(', ')}.`
          : 'The server hasn’t confirmed that it has everything.'}
        {stillSyncing && ' The app is still trying, and signs you out if that works.'}
      </Text>
      <Text tone="muted">
        A kept copy opens only for {account.email} on {serverName(account.server)}. If that server
        may be gone for good, back up first.
      </Text>
      <ButtonRow>
        <Button label="Back up first" onPress={backUp} />
      </ButtonRow>
    </Sheet>
  );
}

export function SignOutRow({ account }: Pick<Connection, 'account'>): ReactNode {
  const { muted } = useColors();
  const [stage, setStage] = useState<'idle' | 'syncing' | 'slow' | 'failed'>('idle');
  const underWay = useRef<AbortController>(null);
  const cancel = useCallback(() => {
    underWay.current?.abort();
    setStage('idle');
  }, []);
  // A climber who has gone to another screen is neither asked nor signed out there.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const signOut = async (): Promise<void> => {
    const { signal } = (underWay.current = new AbortController());
    setStage('syncing');
    const timer = setTimeout(() => signal.aborted || setStage('slow'), PATIENCE);
    const done = await accounts.signOut(signal).catch(reportFailure);
    clearTimeout(timer);
    if (!done && !signal.aborted) setStage('failed');
  };

  return (
    <>
      <ListRow
        title="Sign out"
        detail="Syncs, then removes the logbook from this device"
        disabled={stage === 'syncing'}
        trailing={stage === 'syncing' && <ActivityIndicator aria-hidden color={muted} />}
        onPress={() => void signOut()}
      />
      {(stage === 'slow' || stage === 'failed') && (
        <UnsyncedSheet account={account} stillSyncing={stage === 'slow'} onClose={cancel} />
      )}
    </>
  );
}
