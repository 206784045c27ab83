import type { Connection } from '@logbook/client/account/connection';
import { loadSyncDetails } from '@logbook/client/sync/waiting';
import type { Offer } from '@logbook/client/account/offers';
import { isUnencrypted, serverName } from '@logbook/client/account/serverAddress';
import { useEffect, useState, type ReactNode } from 'react';
import { accounts } from '@/shared/account/accounts';
import { useSyncStatus } from '@/shared/account/connection';
import { moveIn } from '@/shared/account/moveIn';
import { MOVE_EFFECT, offerContents, offerGap, offerTitle } from '@/shared/account/offerWords';
import { SyncSheet } from '@/shared/account/SyncSheet';
import { statusWords } from '@/shared/account/syncWords';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { PasswordSheet } from './PasswordSheet';
import { ServerSheet } from './ServerSheet';

async function askToMove(offer: Offer): Promise<void> {
  const agreed = await confirm({
    title: 'Move this logbook?',
    message: [`${offerContents(offer)}.`, MOVE_EFFECT, offerGap(offer)].filter(Boolean).join(' '),
    action: 'Move into my account',
  });
  if (agreed) await moveIn(offer);
}

function SyncRow({
  connection,
  onPress,
}: {
  connection: Connection;
  onPress: () => void;
}): ReactNode {
  const status = useSyncStatus(connection);
  const details = useLogbookQuery(loadSyncDetails);
  if (status.failure?.code === 'unauthorized') {
    const detail = 'Nothing syncs until you do';
    return (
      <ListRow chevron tone="danger" title="Sign in again" detail={detail} onPress={onPress} />
    );
  }
  const words = details && [
    statusWords(status, details.lastSyncedAt),
    status.failure?.message,
    details.waiting.length > 0 && `${details.waiting.join(', ')} waiting`,
    details.notices[0]?.message,
  ];
  return (
    <ListRow
      chevron
      title="Sync"
      detail={words?.filter(Boolean).join(' · ') ?? ' '}
      onPress={onPress}
    />
  );
}

export function AccountSection({ connection }: { connection: Connection }): ReactNode {
  const { account } = connection;
  const [sheet, setSheet] = useState<'sync' | 'password' | 'server' | null>(null);
  const [offers, setOffers] = useState<Offer[]>([]);
  useEffect(() => void accounts.offers(account).then(setOffers), [account]);
  const close = (): void => setSheet(null);
  return (
    <Section title="Account">
      <ListRow title={account.email} detail="Only you can see this logbook" />
      <SyncRow connection={connection} onPress={() => setSheet('sync')} />
      {offers.map((offer) => (
        <ListRow
          key={offer.from.file}
          chevron
          title={offerTitle(offer)}
          detail="Still on this device. Move it into this account"
          onPress={() => void askToMove(offer)}
        />
      ))}
      <ListRow
        chevron
        title="Set password"
        detail="Optional: a code by e-mail always works"
        onPress={() => setSheet('password')}
      />
      <ListRow
        chevron
        title="Server"
        detail={
          serverName(account.server) + (isUnencrypted(account.server) ? ' · Not encrypted' : '')
        }
        onPress={() => setSheet('server')}
      />

      {sheet === 'sync' && <SyncSheet connection={connection} onClose={close} />}
      {sheet === 'password' && <PasswordSheet account={account} onClose={close} />}
      {sheet === 'server' && <ServerSheet connection={connection} onClose={close} />}
    </Section>
  );
}
