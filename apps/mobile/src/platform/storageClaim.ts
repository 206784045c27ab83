export type StorageClaim =
  'pending' | 'granted' | 'otherTab' | 'unsupported' | 'blocked' | 'failed';

/** A phone runs one copy of the app, so its storage is always its own. */
export function useStorageClaim(): StorageClaim {
  return 'granted';
}

export function retryStorageClaim(): void {}
