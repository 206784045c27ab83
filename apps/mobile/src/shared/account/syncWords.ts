import type { SyncFailure } from '@logbook/client/sync/failures';
import type { SyncStatus } from '@logbook/client/sync/SyncScheduler';
import { formatDay, formatTime } from '@/ui/dates';

export function isOutage(failure: SyncFailure | null): boolean {
  return ['offline', 'timeout', 'server_error'].includes(failure?.code ?? '');
}

/** What went wrong, and what follows from it. */
export function failureWords(failure: SyncFailure): string {
  switch (failure.code) {
    case 'unauthorized':
      return 'Sign in again in Settings to sync. You can keep logging.';
    case 'forbidden':
      return `${failure.message}, so sync has stopped.`;
    default:
      return `${failure.message}. Your logbook is safe on this device.`;
  }
}

export function statusWords({ state, failure }: SyncStatus, lastSyncedAt: number | null): string {
  if (failure?.code === 'unauthorized') return 'Sign-in has expired';
  if (state === 'syncing') return 'Syncing…';
  if (lastSyncedAt === null) return 'Not synced yet';
  return `Last synced ${formatDay(lastSyncedAt)}, ${formatTime(lastSyncedAt)}`;
}
