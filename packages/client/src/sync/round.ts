import type { SyncService } from '@logbook/core/protocol/sync';
import type { Logbook } from '../store/Logbook';

/** The two ends of one round of sync. */
export type Round = Pick<Logbook, 'read' | 'write'> & SyncService;

/** Once the signal is aborted nothing more is sent or stored, so late replies are dropped. */
export function startRound(logbook: Logbook, service: SyncService, signal?: AbortSignal): Round {
  const unlessStopped = <T>(work: () => Promise<T>): Promise<T> =>
    signal?.aborted ? Promise.reject(new Error('Sync was stopped')) : work();
  return {
    read: (query, ...args) => unlessStopped(() => logbook.read(query, ...args)),
    write: (command, ...args) => unlessStopped(() => logbook.write(command, ...args)),
    push: (rows, tag) => unlessStopped(() => service.push(rows, tag)),
    pull: (since, limit) => unlessStopped(() => service.pull(since, limit)),
  };
}

/** Work that is awaited later, or never if something else fails first. */
export function markHandled<T>(work: Promise<T>): Promise<T> {
  work.catch(() => undefined);
  return work;
}
