import { migrate } from './migrate';
import { openPhotoStore } from './photoStore';
import type { LogbookPorts } from './ports';
import { Reader, type ReadCache } from './Reader';
import { inTransaction } from './sql';
import { readWriteLock } from './readWriteLock';
import { Writer } from './Writer';

export type Query<Args extends unknown[], Result> = (db: Reader, ...args: Args) => Promise<Result>;
export type Command<Args extends unknown[], Result> = (
  tx: Writer,
  ...args: Args
) => Promise<Result>;

/** What a committed command did. */
interface Change {
  /** A query that has read any of these is out of date. */
  writes: ReadonlySet<string>;
  /** There is something new to push. */
  pending: boolean;
}

/** A browser reads the whole write-ahead log at every launch, so a long one is emptied at once. */
const ROWS_OF_LONG_LOG = 5000;

/** One owner's logbook on this device. Queries and commands are plain functions passed to it. */
export class Logbook {
  readonly ports: LogbookPorts;
  private readonly listeners = new Set<(change: Change) => void>();
  private readonly cache: ReadCache = new Map();
  // Queries wait for a command: on the one connection they would see its uncommitted rows.
  private readonly withLock = readWriteLock();

  private constructor(ports: LogbookPorts) {
    this.ports = ports;
  }

  static async open(ports: LogbookPorts): Promise<Logbook> {
    try {
      await migrate(ports.sql);
      await openPhotoStore(ports.sql);
    } catch (error) {
      await ports.sql.close();
      throw error;
    }
    return new Logbook(ports);
  }

  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result> {
    const { sql, clock } = this.ports;
    return this.withLock(() => query(new Reader(sql, clock(), this.cache), ...args), {
      shared: true,
    });
  }

  /** Runs a command as one durable transaction. */
  write<Args extends unknown[], Result>(
    command: Command<Args, Result>,
    ...args: Args
  ): Promise<Result> {
    return this.transact(this.ports, (tx) => command(tx, ...args));
  }

  /** Like `write`, for a command that should have run at an earlier time. */
  writeAsOf<Result>(time: number, command: Command<[], Result>): Promise<Result> {
    return this.transact({ ...this.ports, clock: () => time }, command);
  }

  private transact<Result>(ports: LogbookPorts, command: Command<[], Result>): Promise<Result> {
    return this.withLock(async () => {
      const tx = new Writer(ports);
      const result = await inTransaction(tx.sql, async () => {
        const returned = await command(tx);
        await tx.storeRemembered();
        return returned;
      });
      if (tx.rowsStored > ROWS_OF_LONG_LOG) {
        // The commit stands even if this fails.
        await ports.sql.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
      }
      const change = { writes: tx.touched.writes, pending: tx.hasPending };
      for (const [key, { reads }] of this.cache) {
        if (Array.from(reads).some((name) => change.writes.has(name))) this.cache.delete(key);
      }
      if (change.writes.size > 0) for (const listen of this.listeners) listen(change);
      return result;
    });
  }

  /** Calls the listener after each commit that changed something. Returns how to stop. */
  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.withLock(() => this.ports.sql.close());
  }
}
