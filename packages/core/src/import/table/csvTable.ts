import Papa from 'papaparse';
import type { FileSource } from '../../transfer/files';
import { pauseAt, type ProgressCallback } from '../../transfer/progress';
import { ValidationError } from '../../validation';
import { findLayout } from './layout';
import { refuseOtherText } from './otherFormats';
import { TableBuilder, type Table } from './Table';
import { encodingOf, textParts } from './text';

const LONGEST_ROW = 1_000_000;

// After an unclosed quote the parser takes the rows that follow for one cell.
function brokenQuote(rowNumber: number): ValidationError {
  return new ValidationError(
    `Row ${rowNumber} has a quotation mark that isn’t closed where its cell ends. Correct it and try again.`,
  );
}

function tooLong(rowNumber: number): ValidationError {
  return new ValidationError(
    `Row ${rowNumber} is too long. A row may have up to a million characters. Shorten it and try again.`,
  );
}

export async function readCsvTable(
  file: FileSource,
  chosenEncoding: string | undefined,
  onProgress: ProgressCallback,
): Promise<Table> {
  const encoding = chosenEncoding ?? (await encodingOf(file));
  const nextPart = textParts(file, encoding);
  let { text, done } = await nextPart();
  refuseOtherText(text);
  await onProgress(0);
  const { delimiter, newline, headingRow } = await findLayout(text, pauseAt(onProgress, 0));
  const parser = new Papa.Parser({ delimiter, newline });
  const builder = new TableBuilder(headingRow);

  for (;;) {
    await onProgress(done);
    const input = done < 1 ? text : text + newline;
    const { data, errors, meta } = parser.parse(input, 0, done < 1) as Papa.ParseResult<string[]>;
    // A row that a part cuts short is parsed again with the next, so its errors don't count yet.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) throw brokenQuote(builder.count + (error.row ?? 0) + 1);
    for (const cells of data) builder.add(cells);
    if (done === 1) return { ...builder.finish(), csv: { encoding, delimiter } };
    const rest = text.slice(meta.cursor);
    if (rest.length > LONGEST_ROW) {
      throw (rest.includes(newline) ? brokenQuote : tooLong)(builder.count + 1);
    }
    ({ text, done } = await nextPart());
    text = rest + text;
  }
}
