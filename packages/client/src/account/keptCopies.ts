import { hasCode } from '@logbook/core/protocol/errors';
import type { Catalogue, Entry } from './catalogue';
import { checkServer } from './checkServer';
import type { Account } from './identity';
import type { AccountPorts } from './ports';

export type KeptCopy = Entry & { owner: Account };

/** The logbooks on this device of accounts that aren't signed in, and that no step is using. */
export function keptCopies({ logbooks, current, arrival, moving }: Catalogue): KeptCopy[] {
  const inUse = [current, arrival?.from, moving];
  return logbooks.filter(
    (entry): entry is KeptCopy =>
      entry.owner !== null && entry.status === 'held' && !inUse.includes(entry.file),
  );
}

/** A kept copy has no token, but a server tells of a deletion even when given the bare id. */
export function wasDeleted(ports: AccountPorts, account: Account): Promise<boolean> {
  return checkServer(ports, account)
    .then(() => ports.backendAt(account.server).auth.renew(account.userId))
    .then(
      () => false,
      (error: unknown) => hasCode(error, 'account_deleted'),
    );
}
