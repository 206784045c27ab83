import type { Connection } from '@logbook/client/account/connection';
import { dismissNotices } from '@logbook/client/reconcile/notices';
import type { SyncStatus } from '@logbook/client/sync/SyncScheduler';
import { loadSyncDetails, type SyncDetails } from '@logbook/client/sync/waiting';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Panel, Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useCommand } from '../logbook/useCommand';
import { useLogbookQuery } from '../logbook/useLogbookQuery';
import { syncNow, useSyncStatus } from './connection';
import { SignInFields } from './SignInFields';
import { failureWords, needsSignIn, statusWords, waitingWords } from './syncWords';

function Details({
  waiting,
  refused,
  notices,
  status,
}: SyncDetails & { status: SyncStatus }): ReactNode {
  const run = useCommand();
  return (
    <>
      <Section title="Waiting to sync">
        <Text>{waitingWords(status, waiting)}</Text>
      </Section>
      {refused.length > 0 && (
        <Section title="Refused by the server, and kept on this device">
          {refused.map(({ what, reason }) => (
            <ListRow key={what + reason} title={what} detail={reason} />
          ))}
        </Section>
      )}
      {notices.length > 0 && (
        <Section title="What sync changed">
          <Panel>
            {notices.map(({ message, text }) => (
              <Text key={message + text} selectable>
                {text === undefined ? message : `${message} It read: “${text}”`}
              </Text>
            ))}
            <Button label="Dismiss" onPress={() => void run(dismissNotices)} />
          </Panel>
        </Section>
      )}
    </>
  );
}

interface SyncSheetProps {
  connection: Connection;
  onClose: () => void;
}

export function SyncSheet({ connection, onClose }: SyncSheetProps): ReactNode {
  const status = useSyncStatus(connection);
  const details = useLogbookQuery(loadSyncDetails);
  const { failure, state } = status;
  const signingIn = needsSignIn(failure);
  const syncButton = (
    <Button
      large
      kind="primary"
      icon={RefreshCw}
      label="Sync now"
      busy={state === 'syncing'}
      onPress={() => syncNow(connection)}
    />
  );
  return (
    <Sheet title="Sync" onClose={onClose} footer={signingIn ? undefined : syncButton}>
      <Panel aria-live="polite">
        <Text variant="heading">{details ? statusWords(status, details.lastSyncedAt) : ' '}</Text>
        {failure && (
          <Text tone="muted">
            {failure.code === 'unauthorized'
              ? 'Sign-in has expired. Nothing is lost, and you can keep logging.'
              : failureWords(failure)}
          </Text>
        )}
      </Panel>
      {details && <Details {...details} status={status} />}
      {signingIn && <SignInFields account={connection.account} onSignedIn={onClose} />}
    </Sheet>
  );
}
