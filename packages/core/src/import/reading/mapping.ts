import type { ProgressCallback } from '../../transfer/progress';
import type { Answers } from '../answers';
import { hasScaleGrade, readGrades } from '../grades/gradeCell';
import { difficulty } from '../grades/scales';
import { share, type Column } from './columns';
import {
  fitsField,
  holdsDates,
  holdsGrades,
  holdsNumbers,
  showsField,
  type Mapping,
} from './evidence';
import { fieldNames, fields, usualHeadings, type Field } from './fields';
import { gradeColumnsByOutcome } from './outcomes';
import { isTick, outcomeWord } from './outcomeWords';

/** These matter enough to be found by one word of a longer heading, such as "Gym visited". */
const KEY_WORDS: [Field, string[]][] = [
  ['date', ['date']],
  ['grade', ['grade', 'grades', 'difficulty']],
  ['gym', ['gym', 'location']],
  ['tries', ['attempts', 'tries', 'goes']],
  ['sends', ['sends', 'sent', 'send', 'completed', 'tops']],
  ['outcome', ['sent', 'send', 'completed', 'topped', 'result', 'outcome']],
];

export function fieldOf(mapping: Mapping, column: Column): Field | undefined {
  return fieldNames.find((field) => mapping[field]?.includes(column));
}

export function missingFields({ date, grade, tally }: Mapping): Field[] {
  return [date ? [] : (['date'] as const), (grade ?? tally) ? [] : (['grade'] as const)].flat();
}

/** This app's export is known by headings that no other file has. */
export function isOurExport(columns: Column[]): boolean {
  const keys = columns.map(({ key }) => key);
  return ['problem', 'gradingsystem', 'climbedbefore'].every((key) => keys.includes(key));
}

const ENTRY_TIME = /timestamp|log|creat|added|enter|updat|modif/;
const mayDateClimbs = (column: Column): boolean =>
  holdsDates(column) && !ENTRY_TIME.test(column.key);

const namesGrades = (column: Column): boolean =>
  column.key.includes('grade') || holdsGrades(column);

const namesRows = (column: Column): boolean =>
  column.commonest.length === column.filled && !holdsNumbers(column);

/** The columns of a summary that stands beside the log, beyond an empty column. */
export function sideColumns(columns: Column[]): Column[] {
  const blocks: Column[][] = [[]];
  for (const column of columns) {
    if (column.heading === '' && column.filled === 0) blocks.push([]);
    else blocks.at(-1)?.push(column);
  }
  const height = (block: Column[]): number => Math.max(...block.map(({ filled }) => filled));
  const isLog = (block: Column[]): boolean =>
    block.some(holdsDates) && block.some((one) => namesGrades(one) || hasScaleGrade(one.heading));
  const log = blocks.length > 1 ? blocks.find(isLog) : undefined;
  if (!log) return [];
  const isShorter = (block: Column[]): boolean =>
    height(block) < height(log) / 2 ||
    (height(block) < height(log) &&
      block.slice(0, 1).every(namesRows) &&
      block.every((one) => one.endsEarly && (holdsNumbers(one) || share(one, outcomeWord) === 0)));
  const isSummary = (block: Column[]): boolean =>
    block !== log && (block.some(namesGrades) || (block.length > 1 && isShorter(block)));
  return blocks.filter(isSummary).flat();
}

/** Columns headed by grades. Colours and numbers count only where no column holds the grade. */
function tallyColumns(columns: Column[]): Column[] {
  const onScales = columns.filter(({ heading }) => hasScaleGrade(heading));
  const graded = columns.filter(({ heading }) => {
    const [{ label = '' } = {}] = readGrades(heading);
    return (
      difficulty(label) &&
      (onScales.length === 0 || hasScaleGrade(heading) || /^\d\+?$/.test(label))
    );
  });
  const hasGradeColumn = columns.some((one) => one.key === 'grade' && one.filled > 0);
  return !hasGradeColumn &&
    (onScales.length >= 2 || (graded.length >= 3 && !columns.some(holdsGrades)))
    ? graded
    : [];
}

/** Gives each column a field: as the climber says, or by its heading, or else by its values. */
export async function recogniseColumns(
  columns: Column[],
  chosen: NonNullable<Answers['columns']>,
  onProgress: ProgressCallback,
): Promise<Mapping> {
  const mapping: Mapping = {};
  const keys = columns.map(({ key }) => key);
  const side = sideColumns(columns);
  const isOurs = isOurExport(columns);
  let free = columns.filter((column) => !(column.index in chosen) && !side.includes(column));

  function assign(field: Field, column: Column): void {
    (mapping[field] ??= []).push(column);
    free = free.filter((other) => other !== column);
  }
  function claim(field: Field, fits: (column: Column) => boolean, several = false): void {
    for (const column of free)
      if ((several || !mapping[field]) && fits(column)) assign(field, column);
  }
  // In our own export a gym may well be called "Indoor", or a problem "x".
  const fits = (field: Field, column: Column): boolean =>
    isOurs || (fitsField[field]?.(column, mapping, keys) ?? true);

  for (const column of columns) {
    const field = chosen[column.index];
    if (field) assign(field, column);
  }
  if (!mapping.grade) for (const column of tallyColumns(free)) assign('tally', column);
  if (!mapping.tally && !isOurs) {
    for (const column of gradeColumnsByOutcome(
      free.filter((one) => one.words.some(isTick) && holdsGrades(one)),
    ).keys())
      assign('grade', column);
  }
  const wanted = (field: Field): boolean => field !== 'grade' || !mapping.tally;

  for (const field of fieldNames.filter(wanted)) {
    await onProgress(0);
    for (const heading of usualHeadings(field)) {
      claim(
        field,
        (column) => column.key === heading && fits(field, column),
        fields[field].several,
      );
    }
  }
  for (const [field, keyWords] of KEY_WORDS.filter(([one]) => wanted(one))) {
    claim(
      field,
      (column) => column.words.some((word) => keyWords.includes(word)) && fits(field, column),
    );
  }
  for (const [field, test] of showsField.filter(([one]) => wanted(one) && !isOurs)) {
    await onProgress(1);
    const shows = (column: Column): boolean => test(column, mapping);
    // Of two columns of dates or grades that no heading explains, either may be the one.
    if (field === 'outcome' || field === 'discipline') claim(field, shows, true);
    else if (!mapping[field] && free.filter(shows).length === 1) claim(field, shows);
  }
  // When a row was typed in stands for when it was climbed only if no other column has dates.
  const [date] = mapping.date ?? [];
  if (date && !(date.index in chosen) && ENTRY_TIME.test(date.key) && free.some(mayDateClimbs)) {
    delete mapping.date;
  }
  // With nothing else for a grade, it is in the problem's name or is its colour.
  const standIn = mapping.label?.some(holdsGrades) ? 'label' : 'holdColor';
  const [column] = mapping[standIn] ?? [];
  if (
    column &&
    missingFields(mapping).includes('grade') &&
    !(column.index in chosen) &&
    !free.some(holdsGrades)
  ) {
    mapping.grade = [column];
    delete mapping[standIn];
  }
  return mapping;
}
