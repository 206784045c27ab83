import { PhotoSync } from '../photos/PhotoSync';
import type { Logbook } from '../store/Logbook';
import { SyncScheduler } from '../sync/SyncScheduler';
import { Access } from './Access';
import type { Account } from './identity';
import type { AccountPorts } from './ports';

/** What joins an open logbook to its server. */
export interface Connection {
  account: Account;
  access: Access;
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
  const access = new Access(ports, account, onDeleted);
  const photos = new PhotoSync(logbook, access.photos);
  const sync = new SyncScheduler({
    logbook,
    service: access.sync,
    setTimer: ports.setTimer,
    afterRows: (signal) => photos.run(signal),
  });
  sync.start();
  return { account, access, sync, photos };
}

export function disconnect({ access, sync }: Connection): void {
  sync.stop();
  access.close();
}

/** Calls back once, when a round has pulled all the rows. It doesn't wait for photos. */
export function whenPulled({ sync }: Connection, callback: () => void): void {
  const unsubscribe = sync.subscribe(() => {
    if (sync.getStatus().state !== 'finishing') return;
    unsubscribe();
    callback();
  });
}
