import { create } from 'zustand';
import { openSql } from './openSql';
import type { StorageClaim } from './storageClaim';

const LOCK = 'logbook-tab';

/** One tab at a time may open the databases. A second tab waits for the first to close. */
export const useStorageClaim = create<StorageClaim>(() => 'pending');

/** op-sqlite's worker remembers a failed start for good, so only a new page can try again. */
export function retryStorageClaim(): void {
  location.reload();
}

/** A private tab has the API, but is given no directory. */
async function reportFailure(error: unknown): Promise<void> {
  console.error(error);
  useStorageClaim.setState('pending');
  const blocked = await navigator.storage.getDirectory().then(
    () => false,
    ({ name }: DOMException) => name !== 'QuotaExceededError',
  );
  useStorageClaim.setState(blocked ? 'blocked' : 'failed');
}

function holdUntilClosed(): Promise<never> {
  useStorageClaim.setState('granted');
  // SQLite's worker starts while the app's code is still loading.
  openSql(':memory:')
    .then((sql) => sql.close())
    .catch(reportFailure);
  return new Promise(() => undefined);
}

if (!window.isSecureContext || !navigator.locks || !navigator.storage?.getDirectory) {
  useStorageClaim.setState('unsupported');
} else {
  navigator.locks
    .request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      useStorageClaim.setState('otherTab');
      return navigator.locks.request(LOCK, holdUntilClosed);
    })
    .catch(reportFailure);
}
