import { endSession } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import type { Writer } from '../store/Writer';
import { loadCurrentGym, selectGym } from './currentGym';

/** Puts a gym away, history intact. Returns the id of the session that this ended, if any. */
export async function archiveGym(tx: Writer, gymId: string): Promise<string | null> {
  await tx.update('gyms', [await tx.get('gyms', gymId)], { archived: true });
  const successor = await loadCurrentGym(tx);
  if (successor) await selectGym(tx, successor.gym.id);
  const open = await loadOpenSession(tx);
  return open?.session.gymId === gymId ? endSession(tx) : null;
}

export async function unarchiveGym(tx: Writer, gymId: string): Promise<void> {
  await tx.update('gyms', [await tx.get('gyms', gymId)], { archived: false });
}
