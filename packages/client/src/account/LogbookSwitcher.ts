import { readWriteLock } from '../store/readWriteLock';
import { notices, type AccountState, type Opened } from './accountState';
import type { Entry } from './catalogue';
import { connect, disconnect, whenPulled, type Connection } from './connection';
import { isSameAccount } from './identity';
import { keptCopies, wasDeleted } from './keptCopies';
import type { LogbookRegistry } from './LogbookRegistry';
import { findOffers, finishMove } from './offers';
import type { AccountPorts } from './ports';
import { forgetRevocation, retireToken, revoke } from './revocations';

/** It is given the logbook that was just closed, and may return a notice. */
type Step<Left> = (left: Left) => Promise<string | void>;

/**
 * Opens the logbook that the catalogue names. Every change is written there and then carried out by
 * `resume`, which is also all that a start does, so a crash at any point loses no step.
 */
export class LogbookSwitcher {
  state: AccountState = { phase: 'starting' };
  opened: Opened | null = null;
  readonly listeners = new Set<() => void>();
  readonly withLock = readWriteLock();
  private readonly ports: AccountPorts;
  private readonly registry: LogbookRegistry;

  constructor(ports: AccountPorts, registry: LogbookRegistry) {
    this.ports = ports;
    this.registry = registry;
  }

  /** Closes the open logbook, takes a step, and shows where that leads. */
  change(step: Step<Opened | null>): Promise<void> {
    return this.withLock(() => this.changeNow(step));
  }

  /** A `change` that is dropped if another has closed that logbook first. */
  changeOpened(opened: Opened | null, step: Step<Opened>): Promise<void> {
    return this.withLock(async () => {
      if (opened && opened === this.opened) await this.changeNow(() => step(opened));
    });
  }

  stop(): Promise<void> {
    this.show({ phase: 'starting' });
    return this.withLock(async () => {
      await this.closeOpened();
      this.show({ phase: 'starting' });
    });
  }

  /** Erases the open logbook, and any others given, and signs out. */
  erase(opened: Opened | null, notice?: string, others: Entry[] = []): Promise<void> {
    return this.changeOpened(opened, async ({ entry }) => {
      await this.registry.leave([entry, ...others]);
      return notice;
    });
  }

  /** Erases a logbook that isn't open, and leaves the open one undisturbed. */
  discard({ file, owner }: Entry, notice: string | null = null): Promise<void> {
    return this.withLock(async () => {
      const { registry } = this;
      const entry = registry.at(file);
      // Its file may have been opened, or given to another account, since it was chosen.
      if (!entry || !isSameAccount(entry.owner, owner) || file === registry.catalogue.current)
        return;
      await registry.record({ logbooks: registry.changed([entry], { status: 'erasing' }) });
      await registry.finishErasing();
      this.show(this.state.phase === 'signedOut' ? { phase: 'signedOut', notice } : this.state);
    });
  }

  /** Reports missed sign-outs and asks after kept copies' accounts, without waiting for either. */
  contactServers(): void {
    const { ports, registry } = this;
    const revocations = registry.catalogue.revocations.map(async (pending) => {
      if (await revoke(ports, pending))
        await this.withLock(() => forgetRevocation(registry, pending));
    });
    const deletions = keptCopies(registry.catalogue).map(async (copy) => {
      if (await wasDeleted(ports, copy.owner)) await this.discard(copy, notices.deletedElsewhere);
    });
    void Promise.allSettled([...revocations, ...deletions]);
  }

  private async changeNow(step: Step<Opened | null>): Promise<void> {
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
    const { registry } = this;
    await finishMove(registry).catch(() => (notice = notices.notMoved));
    await registry.finishErasing().catch(() => (notice = notices.notErased));
    const entry = registry.at(registry.catalogue.current);
    if (!entry) await this.clearTraces().catch(() => (notice ??= notices.notErased));
    this.contactServers();
    if (!entry) return this.show({ phase: 'signedOut', notice });

    if (entry.movableTo || entry.declined) {
      const inUseAgain = { movableTo: null, declined: false };
      await registry.record({ logbooks: registry.changed([entry], inUseAgain) });
    }
    const logbook = await registry.open(entry);
    const onDeleted = (): void => void this.erase(opened, notices.deletedElsewhere);
    const connection = entry.owner && connect(this.ports, logbook, entry.owner, onDeleted);
    const opened = { entry, logbook, connection };
    this.opened = opened;
    if (connection && entry.status === 'new') return this.startFirstSync(opened, connection);

    if (connection && registry.catalogue.arrival) {
      const offers = notice ? [] : await findOffers(registry, connection.account);
      const offer = offers.find(({ from }) => !from.declined);
      if (offer) return this.show({ phase: 'offering', connection, offer });
      await registry.record({ arrival: null });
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
        this.registry.record({ logbooks: this.registry.changed([entry], { status: 'held' }) }),
      );
    });
  }

  private show(state: AccountState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
