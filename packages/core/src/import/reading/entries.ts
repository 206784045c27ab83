import type { Answers } from '../answers';
import type { When } from '../climbLog';
import { gradesText, isRopeGrade, readGrades, type GradeItem } from '../grades/gradeCell';
import { UNGRADED } from '../grades/scales';
import { MAX_TRIES_PER_ROW } from '../limits';
import type { TableRow } from '../table/Table';
import { quoted } from '../words';
import { ascentReader, readCount, type Ascent, type Remark } from './ascent';
import { localDayNumber, type Calendar } from './calendar';
import { columnName, type Column } from './columns';
import { disciplineReader, disciplineTitles, disciplineWord } from './disciplines';
import { LEFT_OUT, type Glossary } from './Glossary';
import { outcomeWord } from './outcomeWords';
import { NO_GYM, gymReader } from './places';
import type { Sheet } from './Sheet';
import { Skip, UNANSWERED } from './Skip';

/** One problem on one row. A tally or a list of grades gives a row several. */
export interface Entry {
  row: TableRow;
  gym: string;
  grade: string;
}

export interface ClimbedEntry extends Entry {
  when: When;
  ascent: Ascent;
  /** The row has other problems too, so its name or id isn't this one's alone. */
  isOneOfMany: boolean;
}

export interface ReadingContext {
  sheet: Sheet;
  calendar: Calendar;
  glossary: Glossary;
  answers: Answers;
  now: number;
  remark: Remark;
}

/** Returns how to tell that a row is somebody else's, or isn't indoor bouldering. */
function scopeReader({ sheet, glossary }: ReadingContext): (row: TableRow) => Skip | null {
  const climbers = (sheet.mapping.climber ?? []).filter(({ commonest }) => commonest.length > 1);
  const checks = [
    ...climbers.map((column) => {
      const read = glossary.reader<string>('climber', column, () => undefined);
      return (row: TableRow): Skip | null => {
        const climber = read(sheet.text(row, column));
        if (climber === LEFT_OUT) return new Skip('It is another climber’s');
        return climber === undefined ? UNANSWERED : null;
      };
    }),
    ...(sheet.mapping.discipline ?? []).map((column) => {
      const read = glossary.reader(
        'discipline',
        column,
        disciplineReader(column),
        disciplineTitles,
      );
      return (row: TableRow): Skip | null => {
        const discipline = read(sheet.text(row, column));
        if (discipline === undefined) return UNANSWERED;
        return discipline === 'boulder' ? null : new Skip(disciplineTitles[discipline]);
      };
    }),
  ];
  return (row) => checks.reduce<Skip | null>((skip, check) => skip ?? check(row), null);
}

function gradeMeaning(column: Column, cell: string): string {
  if (isRopeGrade(cell) || disciplineWord(cell) === 'other') return LEFT_OUT;
  const isV = column.words.includes('v') || column.key === 'vgrade';
  return gradesText(readGrades(isV && /^(\d\d?(?![a-z])|b$)/i.test(cell) ? `V${cell}` : cell));
}

/** A cell of a tally: a number, strokes, or a few words such as "2, tried 3 others". */
function readTally(cell: string): { sent: number; unsent: number; isExact: boolean } {
  const count = /^[|ilx✓]*$/i.test(cell) ? cell.length : readCount(cell);
  if (count !== null) return { sent: count, unsent: 0, isExact: true };
  const [, before, word = '', after] =
    /^(?:(\d+)(?:\.\d+)?)?[\s,(]*([a-z]*) ?(\d+(?![.\d]))?/i.exec(cell) ?? [];
  if (outcomeWord(word) !== 'fail') return { sent: Number(before ?? 0), unsent: 0, isExact: false };
  // In "2 tried" the one number counts the tries.
  return {
    sent: Number((after && before) ?? 0),
    unsent: Number(after ?? before ?? 1),
    isExact: false,
  };
}

function gradeReader({
  sheet,
  glossary,
  remark,
}: ReadingContext): (row: TableRow) => GradeItem[] | Skip {
  const readers = new Map(
    sheet.mapping.grade?.map((column) => {
      const read = (cell: string): string =>
        sheet.has('rank') ? cell || UNGRADED : gradeMeaning(column, cell);
      return [column, glossary.reader('grade', column, read)];
    }),
  );

  function tallied(row: TableRow, column: Column): GradeItem[] {
    const cell = sheet.text(row, column);
    const { sent, unsent, isExact } = readTally(cell);
    if (!isExact) {
      remark(
        row,
        `${quoted(cell)} under ${columnName(column)} is read as ${sent} sent and ${unsent} not sent`,
      );
    }
    return readGrades(column.heading)
      .flatMap((item): GradeItem[] => [
        { ...item, count: sent },
        { ...item, count: unsent, outcome: 'fail' },
      ])
      .filter(({ count }) => count > 0);
  }

  return (row) => {
    const column = sheet.columnOf(row, 'grade');
    if (!column) {
      const items = sheet.mapping.tally?.flatMap((one) => tallied(row, one)) ?? [];
      return items.length > 0 ? items : new Skip('It counts no climbs');
    }
    const cell = sheet.text(row, column);
    const meaning = readers.get(column)?.(cell);
    // A file that ranks its grades has named them exactly.
    if (meaning) return sheet.has('rank') ? [{ label: meaning, count: 1 }] : readGrades(meaning);
    if (cell === '') return new Skip('It has no grade');
    return new Skip(
      isRopeGrade(cell) ? disciplineTitles.ropes : `${quoted(cell)} isn’t a boulder’s grade`,
    );
  };
}

/** Several sends on a row that names no problem are so many problems. Its fails go to the first. */
function spread(ascent: Ascent): Ascent[] {
  const implies = ascent.fails > 0 && ascent.implies === 'no' ? 'tried' : ascent.implies;
  const other: Ascent = { ...ascent, fails: 0, sends: 1, implies };
  return [{ ...ascent, sends: 1 }, ...Array<Ascent>(ascent.sends - 1).fill(other)];
}

/** Returns how to read a row as what was climbed, or as a problem that wasn't. */
export function entryReader(
  context: ReadingContext,
): (row: TableRow) => ClimbedEntry[] | Entry | Skip {
  const { sheet, calendar, glossary, answers, now, remark } = context;
  const outOfScope = scopeReader(context);
  const readGym = gymReader(sheet, glossary, answers);
  const readItems = gradeReader(context);
  const readAscent = ascentReader(sheet, glossary, remark);
  // An export must come back whole, even what a wrong clock once logged.
  const lastDay = sheet.has('rank') && sheet.has('problemId') ? Infinity : localDayNumber(now);

  function ascentsOf(row: TableRow, items: GradeItem[]): [string, Ascent][] | Skip {
    const times = readCount(sheet.cell(row, 'count')) ?? 1;
    const total = items.reduce((sum, { count }) => sum + count * times, 0);
    if (total === 0) return new Skip('It counts no climbs');
    if (total > MAX_TRIES_PER_ROW) return new Skip(`It has more than ${MAX_TRIES_PER_ROW} climbs`);
    const counted = total === 1 && !sheet.has('tally');
    if (!counted && sheet.cell(row, 'tries') !== '') {
      remark(row, 'It has several problems, so its tries are left out');
    }
    const ascents: [string, Ascent][] = [];
    for (const item of items) {
      const ascent = readAscent(row, item, counted);
      if (ascent instanceof Skip) return ascent;
      const isSeveral =
        ascent.sends > 1 &&
        (['label', 'problemId', 'holdColor'] as const).every(
          (field) => sheet.cell(row, field) === '',
        );
      const each = isSeveral ? spread(ascent) : Array<Ascent>(item.count * times).fill(ascent);
      for (const one of each) ascents.push([item.label, one]);
    }
    return ascents;
  }

  return (row) => {
    if (sheet.overflows(row)) return new Skip('It has more cells than there are headings');
    if (!sheet.namesClimb(row)) return new Skip('It names no climb');
    // In this order, nothing is asked about a row that an earlier step leaves out.
    const items = readItems(row);
    if (items instanceof Skip) return items;
    const gym = outOfScope(row) ?? readGym(row);
    if (gym instanceof Skip && gym !== NO_GYM) return gym;

    const date = sheet.cell(row, 'date');
    const isUnclimbed = date + sheet.cell(row, 'outcome') + sheet.cell(row, 'tries') === '';
    if (isUnclimbed && calendar.day(sheet.cell(row, 'setDate'))) {
      return gym instanceof Skip ? gym : { row, gym, grade: items[0]?.label ?? UNGRADED };
    }
    const ascents = ascentsOf(row, items);
    if (ascents instanceof Skip) return ascents;
    if (gym instanceof Skip) return gym;
    const when = calendar.when(row);
    if (!when) return new Skip(date ? `${quoted(date)} isn’t a date` : 'It has no date');
    if (when.day > lastDay) return new Skip(`Its date, ${quoted(date)}, is in the future`);
    const isOneOfMany = ascents.length > 1;
    return ascents.map(([grade, ascent]) => ({ row, gym, grade, when, ascent, isOneOfMany }));
  };
}
