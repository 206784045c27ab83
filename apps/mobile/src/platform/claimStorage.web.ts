import type { StorageClaim } from './claimStorage';

const LOCK = 'logbook-tab';

/** Lets one tab at a time open the databases. A second tab waits for the first to close. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
  if (!window.isSecureContext || !navigator.locks || !navigator.storage?.getDirectory) {
    report('unsupported');
    return;
  }
  const holdUntilClosed = (): Promise<never> => {
    report('granted');
    // Without this a browser that is short of space may clear the logbook.
    void navigator.storage.persist();
    return new Promise(() => undefined);
  };
  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return holdUntilClosed();
    report('otherTab');
    return navigator.locks.request(LOCK, holdUntilClosed);
  });
}
