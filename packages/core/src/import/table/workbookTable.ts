import type { Sheet } from 'read-excel-file/universal';
import { sorted } from '../../collections';
import { SECOND } from '../../time';
import { forEachInChunks, pauseAt, type ProgressCallback } from '../../transfer/progress';
import { ValidationError } from '../../validation';
import { Question } from '../answers';
import { checkLimit } from '../limits';
import { profileColumns } from '../reading/columns';
import { missingFields, recogniseColumns } from '../reading/mapping';
import { quotedList } from '../words';
import { findHeadings } from './layout';
import { TableBuilder, type Table } from './Table';

export function damagedWorkbook(): ValidationError {
  return new ValidationError(
    'This workbook is damaged or incomplete. Save it again as .xlsx or CSV, and choose that file.',
  );
}

/** A date cell has no time zone. The library gives it as if in UTC, and a time alone as in 1899. */
function dateText(date: Date): string {
  const instant = Math.round(date.getTime() / SECOND) * SECOND;
  const text = (new Date(instant).toJSON() as string | null) ?? '';
  return instant < 0 ? text.slice(11, 19) : text.slice(0, 19).replace('T00:00:00', '');
}

const textsOf = (cells: unknown[]): string[] =>
  cells.map((cell) =>
    cell instanceof Date
      ? dateText(cell)
      : String((cell as string | number | boolean | null) ?? ''),
  );

async function tableOf({ data }: Sheet, onProgress: ProgressCallback): Promise<Table> {
  const builder = new TableBuilder(findHeadings(data.slice(0, 100).map(textsOf)).index);
  await forEachInChunks(data, onProgress, (cells) => builder.add(textsOf(cells)));
  return builder.finish();
}

/** How many fields a table has, or a fraction of one if it lacks a date or a grade. */
async function likenessToLog(table: Table, pause: ProgressCallback): Promise<number> {
  const mapping = await recogniseColumns(await profileColumns(table, pause), {}, pause);
  return Object.keys(mapping).length / (missingFields(mapping).length === 0 ? 1 : 100);
}

/** Reads the chosen sheet of an .xlsx file, or else the one that holds the log. */
export async function readWorkbookTable(
  archive: Uint8Array,
  chosen: string | undefined,
  onProgress: ProgressCallback,
): Promise<Table> {
  const { default: readXlsxFile } = await import('read-excel-file/universal');
  const all = await readXlsxFile(archive).catch(() => Promise.reject(damagedWorkbook()));
  checkLimit('sheets', all.length);
  // A sheet that holds only a chart comes without any data.
  const filled = all.filter(({ data }) => Array.isArray(data) && data.length > 0);
  const sheets = filled.map(({ sheet }) => sheet);
  const candidates = [];
  for (const one of filled.filter(({ sheet }) => sheet === (chosen ?? sheet))) {
    const pause = pauseAt(onProgress, candidates.length / filled.length);
    const table = await tableOf(one, pause);
    candidates.push({ sheet: one.sheet, table, score: await likenessToLog(table, pause) });
  }
  const [best] = sorted(candidates, (a, b) => b.score - a.score);
  if (!best) {
    throw new ValidationError(
      sheets.length === 0 ? 'This file is empty.' : `Its sheets are ${quotedList(sheets, 20)}.`,
    );
  }
  const names = candidates.filter(({ score }) => score === best.score).map(({ sheet }) => sheet);
  if (names.length > 1) {
    const message = `The log could be in any of the sheets ${quotedList(names)}. Which one should be imported? You can import another afterwards.`;
    throw new Question({ topic: 'sheet', names }, message);
  }
  return { ...best.table, workbook: { sheet: best.sheet, sheets } };
}
