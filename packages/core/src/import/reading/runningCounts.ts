// Tells a column that counts on from row to row, and so would multiply the climbs.
import { groupBy, sorted } from '../../collections';
import type { TableRow } from '../table/Table';
import { matchKey, readWholeNumber } from '../words';
import { countsFromOne, isMonotonic, stepsOf, TELLING_STEPS, type Column } from './columns';
import type { Field } from './fields';
import type { Sheet } from './Sheet';

/** A few numbers up to this may stand in order by chance, as the tries of a warm-up do. */
const SMALL = 7;

/** No number comes twice and none is missed, in whatever order the rows are sorted. */
function isSeries({ first }: Column): boolean {
  const numbers = sorted(first.map(Number), (a, b) => a - b);
  return (
    numbers.length > 2 &&
    Math.max(...numbers) >= SMALL &&
    stepsOf(numbers).every((step) => step === 1)
  );
}

/** It is higher each time that a problem comes back. */
function risesByProblem(column: Column, sheet: Sheet, rows: TableRow[]): boolean {
  const nameOf = (row: TableRow): string =>
    matchKey(sheet.cell(row, 'problemId') || sheet.cell(row, 'label'));
  const steps = Array.from(groupBy(rows.filter(nameOf), nameOf).values()).flatMap((some) =>
    stepsOf(some.flatMap((row) => readWholeNumber(sheet.text(row, column)) ?? [])),
  );
  const telling = /total|sofar|cum/.test(column.key) ? TELLING_STEPS : SMALL;
  return steps.length >= telling && steps.every((step) => step > 0);
}

export function mayBeRunningCount(
  column: Column,
  field: Field,
  sheet: Sheet,
  rows: TableRow[],
): boolean {
  if (risesByProblem(column, sheet, rows)) return true;
  if (field === 'tries') return isMonotonic(column) && column.commonest.length > SMALL;
  return (
    isMonotonic(column) ||
    isSeries(column) ||
    (countsFromOne(column) && column.commonest.length > 2 && column.filled > TELLING_STEPS + 1)
  );
}
