import { entityNames } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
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

async function finishPull(tx: Writer): Promise<void> {
  await repairMarked(tx);
  await autoEndSessions(tx);
  if (!(await loadHasPulled(tx))) await tx.remember(hasPulledSlot, true);
}

// Pulling first lets a device mend its own conflicts before any other device sees them.
async function exchange(round: Round, options: PullOptions): Promise<void> {
  await pullAll(round, options);
  await round.write(finishPull);
  await pushAll(round, options);
  await round.write((tx) => tx.remember(lastSyncedSlot, tx.now));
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
    if (!(error instanceof ServiceError && error.code === 'server_restored')) throw error;
    await round.write(startOver);
    await exchange(round, options);
  }
}
