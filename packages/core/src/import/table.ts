import Papa from 'papaparse';
import { ValidationError } from '../validation';
import type { FileSource } from '../transfer/files';
import type { ProgressCallback } from '../transfer/progress';
import { findLayout, type Layout } from './layout';
import { checkCount, checkSize } from './limits';
import { encodingOf, textParts } from './text';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

/** A file as trimmed cells, without its title and its empty rows. */
export interface Table {
  encoding: string;
  delimiter: string;
  headings: string[];
  rows: TableRow[];
}

const LONGEST_ROW = 1_000_000;

async function refuseOtherFormats(file: FileSource): Promise<void> {
  const start = String.fromCharCode(...(await file.read(0, 4)));
  if (start === '') throw new ValidationError('This file is empty.');
  if (['PK\x03\x04', '\xD0\xCF\x11\xE0', '%PDF'].includes(start)) {
    throw new ValidationError(
      'This isn’t a CSV or TSV file. In your spreadsheet, choose Save as or Download, then CSV. To bring back a backup, use Restore.',
    );
  }
}

// After an unclosed quote the parser takes the rows that follow for one cell.
function brokenQuote(rowNumber: number): ValidationError {
  return new ValidationError(
    `Row ${rowNumber} has a quotation mark that isn’t closed where its cell ends. Correct it and try again.`,
  );
}

/** A cell that repeats the one above shares its string, which halves a large table's memory. */
function trimmed(cells: string[], above: string[] = []): string[] {
  return cells.map((cell, column) => (cell === above[column] ? above[column] : cell.trim()));
}

export async function readTable(
  file: FileSource,
  chosenEncoding: string | undefined,
  onProgress: ProgressCallback,
): Promise<Table> {
  checkSize(file.size);
  await refuseOtherFormats(file);
  const encoding = chosenEncoding ?? (await encodingOf(file));
  const nextPart = textParts(file, encoding);
  let { text, done } = await nextPart();
  const { delimiter, newline, headingRow }: Layout = findLayout(text);
  const parser = new Papa.Parser({ delimiter, newline });
  const table: Table = { encoding, delimiter, headings: [], rows: [] };
  let number = 0;

  for (;;) {
    const input = done < 1 ? text : text + newline;
    const { data, errors, meta } = parser.parse(input, 0, done < 1) as Papa.ParseResult<string[]>;
    // A row that a part cuts short is parsed again with the next, so its errors don't count yet.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) throw brokenQuote(number + (error.row ?? 0) + 1);
    for (const raw of data) {
      const cells = trimmed(raw, table.rows.at(-1)?.cells);
      if (number === headingRow) table.headings = cells;
      if (number++ > headingRow && cells.some(Boolean)) table.rows.push({ number, cells });
    }
    checkCount(table.rows.length);
    if (done === 1) break;
    const rest = text.slice(meta.cursor);
    if (rest.length > LONGEST_ROW) throw brokenQuote(number + 1);
    await onProgress(done);
    ({ text, done } = await nextPart());
    text = rest + text;
  }

  if (table.rows.length === 0)
    throw new ValidationError('This file has no rows below its headings.');
  if (headingRow === -1) table.headings = table.rows[0]?.cells.map(() => '') ?? [];
  return table;
}

/** A cell to judge the encoding by. Null for Unicode, which is never mistaken for another. */
export function encodingSample({ encoding, rows }: Table): string | null {
  if (/^utf/i.test(encoding)) return null;
  const isAccented = (cell: string): boolean => /[^\s -~]/.test(cell);
  return rows.find(({ cells }) => cells.some(isAccented))?.cells.find(isAccented) ?? null;
}
