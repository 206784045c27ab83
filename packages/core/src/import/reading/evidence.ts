// What a column's values say about the field that it holds.
import { swatchHex } from '../../grades/swatches';
import { hasScaleGrade, isRopeGrade } from '../grades/gradeCell';
import { readNumber, readWholeNumber, vocabulary } from '../words';
import { countsFromOne, isRowCounter, share, type Column } from './columns';
import { isPlainlyDate, readClock, readStamp } from './dates';
import { disciplineWord, isSetting } from './disciplines';
import type { Field } from './fields';
import { askedBy, decidesOutcome } from './outcomes';
import { isTick, isYesOrNo, outcomeWord } from './outcomeWords';

/** The columns that each field is read from, the first choice first. */
export type Mapping = Partial<Record<Field, Column[]>>;

export const statusWord = vocabulary({
  active: 'active, current, on the wall',
  archived: 'archived, retired, removed, reset, stripped',
});

const MOSTLY = 0.6;
const mostly = (column: Column, test: (cell: string) => unknown): boolean =>
  share(column, test) >= MOSTLY;
const isEmpty = ({ filled }: Column): boolean => filled === 0;

export const holdsDates = (column: Column): boolean =>
  mostly(column, (cell) => isPlainlyDate(cell) && readNumber(cell) === null);
export const holdsGrades = (column: Column): boolean =>
  mostly(column, (cell) => isRopeGrade(cell) || hasScaleGrade(cell));
export const holdsYesAndNo = (column: Column): boolean =>
  share(column, isYesOrNo) >= 0.9 && !holdsCounts(column);
export const holdsNumbers = (column: Column): boolean =>
  mostly(column, (cell) => readNumber(cell) !== null);

/** Numbers, and not only the 0 and 1 that stand for no and yes. */
export function holdsCounts(column: Column): boolean {
  return holdsNumbers(column) && share(column, (cell) => (readWholeNumber(cell) ?? 0) > 1) > 0;
}

function holdsTicks(column: Column): boolean {
  const ticks = (cell: string): boolean => isTick(cell) || outcomeWord(cell) === 'ropes';
  return share(column, isTick) > 0 && share(column, ticks) >= 0.3 && !holdsNumbers(column);
}

type Check = (column: Column, mapping: Mapping, keys: string[]) => boolean;

/** A heading may mean several things. These say whether the values below it fit the field. */
export const fitsField: Partial<Record<Field, Check>> = {
  date: (column, _, keys) =>
    share(column, readStamp) > 0 ||
    (keys.includes('month') && holdsNumbers(column)) ||
    (isEmpty(column) && keys.includes('setdate')),
  month: (_, { date }) => date?.some((column) => share(column, readStamp) === 0) ?? false,
  timeOfDay: (column) => mostly(column, readClock),
  gym: (column) =>
    share(column, isSetting) < 0.9 &&
    !holdsYesAndNo(column) &&
    !column.words.some((word) => /^grade/.test(word)),
  // A further column only fills the gaps of the first, so it must plainly hold grades.
  grade: (column, { grade }) =>
    holdsGrades(column) || (!grade && column.key !== 'rating' && !isEmpty(column)),
  problemId: ({ key, first }, _, keys) =>
    key !== 'problem' ||
    keys.includes('graderank') ||
    (first.length > 0 && first.every((cell) => /^(p\d+|[\da-f-]{36})$/i.test(cell))),
  label: (column) => !disciplineWord(column.key) || !holdsYesAndNo(column),
  attemptNumber: (column) => /(number|no)$/.test(column.key) || countsFromOne(column),
  tries: (column) => holdsNumbers(column) || !holdsYesAndNo(column),
  fails: holdsNumbers,
  sends: (column) => holdsCounts(column) && !isRowCounter(column),
  count: (column) => holdsCounts(column) && !isRowCounter(column),
  status: (column) => isEmpty(column) || mostly(column, statusWord),
  outcome: (column) => !holdsCounts(column) && !holdsGrades(column),
  // Beside a gym on the same rows, a "Location" is a town or a wall.
  crag: (column, { gym }) =>
    column.key !== 'location' ||
    ((gym?.some(({ hasBlanks }) => hasBlanks) ?? false) && column.hasBlanks),
  board: (column) => !holdsYesAndNo(column),
  holdColor: (column) => column.key !== 'holds' || mostly(column, swatchHex),
  tags: (column) =>
    column.key !== 'style' || !(holdsTicks(column) || mostly(column, disciplineWord)),
  // Where a row is a whole problem, a plain "quality" rates the problem and not the climbing.
  quality: ({ key }, { tries, outcome }) =>
    key !== 'quality' ||
    (!tries && (outcome?.some((column) => !column.key.endsWith('type')) ?? false)),
  sessionStart: (column) => isEmpty(column) || mostly(column, readStamp),
  sessionEnd: (column) => isEmpty(column) || mostly(column, readStamp),
};

function holdsDisciplines(column: Column): boolean {
  if (holdsYesAndNo(column)) return (disciplineWord(column.key) ?? 'other') !== 'other';
  if (
    /in(door|side).*out|out(door|side).*in/.test(column.key) ||
    (column.commonest.length === 2 && share(column, (cell) => /^[io]$/i.test(cell)) === 1)
  )
    return true;
  const isTelling = (cell: string): boolean =>
    /^(out|in)(door|side)|^boulder|^top ?rop|^(lead|gym|crag)$/i.test(cell);
  const hasFewValues = column.commonest.length <= 8;
  const isClimbing = (cell: string): boolean => (disciplineWord(cell) ?? 'other') !== 'other';
  return (
    (mostly(column, disciplineWord) && share(column, isClimbing) > 0) ||
    (hasFewValues && share(column, (cell) => isTelling(cell) && disciplineWord(cell)) > 0)
  );
}

function holdsOutcomes(column: Column, { outcome = [] }: Mapping): boolean {
  if (!holdsYesAndNo(column)) return holdsTicks(column);
  const asked = askedBy(column);
  if (asked === 'flash' || asked === 'repeat') return true;
  // "Project: yes" may be said of a problem that was sent in the end, and "Top rope?" isn't about a top.
  return (
    !!asked &&
    !/proj/.test(column.key) &&
    !disciplineWord(column.key) &&
    !outcome.some(decidesOutcome)
  );
}

/** Values that tell their field under any heading. */
export const showsField: [Field, (column: Column, mapping: Mapping) => boolean][] = [
  ['date', holdsDates],
  ['grade', holdsGrades],
  ['outcome', holdsOutcomes],
  ['discipline', holdsDisciplines],
  ['angle', (column) => share(column, (cell) => /^\d?[05] ?(°|deg\w*)$/i.test(cell)) === 1],
  ['holdColor', (column) => mostly(column, swatchHex)],
];
