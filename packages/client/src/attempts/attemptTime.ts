import { instant } from '@logbook/core/entities/fields';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Writer } from '../store/Writer';

const lastLoggedSlot: DeviceSlot<number> = { key: 'lastLoggedAt', schema: instant, quiet: true };

// Only surviving attempts count, so deleting those logged on a wrong clock frees the time again.
async function latestAttemptUpTo(tx: Writer, limit: number): Promise<number> {
  const [row] = await tx.sql.execute(
    `SELECT max(at) AS latest FROM attempts WHERE deleted = 0 AND at <= ? AND sessionId = (
       SELECT id FROM sessions WHERE deleted = 0 AND startedAt <= ? ORDER BY startedAt DESC LIMIT 1)`,
    [limit, limit],
  );
  return Number(row?.latest ?? 0);
}

/** Now or, if the clock has stepped back, just after the attempt that this device logged last. */
export async function claimAttemptTime(tx: Writer): Promise<number> {
  const lastLoggedAt = (await tx.recall(lastLoggedSlot)) ?? 0;
  const previous = tx.now > lastLoggedAt ? 0 : await latestAttemptUpTo(tx, lastLoggedAt);
  const at = Math.max(tx.now, previous + 1);
  await tx.remember(lastLoggedSlot, at);
  return at;
}
