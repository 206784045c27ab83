import { entityNames } from '@logbook/core/entities/entities';
import { hasCode } from '@logbook/core/protocol/errors';
import { FIRST_CURSOR, type SyncService } from '@logbook/core/protocol/sync';
import { requeuePhotoUploads } from '../photos/uploads';
import { addNotice } from '../reconcile/notices';
import { repairMarked } from '../reconcile/repair';
import { autoEndSessions } from '../sessions/endSession';
import type { Logbook } from '../store/Logbook';
import type { Writer } from '../store/Writer';
import { hasPulledSlot, lastSyncedSlot, loadHasPulled, saveCursor } from './cursor';
import { pullAll, type PullOptions } from './pull';
import { pushAll } from './push';
import { requeueRefused } from './refusals';
import { startRound, type Round } from './round';
import { startSharing, stopSharing } from './unsentRows';
import { loadUnsyncedEntities } from './unsynced';

export interface SyncOptions extends PullOptions {
  signal?: AbortSignal;
  /** Also offer the rows that the server refused before. */
  retryRefused?: boolean;
}

/** The pull that follows marks as synced whatever the server still has, and the rest is pushed. */
async function startOver(tx: Writer): Promise<void> {
  for (const entity of entityNames) {
    await tx.sql.execute(`UPDATE ${entity} SET syncState = 'pending'`);
  }
  await requeuePhotoUploads(tx);
  await saveCursor(tx, FIRST_CURSOR);
  await addNotice(
    tx,
    'serverRestored',
    'The server was restored from a backup. This device sends it whatever it lost.',
  );
}

/** Returns whether there is anything to push. */
async function finishPull(tx: Writer): Promise<boolean> {
  await repairMarked(tx);
  await autoEndSessions(tx);
  if (!(await loadHasPulled(tx))) await tx.remember(hasPulledSlot, true);
  if ((await loadUnsyncedEntities(tx)).length === 0) return false;
  await startSharing(tx);
  return true;
}

async function finishPush(tx: Writer): Promise<void> {
  await stopSharing(tx);
  await tx.remember(lastSyncedSlot, tx.now);
}

// Pulling first lets a device mend its own conflicts before any other device sees them.
async function exchange(round: Round, options: PullOptions): Promise<void> {
  try {
    await pullAll(round, options);
    if (await round.write(finishPull)) await pushAll(round, options);
  } catch (error) {
    await round.write(stopSharing).catch(() => undefined);
    throw error;
  }
  await round.write(finishPush);
}

/**
 * One round: pull everything, repair, push everything. It is safe to interrupt at any
 * point. Run one at a time on a logbook.
 */
export async function syncOnce(
  logbook: Logbook,
  service: SyncService,
  options: SyncOptions = {},
): Promise<void> {
  const round = startRound(logbook, service, options.signal);
  if (options.retryRefused) await round.write(requeueRefused);
  try {
    await exchange(round, options);
  } catch (error) {
    if (!hasCode(error, 'server_restored')) throw error;
    await round.write(startOver);
    await exchange(round, options);
  }
}
