import { byId } from '@logbook/core/collections';
import type { Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import type { CorrectionChoice } from '@logbook/core/import/plan/matchClimbs';
import { NewRows } from '@logbook/core/import/plan/NewRows';
import { planImport } from '@logbook/core/import/plan/planImport';
import type { GradeChange } from '@logbook/core/import/plan/planLevels';
import { importTotals, type ImportTotals } from '@logbook/core/import/plan/totals';
import {
  climbSentence,
  firstRows,
  heldSentence,
  type Sentence,
} from '@logbook/core/import/sentences';
import { pauseAt, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import type { Reader } from '../store/Reader';
import { loadHeld } from '../transfer/loadHeld';

/** A row that differs from what the logbook has for it. */
export interface RowChange {
  id: string;
  row: number;
  inFile: Sentence;
  inLogbook: Sentence;
  choice: CorrectionChoice;
}

export interface ImportPreview extends Pick<ClimbLog, 'skipped' | 'adjusted'> {
  totals: ImportTotals;
  firstRows: Sentence[];
  changes: RowChange[];
  gradeChanges: GradeChange[];
  assumptions: string[];
  knownAttempts: number;
  archivedProblems: number;
}

/** What importing would add and change. */
export async function previewImport(
  db: Reader,
  log: ClimbLog,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<ImportPreview> {
  const held = await loadHeld(db, progressBetween(onProgress, 0, 0.3));
  let count = 0;
  const rows = new NewRows(db.now, () => `new ${String(count++).padStart(8, '0')}`);
  const plan = await planImport(log, answers, held, rows, progressBetween(onProgress, 0.3, 0.9));
  const levels = byId(held.gradeLevels);
  return {
    totals: await importTotals(plan, held, pauseAt(onProgress, 0.9)),
    firstRows: firstRows(log),
    changes: plan.corrections.map((one) => ({
      id: one.id,
      row: one.climb.row,
      inFile: climbSentence(one.climb, { inFull: true }),
      inLogbook: heldSentence(one.held, levels.get(one.held.on.problem.gradeLevelId)),
      choice: one.choice,
    })),
    gradeChanges: plan.gradeChanges,
    assumptions: [...log.assumptions, ...plan.assumptions],
    knownAttempts: plan.knownAttempts,
    archivedProblems: plan.added.problems.filter(({ status }) => status === 'archived').length,
    skipped: log.skipped,
    adjusted: log.adjusted,
  };
}
