import { countProblemsByLevel } from '../grading/systems';
import { removeProblems } from '../problems/removeProblems';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';

export interface GymContents {
  problems: number;
  sessions: number;
  attempts: number;
}

/** What deleting a gym would take with it. */
export async function loadGymContents(db: Reader, gymId: string): Promise<GymContents> {
  const byLevel = await countProblemsByLevel(db, 'gymId = ?', [gymId]);
  return {
    problems: Array.from(byLevel.values()).reduce((sum, count) => sum + count, 0),
    sessions: await db.count('sessions', 'gymId = ?', [gymId]),
    attempts: await db.count(
      'attempts',
      'problemId IN (SELECT id FROM problems WHERE gymId = ? AND deleted = 0)',
      [gymId],
    ),
  };
}

/** Deletes a gym with its problems, attempts, sessions, views and areas. Its system stays. */
export async function removeGym(tx: Writer, gymId: string): Promise<void> {
  const gym = await tx.get('gyms', gymId);
  const problems = await tx.live('problems', 'gymId = ?', [gymId]);
  await removeProblems(
    tx,
    problems.map(({ id }) => id),
  );
  for (const entity of ['sessions', 'savedViews', 'areas'] as const) {
    await tx.remove(entity, await tx.live(entity, 'gymId = ?', [gymId]));
  }
  await tx.remove('gyms', [gym]);
}
