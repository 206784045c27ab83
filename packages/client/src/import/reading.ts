import { Question, type Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import { readLog, type Interpretation } from '@logbook/core/import/reading/readLog';
import type { Table } from '@logbook/core/import/table/Table';
import type { FileSource } from '@logbook/core/transfer/files';
import { progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import { ValidationError } from '@logbook/core/validation';
import type { Logbook } from '../store/Logbook';
import { previewImport, type ImportPreview } from './previewImport';
import { readTable } from './readTable';

/** How far a file could be read with the answers given so far. */
export type Reading = {
  file: FileSource;
  answers: Answers;
  /** Null until the encoding or the sheet is known. */
  table: Table | null;
  interpretation: Interpretation | null;
} & ({ obstacle: ValidationError } | { obstacle: null; log: ClimbLog; preview: ImportPreview });

function isStale(table: Table | null, { encoding, sheet }: Answers): boolean {
  return (
    (!!encoding && encoding !== table?.csv?.encoding) ||
    (!!sheet && sheet !== table?.workbook?.sheet)
  );
}

/**
 * Takes a file as far as a preview, or to the obstacle that another answer could remove. It throws
 * for a file that no answer would help. An earlier reading saves parsing the file again.
 */
export async function readForImport(
  logbook: Logbook,
  { file, answers, table }: Pick<Reading, 'file' | 'answers' | 'table'>,
  onProgress: ProgressCallback,
): Promise<Reading> {
  if (isStale(table, answers)) table = null;
  let interpretation: Interpretation | null = null;
  try {
    table ??= await readTable(file, answers, progressBetween(onProgress, 0, 0.2));
    interpretation = await readLog(
      table,
      answers,
      logbook.ports.clock(),
      progressBetween(onProgress, 0.2, 0.7),
    );
    const log = answeredLog(interpretation);
    const preview = await logbook.read(
      previewImport,
      log,
      answers,
      progressBetween(onProgress, 0.7, 1),
    );
    return { file, answers, table, interpretation, obstacle: null, log, preview };
  } catch (error) {
    if (error instanceof Question || (interpretation && error instanceof ValidationError)) {
      return { file, answers, table, interpretation, obstacle: error };
    }
    throw error;
  }
}

/** Throws the first question that is still open. */
export function answeredLog({ log, questions }: Interpretation): ClimbLog {
  if (log) return log;
  throw questions[0] ?? new Error('A file without a log has a question');
}
