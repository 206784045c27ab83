import { byId } from '@logbook/core/collections';
import type { Row } from '@logbook/core/entities/entities';
import type { Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import { NewRows, importedEntities } from '@logbook/core/import/NewRows';
import type { GradeChange } from '@logbook/core/import/planGyms';
import { planImport } from '@logbook/core/import/planImport';
import { importTotals, type ImportTotals } from '@logbook/core/import/totals';
import { byField, parseByField } from '@logbook/core/transfer/byField';
import { inChunks, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import type { Reader } from '../store/Reader';
import type { Writer } from '../store/Writer';
import { loadHeld } from '../transfer/loadHeld';
import { importedIdsSlot, lastImportSlot, type ImportedIds, type LastImport } from './lastImport';

export interface ImportPreview extends Pick<ClimbLog, 'skipped' | 'adjusted'> {
  totals: ImportTotals;
  gradeChanges: GradeChange[];
  knownAttempts: number;
  archivedProblems: number;
}

/** What importing would add. */
export async function previewImport(
  db: Reader,
  log: ClimbLog,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<ImportPreview> {
  const held = await loadHeld(db, progressBetween(onProgress, 0, 0.4));
  let count = 0;
  const rows = new NewRows(db.now, () => `new ${String(count++).padStart(8, '0')}`);
  const { added, gradeChanges, knownAttempts } = await planImport(
    log,
    answers,
    held,
    rows,
    progressBetween(onProgress, 0.4, 1),
  );
  return {
    totals: importTotals(added, held),
    gradeChanges,
    knownAttempts,
    archivedProblems: added.problems.filter(({ status }) => status === 'archived').length,
    skipped: log.skipped,
    adjusted: log.adjusted,
  };
}

/** Adds what the logbook lacks. It compares afresh, since a sync may have come after the preview. */
export async function importLog(
  tx: Writer,
  fileName: string,
  log: ClimbLog,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<LastImport> {
  const held = await loadHeld(tx, progressBetween(onProgress, 0, 0.1));
  const rows = new NewRows(tx.now, tx.newId);
  const { added, reranked } = await planImport(
    log,
    answers,
    held,
    rows,
    progressBetween(onProgress, 0.1, 0.3),
  );
  const summary = {
    fileName,
    at: tx.now,
    problems: added.problems.length,
    attempts: added.attempts.length,
  };
  const total = importedEntities.reduce((sum, entity) => sum + added[entity].length, 0);
  if (total === 0) return summary;

  const ranks = byId(reranked);
  await tx.update('gradeLevels', held.gradeLevels, ({ id, rank }) => ({
    rank: ranks.get(id)?.rank ?? rank,
  }));
  let written = 0;
  for (const entity of importedEntities) {
    await inChunks<Row>(
      added[entity],
      () => onProgress(0.3 + (0.7 * written) / total),
      (some) => {
        written += some.length;
        return tx.put(entity, parseByField(entity, byField(entity, some)));
      },
    );
  }
  const ids = importedEntities.map((entity) => [entity, added[entity].map(({ id }) => id)]);
  await tx.remember(importedIdsSlot, Object.fromEntries(ids) as ImportedIds);
  await tx.remember(lastImportSlot, summary);
  return summary;
}
