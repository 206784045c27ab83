import { id } from '@logbook/core/entities/fields';
import { endAfterLastAttempt, manualEnd } from '@logbook/core/sessions/lifecycle';
import type { DeviceSlot } from '../store/deviceSlot';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import {
  loadOpenSession,
  loadStoredOpenSessions,
  stillOpen,
  type OpenSession,
} from './openSession';
import { ownSessionSlot, ownSessions } from './ownSession';

const unseenSummarySlot: DeviceSlot<string> = { key: 'unseenSummary', schema: id };

/** Ends a session that the climber walked away from, one minute after its last attempt. */
function endUnattended(tx: Writer, { session, lastAttemptAt }: OpenSession): Promise<void> {
  const endedAt = endAfterLastAttempt(lastAttemptAt);
  return tx.update('sessions', [session], { state: 'ended', endedAt });
}

/** "End session". Returns the id of the session that it ended, if one was open. */
export async function endSession(tx: Writer): Promise<string | null> {
  const open = await loadOpenSession(tx);
  if (!open) return null;
  const endedAt = manualEnd(open.lastAttemptAt, tx.now);
  await tx.update('sessions', [open.session], { state: 'ended', endedAt });
  await markSummarySeen(tx);
  return open.session.id;
}

/** Ends the open session to make way for one at another gym. Its summary is still to be shown. */
export async function endSessionElsewhere(tx: Writer): Promise<string | null> {
  const sessionId = await endSession(tx);
  await tx.remember(unseenSummarySlot, sessionId);
  return sessionId;
}

/** Writes the end of this device's sessions that are past their deadline. */
export async function endLapsed(tx: Writer, stored: OpenSession[]): Promise<void> {
  const lapsed = stored.filter(({ deadline }) => tx.now >= deadline);
  for (const open of await ownSessions(tx, lapsed)) {
    await endUnattended(tx, open);
    const loggedHere = open.session.id === (await tx.recall(ownSessionSlot));
    if (loggedHere) await tx.remember(unseenSummarySlot, open.session.id);
  }
}

export async function autoEndSessions(tx: Writer): Promise<void> {
  await endLapsed(tx, await loadStoredOpenSessions(tx));
}

/** Ends this device's session if a newer one is open too. Returns whether it did. */
export async function endSupersededSessions(tx: Writer): Promise<boolean> {
  const [, ...older] = stillOpen(await loadStoredOpenSessions(tx), tx.now);
  const own = await ownSessions(tx, older);
  for (const open of own) await endUnattended(tx, open);
  return own.length > 0;
}

/** The session that ended with no summary shown. It waits while another one is running. */
export async function loadUnseenSummary(db: Reader): Promise<string | null> {
  const sessionId = await db.recall(unseenSummarySlot);
  if (sessionId === null || (await loadOpenSession(db))) return null;
  return (await db.find('sessions', sessionId))?.id ?? null;
}

export function markSummarySeen(tx: Writer): Promise<void> {
  return tx.remember(unseenSummarySlot, null);
}
