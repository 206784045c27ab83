import type { Backend } from '../services/Backend';
import type { Sql } from '../store/sql';
import type { SchedulerPorts } from '../sync/SyncScheduler';

/** One secret, kept where other apps can't read it. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface AccountPorts {
  /** Opens a SQLite file, creating it if need be. */
  openSql: (fileName: string) => Promise<Sql>;
  vault: Vault;
  /** Removes the copies that exports and backups leave behind. */
  discardSavedFiles: () => Promise<void>;
  backendAt: (server: string) => Backend;
  setTimer: SchedulerPorts['setTimer'];
  clock: () => number;
  newId: () => string;
}
