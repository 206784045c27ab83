import { quality as qualitySchema } from '../entities/fields';
import { forEachInChunks, progressBetween, type ProgressCallback } from '../transfer/progress';
import { Question, type Answers } from './answers';
import { ascentReader } from './ascent';
import { readCalendar } from './calendar';
import type { ClimbLog, FileProblem } from './climbLog';
import { ProblemDescriber } from './describeProblem';
import { fields, type Field } from './fields';
import { isRopeGrade } from './gradeScales';
import { checkCount } from './limits';
import { recogniseColumns } from './mapping';
import { Sheet, Skip } from './Sheet';
import type { Table, TableRow } from './table';
import { toAttempts, type Entry } from './toAttempts';
import { disciplineWord, isYes, matchKey, readNumber, remembering } from './words';

const ROPES = new Skip('ropes', 'A rope climb');
const OUTDOORS = new Skip('outdoors', 'Climbed outdoors');

function requireColumns(sheet: Sheet): void {
  const missing = (['date', 'grade'] as const).filter((field) => !sheet.has(field));
  if (missing.length === 0) return;
  const names = missing.map((field) => fields[field].title.toLowerCase()).join(' and the ');
  throw new Question(
    'mapping',
    `No heading was recognised for the ${names}. Which column is it in?`,
  );
}

function outOfScope(sheet: Sheet, row: TableRow): Skip | null {
  if (sheet.isOurs) return null;
  const cell = (field: Field): string => sheet.cell(row, field);
  const kinds = [cell('discipline'), cell('setting'), cell('style')].map(disciplineWord);
  if (kinds.includes('ropes') || (!sheet.has('rank') && isRopeGrade(cell('grade')))) return ROPES;
  // Where a file has columns for both, as KAYA's does, a climb without a gym was at a crag.
  const atCrag =
    sheet.has('crag') && cell('gym') === '' && (sheet.has('gym') || cell('crag') !== '');
  const placedOutdoors = /^outdoors?$/i.test(cell('gym'));
  return kinds.includes('outdoors') || isYes(cell('outdoors')) || atCrag || placedOutdoors
    ? OUTDOORS
    : null;
}

function gymOf(sheet: Sheet, row: TableRow, answer = ''): string {
  const gym = sheet.cell(row, 'gym') || answer.trim();
  if (gym !== '') return gym;
  const cause = sheet.has('gym')
    ? `Row ${row.number} names no gym.`
    : 'This file has no gym column.';
  throw new Question('gym', `${cause} Which gym were these climbs at?`);
}

/** A problem is known by its id, or else by its name within a gym and grade. */
function problemKey(sheet: Sheet, row: TableRow, gym: string): string | null {
  const id = sheet.cell(row, 'problemId');
  if (id !== '') return `${matchKey(gym)} ${id.toLowerCase()}`;
  const label = sheet.cell(row, 'label');
  return label === '' ? null : [gym, sheet.cell(row, 'grade'), label].map(matchKey).join(' ');
}

/** Reads a table as problems and attempts. Throws a `Question` where it could only guess. */
export async function readLog(
  table: Table,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<ClimbLog> {
  const sheet = new Sheet(table, answers.mapping ?? recogniseColumns(table));
  requireColumns(sheet);
  const calendar = await readCalendar(sheet, answers.dayOrder, progressBetween(onProgress, 0, 0.2));
  const log: ClimbLog = { problems: [], attempts: [], skipped: [], adjusted: [] };
  const remark = ({ number }: TableRow, reason: string): void => {
    log.adjusted.push({ row: number, reason });
  };
  const describer = new ProblemDescriber(sheet, calendar, remark);
  const readAscent = ascentReader(sheet);
  const readQuality = remembering((cell) => qualitySchema.safeParse(readNumber(cell)).data ?? null);
  const known = new Map<string | null, FileProblem>();
  const entries: Entry[] = [];
  let attemptCount = 0;

  function problemOf(row: TableRow): FileProblem {
    const gym = gymOf(sheet, row, answers.gym);
    const key = problemKey(sheet, row, gym);
    let problem = known.get(key);
    if (problem) describer.add(row, problem);
    else log.problems.push((problem = describer.first(row, gym)));
    if (key !== null) known.set(key, problem);
    return problem;
  }

  function qualityOf(row: TableRow): number | null {
    const cell = sheet.cell(row, 'quality');
    if (cell === '') return null;
    const quality = readQuality(cell);
    if (quality === null) remark(row, `Left unrated: “${cell}” isn’t a rating from 1 to 5`);
    return quality;
  }

  function take(row: TableRow): Skip | null {
    if (sheet.overflows(row))
      return new Skip('unreadable', 'It has more cells than there are headings');
    const date = sheet.cell(row, 'date');
    const cell = (field: Field): string => sheet.cell(row, field);
    if (date === '' && cell('outcome') + cell('tries') === '' && calendar.day(cell('setDate'))) {
      problemOf(row);
      return null;
    }
    const when = calendar.when(row);
    if (!when) return new Skip('unreadable', date ? `“${date}” isn’t a date` : 'It has no date');
    if (
      !sheet.isOurs &&
      (['grade', 'label', 'problemId', 'tries', 'outcome', 'style'] as const).every(
        (field) => cell(field) === '',
      )
    ) {
      return new Skip('unreadable', 'It names no climb');
    }
    const ascent = readAscent(row);
    if (ascent instanceof Skip) return ascent;
    checkCount((attemptCount += ascent.fails + ascent.sends));
    entries.push({ row, when, ascent, problem: problemOf(row), quality: qualityOf(row) });
    return null;
  }

  await forEachInChunks(sheet.rows, progressBetween(onProgress, 0.2, 0.8), (row) => {
    const skip = outOfScope(sheet, row) ?? take(row);
    if (skip) log.skipped.push({ row: row.number, kind: skip.kind, reason: skip.reason });
  });
  log.attempts = await toAttempts(entries, sheet, calendar, progressBetween(onProgress, 0.8, 1));
  return log;
}
