import Papa from 'papaparse';

// Text that already starts with apostrophes gets one more, so that taking one off is exact.
const FORMULA = /^'*[=+\-@]/;

/** CSV lines in which a spreadsheet finds no formula, whichever separators it splits on. */
export function csvLines(rows: (string | number | null)[][]): string {
  const quotes = (cell: unknown): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes, newline: '\r\n' })}\r\n`;
}

/** Takes off the apostrophe that keeps a spreadsheet from running a cell. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Tags share a cell as a line of CSV, since a tag may have a comma in it. */
export function joinTags(tags: string[]): string {
  return tags.length === 0 ? '' : Papa.unparse([tags]);
}

export function splitTags(cell: string): string[] {
  const tags = cell.includes('"')
    ? Papa.parse<string[]>(cell, { delimiter: ',', newline: '\n' }).data.flat()
    : cell.split(',');
  return tags.map((tag) => tag.trim()).filter(Boolean);
}
