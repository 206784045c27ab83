import type { Credentials } from '@logbook/core/protocol/auth';
import { readWriteLock } from '../store/readWriteLock';
import { isAllSynced } from '../sync/waiting';
import { notices, type AccountState, type Opened } from './accountState';
import type { Entry } from './catalogue';
import { connect, disconnect, whenPulled, type Connection } from './connection';
import { isSameAccount, type Account } from './identity';
import { findOffers, finishMove, type Offer } from './offers';
import type { AccountPorts } from './ports';
import { retireToken, revoke } from './revocations';
import { LogbookRegistry } from './LogbookRegistry';
import { storeToken } from './storedToken';

/**
 * Decides which logbook is open. Every change is written to the catalogue and then carried out by
 * `resume`, which is also all that a start does, so a crash at any point loses no step.
 */
export class Accounts {
  readonly ports: AccountPorts;
  private readonly registry: LogbookRegistry;
  private readonly listeners = new Set<() => void>();
  private readonly withLock = readWriteLock();
  private state: AccountState = { phase: 'starting' };
  private opened: Opened | null = null;

  constructor(ports: AccountPorts) {
    this.ports = ports;
    this.registry = new LogbookRegistry(ports);
  }

  readonly getState = (): AccountState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The server last signed in to from this device. */
  get lastServer(): string | null {
    return this.registry.catalogue.lastServer;
  }

  /** Opens whatever was open last. It never waits for the network. */
  start(): Promise<void> {
    return this.change(() => this.registry.load());
  }

  /** Closes the logbook until the next `start`. */
  stop(): Promise<void> {
    this.show({ phase: 'starting' });
    return this.withLock(async () => {
      await this.closeOpened();
      this.show({ phase: 'starting' });
    });
  }

  startWithoutAccount(): Promise<void> {
    return this.change(async () => {
      await this.registry.record({ current: (await this.registry.claim(null)).file });
    });
  }

  /** Takes a server's answer to a sign-in. For the account that is open, nothing is interrupted. */
  async admit(server: string, { userId, email, token }: Credentials): Promise<void> {
    const account = { server, userId, email };
    const connection = this.opened?.connection;
    if (connection && isSameAccount(connection.account, account)) {
      await connection.client.replaceToken(token);
      connection.sync.syncNow().catch(() => undefined);
      return;
    }
    await this.change(async (left) => {
      await retireToken(this.ports, this.registry);
      await storeToken(this.ports.vault, account, token);
      const { file } = await this.registry.claim(account);
      const arrival = { from: left?.entry.file ?? null };
      await this.registry.record({ current: file, arrival, lastServer: server });
    });
  }

  /** Gives up a sign-in whose first pull hasn't finished, and goes back to what was open before. */
  cancelFirstSync(): Promise<void> {
    return this.change(async (left) => {
      if (left?.entry.status !== 'new') return;
      await this.leave([left.entry], this.registry.catalogue.arrival?.from);
      await retireToken(this.ports, this.registry);
    });
  }

  offers(account: Account): Promise<Offer[]> {
    return this.withLock(() => findOffers(this.registry, account));
  }

  acceptOffer({ from }: Offer): Promise<void> {
    return this.change(() => this.registry.record({ moving: from.file }));
  }

  declineOffer(): Promise<void> {
    return this.change(() => this.registry.record({ arrival: null }));
  }

  /** Syncs, then signs out and erases the copy. False, with nothing done, if that could lose data. */
  async signOut(): Promise<boolean> {
    const { opened } = this;
    if (!opened?.connection) return false;
    const safe = await opened.connection.sync.syncNow().then(
      () => opened.logbook.read(isAllSynced),
      () => false,
    );
    if (!safe) return this.opened !== opened;
    await this.changeOpened(opened, async () => {
      // Asked again now that it is closed: an attempt may have been logged in between.
      const synced = await this.registry.visit(opened.entry, (logbook) =>
        logbook.read(isAllSynced),
      );
      await this.leave(synced ? [opened.entry] : []);
      return synced ? undefined : notices.kept;
    });
    return true;
  }

  /** The copy stays on the device, and opens only for this account. */
  signOutKeepingCopy(): Promise<void> {
    return this.changeOpened(this.opened, async () => {
      await this.leave([]);
      return notices.kept;
    });
  }

  /** Erases the open logbook for good: first from its server, if it has one. */
  async deleteEverything(): Promise<void> {
    const { opened } = this;
    await opened?.connection?.client.deleteAccount();
    await this.erase(opened, opened?.connection ? notices.deleted : undefined);
  }

  /** Tells servers of the sign-outs that they have missed, without waiting for them. */
  readonly revokeRetiredTokens = (): void => {
    for (const pending of this.registry.catalogue.revocations) {
      const forget = (): Promise<void> =>
        this.registry.record({
          revocations: this.registry.catalogue.revocations.filter(
            ({ proof }) => proof !== pending.proof,
          ),
        });
      revoke(this.ports, pending)
        .then((done) => (done ? this.withLock(forget) : undefined))
        .catch(() => undefined);
    }
  };

  private erase(opened: Opened | null, notice?: string): Promise<void> {
    return this.changeOpened(opened, async (left) => {
      await this.leave([left.entry]);
      return notice;
    });
  }

  private leave(erased: Entry[], next: number | null = null): Promise<void> {
    const logbooks = this.registry.marked('erasing', erased);
    return this.registry.record({ logbooks, current: next, arrival: null });
  }

  /** Closes the open logbook, takes a step that may give a notice, and shows where that leads. */
  private change(step: (left: Opened | null) => Promise<string | void>): Promise<void> {
    return this.withLock(() => this.changeNow(step));
  }

  /** A `change` that is dropped if another has closed that logbook first. */
  private changeOpened(
    opened: Opened | null,
    step: (left: Opened) => Promise<string | void>,
  ): Promise<void> {
    return this.withLock(async () => {
      if (opened && opened === this.opened) await this.changeNow(() => step(opened));
    });
  }

  private async changeNow(step: (left: Opened | null) => Promise<string | void>): Promise<void> {
    const left = this.opened;
    if (this.state.phase !== 'starting') this.show({ phase: 'switching' });
    try {
      await this.closeOpened();
      await this.resume((await step(left)) ?? null);
    } catch (error) {
      this.show({ phase: 'failed', error });
    }
  }

  private async closeOpened(): Promise<void> {
    const { opened } = this;
    this.opened = null;
    if (opened?.connection) disconnect(opened.connection);
    await opened?.logbook.close();
  }

  private async resume(notice: string | null): Promise<void> {
    await finishMove(this.registry).catch(() => (notice = notices.notMoved));
    await this.registry.finishErasing().catch(() => (notice = notices.notErased));
    const entry = this.registry.at(this.registry.catalogue.current);
    if (!entry) await this.clearTraces().catch(() => (notice ??= notices.notErased));
    this.revokeRetiredTokens();
    if (!entry) return this.show({ phase: 'signedOut', notice });

    const logbook = await this.registry.open(entry);
    const onDeleted = (): void => void this.erase(opened, notices.deletedElsewhere);
    const connection = entry.owner && connect(this.ports, logbook, entry.owner, onDeleted);
    const opened = { entry, logbook, connection };
    this.opened = opened;
    if (connection && entry.status === 'new') return this.startFirstSync(opened, connection);

    if (connection && this.registry.catalogue.arrival) {
      const [offer] = notice ? [] : await findOffers(this.registry, connection.account);
      if (offer) return this.show({ phase: 'offering', connection, offer });
      await this.registry.record({ arrival: null });
    }
    this.show({ phase: 'open', opened, notice });
  }

  /** What a signed-out device must not hold, even if it keeps a logbook. */
  private async clearTraces(): Promise<void> {
    await retireToken(this.ports, this.registry);
    await this.ports.discardSavedFiles();
  }

  private startFirstSync(opened: Opened, connection: Connection): void {
    this.show({ phase: 'firstSync', connection });
    whenPulled(connection, () => {
      void this.changeOpened(opened, ({ entry }) =>
        this.registry.record({ logbooks: this.registry.marked('held', [entry]) }),
      );
    });
  }

  private show(state: AccountState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
