import type { Answers } from '../answers';
import { gradesText, isRopeGrade, readGrades, type GradeItem } from '../grades/gradeCell';
import { UNGRADED } from '../grades/scales';
import type { TableRow } from '../table/Table';
import { quoted } from '../words';
import { readCount, type Remark } from './ascent';
import { columnName, type Column } from './columns';
import { disciplineTitles, disciplineWord } from './disciplines';
import type { Glossary } from './Glossary';
import { withRemarkRead } from './gradeRemarks';
import { gradeColumnsByOutcome } from './outcomes';
import { outcomeWord } from './outcomeWords';
import type { Sheet } from './Sheet';
import { Skip } from './Skip';

/** An exercise's load, edge or length. */
const MEASURE = /^[+-]?\d+([.,]\d+)? ?(kg|lbs?|mm|s|secs?|mins?|reps)$/i;

function boulderGrades(column: Column, cell: string): GradeItem[] {
  if (isRopeGrade(cell) || MEASURE.test(cell) || disciplineWord(cell) === 'other') return [];
  const isV =
    (column.words.includes('v') || column.key === 'vgrade') && !column.words.includes('font');
  return readGrades(isV && /^(\d\d?(?![a-z])|b$)/i.test(cell) ? `V${cell}` : cell);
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

/** Returns how to read the grades of a row: from its grade's cell, or from a tally. */
export function gradeReader(
  sheet: Sheet,
  glossary: Glossary,
  answers: Answers,
  remark: Remark,
): (row: TableRow) => GradeItem[] | Skip {
  const readers = new Map(
    sheet.mapping.grade?.map((column) => {
      const read = (cell: string): string =>
        sheet.has('rank')
          ? cell || UNGRADED
          : gradesText(
              boulderGrades(column, cell).map((item) => withRemarkRead(item, sheet, answers)),
            );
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

  function listed(row: TableRow, column: Column): GradeItem[] | Skip {
    const cell = sheet.text(row, column);
    const meaning = readers.get(column)?.(cell);
    // A file that ranks its grades has named them exactly.
    if (meaning) return sheet.has('rank') ? [{ label: meaning, count: 1 }] : readGrades(meaning);
    if (cell === '') return new Skip('It has no grade');
    return new Skip(
      isRopeGrade(cell) ? disciplineTitles.ropes : `${quoted(cell)} isn’t a boulder’s grade`,
    );
  }

  const byOutcome = Array.from(gradeColumnsByOutcome(sheet.mapping.grade ?? []));
  return (row) => {
    const column = sheet.columnOf(row, 'grade');
    if (column && byOutcome.length === 0) return listed(row, column);
    const items = column
      ? byOutcome.flatMap(([one, outcome]) => {
          const some = sheet.text(row, one) === '' ? [] : listed(row, one);
          return some instanceof Skip
            ? []
            : some.map((item) => ({ ...item, outcome: item.outcome ?? outcome }));
        })
      : (sheet.mapping.tally?.flatMap((one) => tallied(row, one)) ?? []);
    return items.length > 0 ? items : new Skip('It counts no climbs');
  };
}
