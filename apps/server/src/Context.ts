import type { Mailer } from './auth/mailer';
import type { Database } from './database/Database';
import type { Settings } from './settings';

/** What the server's parts are handed. It holds no state about any account. */
export interface Context {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  clock: () => number;
}
