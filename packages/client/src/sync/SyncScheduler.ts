import type { SyncService } from '@logbook/core/protocol/sync';
import { MINUTE, SECOND } from '@logbook/core/time';
import type { Logbook } from '../store/Logbook';
import { describeFailure, retryDelay, type SyncFailure } from './failures';
import { syncOnce, type SyncOptions } from './syncOnce';

const AFTER_WRITE = SECOND;
const PULL_EVERY = MINUTE;

export interface SyncStatus {
  /**
   * `finishing`: the rows are synced and `afterRows` is running. `retrying`: waiting after a
   * failure. `halted`: after a 403 or 410, when only `syncNow` tries again.
   */
  state: 'idle' | 'syncing' | 'finishing' | 'retrying' | 'halted';
  /** The last failure. It stays through retries, until a round succeeds. */
  failure: SyncFailure | null;
  /** From 0 to 1, during a pull of more than one page. */
  progress: number | null;
}

export interface SchedulerPorts extends Pick<SyncOptions, 'giveWay'> {
  logbook: Logbook;
  service: SyncService;
  /** Calls back after a delay in milliseconds. Returns how to cancel. */
  setTimer: (callback: () => void, delay: number) => () => void;
  /** Runs whenever the rows are synced. If it rejects, the round has failed. */
  afterRows?: (signal: AbortSignal) => Promise<void>;
}

/** Runs one round at a time: at start, after a write, on demand, every minute, and after a failure. */
export class SyncScheduler {
  private readonly ports: SchedulerPorts;
  private readonly stopping = new AbortController();
  private readonly listeners = new Set<() => void>();
  private current: SyncStatus = { state: 'idle', failure: null, progress: null };
  private running: Promise<unknown> = Promise.resolve();
  private queued: Promise<void> | null = null;
  private failuresInARow = 0;
  private retryRefused = true;
  private written = false;
  private cancelTimer?: () => void;
  private unsubscribe?: () => void;

  constructor(ports: SchedulerPorts) {
    this.ports = ports;
  }

  readonly getStatus = (): SyncStatus => this.current;

  /** Calls the listener whenever the status changes. Returns how to stop. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    this.unsubscribe = this.ports.logbook.subscribe(({ pending }) => {
      if (!pending || this.written) return;
      this.written = true;
      if (this.current.state === 'idle') this.runIn(AFTER_WRITE);
    });
    this.runUnattended();
  }

  /** Final. From here on the logbook isn't touched, so it can be closed, and replies are dropped. */
  stop(): void {
    this.stopping.abort();
    this.unsubscribe?.();
    this.cancelTimer?.();
    this.listeners.clear();
  }

  /** For a reconnect or a return to the foreground. It cuts a back-off short, but not a 429's. */
  wake(): void {
    if (this.current.state === 'halted' || this.current.failure?.code === 'rate_limited') return;
    this.failuresInARow = 0;
    this.runUnattended();
  }

  /** Runs a round that begins after this call, refused rows included. Rejects if it fails. */
  syncNow(): Promise<void> {
    this.retryRefused = true;
    return this.enqueue();
  }

  private runUnattended(): void {
    // The status tells of a failure.
    this.enqueue().catch(() => undefined);
  }

  private runIn(delay: number): void {
    this.cancelTimer?.();
    if (this.stopping.signal.aborted) return;
    this.cancelTimer = this.ports.setTimer(() => this.runUnattended(), delay);
  }

  private enqueue(): Promise<void> {
    if (this.queued) return this.queued;
    const round = this.running.then(() => this.runRound());
    this.queued = round;
    this.running = round.catch(() => undefined);
    return round;
  }

  private async runRound(): Promise<void> {
    const { logbook, service, giveWay, afterRows } = this.ports;
    const { signal } = this.stopping;
    const { retryRefused } = this;
    this.cancelTimer?.();
    this.queued = null;
    this.written = false;
    this.retryRefused = false;
    this.report({ state: 'syncing' });
    try {
      const onProgress = (progress: number): void => this.report({ progress });
      const weakSignal = this.current.failure?.code === 'timeout';
      await syncOnce(logbook, service, { signal, retryRefused, onProgress, giveWay, weakSignal });
      this.report({ state: 'finishing', progress: null });
      if (!signal.aborted) await afterRows?.(signal);
    } catch (error) {
      const delay = retryDelay(error, ++this.failuresInARow);
      if (delay !== null) this.runIn(delay);
      const state = delay === null ? 'halted' : 'retrying';
      this.report({ state, failure: describeFailure(error), progress: null });
      throw error;
    }
    this.failuresInARow = 0;
    this.runIn(this.written ? AFTER_WRITE : PULL_EVERY);
    this.report({ state: 'idle', failure: null });
  }

  private report(change: Partial<SyncStatus>): void {
    this.current = { ...this.current, ...change };
    for (const listener of this.listeners) listener();
  }
}
