import {
  forEachInChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '../../transfer/progress';
import { Question, type Answers } from '../answers';
import type { ClimbLog, RowRemark } from '../climbLog';
import { checkLimit } from '../limits';
import type { Table, TableRow } from '../table/Table';
import { quoted, quotedList } from '../words';
import { columnAssumptions } from './assumptions';
import { buildLog } from './buildLog';
import { readCalendar } from './calendar';
import { columnName, profileColumns, type Column } from './columns';
import { entryReader, type ClimbedEntry, type Entry } from './entries';
import { columnQuestions } from './doubts';
import type { Mapping } from './evidence';
import { fields, type Field } from './fields';
import { Glossary, type ValueList } from './Glossary';
import { remarkQuestions } from './gradeRemarks';
import { missingFields, recogniseColumns } from './mapping';
import { NO_GYM } from './places';
import { Sheet } from './Sheet';
import { Skip } from './Skip';

/** How a table was read, all of which the climber can see and change. */
export interface Interpretation {
  columns: Column[];
  mapping: Mapping;
  lists: ValueList[];
  questions: Question[];
  /** Null while there are questions. */
  log: ClimbLog | null;
}

function fieldQuestion(field: Field): Question {
  const name = fields[field].title.toLowerCase();
  return new Question(
    { topic: 'field', field },
    `No column was recognised as the ${name}. Which one is it?`,
  );
}

function valueQuestions(list: ValueList): Question[] {
  const unknown = list.values.filter(({ meaning }) => meaning === undefined);
  if (unknown.length === 0) return [];
  const texts = unknown.map(({ text }) => text);
  const values = [quotedList(texts.filter(Boolean)), texts.includes('') && 'empty cells']
    .filter(Boolean)
    .join(' and ');
  const has = `${columnName(list.column)} has ${values}`;
  const messages: Partial<Record<ValueList['kind'], string>> = {
    place: `${has}, and this may be an outdoor log. Crags aren’t imported. Which places are gyms?`,
    climber: `${has}. Which of them is you?`,
  };
  return [
    new Question({ topic: 'values', list }, messages[list.kind] ?? `${has}. What does each mean?`),
  ];
}

function gymQuestion(sheet: Sheet, row: TableRow): Question {
  const column = sheet.mapping.gym?.[0];
  const cause = column
    ? `Row ${row.number} names no gym under ${columnName(column)}.`
    : 'This file has no gym column.';
  return new Question({ topic: 'gym' }, `${cause} Which gym were these climbs at?`);
}

/** Reads a table as problems and climbs. Whatever decides the result is either known or asked. */
export async function readLog(
  table: Table,
  answers: Answers,
  now: number,
  onProgress: ProgressCallback,
): Promise<Interpretation> {
  const pause = pauseAt(onProgress, 0);
  const columns = await profileColumns(table, pause);
  const mapping = await recogniseColumns(columns, answers.columns ?? {}, pause);
  const missing = missingFields(mapping).map(fieldQuestion);
  if (missing.length > 0) return { columns, mapping, lists: [], questions: missing, log: null };

  const sheet = await Sheet.read(table, columns, mapping, pause);
  const doubts = await columnQuestions(sheet, answers, pause);
  const calendar = await readCalendar(sheet, answers, progressBetween(onProgress, 0, 0.1));
  const glossary = new Glossary(answers.values);
  const skipped: RowRemark[] = [];
  const adjusted: RowRemark[] = [];
  const remark = ({ number }: TableRow, reason: string): void => {
    const last = adjusted.at(-1);
    if (last?.row !== number || last.reason !== reason) adjusted.push({ row: number, reason });
  };
  const context = { sheet, calendar, glossary, answers, now, remark };

  const readEntries = entryReader(context);
  const climbed: ClimbedEntry[] = [];
  const unclimbed: Entry[] = [];
  let attempts = 0;
  let withoutGym: TableRow | undefined;
  await forEachInChunks(sheet.rows, progressBetween(onProgress, 0.1, 0.5), (row) => {
    const read = readEntries(row);
    if (read === NO_GYM) withoutGym ??= row;
    if (read instanceof Skip) return skipped.push({ row: row.number, reason: read.reason });
    if (!Array.isArray(read)) return unclimbed.push(read);
    for (const { ascent } of read) checkLimit('rows', (attempts += ascent.fails + ascent.sends));
    return climbed.push(...read);
  });

  const { lists } = glossary;
  const questions = [
    ...doubts,
    ...lists.flatMap(valueQuestions),
    ...remarkQuestions(lists, sheet, answers),
    ...calendar.questions,
    ...(withoutGym ? [gymQuestion(sheet, withoutGym)] : []),
  ];
  const { sheet: name = '', sheets = [] } = table.workbook ?? {};
  const assumptions = [
    ...(sheets.length > 1 ? [`Of its ${sheets.length} sheets, only ${quoted(name)} is read.`] : []),
    ...columnAssumptions(sheet, answers),
    ...(sheet.isFilledDown
      ? ['A row without a date takes the date and gym of the row above.']
      : []),
    ...calendar.assumptions,
  ];
  const interpretation = { columns, mapping, lists, questions, log: null };
  if (questions.length > 0) return interpretation;
  const log = await buildLog(context, climbed, unclimbed, progressBetween(onProgress, 0.5, 1));
  return { ...interpretation, log: { ...log, assumptions, skipped, adjusted } };
}
