import type { Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import { readLog } from '@logbook/core/import/reading/readLog';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { openBackup } from '../src/backup/openBackup';
import { restoreBackup, type RestoreSummary } from '../src/backup/restore';
import { writeBackup } from '../src/backup/writeBackup';
import { exportCsv } from '../src/export/exportCsv';
import { importLog } from '../src/import/importLog';
import type { PastImport } from '../src/import/pastImports';
import { answeredLog } from '../src/import/reading';
import { readTable } from '../src/import/readTable';
import type { Logbook } from '../src/store/Logbook';
import { fileOf, written } from './files';

type Content = string | Uint8Array;

export async function logOf(content: Content, answers: Answers = {}): Promise<ClimbLog> {
  const table = await readTable(fileOf(content), answers, ignoreProgress);
  return answeredLog(await readLog(table, answers, Date.UTC(2030, 0), ignoreProgress));
}

export async function importInto(
  logbook: Logbook,
  content: Content,
  answers: Answers = {},
): Promise<PastImport> {
  return logbook.write(
    importLog,
    'log.csv',
    await logOf(content, answers),
    answers,
    ignoreProgress,
  );
}

export function exportOf(logbook: Logbook): Promise<Buffer> {
  return written((write) => exportCsv(logbook, write, ignoreProgress));
}

export function backupOf(logbook: Logbook): Promise<Buffer> {
  return written((write) => writeBackup(logbook, null, write, ignoreProgress));
}

/** Restores a backup, with the deleted items of these ids. */
export async function restoreInto(
  logbook: Logbook,
  archive: Uint8Array,
  picked: string[] = [],
): Promise<RestoreSummary> {
  const backup = await openBackup(fileOf(archive), ignoreProgress);
  return logbook.write(restoreBackup, backup, new Set(picked), ignoreProgress);
}
