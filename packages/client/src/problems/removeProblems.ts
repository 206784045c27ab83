import { deleteRows } from '../store/deleteRows';
import { loadParts } from '../store/merges';
import type { Writer } from '../store/Writer';

/** Deletes problems with their merged duplicates, attempts and photos. */
export async function removeProblems(tx: Writer, problemIds: string[]): Promise<void> {
  await deleteRows(tx, 'problems', (await loadParts(tx, 'problems', problemIds)).flat());
}
