import { id, instant } from '@logbook/core/entities/fields';
import type { DeviceSlot } from '../store/deviceSlot';
import { NO_ACCOUNT } from '../store/ports';
import type { Writer } from '../store/Writer';
import type { OpenSession } from './openSession';

/** The session that this device last logged into. */
export const ownSessionSlot: DeviceSlot<string> = { key: 'ownSession', schema: id };

/** The time of the attempt that it logged there last. */
export const lastLoggedSlot: DeviceSlot<number> = {
  key: 'lastLoggedAt',
  schema: instant,
};

export async function claimSession(tx: Writer, sessionId: string, at: number): Promise<void> {
  await tx.remember(ownSessionSlot, sessionId);
  await tx.remember(lastLoggedSlot, at);
}

/**
 * Those of the sessions that this device may end unasked, because it logged their last attempt.
 * Any other device may still be logging, with no signal or by another clock, and ending is final.
 */
export async function ownSessions(tx: Writer, open: OpenSession[]): Promise<OpenSession[]> {
  if (open.length === 0 || tx.userId === NO_ACCOUNT) return open;
  const [ownId, lastLoggedAt] = await Promise.all([
    tx.recall(ownSessionSlot),
    tx.recall(lastLoggedSlot),
  ]);
  return open.filter(
    ({ session, lastAttemptAt }) => session.id === ownId && lastAttemptAt <= (lastLoggedAt ?? 0),
  );
}
