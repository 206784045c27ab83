import { DAY } from '@logbook/core/time';
import { z } from 'zod';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

// The defaults are for a place that was stored before these fields existed.
const placeSchema = z.object({
  viewKey: z.string(),
  order: z.array(z.string()),
  index: z.int(),
  /** A session is open at this gym, so the cards keep their order. */
  frozen: z.boolean().default(true),
  /** The cards that were climbed or put on top, each with its `misfits` at the time. */
  held: z.record(z.string(), z.array(z.string())).default({}),
  /** The card that was picked or added on the wall. After a send on it, the wall comes back. */
  fromWall: z.string().nullable().default(null),
  /** When the whole view was last read, and its `Revision` checksum then. */
  dealtAt: z.int().default(0),
  checksum: z.string().default(''),
});

/** Where the climber is in the deck of one view. */
export type DeckPlace = z.infer<typeof placeSchema>;

const deckSlot: DeviceSlot<DeckPlace & { afterSessionId: string | null }> = {
  key: 'deck',
  schema: placeSchema.extend({ afterSessionId: z.string().nullable() }),
};

async function loadLastEndedId(db: Reader): Promise<string | null> {
  const [session] = await db.live('sessions', `state = 'ended' ORDER BY startedAt DESC LIMIT 1`);
  return session?.id ?? null;
}

/** The stored place, unless a session has ended since, or it was left for a day with none. */
export async function recallPlace(db: Reader): Promise<DeckPlace | null> {
  const [stored, lastEndedId] = await Promise.all([
    db.recall(deckSlot),
    db.cached('last ended session', loadLastEndedId),
  ]);
  if (!stored) return null;
  const { afterSessionId, ...place } = stored;
  const current = place.frozen || db.now - place.dealtAt < DAY;
  return current && afterSessionId === lastEndedId ? place : null;
}

export async function storePlace(tx: Writer, place: DeckPlace): Promise<void> {
  await tx.remember(deckSlot, { ...place, afterSessionId: await loadLastEndedId(tx) });
}
