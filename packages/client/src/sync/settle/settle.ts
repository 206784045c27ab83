import { MAX_VIEWS } from '@logbook/core/views/definition';
import { autoEndSessions, endUnattended } from '../../sessions/endSession';
import { loadStoredOpenSessions } from '../../sessions/openSession';
import type { Writer } from '../../store/Writer';
import { hasPulledSlot, loadHasPulled } from '../bookmarks';
import { addNotice } from '../notices';
import { counted } from '../nouns';
import { restoreLostText } from './lostText';
import { settleOrphans } from './orphans';
import { renameTwins } from './twins';
import { EVERYTHING, unsettledSlot, type Unsettled } from './unsettled';

async function endOlderSessions(tx: Writer): Promise<void> {
  const open = await loadStoredOpenSessions(tx);
  const [, ...older] = open.filter(({ attemptCount }) => attemptCount > 0);
  if (older.length === 0) return;
  for (const session of older) await endUnattended(tx, session);
  const message = 'Two devices each had a session open. The older one has ended and is in History.';
  await addNotice(tx, 'sessionEnded', message);
}

// No view is deleted to make room: which one should go is the climber's choice.
async function reportExtraViews(tx: Writer): Promise<void> {
  if ((await tx.count('savedViews')) <= MAX_VIEWS) return;
  const message = `Your devices have saved more than ${MAX_VIEWS} views between them. All are kept, but delete some before you save another.`;
  await addNotice(tx, 'tooManyViews', message);
}

async function settleRows(tx: Writer, { suspects, names }: Unsettled): Promise<void> {
  const revived = await settleOrphans(tx, suspects);
  await restoreLostText(tx);
  if (revived.size > 0) {
    const what = Array.from(revived, ([entity, count]) => counted(entity, count)).join(', ');
    const message = `Brought back, because one device still used what another had deleted: ${what}.`;
    await addNotice(tx, 'recovered', message);
  }
  if (names || revived.size > 0) {
    await renameTwins(tx);
    await reportExtraViews(tx);
  }
}

/** Restores the rules across rows. Only after a complete pull, when no child is still on its way. */
export async function settleAfterPull(tx: Writer): Promise<void> {
  const unsettled = await tx.recall(unsettledSlot);
  if (unsettled) {
    await settleRows(tx, unsettled);
    await tx.remember(unsettledSlot, null);
  }
  await autoEndSessions(tx, { justPulled: true });
  await endOlderSessions(tx);
  if (!(await loadHasPulled(tx))) await tx.remember(hasPulledSlot, true);
}

/** The same rules over the whole logbook, for when another logbook has been poured into it. */
export async function settleEverything(tx: Writer): Promise<void> {
  await settleRows(tx, EVERYTHING);
  await endOlderSessions(tx);
}
