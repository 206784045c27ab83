import { removeAttempts } from '../attempts/removeAttempts';
import type { Writer } from '../store/Writer';
import { loadMerges, withDuplicates } from './merges';

/** Deletes problems with their merged duplicates, attempts and photos. */
export async function removeProblems(tx: Writer, problemIds: string[]): Promise<void> {
  const ids = withDuplicates(problemIds, await loadMerges(tx));
  await removeAttempts(tx, await tx.liveWith('attempts', 'problemId', ids));
  await tx.remove('photos', await tx.liveWith('photos', 'problemId', ids));
  await tx.remove('problems', await tx.liveWith('problems', 'id', ids));
}
