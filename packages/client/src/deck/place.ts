import type { Session } from '@logbook/core/entities/entities';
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
  /** The cards that were climbed or put on top, each with its `unmetConditions` at the time. */
  held: z.record(z.string(), z.array(z.string())).default({}),
  /** The card that was picked or added on the wall. After a send on it, the wall comes back. */
  fromWall: z.string().nullable().default(null),
  /** When the whole view was last read, and its `Revision` checksum then. */
  dealtAt: z.int().default(0),
  checksum: z.string().default(''),
});

/** Where the climber is in the deck of one view. */
export type DeckPlace = z.infer<typeof placeSchema>;

// Only a place that version 0.1.0 stored has its order in it.
const storedPlace = placeSchema.extend({
  order: placeSchema.shape.order.optional(),
  afterSessionId: z.string().nullable(),
  storedAt: z.int().default(0),
});
const deckSlot: DeviceSlot<z.infer<typeof storedPlace>> = { key: 'deck', schema: storedPlace };

/** Kept apart, because it can hold thousands of cards and many swipes leave it as it is. */
const orderSlot: DeviceSlot<string[]> = { key: 'deckOrder', schema: placeSchema.shape.order };

async function loadLastEnded(db: Reader): Promise<Session | null> {
  const [session] = await db.live('sessions', `state = 'ended' ORDER BY startedAt DESC LIMIT 1`);
  return session ?? null;
}

/** The stored place, unless a session has ended since, or it was left for a day with none. */
export async function recallPlace(db: Reader): Promise<DeckPlace | null> {
  const [stored, order, lastEnded] = await Promise.all([
    db.recall(deckSlot),
    db.cached('deck order', (part) => part.recall(orderSlot)),
    db.cached('last ended session', loadLastEnded),
  ]);
  if (!stored) return null;
  const { afterSessionId, storedAt, ...place } = stored;
  const current = place.frozen || db.now - place.dealtAt < DAY;
  // An earlier session that arrives by sync, or is entered afterwards, leaves a frozen deck alone.
  const endedEarlier = place.frozen && (lastEnded?.endedAt ?? 0) < storedAt;
  return current && (afterSessionId === (lastEnded?.id ?? null) || endedEarlier)
    ? { ...place, order: place.order ?? order ?? [] }
    : null;
}

export async function storePlace(tx: Writer, { order, ...place }: DeckPlace): Promise<void> {
  await tx.remember(orderSlot, order);
  const afterSessionId = (await loadLastEnded(tx))?.id ?? null;
  await tx.remember(deckSlot, { ...place, afterSessionId, storedAt: tx.now });
}
