import { PhotoSync } from '../photos/PhotoSync';
import type { Logbook } from '../store/Logbook';
import { SyncScheduler } from '../sync/SyncScheduler';
import { AuthenticatedClient } from './AuthenticatedClient';
import type { Account } from './identity';
import type { AccountPorts } from './ports';

/** What joins an open logbook to its server. */
export interface Connection {
  account: Account;
  client: AuthenticatedClient;
  sync: SyncScheduler;
  photos: PhotoSync;
}

/** Starts syncing in the background. */
export function connect(
  ports: AccountPorts,
  logbook: Logbook,
  account: Account,
  onDeleted: () => void,
): Connection {
  const client = new AuthenticatedClient(ports, account, onDeleted);
  const photos = new PhotoSync(logbook, client.photos);
  const sync = new SyncScheduler({
    logbook,
    service: client.sync,
    setTimer: ports.setTimer,
    giveWay: ports.giveWay,
    afterRows: (signal) => photos.run(signal),
  });
  sync.start();
  return { account, client, sync, photos };
}

export function disconnect({ client, sync }: Connection): void {
  sync.stop();
  client.close();
}

/** Calls back once, when a round has pulled all the rows. It doesn't wait for photos. */
export function whenPulled({ sync }: Connection, callback: () => void): void {
  const unsubscribe = sync.subscribe(() => {
    if (sync.getStatus().state !== 'finishing') return;
    unsubscribe();
    callback();
  });
}
