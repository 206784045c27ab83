import { DEFAULT_AUTO_END_MINUTES, SETTINGS_ID } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export async function loadAutoEndMinutes(db: Reader): Promise<number> {
  return (await db.find('settings', SETTINGS_ID))?.autoEndMinutes ?? DEFAULT_AUTO_END_MINUTES;
}

export async function setAutoEndMinutes(tx: Writer, autoEndMinutes: number): Promise<void> {
  const settings = await tx.find('settings', SETTINGS_ID);
  if (settings) await tx.update('settings', [settings], { autoEndMinutes });
  else await tx.insert('settings', { autoEndMinutes }, SETTINGS_ID);
}
