export type StorageClaim = 'granted' | 'otherTab' | 'unsupported';

/** A phone runs one copy of the app, so its storage is always its own. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
  report('granted');
}
