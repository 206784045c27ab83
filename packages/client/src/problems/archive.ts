import { groupBy } from '@logbook/core/collections';
import type { Reader } from '../store/Reader';
import { mapLevels } from '../grading/mapLevels';
import { loadMerges } from '../store/merges';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { formerLevelsOf } from './formerLevels';
import { loadProblems, updateProblems } from './mergedProblems';

/** Takes problems off the wall. Returns the ids of those that were on it, for Undo. */
export async function archiveProblems(tx: Writer, ids: string[]): Promise<string[]> {
  const active = (await loadProblems(tx, ids)).filter(({ status }) => status === 'active');
  const activeIds = active.map(({ id }) => id);
  await updateProblems(tx, activeIds, () => ({ status: 'archived' }));
  return activeIds;
}

/** Notes that problems are still up, so that none of them counts as probably gone. */
export function confirmProblems(tx: Writer, ids: string[]): Promise<void> {
  return updateProblems(tx, ids, () => ({ confirmedAt: tx.now }));
}

export async function hasArchivedProblems(db: Reader, gymId: string): Promise<boolean> {
  const { duplicateIds } = await loadMerges(db, 'problems');
  const first = `gymId = ? AND status = 'archived' AND id NOT ${IN_LIST} LIMIT 1`;
  return (
    (await db.fields('problems', ['id'], first, [gymId, JSON.stringify(duplicateIds)])).length > 0
  );
}

/**
 * Puts archived problems back on the wall, and returns their ids. A level of the gym's former
 * system becomes the one chosen for it, or else the closest.
 */
export async function unarchiveProblems(
  tx: Writer,
  ids: string[],
  labelByOldLevel: Record<string, string> = {},
): Promise<string[]> {
  const archived = (await loadProblems(tx, ids)).filter(({ status }) => status === 'archived');
  for (const problems of groupBy(archived, ({ gymId }) => gymId).values()) {
    const former = await formerLevelsOf(tx, problems);
    const replacements = former && (await mapLevels(tx, former, labelByOldLevel));
    const problemIds = problems.map(({ id }) => id);
    await updateProblems(tx, problemIds, ({ gradeLevelId }) => ({
      status: 'active',
      gradeLevelId: replacements?.get(gradeLevelId) ?? gradeLevelId,
    }));
  }
  return archived.map(({ id }) => id);
}

/** Unarchives problems that the climber says are on the wall, as opposed to undoing their archiving. */
export async function putBackOnWall(
  tx: Writer,
  ids: string[],
  labelByOldLevel?: Record<string, string>,
): Promise<string[]> {
  const backIds = await unarchiveProblems(tx, ids, labelByOldLevel);
  await confirmProblems(tx, backIds);
  return backIds;
}
