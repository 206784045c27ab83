import { keptFirst } from '@logbook/core/problems/mergedProblem';
import { ValidationError } from '@logbook/core/validation';
import type { Writer } from '../store/Writer';
import { getProblemParts } from './mergedProblems';

/**
 * Makes one problem stand for both. Only the link is stored, so attempts that another device logs
 * on the duplicate follow it, and the two can be separated again.
 */
export async function mergeProblems(tx: Writer, otherId: string, intoId: string): Promise<void> {
  const [other] = await getProblemParts(tx, otherId);
  const [into] = await getProblemParts(tx, intoId);
  if (other.id === into.id) throw new ValidationError('These are one problem already.');
  if (other.gymId !== into.gymId) {
    throw new ValidationError('Only problems of the same gym can be merged.');
  }
  const [kept, duplicate] = keptFirst({ problem: into }, { problem: other });
  await tx.update('problems', [duplicate.problem], { mergedInto: kept.problem.id });
}

/** Takes every merge into a problem back. Each part keeps the attempts that were logged on it. */
export async function separateProblems(tx: Writer, id: string): Promise<void> {
  await tx.update('problems', await getProblemParts(tx, id), { mergedInto: null });
}
