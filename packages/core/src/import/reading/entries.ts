import type { Answers } from '../answers';
import type { When } from '../climbLog';
import type { GradeItem } from '../grades/gradeCell';
import { UNGRADED } from '../grades/scales';
import { MAX_TRIES_PER_ROW } from '../limits';
import type { TableRow } from '../table/Table';
import { quoted } from '../words';
import { ascentReader, readCount, type Ascent, type Remark } from './ascent';
import { localDayNumber, type Calendar } from './calendar';
import { disciplineReader, disciplineTitles } from './disciplines';
import { LEFT_OUT, type Glossary } from './Glossary';
import { NO_GYM, gymReader } from './places';
import { gradeReader } from './rowGrades';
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
  const readItems = gradeReader(sheet, glossary, answers, remark);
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
