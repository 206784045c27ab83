import { readClock, readStamp } from './dates';
import { fieldNames, headingKey, usualHeadings, type Field, type Mapping } from './fields';
import { difficulty, isRopeGrade } from './gradeScales';
import type { Table } from './table';
import { ascentWord, bare, disciplineWord, isPlaceholder, readNumber, statusWord } from './words';

interface Column {
  index: number;
  key: string;
  words: string[];
  values: string[];
}

type Check = (column: Column, mapping: Mapping, keys: string[]) => boolean;

const ROWS_SAMPLED = 500;

const mostly = ({ values }: Column, test: (cell: string) => unknown): boolean =>
  values.filter(test).length >= values.length / 2;

const isAscent = (cell: string): boolean => ascentWord(cell) !== undefined;
const hasSome = ({ values }: Column, test: (cell: string) => unknown): boolean => values.some(test);

/** Some headings mean several things, and only the values below them tell which. */
const checks: Partial<Record<Field, Check>> = {
  date: (column, _, keys) =>
    column.key === 'date' ||
    hasSome(column, readStamp) ||
    (column.values.length === 0 && keys.includes('setdate')),
  timeOfDay: (column) => mostly(column, readClock),
  grade: (column) =>
    column.key !== 'rating' ||
    hasSome(column, (cell) => isRopeGrade(cell) || (!readNumber(cell) && difficulty(cell))),
  problemId: ({ key, values }, _, keys) =>
    key !== 'problem' ||
    keys.includes('graderank') ||
    (values.length > 0 && values.every((cell) => /^(p\d+|[\da-f-]{36})$/i.test(cell))),
  status: (column) => mostly(column, statusWord),
  outcome: (column) => column.key !== 'status' || hasSome(column, isAscent),
  style: (column) => hasSome(column, isAscent),
  discipline: (column) => hasSome(column, disciplineWord),
  setting: (column) => hasSome(column, disciplineWord),
  // Where a row is a whole problem, a plain "quality" rates the problem and not the climbing.
  quality: ({ key }, mapping) =>
    key !== 'quality' || (mapping.tries === undefined && mapping.outcome !== undefined),
};

/** These matter enough to be found by one word of a longer heading, such as "Gym visited". */
const KEY_WORDS: [Field, string[]][] = [
  ['date', ['date']],
  ['gym', ['gym']],
  ['grade', ['grade', 'difficulty']],
  ['tries', ['attempts', 'tries']],
  ['outcome', ['sent', 'send', 'completed', 'topped', 'result', 'outcome']],
];

function columnsOf({ headings, rows }: Table): Column[] {
  const sample = rows.slice(0, ROWS_SAMPLED);
  return headings.map((heading, index) => ({
    index,
    key: headingKey(heading),
    words: heading.split(/[\s_/-]+/).map(bare),
    values: sample
      .map(({ cells }) => cells[index] ?? '')
      .filter((cell) => cell && !isPlaceholder(cell)),
  }));
}

export function recogniseColumns(table: Table): Mapping {
  const free = new Set(columnsOf(table));
  const keys = table.headings.map(headingKey);
  const mapping: Mapping = {};
  const claim = (field: Field, isNamed: (column: Column) => boolean): void => {
    if (mapping[field] !== undefined) return;
    const column = Array.from(free).find(
      (candidate) => isNamed(candidate) && (checks[field]?.(candidate, mapping, keys) ?? true),
    );
    if (!column) return;
    mapping[field] = column.index;
    free.delete(column);
  };
  for (const field of fieldNames) {
    for (const heading of usualHeadings(field)) claim(field, ({ key }) => key === heading);
  }
  for (const [field, keyWords] of KEY_WORDS) {
    claim(field, ({ words }) => words.some((word) => keyWords.includes(word)));
  }
  return mapping;
}

export function fieldAt(mapping: Mapping, column: number): Field | undefined {
  return fieldNames.find((field) => mapping[field] === column);
}

/** The mapping with a column read as another field, or ignored. */
export function remap(mapping: Mapping, column: number, field: Field | null): Mapping {
  const others = Object.entries(mapping).filter(([, index]) => index !== column);
  return { ...Object.fromEntries(others), ...(field && { [field]: column }) };
}
