import { ServiceError, type ErrorCode } from '@logbook/core/protocol/errors';
import { HOUR, MINUTE, SECOND } from '@logbook/core/time';

export interface SyncFailure {
  /** `device` is a failure of this device's own storage. */
  code: ErrorCode | 'device';
  /** Written for the climber. */
  message: string;
}

const BACK_OFF = [2 * SECOND, 8 * SECOND, 30 * SECOND];
const AFTER_BACK_OFF = MINUTE;
const UNTIL_SOMEONE_ACTS = 5 * MINUTE;

export function describeFailure(error: unknown): SyncFailure {
  return error instanceof ServiceError
    ? { code: error.code, message: error.message }
    : { code: 'device', message: 'This device couldn’t store what it synced. Free some storage' };
}

/** How long to wait after this many failures in a row, or null if trying again can't help. */
export function retryDelay(error: unknown, failuresInARow: number): number | null {
  const backOff = BACK_OFF[failuresInARow - 1] ?? AFTER_BACK_OFF;
  if (!(error instanceof ServiceError)) return backOff;
  switch (error.code) {
    case 'forbidden':
    case 'account_deleted':
      return null;
    // The account may get deleted, and the device may get back to its server's network.
    case 'unauthorized':
    case 'unproven_server':
    case 'quota_exceeded':
    case 'version_mismatch':
      return UNTIL_SOMEONE_ACTS;
    default:
      return Math.max(backOff, Math.min(error.retryAfter ?? 0, HOUR));
  }
}
