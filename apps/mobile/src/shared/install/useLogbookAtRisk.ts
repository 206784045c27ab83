import { loadLastBackup, type LastBackup } from '@logbook/client/backup/lastBackup';
import { useStorageAtRisk } from '@/platform/persistence';
import { useConnection } from '@/shared/account/connection';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';

/** Null unless the browser may erase the logbook and no server has a copy. */
export function useLogbookAtRisk(): { lastBackup: LastBackup } | null {
  const atRisk = useStorageAtRisk();
  const connection = useConnection();
  const lastBackup = useLogbookQuery(loadLastBackup);
  return atRisk && !connection && lastBackup ? { lastBackup } : null;
}
