import { instant } from '@logbook/core/entities/fields';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const NOTICES_KEPT = 10;

const notice = z.object({
  kind: z.enum(['recovered', 'renamed', 'sessionEnded', 'tooManyViews', 'serverRestored']),
  message: z.string(),
  at: instant,
});

/** Something that sync did to the logbook and that the climber should know. */
export type Notice = z.infer<typeof notice>;

const noticesSlot: DeviceSlot<Notice[]> = { key: 'syncNotices', schema: z.array(notice) };

/** Those not yet dismissed, newest first. */
export async function loadNotices(db: Reader): Promise<Notice[]> {
  return (await db.recall(noticesSlot)) ?? [];
}

export async function addNotice(tx: Writer, kind: Notice['kind'], message: string): Promise<void> {
  const others = (await loadNotices(tx)).filter((other) => other.message !== message);
  await tx.remember(noticesSlot, [{ kind, message, at: tx.now }, ...others].slice(0, NOTICES_KEPT));
}

export function dismissNotices(tx: Writer): Promise<void> {
  return tx.remember(noticesSlot, null);
}
