import type { Answers } from '../answers';
import { columnName, isRowCounter, type Column } from './columns';
import { holdsCounts, holdsDates, holdsGrades, holdsYesAndNo } from './evidence';
import { lacksCounts, lacksOutcome } from './hints';
import { fieldOf, sideColumns } from './mapping';
import type { Sheet } from './Sheet';

/** What was decided about the columns without asking, for the preview to say. */
export function columnAssumptions(sheet: Sheet, { columns: chosen = {} }: Answers): string[] {
  const unused = sheet.columns.filter(
    (one) => !fieldOf(sheet.mapping, one) && !(one.index in chosen),
  );
  const side = sideColumns(sheet.columns).filter((column) => unused.includes(column));
  const leftOut = (what: string, some: Column[]): string[] =>
    some.length === 0 ? [] : [`Not imported: ${some.map(columnName).join(', ')} (${what}).`];
  const others = unused.filter((column) => !side.includes(column));
  return [
    lacksOutcome(sheet)
      ? 'No column tells a send from a fail, so every row is read as a send.'
      : [],
    sheet.has('tally') ? 'Each number under a grade is read as that many problems sent.' : [],
    leftOut('a second table beside the log', side),
    leftOut('yes and no', others.filter(holdsYesAndNo)),
    leftOut('other dates', others.filter(holdsDates)),
    leftOut('other grades', others.filter(holdsGrades)),
    leftOut('a running count', others.filter(isRowCounter)),
    leftOut(
      'other numbers',
      lacksCounts(sheet) ? others.filter((one) => holdsCounts(one) && !isRowCounter(one)) : [],
    ),
  ].flat();
}
