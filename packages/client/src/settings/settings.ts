import { newRow } from '@logbook/core/entities/columns';
import {
  DEFAULT_AUTO_END_MINUTES,
  SETTINGS_ID,
  type Fields,
  type Row,
} from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export async function loadSettings(db: Reader): Promise<Row<'settings'>> {
  const stored = await db.find('settings', SETTINGS_ID);
  // Dated zero, so that the first setting chosen here overwrites no other chosen elsewhere.
  return stored ?? newRow('settings', { autoEndMinutes: DEFAULT_AUTO_END_MINUTES }, SETTINGS_ID, 0);
}

export async function saveSettings(tx: Writer, patch: Partial<Fields<'settings'>>): Promise<void> {
  await tx.update('settings', [await loadSettings(tx)], patch);
}

export async function loadAutoEndMinutes(db: Reader): Promise<number> {
  return (await loadSettings(db)).autoEndMinutes;
}

export function setAutoEndMinutes(tx: Writer, autoEndMinutes: number): Promise<void> {
  return saveSettings(tx, { autoEndMinutes });
}
