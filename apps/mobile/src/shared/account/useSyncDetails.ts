import type { Connection } from '@logbook/client/account/connection';
import type { Reader } from '@logbook/client/store/Reader';
import { loadSyncDetails, type SyncDetails } from '@logbook/client/sync/waiting';
import { useLogbookQuery } from '../logbook/useLogbookQuery';
import { useSyncStatus } from './connection';

// A round that changes no row refreshes no query, so the state is passed to read the time anew.
const loadInState: (db: Reader, state: string) => Promise<SyncDetails> = loadSyncDetails;

export function useSyncDetails(connection: Connection): SyncDetails | undefined {
  return useLogbookQuery(loadInState, useSyncStatus(connection).state);
}
