// Signs of what a column may hold. They are too weak to decide by, and only lead to a question.
import { distinct, groupBy } from '../../collections';
import { readWholeNumber, wordsOf } from '../words';
import { isMonotonic, isRowCounter, share, type Column } from './columns';
import { holdsDates, holdsGrades, holdsNumbers, holdsYesAndNo } from './evidence';
import { decidesOutcome, gradeColumnsByOutcome } from './outcomes';
import { hintsAtFail, isNo, isTick, isYes, outcomeWord } from './outcomeWords';
import type { Sheet } from './Sheet';

const ROWS_CHECKED = 500;
/** Their short values are weekdays or initials. */
const ABBREVIATING_HEADING = /day|^dow$|partner|setter/;
const DESCRIBING_HEADING =
  /type|style|hold|grip|wall|terrain|steep|setter|feel|felt|effort|shoe|time/;
const MEASURING_HEADING =
  /^(|id|n[or]|index|row|order)$|rating|star|rpe|effort$|pitch|week|day|month|hour|duration/;

export const checkedRows = ({ rows }: Sheet): Sheet['rows'] => rows.slice(0, ROWS_CHECKED);
export const isCode = (cell: string): boolean => Array.from(cell).length <= 2;

/** Whether no column tells a send from a fail. */
export function lacksOutcome({ mapping }: Sheet): boolean {
  const isSplit = gradeColumnsByOutcome(mapping.grade ?? []).size > 0;
  return !isSplit && !mapping.tally && !mapping.sends && !mapping.outcome?.some(decidesOutcome);
}

export const lacksCounts = (sheet: Sheet): boolean =>
  !(['tries', 'fails', 'sends', 'count', 'tally', 'attemptNumber', 'rank'] as const).some((field) =>
    sheet.has(field),
  );

export const hintsAtFails = (column: Column): boolean => share(column, hintsAtFail) > 0;

export function mayBeOutcome(column: Column): boolean {
  const { commonest, hasBlanks } = column;
  if (holdsYesAndNo(column)) {
    const isUniform = commonest.length === 1 && !hasBlanks;
    return !isUniform || (!holdsNumbers(column) && share(column, isYes) === 0);
  }
  if (column.filled === 0 || ABBREVIATING_HEADING.test(column.key)) return false;
  if (/status|progress|went|verdict|^tick|^did|^got/.test(column.key) || hintsAtFails(column))
    return true;
  if (column.words.some((word) => outcomeWord(word) === 'send')) return !isRowCounter(column);
  if (commonest.length > 12 || holdsNumbers(column) || holdsGrades(column)) return false;
  const hasOutcomeWord = (cell: string): boolean => isNo(cell) || wordsOf(cell).some(isTick);
  const isMarks = commonest.length <= 4 && share(column, isCode) === 1;
  return (
    isMarks ||
    share(column, hasOutcomeWord) > 0 ||
    share(column, (cell) => cell.endsWith('%')) > 0.5
  );
}

/** A column's cells, for each day that has several. */
function cellsByDay(column: Column, sheet: Sheet): string[][] {
  const rows = checkedRows(sheet).filter((row) => sheet.text(row, column) !== '');
  return Array.from(groupBy(rows, (row) => sheet.cell(row, 'date')).values())
    .filter((day) => day.length > 1)
    .map((day) => day.map((row) => sheet.text(row, column)));
}

const varies = (cells: string[]): boolean => distinct(cells).length > 1;

/** A few words that keep coming back, and that change within a day as a partner or a mood doesn't. */
export function sortsClimbs(column: Column, sheet: Sheet): boolean {
  const kinds = column.commonest.length;
  if (kinds < 2 || kinds > 3 || column.filled <= kinds || DESCRIBING_HEADING.test(column.key))
    return false;
  if (holdsNumbers(column) || holdsGrades(column) || holdsDates(column)) return false;
  return cellsByDay(column, sheet).some(varies);
}

/** Tries and problems most often number one, which a rating or a length rarely does. */
export function mayBeCount(column: Column, sheet: Sheet): boolean {
  const days = cellsByDay(column, sheet);
  const [[, most] = []] = column.commonest;
  return (
    column.commonest.length > 1 &&
    column.commonest.some(([value, rows]) => value === '1' && rows === most) &&
    share(column, readWholeNumber) === 1 &&
    !isMonotonic(column) &&
    (days.length === 0 || days.some(varies)) &&
    !MEASURING_HEADING.test(column.key)
  );
}
