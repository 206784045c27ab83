import { ValidationError } from '../validation';

export const MAX_TRIES_PER_ROW = 500;
export const MAX_COLUMNS = 200;

/** Each is far past any real log, and together they bound the memory and time that a file can cost. */
const limits = {
  bytes: [150_000_000, '150 MB'],
  rows: [500_000, '500,000 rows or attempts'],
  problems: [250_000, '250,000 problems'],
  columns: [MAX_COLUMNS, `${MAX_COLUMNS} columns`],
  cells: [17_000_000, '17 million cells'],
  differentCells: [4_000_000, '4 million cells that differ from the cell above'],
  workbookBytes: [30_000_000, '30 MB in a workbook, once it is unpacked'],
  workbookCells: [5_000_000, '5 million cells in a workbook, counting the empty ones between'],
  sheets: [200, '200 sheets'],
  gyms: [500, '500 gyms'],
  areas: [1000, '1,000 areas'],
} as const;

export const IMPORT_LIMITS = `${limits.bytes[1]} and ${limits.rows[1]}`;

export function checkLimit(what: keyof typeof limits, amount: number): void {
  const [most, words] = limits[what];
  if (amount <= most) return;
  throw new ValidationError(
    `This file is too large. An import takes up to ${words}. Remove what isn’t needed, or split it and import each part as CSV.`,
  );
}
