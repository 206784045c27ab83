import { Logbook } from '../store/Logbook';
import { NO_ACCOUNT } from '../store/ports';
import type { Sql } from '../store/sql';
import {
  EMPTY_CATALOGUE,
  readCatalogue,
  writeCatalogue,
  type Catalogue,
  type Entry,
} from './catalogue';
import { emptyFile } from './emptyFile';
import { isSameAccount, type Account } from './identity';
import type { AccountPorts } from './ports';

const CATALOGUE_FILE = 'device.db';
const fileName = ({ file }: Entry): string => `logbook-${file}.db`;

/** The logbooks on this device: a file for each server and account, and one for no account. */
export class LogbookRegistry {
  catalogue = EMPTY_CATALOGUE;
  private readonly ports: AccountPorts;

  constructor(ports: AccountPorts) {
    this.ports = ports;
  }

  async load(): Promise<void> {
    this.catalogue = await this.withFile(CATALOGUE_FILE, readCatalogue);
  }

  async record(changes: Partial<Catalogue>): Promise<void> {
    const next = { ...this.catalogue, ...changes };
    await this.withFile(CATALOGUE_FILE, (sql) => writeCatalogue(sql, next));
    this.catalogue = next;
  }

  /** Those that aren't being erased. */
  get logbooks(): Entry[] {
    return this.catalogue.logbooks.filter(({ status }) => status !== 'erasing');
  }

  at(file: number | null): Entry | undefined {
    return this.logbooks.find((entry) => entry.file === file);
  }

  /** The owner's logbook, which gets the first unused file if it has none. */
  async claim(owner: Account | null): Promise<Entry> {
    const held = this.logbooks.find((entry) => isSameAccount(entry.owner, owner));
    if (held) {
      await this.record({ logbooks: this.changed([held], { owner }) });
      return { ...held, owner };
    }
    const { logbooks } = this.catalogue;
    let file = 1;
    while (logbooks.some((entry) => entry.file === file)) file++;
    const entry: Entry = { file, owner, status: owner ? 'new' : 'held', movableTo: null };
    await this.record({ logbooks: [...logbooks, entry] });
    return entry;
  }

  /** The list to `record` so that some logbooks are changed. */
  changed(entries: Entry[], changes: Partial<Entry>): Entry[] {
    return this.catalogue.logbooks.map((entry) =>
      entries.some(({ file }) => file === entry.file) ? { ...entry, ...changes } : entry,
    );
  }

  /** Records that the current logbook gives way to `next`, or to none, and that some are to go. */
  leave(erased: Entry[], next: number | null = null): Promise<void> {
    const logbooks = this.changed(erased, { status: 'erasing' });
    return this.record({ logbooks, current: next, arrival: null, awaitedCode: null });
  }

  async open(entry: Entry): Promise<Logbook> {
    const { openSql, clock, newId } = this.ports;
    const userId = entry.owner?.userId ?? NO_ACCOUNT;
    return Logbook.open({ sql: await openSql(fileName(entry)), clock, newId, userId });
  }

  /** Opens a logbook other than the current one for the length of some work. */
  async visit<T>(entry: Entry, work: (logbook: Logbook) => Promise<T>): Promise<T> {
    const logbook = await this.open(entry);
    return work(logbook).finally(() => logbook.close());
  }

  /** Empties the files marked `erasing`. Only then may another account get them. */
  async finishErasing(): Promise<void> {
    for (const entry of this.catalogue.logbooks.filter(({ status }) => status === 'erasing')) {
      await this.withFile(fileName(entry), emptyFile);
      await this.ports.discardSavedFiles();
      await this.record({
        logbooks: this.catalogue.logbooks.filter(({ file }) => file !== entry.file),
      });
    }
  }

  private async withFile<T>(name: string, work: (sql: Sql) => Promise<T>): Promise<T> {
    const sql = await this.ports.openSql(name);
    return work(sql).finally(() => sql.close());
  }
}
