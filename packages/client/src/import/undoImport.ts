import type { Row } from '@logbook/core/entities/entities';
import { keysTo } from '@logbook/core/entities/foreignKeys';
import type { ImportedEntity } from '@logbook/core/import/NewRows';
import { ValidationError } from '@logbook/core/validation';
import { inChunks, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import { deleteRows } from '../store/deleteRows';
import { loadMerges } from '../store/merges';
import { isInUse, isReferenced } from '../store/references';
import { IN_LIST } from '../store/sql';
import type { Writer } from '../store/Writer';
import { importedIdsSlot, lastImportSlot, type ImportedIds } from './lastImport';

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
 * Removes what this device's last import added. A problem that has been climbed on since stays
 * with its whole history, or a later send would turn into a flash.
 */
export async function undoImport(
  tx: Writer,
  onProgress: ProgressCallback,
): Promise<{ keptProblems: number }> {
  const ids = await tx.recall(importedIdsSlot);
  if (!ids) throw new ValidationError('There is no import to undo.');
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
  await tx.remember(importedIdsSlot, null);
  await tx.remember(lastImportSlot, null);
  return { keptProblems: kept.size };
}
