import { ValidationError } from '../validation';

const MAX_MEGABYTES = 150;
const MAX_ROWS = 500_000;

export const MAX_TRIES_PER_ROW = 500;
export const IMPORT_LIMITS = `${MAX_MEGABYTES} MB and 500,000 rows or attempts`;

function tooLarge(): ValidationError {
  return new ValidationError(
    `This file is too large. An import takes up to ${IMPORT_LIMITS}. Split it and import each part.`,
  );
}

export function checkSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1_000_000) throw tooLarge();
}

export function checkCount(rowsOrAttempts: number): void {
  if (rowsOrAttempts > MAX_ROWS) throw tooLarge();
}
