import { instant } from '@logbook/core/entities/fields';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

const NOTICES_KEPT = 10;
/** These hold the only copy of their text, so other notices don't push them out. */
const TEXTS_KEPT = 200;

const notice = z.object({
  kind: z.enum([
    'recovered',
    'renamed',
    'sessionEnded',
    'tooManyViews',
    'serverRestored',
    'overwritten',
  ]),
  message: z.string(),
  /** The climber's own text, which a merge replaced. */
  text: z.string().optional(),
  at: instant,
});

/** Something that sync did to the logbook and that the climber should know. */
export type Notice = z.infer<typeof notice>;

const noticesSlot: DeviceSlot<Notice[]> = { key: 'syncNotices', schema: z.array(notice) };

/** Those not yet dismissed, newest first. */
export async function loadNotices(db: Reader): Promise<Notice[]> {
  return (await db.recall(noticesSlot)) ?? [];
}

export async function addNotice(
  tx: Writer,
  kind: Notice['kind'],
  message: string,
  text?: string,
): Promise<void> {
  const others = (await loadNotices(tx)).filter(
    (old) => old.message !== message || old.text !== text,
  );
  const all = [{ kind, message, text, at: tx.now }, ...others];
  const dropped = [
    ...all.filter((one) => one.text === undefined).slice(NOTICES_KEPT),
    ...all.filter((one) => one.text !== undefined).slice(TEXTS_KEPT),
  ];
  await tx.remember(
    noticesSlot,
    all.filter((one) => !dropped.includes(one)),
  );
}

export function dismissNotices(tx: Writer): Promise<void> {
  return tx.remember(noticesSlot, null);
}
