import type { Connection } from '@logbook/client/account/connection';
import type { SyncStatus } from '@logbook/client/sync/SyncScheduler';
import { createContext, use, useSyncExternalStore } from 'react';

export const ConnectionContext = createContext<Connection | null>(null);

/** The open logbook's link to its server. Null with no account. */
export function useConnection(): Connection | null {
  return use(ConnectionContext);
}

export function useSyncStatus({ sync }: Connection): SyncStatus {
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}

/** The status tells of a failure. */
export function syncNow({ sync }: Connection): void {
  sync.syncNow().catch(() => undefined);
}
