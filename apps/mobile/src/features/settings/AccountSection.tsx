import type { Connection } from '@logbook/client/account/connection';
import { loadSyncDetails } from '@logbook/client/sync/waiting';
import type { Offer } from '@logbook/client/account/offers';
import { isUnencrypted, serverName } from '@logbook/client/account/serverAddress';
import { useEffect, useState, type ReactNode } from 'react';
import { accounts, useCatalogue } from '@/shared/account/accounts';
import { useSyncStatus } from '@/shared/account/connection';
import { askToDiscard } from '@/shared/account/KeptCopies';
import { moveIn } from '@/shared/account/moveIn';
import { MOVE_EFFECT, offerContents, offerGap, offerTitle } from '@/shared/account/offerWords';
import { SyncSheet } from '@/shared/account/SyncSheet';
import { needsSignIn, statusWords } from '@/shared/account/syncWords';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { ask } from '@/ui/confirm';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { PasswordRow } from './PasswordRow';
import { ServerSheet } from './ServerSheet';

async function askToMove(offer: Offer): Promise<void> {
  const answer = await ask({
    title: 'Move this logbook?',
    message: [`${offerContents(offer)}.`, MOVE_EFFECT, offerGap(offer)].filter(Boolean).join(' '),
    action: 'Move into my account',
    alternative: 'Discard',
  });
  if (answer === 'yes') await moveIn(offer);
  if (answer === 'alternative') await askToDiscard(offer.from);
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
  if (needsSignIn(status.failure)) {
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
  const [sheet, setSheet] = useState<'sync' | 'server' | null>(null);
  const [offers, setOffers] = useState<Offer[]>([]);
  const { logbooks } = useCatalogue();
  useEffect(() => void accounts.offers(account).then(setOffers), [account, logbooks]);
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
          detail="Move it into this account, or discard it"
          onPress={() => void askToMove(offer)}
        />
      ))}
      <PasswordRow connection={connection} />
      <ListRow
        chevron
        title="Server"
        detail={
          serverName(account.server) + (isUnencrypted(account.server) ? ' · Not encrypted' : '')
        }
        onPress={() => setSheet('server')}
      />

      {sheet === 'sync' && <SyncSheet connection={connection} onClose={close} />}
      {sheet === 'server' && <ServerSheet connection={connection} onClose={close} />}
    </Section>
  );
}
