import { distinct } from '@logbook/core/collections';
import type { Attempt } from '@logbook/core/entities/entities';
import type { Writer } from '../store/Writer';

/** SQL that is true of a row of `sessions` with an attempt left in it. */
export const HAS_ATTEMPTS =
  'EXISTS (SELECT 1 FROM attempts WHERE sessionId = sessions.id AND attempts.deleted = 0)';

/** Deletes attempts, and the sessions that this leaves empty. */
export async function removeAttempts(tx: Writer, attempts: Attempt[]): Promise<void> {
  await tx.remove('attempts', attempts);
  const sessionIds = distinct(attempts.map(({ sessionId }) => sessionId));
  const emptied = await tx.live(
    'sessions',
    `id IN (SELECT value FROM json_each(?)) AND NOT ${HAS_ATTEMPTS}`,
    [JSON.stringify(sessionIds)],
  );
  await tx.remove('sessions', emptied);
}
