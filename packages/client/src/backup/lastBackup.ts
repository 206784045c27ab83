import { DAY } from '@logbook/core/time';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Logbook } from '../store/Logbook';
import type { Reader } from '../store/Reader';

const BACKUP_INTERVAL = 7 * DAY;

const lastBackupSlot: DeviceSlot<number> = { key: 'lastBackupAt', schema: z.number() };

export interface LastBackup {
  /** Null if this device has made none of this logbook. */
  at: number | null;
  isOld: boolean;
}

export async function loadLastBackup(db: Reader): Promise<LastBackup> {
  const at = await db.recall(lastBackupSlot);
  // A time far ahead came from a wrong clock, and must not silence the reminder.
  return { at, isOld: at === null || Math.abs(db.now - at) >= BACKUP_INTERVAL };
}

/** Never fails: on full storage the time can't be stored, and the backup is good all the same. */
export function recordBackup(logbook: Logbook): Promise<void> {
  return logbook.write((tx) => tx.remember(lastBackupSlot, tx.now)).catch(() => undefined);
}
