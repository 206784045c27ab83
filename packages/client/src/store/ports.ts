import type { Sql } from './sql';

/** The owner of a logbook that has no account. */
export const NO_ACCOUNT = 'local';

export interface LogbookPorts {
  sql: Sql;
  clock: () => number;
  /** Returns a UUIDv7. */
  newId: () => string;
  /** The account's id, or `NO_ACCOUNT`. */
  userId: string;
}
