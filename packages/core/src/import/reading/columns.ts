import { sorted } from '../../collections';
import type { ProgressCallback } from '../../transfer/progress';
import type { Table } from '../table/Table';
import { isPlaceholder, quoted, readNumber, readWholeNumber, wordsOf } from '../words';
import { headingKey } from './fields';

/** A column's heading, and a sample of its values. */
export interface Column {
  /** Counted from 0. */
  index: number;
  heading: string;
  key: string;
  words: string[];
  /** Its commonest values, each with how often the sample has it. */
  commonest: [value: string, count: number][];
  /** Its first values, in the file's order. */
  first: string[];
  /** How many of the sampled rows have a value. */
  filled: number;
  hasBlanks: boolean;
  /** Its values fill the first rows, and then stop. */
  endsEarly: boolean;
}

const ROWS_SAMPLED = 3000;
const VALUES_KEPT = 60;

export async function profileColumns(
  { headings, rows }: Table,
  onProgress: ProgressCallback,
): Promise<Column[]> {
  const stride = Math.ceil(rows.length / ROWS_SAMPLED);
  const sample = rows.filter((_, index) => index < VALUES_KEPT || index % stride === 0);
  const columns: Column[] = [];
  for (const [index, heading] of headings.entries()) {
    await onProgress(index / headings.length);
    const values = sample
      .filter(({ cells }) => cells[0] !== headings[0] || cells[1] !== headings[1] || !cells[1])
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => cell !== '' && !isPlaceholder(cell));
    const counts = new Map<string, number>();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    columns.push({
      index,
      heading,
      key: headingKey(heading),
      words: wordsOf(heading),
      commonest: sorted(counts, (a, b) => b[1] - a[1]).slice(0, VALUES_KEPT),
      first: values.slice(0, VALUES_KEPT),
      filled: values.length,
      hasBlanks: values.length < sample.length,
      endsEarly: sample.findIndex(({ cells }) => !cells[index]) === values.length,
    });
  }
  return columns;
}

/** How a column is named in a message. */
export function columnName({ heading, index }: Pick<Column, 'heading' | 'index'>): string {
  return heading === '' ? `Column ${index + 1}` : quoted(heading);
}

/** The share of a column's values that pass a test, from 0 to 1. It is 0 for an empty column. */
export function share({ commonest }: Column, test: (cell: string) => unknown): number {
  const total = (some: Column['commonest']): number =>
    some.reduce((sum, [, count]) => sum + count, 0);
  return total(commonest.filter(([value]) => test(value))) / Math.max(1, total(commonest));
}

export function stepsOf(numbers: number[]): number[] {
  return numbers.slice(1).map((number, index) => number - (numbers[index] ?? 0));
}

const steps = ({ first }: Column): number[] =>
  stepsOf(first.flatMap((cell) => readNumber(cell) ?? []));

/** Fewer steps than this in one direction may be chance. */
export const TELLING_STEPS = 3;

/** Its numbers only ever rise, or only fall, like a running total. */
export function isMonotonic(column: Column): boolean {
  const moves = steps(column).filter((step) => step !== 0);
  return (
    moves.length >= TELLING_STEPS &&
    (moves.every((step) => step > 0) || moves.every((step) => step < 0))
  );
}

/** Its numbers go up by one with each row, so they count the rows. */
export function isRowCounter(column: Column): boolean {
  return (
    column.first.length > TELLING_STEPS + 2 &&
    isMonotonic(column) &&
    steps(column).every((step) => Math.abs(step) === 1)
  );
}

/** Each is 1, or one more than the last. */
export function countsFromOne({ first }: Column): boolean {
  const numbers = first.map(readWholeNumber);
  const follows = (number: number | null, index: number): boolean =>
    number === 1 || number === (numbers[index - 1] ?? 0) + 1;
  return numbers.includes(2) && numbers.every(follows);
}
