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
  /** Resolves if a sign-in may go to this server unencrypted, and else throws a `ValidationError`. */
  allowPlainHttp: (server: string) => Promise<void>;
  /** In hex. */
  sha256: (text: string) => Promise<string>;
  setTimer: SchedulerPorts['setTimer'];
  giveWay?: SchedulerPorts['giveWay'];
  clock: () => number;
  newId: () => string;
}
