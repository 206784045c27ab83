import { counted } from '@logbook/core/entities/nouns';
import { MAX_VIEWS } from '@logbook/core/views/definition';
import { endSupersededSessions } from '../sessions/endSession';
import type { Writer } from '../store/Writer';
import { recoverDeletedText } from './deletedText';
import { renameDuplicates } from './duplicateNames';
import { addNotice } from './notices';
import { repairOrphans } from './orphans';
import { markAllForRepair, repairScopeSlot, type RepairScope } from './repairScope';

// No view is deleted to make room: which one should go is the climber's choice.
async function reportExtraViews(tx: Writer): Promise<void> {
  if ((await tx.count('savedViews')) <= MAX_VIEWS) return;
  const message = `Your devices have saved more than ${MAX_VIEWS} views between them. All are kept, but delete some before you save another.`;
  await addNotice(tx, 'tooManyViews', message);
}

async function repairRows(tx: Writer, { parentIds, names }: RepairScope): Promise<void> {
  const revived = await repairOrphans(tx, parentIds);
  await recoverDeletedText(tx);
  if (revived.size > 0) {
    const what = Array.from(revived, ([entity, count]) => counted(entity, count)).join(', ');
    const message = `Brought back, because one device still used what another had deleted: ${what}.`;
    await addNotice(tx, 'recovered', message);
  }
  if (names || revived.size > 0) {
    await renameDuplicates(tx);
    await reportExtraViews(tx);
  }
}

/** Makes the rules that span rows hold again. Call it only when no child is still on its way. */
export async function repairMarked(tx: Writer): Promise<void> {
  const scope = await tx.recall(repairScopeSlot);
  if (scope) {
    await repairRows(tx, scope);
    await tx.remember(repairScopeSlot, null);
  }
  if (!(await endSupersededSessions(tx))) return;
  const message = 'Two devices each had a session open. The older one has ended and is in History.';
  await addNotice(tx, 'sessionEnded', message);
}

/** Repairs the whole logbook, after a backup or another logbook has been merged into it. */
export async function repairAll(tx: Writer): Promise<void> {
  await markAllForRepair(tx);
  await repairMarked(tx);
}
