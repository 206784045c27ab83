import { create } from 'zustand';
import { openSql } from './openSql';
import type { StorageClaim } from './storageClaim';

const LOCK = 'logbook-tab';

/** One tab at a time may open the databases. A second tab waits for the first to close. */
export const useStorageClaim = create<StorageClaim>(() => 'pending');

function holdUntilClosed(): Promise<never> {
  useStorageClaim.setState('granted');
  // Without this a browser that is short of space may clear the logbook.
  void navigator.storage.persist();
  // SQLite's worker starts while the app's code is still loading. The real open reports any failure.
  openSql(':memory:')
    .then((sql) => sql.close())
    .catch(() => undefined);
  return new Promise(() => undefined);
}

if (!window.isSecureContext || !navigator.locks || !navigator.storage?.getDirectory) {
  useStorageClaim.setState('unsupported');
} else {
  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return holdUntilClosed();
    useStorageClaim.setState('otherTab');
    return navigator.locks.request(LOCK, holdUntilClosed);
  });
}
