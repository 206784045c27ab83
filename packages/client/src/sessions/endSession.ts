import { id } from '@logbook/core/entities/fields';
import { endAfterLastAttempt, manualEnd } from '@logbook/core/sessions/lifecycle';
import type { DeviceSlot } from '../store/deviceSlot';
import { NO_ACCOUNT } from '../store/ports';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import {
  loadOpenSession,
  loadStoredOpenSessions,
  ownSessionSlot,
  type OpenSession,
} from './openSession';

const unseenSummarySlot: DeviceSlot<string> = { key: 'unseenSummary', schema: id };

/** Ends a session that the climber walked away from, one minute after its last attempt. */
export function endUnattended(tx: Writer, { session, lastAttemptAt }: OpenSession): Promise<void> {
  const endedAt = endAfterLastAttempt(lastAttemptAt);
  return tx.update('sessions', [session], { state: 'ended', endedAt });
}

/** "End session". Returns the id of the session that it ended, if one was open. */
export async function endSession(tx: Writer): Promise<string | null> {
  const open = await loadOpenSession(tx);
  if (!open) return null;
  const endedAt = manualEnd(open.lastAttemptAt, tx.now);
  await tx.update('sessions', [open.session], { state: 'ended', endedAt });
  return open.session.id;
}

/**
 * Writes the end of sessions that are past their deadline. Another device's session may have
 * attempts that haven't arrived yet, and ending is final, so that one waits for a fresh pull.
 */
export async function endLapsed(
  tx: Writer,
  stored: OpenSession[],
  justPulled = false,
): Promise<void> {
  const lapsed = stored.filter(({ deadline }) => tx.now >= deadline);
  if (lapsed.length === 0) return;
  const ownSessionId = await tx.recall(ownSessionSlot);
  for (const open of lapsed) {
    const own = open.session.id === ownSessionId;
    if (own || justPulled || tx.userId === NO_ACCOUNT) await endUnattended(tx, open);
    if (own) await tx.remember(unseenSummarySlot, open.session.id);
  }
}

export async function autoEndSessions(tx: Writer, { justPulled = false } = {}): Promise<void> {
  await endLapsed(tx, await loadStoredOpenSessions(tx), justPulled);
}

/** The session that ended by itself and whose summary hasn't been shown yet. */
export async function loadUnseenSummary(db: Reader): Promise<string | null> {
  const sessionId = await db.recall(unseenSummarySlot);
  return sessionId !== null && (await db.find('sessions', sessionId)) ? sessionId : null;
}

export function markSummarySeen(tx: Writer): Promise<void> {
  return tx.remember(unseenSummarySlot, null);
}
