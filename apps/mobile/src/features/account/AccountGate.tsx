import type { Opened } from '@logbook/client/account/accountState';
import { UnreadableLogbook } from '@logbook/client/store/migrate';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { onReconnect } from '@/platform/network';
import { accounts } from '@/shared/account/accounts';
import { ConnectionContext } from '@/shared/account/connection';
import { LogbookProvider } from '@/shared/logbook/LogbookProvider';
import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';
import { OfferScreen } from './OfferScreen';
import { FirstSyncScreen } from './FirstSyncScreen';
import { SignInScreen } from './SignInScreen';
import { SyncCompanion } from './SyncCompanion';

interface OpenLogbookProps {
  opened: Opened;
  notice: string | null;
  children: ReactNode;
}

function OpenLogbook({
  opened: { logbook, connection },
  notice,
  children,
}: OpenLogbookProps): ReactNode {
  useEffect(() => {
    if (notice !== null) toast({ message: notice, error: true });
  }, [notice]);
  return (
    <LogbookProvider logbook={logbook}>
      <ConnectionContext value={connection}>
        {connection && <SyncCompanion connection={connection} />}
        {children}
      </ConnectionContext>
    </LogbookProvider>
  );
}

function Failure({ error }: { error: unknown }): ReactNode {
  const detail =
    error instanceof UnreadableLogbook
      ? error.message
      : 'Nothing has been lost. Free some storage, or restart the app, and try again.';
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title="Your logbook can’t be opened" detail={detail}>
        <Button kind="primary" label="Try again" onPress={() => void accounts.start()} />
      </EmptyState>
    </Screen>
  );
}

/** Shows its children while a logbook is open, and otherwise the way to one. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const state = useSyncExternalStore(accounts.subscribe, accounts.getState);
  useEffect(() => {
    void accounts.start();
    return () => void accounts.stop();
  }, []);
  useEffect(() => onReconnect(accounts.contactServers), []);

  switch (state.phase) {
    case 'starting':
      return null;
    case 'switching':
      return <Loading />;
    case 'failed':
      return <Failure error={state.error} />;
    case 'signedOut':
      return <SignInScreen notice={state.notice} />;
    case 'firstSync':
      return <FirstSyncScreen connection={state.connection} />;
    case 'offering':
      return <OfferScreen offer={state.offer} email={state.connection.account.email} />;
    case 'open':
      return (
        <OpenLogbook key={state.opened.entry.file} opened={state.opened} notice={state.notice}>
          {children}
        </OpenLogbook>
      );
  }
}
