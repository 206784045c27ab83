import type { Credentials } from '@logbook/core/protocol/auth';
import { LONG_CODE_LIFE_MINUTES } from '@logbook/core/protocol/limits';
import { MINUTE } from '@logbook/core/time';
import { isAllSynced } from '../sync/waiting';
import { notices, type AccountState } from './accountState';
import type { AwaitedCode, Catalogue, Entry } from './catalogue';
import { isSameAccount, type Account } from './identity';
import { LogbookRegistry } from './LogbookRegistry';
import { LogbookSwitcher } from './LogbookSwitcher';
import { earlierLogbooks, findOffers, logbooksToBring, type Offer } from './offers';
import type { AccountPorts } from './ports';
import { retireToken } from './revocations';
import { storeToken } from './storedToken';

/** All that a climber can do with the accounts and logbooks of a device. */
export class Accounts {
  readonly ports: AccountPorts;
  private readonly registry: LogbookRegistry;
  private readonly switcher: LogbookSwitcher;

  constructor(ports: AccountPorts) {
    this.ports = ports;
    this.registry = new LogbookRegistry(ports);
    this.switcher = new LogbookSwitcher(ports, this.registry);
  }

  readonly getState = (): AccountState => this.switcher.state;

  readonly getCatalogue = (): Catalogue => this.registry.catalogue;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.switcher.listeners.add(listener);
    return () => this.switcher.listeners.delete(listener);
  };

  /** For a reconnect. */
  readonly contactServers = (): void => this.switcher.contactServers();

  /** The server last signed in to from this device. */
  get lastServer(): string | null {
    return this.registry.catalogue.lastServer;
  }

  /** The code that was last asked for, while it may still work. */
  get awaitedCode(): AwaitedCode | null {
    const { awaitedCode } = this.registry.catalogue;
    const oldest = this.ports.clock() - LONG_CODE_LIFE_MINUTES * MINUTE;
    return awaitedCode && awaitedCode.sentAt > oldest ? awaitedCode : null;
  }

  setAwaitedCode(awaitedCode: AwaitedCode | null): Promise<void> {
    return this.switcher.withLock(() => this.registry.record({ awaitedCode }));
  }

  /** Opens whatever was open last. It never waits for the network. */
  start(): Promise<void> {
    return this.switcher.change(() => this.registry.load());
  }

  /** Closes the logbook until the next `start`. */
  stop(): Promise<void> {
    return this.switcher.stop();
  }

  startWithoutAccount(): Promise<void> {
    return this.switcher.change(async () => {
      const { file } = await this.registry.claim(null);
      await this.registry.record({ current: file, awaitedCode: null });
    });
  }

  /** Takes a server's answer to a sign-in. For the account that is open, nothing is interrupted. */
  async admit(server: string, { userId, email, token, proofKey }: Credentials): Promise<void> {
    const { registry, switcher } = this;
    const account = { server, userId, email, proofKey };
    const connection = switcher.opened?.connection;
    if (connection && isSameAccount(connection.account, account)) {
      return switcher.withLock(async () => {
        if (switcher.opened?.connection !== connection) return;
        await registry.claim(account);
        await connection.client.replaceToken(account, token);
        await registry.record({ awaitedCode: null });
        connection.sync.syncNow().catch(() => undefined);
      });
    }
    await switcher.change(async (left) => {
      await retireToken(this.ports, registry);
      await storeToken(this.ports.vault, account, token);
      const { file } = await registry.claim(account);
      const brought = logbooksToBring(registry, left?.entry, account);
      await registry.record({
        logbooks: registry.changed(brought, { movableTo: { server, userId } }),
        current: file,
        arrival: { from: left?.entry.file ?? null },
        lastServer: server,
        awaitedCode: null,
      });
    });
  }

  /** Gives up a sign-in whose first pull hasn't finished, and goes back to what was open before. */
  cancelFirstSync(): Promise<void> {
    return this.switcher.change(async (left) => {
      if (left?.entry.status !== 'new') return;
      await this.registry.leave([left.entry], this.registry.catalogue.arrival?.from);
      await retireToken(this.ports, this.registry);
    });
  }

  offers(account: Account): Promise<Offer[]> {
    return this.switcher.withLock(() => findOffers(this.registry, account));
  }

  acceptOffer({ from }: Offer): Promise<void> {
    return this.switcher.change(() => this.registry.record({ moving: from.file }));
  }

  declineOffer({ from }: Offer): Promise<void> {
    return this.switcher.change(() =>
      this.registry.record({ logbooks: this.registry.changed([from], { declined: true }) }),
    );
  }

  /** Erases a kept copy, or a logbook that is on offer. */
  discard(entry: Entry): Promise<void> {
    return this.switcher.discard(entry);
  }

  /**
   * Syncs, then signs out and erases the copy. It does nothing, and returns false, if that could
   * lose data or the signal was aborted during the sync.
   */
  async signOut(signal?: AbortSignal): Promise<boolean> {
    const { registry, switcher } = this;
    const { opened } = switcher;
    if (!opened?.connection) return false;
    const safe = await opened.connection.sync.syncNow().then(
      () => opened.logbook.read(isAllSynced),
      () => false,
    );
    if (!safe || signal?.aborted) return switcher.opened !== opened;
    await switcher.changeOpened(opened, async ({ entry }) => {
      // Asked again now that it is closed: an attempt may have been logged in between.
      const synced = await registry.visit(entry, (logbook) => logbook.read(isAllSynced));
      await registry.leave(synced ? [entry] : []);
      return synced ? undefined : notices.kept;
    });
    return true;
  }

  /** The copy stays on the device, and opens only for this account. */
  signOutKeepingCopy(): Promise<void> {
    return this.switcher.changeOpened(this.switcher.opened, async () => {
      await this.registry.leave([]);
      return notices.kept;
    });
  }

  /** Whatever hasn't reached the server is lost. */
  signOutAndErase(): Promise<void> {
    return this.switcher.erase(this.switcher.opened);
  }

  /** Erases the open logbook, first from its server if it has one, and its owner's earlier ones. */
  async deleteEverything(): Promise<void> {
    const { opened } = this.switcher;
    if (!opened?.connection) return this.switcher.erase(opened);
    await opened.connection.client.deleteAccount();
    const earlier = earlierLogbooks(this.registry, opened.connection.account);
    await this.switcher.erase(opened, notices.deleted, earlier);
  }
}
