import type { Answers } from '@logbook/core/import/answers';
import { checkLimit } from '@logbook/core/import/limits';
import { readCsvTable } from '@logbook/core/import/table/csvTable';
import { refuseOtherArchive, refuseOtherBinary } from '@logbook/core/import/table/otherFormats';
import type { Table } from '@logbook/core/import/table/Table';
import { damagedWorkbook, readWorkbookTable } from '@logbook/core/import/table/workbookTable';
import type { FileSource } from '@logbook/core/transfer/files';
import { pauseAt, type ProgressCallback } from '@logbook/core/transfer/progress';
import { ValidationError } from '@logbook/core/validation';
import { ZipReader, isZip } from '../transfer/ZipReader';
import { repackWorkbook } from './repackWorkbook';

async function readAnyTable(
  file: FileSource,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<Table> {
  if (!(await isZip(file))) {
    refuseOtherBinary(String.fromCharCode(...(await file.read(0, 4))));
    return readCsvTable(file, answers.encoding, onProgress);
  }
  const zip = await ZipReader.open(file, damagedWorkbook);
  if (!zip.has('xl/workbook.xml')) refuseOtherArchive(zip.paths);
  return readWorkbookTable(
    await repackWorkbook(zip, pauseAt(onProgress, 0)),
    answers.sheet,
    onProgress,
  );
}

/** Reads a CSV, TSV or .xlsx file, which is known by its content and not by its name. */
export async function readTable(
  file: FileSource,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<Table> {
  checkLimit('bytes', file.size);
  if (file.size === 0) throw new ValidationError('This file is empty.');
  const table = await readAnyTable(file, answers, onProgress);
  if (table.rows.length === 0)
    throw new ValidationError('This file has no rows below its headings.');
  return table;
}
