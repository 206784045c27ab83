import type { SyncFailure } from '@logbook/client/sync/failures';
import type { SyncStatus } from '@logbook/client/sync/SyncScheduler';
import { formatDay, formatTime } from '@/ui/dates';

const isOneOf = (failure: SyncFailure | null, codes: SyncFailure['code'][]): boolean =>
  failure !== null && codes.includes(failure.code);

/** It passes by itself. */
export const isOutage = (failure: SyncFailure | null): boolean =>
  isOneOf(failure, ['offline', 'timeout', 'server_error', 'rate_limited']);

/** Someone has to act before a sync succeeds. */
export const isStopped = (failure: SyncFailure | null): boolean =>
  failure !== null && !isOutage(failure);

export const needsSignIn = (failure: SyncFailure | null): boolean =>
  isOneOf(failure, ['unauthorized', 'unproven_server']);

/** What went wrong, and what follows from it. */
export function failureWords(failure: SyncFailure): string {
  switch (failure.code) {
    case 'unauthorized':
      return 'Sign in again in Settings to sync. You can keep logging.';
    case 'unproven_server':
      return `${failure.message}, so nothing was sent. Sign in again only if you are on your own network.`;
    case 'forbidden':
    case 'account_deleted':
      return `${failure.message}, so sync has stopped.`;
    default:
      return `${failure.message}. Your logbook is safe on this device.`;
  }
}

export function statusWords({ state, failure }: SyncStatus, lastSyncedAt: number | null): string {
  if (isStopped(failure)) return 'Sync has stopped';
  if (state === 'syncing') return 'Syncing…';
  if (lastSyncedAt === null) return 'Not synced yet';
  return `Last synced ${formatDay(lastSyncedAt)}, ${formatTime(lastSyncedAt)}`;
}

/** Only a round that succeeded shows what the server has: it may have been restored since. */
export function waitingWords({ state, failure }: SyncStatus, waiting: string[]): string {
  const known = waiting.join(', ');
  if (isStopped(failure)) {
    return known
      ? `At least ${known}`
      : 'Not known until sync runs again. Your logbook stays on this device.';
  }
  if (known) return known;
  return failure || state === 'syncing'
    ? 'No changes since the last sync.'
    : 'Nothing. It is all on the server.';
}
