import { countProblems } from '../problems/mergedProblems';
import { countSessions } from '../sessions/countSessions';
import { deleteRows } from '../store/deleteRows';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export interface GymContents {
  problems: number;
  sessions: number;
  attempts: number;
}

/** What deleting a gym would take with it. */
export async function loadGymContents(db: Reader, gymId: string): Promise<GymContents> {
  return {
    problems: await countProblems(db, 'gymId = ?', [gymId]),
    sessions: await countSessions(db, gymId),
    attempts: await db.count(
      'attempts',
      'problemId IN (SELECT id FROM problems WHERE gymId = ? AND deleted = 0)',
      [gymId],
    ),
  };
}

/** Deletes a gym with all that belongs to it. Its grading system stays. */
export async function removeGym(tx: Writer, gymId: string): Promise<void> {
  await deleteRows(tx, 'gyms', [await tx.get('gyms', gymId)]);
}
