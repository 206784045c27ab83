import { mergedDetails } from '@logbook/core/problems/mergedDetails';
import { ValidationError } from '@logbook/core/validation';
import type { Writer } from '../store/Writer';
import { archiveProblems, unarchiveProblems } from './archive';
import { getSurvivor, loadMerges, withDuplicates } from './merges';

/**
 * Makes one problem stand for both. Nothing is deleted or moved, so attempts that another
 * device logs on the duplicate follow it, and the two can be separated again.
 */
export async function mergeProblems(
  tx: Writer,
  duplicateId: string,
  intoId: string,
): Promise<void> {
  const duplicate = await getSurvivor(tx, duplicateId);
  const survivor = await getSurvivor(tx, intoId);
  if (duplicate.id === survivor.id) throw new ValidationError('These are one problem already.');
  if (duplicate.gymId !== survivor.gymId) {
    throw new ValidationError('Only problems of the same gym can be merged.');
  }
  await tx.update('problems', [survivor], mergedDetails(survivor, duplicate));
  await tx.update('problems', [duplicate], { mergedInto: survivor.id });
  if (duplicate.status === 'archived') return;
  // If the survivor's grade is of the gym's former system, the duplicate says what it is now.
  const level = await tx.find('gradeLevels', duplicate.gradeLevelId);
  await unarchiveProblems(tx, [survivor.id], level ? { [survivor.gradeLevelId]: level.label } : {});
}

/** Takes every merge into a problem back. Each part keeps the attempts that were logged on it. */
export async function separateProblems(tx: Writer, id: string): Promise<void> {
  const survivor = await getSurvivor(tx, id);
  const parts = withDuplicates([survivor.id], await loadMerges(tx));
  await tx.update('problems', await tx.liveWith('problems', 'id', parts), { mergedInto: null });
  if (survivor.status === 'archived') await archiveProblems(tx, parts);
}
