import type { Row } from '@logbook/core/entities/entities';
import { keysTo } from '@logbook/core/entities/foreignKeys';
import type { ImportedEntity } from '@logbook/core/import/plan/NewRows';
import { ValidationError } from '@logbook/core/validation';
import {
  inChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '@logbook/core/transfer/progress';
import { hasRevivedRows } from '../backup/origins';
import { loadSuccessors } from '../reconcile/successors';
import { deleteRows } from '../store/deleteRows';
import { loadMerges } from '../store/merges';
import { isInUse, isReferenced } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import {
  importedIdsSlot,
  loadPastImports,
  replacedSlot,
  storePastImports,
  type ImportedIds,
} from './pastImports';
import { undoCorrections } from './undoCorrections';

/** Problems that have been climbed on, photographed or merged since the import. */
async function loadAdopted(tx: Writer, ids: ImportedIds): Promise<Set<string>> {
  const inUse = new Set<unknown>((await loadMerges(tx, 'problems')).mergedIds);
  for (const { child, column } of keysTo('problems', 'cascade')) {
    const rows = await tx.sql.execute(
      `SELECT DISTINCT ${column} AS parentId FROM ${child} WHERE deleted = 0 AND id NOT ${IN_LIST}`,
      [JSON.stringify(ids.attempts)],
    );
    for (const { parentId } of rows) inUse.add(parentId);
  }
  return new Set(ids.problems.filter((id) => inUse.has(id)));
}

async function removeUnusedSetup(tx: Writer, ids: ImportedIds): Promise<void> {
  const unused = <E extends ImportedEntity>(entity: E, isUsed: string): Promise<Row<E>[]> =>
    tx.live(
      entity,
      `id ${IN_LIST} AND NOT ${isUsed} AND NOT EXISTS (
         SELECT 1 FROM savedViews WHERE savedViews.deleted = 0 AND instr(filter, ${entity}.id))`,
      [JSON.stringify(ids[entity])],
    );
  await deleteRows(tx, 'areas', await unused('areas', isReferenced('areas')));
  await deleteRows(tx, 'gyms', await unused('gyms', isReferenced('gyms')));
  await deleteRows(tx, 'gradingSystems', await unused('gradingSystems', isInUse('gradingSystems')));
  // An imported system that stays keeps all its levels. An older one loses those it gained.
  const levels = await unused('gradeLevels', isReferenced('gradeLevels'));
  const gained = levels.filter(({ systemId }) => !ids.gradingSystems.includes(systemId));
  await deleteRows(tx, 'gradeLevels', gained);
}

/**
 * Removes what one of this device's imports added. A problem that has been climbed on since stays
 * with its whole history, or a later send would turn into a flash.
 */
export async function undoImport(
  tx: Writer,
  importId: string,
  onProgress: ProgressCallback,
): Promise<{ keptProblems: number }> {
  const ids = await tx.recall(importedIdsSlot(importId));
  if (!ids) throw new ValidationError('There is no import to undo.');
  const replaced = await tx.recall(replacedSlot(importId));
  if (replaced) await undoCorrections(tx, replaced);
  // Undoing a later import's corrections has brought some attempts back under other ids.
  if (await hasRevivedRows(tx, 'attempts')) {
    await inChunks(ids.attempts.splice(0), pauseAt(onProgress, 0), async (some) => {
      for (const { id } of (await loadSuccessors(tx, 'attempts', some)).values())
        ids.attempts.push(id);
    });
  }
  const kept = await loadAdopted(tx, ids);
  await inChunks(ids.attempts, progressBetween(onProgress, 0, 0.7), async (some) => {
    const attempts = await tx.liveWith('attempts', 'id', some);
    await deleteRows(
      tx,
      'attempts',
      attempts.filter(({ problemId }) => !kept.has(problemId)),
    );
  });
  const unwanted = ids.problems.filter((id) => !kept.has(id));
  await inChunks(unwanted, progressBetween(onProgress, 0.7, 1), async (some) => {
    await tx.remove('problems', await tx.liveWith('problems', 'id', some));
  });
  await removeUnusedSetup(tx, ids);
  await storePastImports(
    tx,
    (await loadPastImports(tx)).filter(({ id }) => id !== importId),
  );
  return { keptProblems: kept.size };
}
