import { Question, type Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import { readLog } from '@logbook/core/import/readLog';
import { readTable, type Table } from '@logbook/core/import/table';
import { ValidationError } from '@logbook/core/validation';
import type { FileSource } from '@logbook/core/transfer/files';
import { progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import type { Logbook } from '../store/Logbook';
import { previewImport, type ImportPreview } from './importLog';

/** How far a file could be read with the answers given so far. */
export type Reading = {
  file: FileSource;
  answers: Answers;
  /** Null until the encoding is known. */
  table: Table | null;
} & ({ obstacle: ValidationError } | { obstacle: null; log: ClimbLog; preview: ImportPreview });

/**
 * Takes a file as far as a preview, or to the obstacle that another answer could remove. It throws
 * for a file that no answer would help. An earlier reading saves parsing the file again.
 */
export async function readForImport(
  logbook: Logbook,
  { file, answers, table }: Pick<Reading, 'file' | 'answers' | 'table'>,
  onProgress: ProgressCallback,
): Promise<Reading> {
  if (answers.encoding !== undefined && answers.encoding !== table?.encoding) table = null;
  try {
    table ??= await readTable(file, answers.encoding, progressBetween(onProgress, 0, 0.25));
    const log = await readLog(table, answers, progressBetween(onProgress, 0.25, 0.75));
    const preview = await logbook.read(
      previewImport,
      log,
      answers,
      progressBetween(onProgress, 0.75, 1),
    );
    return { file, answers, table, obstacle: null, log, preview };
  } catch (error) {
    if (error instanceof Question || (table && error instanceof ValidationError))
      return { file, answers, table, obstacle: error };
    throw error;
  }
}
