import type { Problem } from '../../entities/entities';
import type { GradeItem } from '../grades/gradeCell';
import { MAX_TRIES_PER_ROW } from '../limits';
import type { TableRow } from '../table/Table';
import { quoted, readWholeNumber, remembering } from '../words';
import type { Glossary } from './Glossary';
import { decidesOutcome, outcomeReader, outcomeTitles, type OutcomeMeaning } from './outcomes';
import { isTick, isYes, ordinalTries } from './outcomeWords';
import type { Sheet } from './Sheet';
import { Skip, UNANSWERED } from './Skip';

/** What a row says was climbed. Its fails come before its sends. */
export interface Ascent {
  fails: number;
  sends: number;
  /** What must have happened earlier, unless the file's earlier rows show it. */
  implies: Problem['climbedBefore'];
  /** What the row calls it, which holds even against the file's earlier rows. */
  called: 'flash' | 'repeat' | null;
}

export type Remark = (row: TableRow, reason: string) => void;

/** "5+", "~5", "5 tries" and "5-6" are 5. Null if the cell has no count. */
export const readCount = remembering(
  (cell): number | null =>
    ordinalTries(cell) ??
    readWholeNumber(
      cell.replace(
        /^(~|>|ca?\.|approx\.?|about) ?| ?(\+|x|\?|ish|tr(y|ies)|go(es)?|attempts?|[-–] ?\d+)$/gi,
        '',
      ),
    ),
);

const DECISIVE: (OutcomeMeaning | undefined)[] = [
  'send',
  'flash',
  'redpoint',
  'repeat',
  'fail',
  'skip',
  'ropes',
  undefined,
];

/** Returns how to gather what a row's cells say of its outcome. An unknown word gives undefined. */
function meaningsReader(
  sheet: Sheet,
  glossary: Glossary,
): (row: TableRow, said: OutcomeMeaning[]) => (OutcomeMeaning | undefined)[] {
  const [columns = [], [tries] = []] = [sheet.mapping.outcome, sheet.mapping.tries].map((some) =>
    some?.map((column) => ({
      column,
      decides: decidesOutcome(column),
      read: glossary.reader('outcome', column, outcomeReader(column), outcomeTitles),
    })),
  );
  return (row, given) => {
    let said: (OutcomeMeaning | undefined)[] = [...given];
    let isTickedAsFlash = false;
    for (const { column, read } of columns) {
      const cell = sheet.text(row, column);
      if (cell !== '') said.push(read(cell));
      isTickedAsFlash ||= said.at(-1) === 'flash' && isYes(cell);
    }
    // With a box for each, a flash may be ticked in place of a send.
    if (isTickedAsFlash) said = said.filter((meaning) => meaning !== 'fail');
    const isOpen = (): boolean => !said.some((meaning) => DECISIVE.includes(meaning));
    // "Flash" or "project" may stand where a number would.
    const count = sheet.cell(row, 'tries');
    if (tries && count !== '' && readCount(count) === null && (isTick(count) || isOpen()))
      said.push(tries.read(count));
    const blank =
      isOpen() && columns.find(({ column, decides }) => decides && sheet.text(row, column) === '');
    return blank ? [...said, blank.read('')] : said;
  };
}

/** A file that lists every go needs no count for a send to be a flash. */
export function listsAttempts(sheet: Sheet): boolean {
  const counts = sheet.has('tries') || sheet.has('fails') || sheet.has('sends');
  const isTickList = sheet.mapping.outcome?.some((column) =>
    column.commonest.some(([value]) => outcomeReader(column)(value) === 'flash'),
  );
  const hasOutcomes = isTickList === false && !sheet.mapping.outcome?.[0]?.key.endsWith('type');
  return sheet.has('attemptNumber') || (sheet.has('problemId') && hasOutcomes && !counts);
}

/** Returns how to read a row's ascent. Without `counted`, its counts aren't those of one problem. */
export function ascentReader(
  sheet: Sheet,
  glossary: Glossary,
  remark: Remark,
): (row: TableRow, item: GradeItem, counted: boolean) => Ascent | Skip {
  const readMeanings = meaningsReader(sheet, glossary);
  const rowIsAttempt = listsAttempts(sheet);

  function countOf(
    row: TableRow,
    field: 'tries' | 'fails' | 'sends' | 'attemptNumber',
  ): number | null {
    const counts = sheet.mapping[field]?.flatMap(
      (column) => countIn(row, sheet.text(row, column)) ?? [],
    );
    return counts?.length ? counts.reduce((sum, count) => sum + count) : null;
  }

  function countIn(row: TableRow, cell: string): number | null {
    if (cell === '') return null;
    const count = readCount(cell);
    if (count === null && !isTick(cell))
      remark(row, `${quoted(cell)} isn’t a number, and is left out`);
    return count;
  }

  return (row, item, counted) => {
    const sendCount = counted ? countOf(row, 'sends') : null;
    const byCount = sheet.has('sends') && counted && (sendCount !== null || !sheet.has('outcome'));
    const given = item.outcome ?? (byCount ? (sendCount ? 'send' : 'fail') : null);
    const said = readMeanings(row, given ? [given] : []);
    if (said.includes('ropes')) return new Skip(outcomeTitles.ropes);
    if (said.includes('skip')) return new Skip('Its outcome is one that is left out');
    if (said.includes(undefined)) return UNANSWERED;

    const sends = said.includes('fail') ? 0 : sendCount || 1;
    const failCount = counted ? countOf(row, 'fails') : null;
    const named = said.includes('redpoint') ? ordinalTries(sheet.cell(row, 'outcome')) : null;
    const tries =
      (counted ? countOf(row, 'tries') : null) ??
      item.tries ??
      named ??
      (failCount === null ? null : failCount + sends);
    if (tries === 0 && sends === 0) return new Skip('It has no tries');
    if (tries && sends > tries)
      return new Skip(`It has ${sends} sends, which is more than its tries`);
    if (Math.max(tries ?? 0, sends) > MAX_TRIES_PER_ROW) {
      return new Skip(`It has more than ${MAX_TRIES_PER_ROW} tries`);
    }

    const fails = Math.max(0, (tries || 1) - sends);
    if (said.includes('repeat')) return { fails, sends, implies: 'sent', called: 'repeat' };
    if (said.includes('again')) return { fails, sends, implies: 'sent', called: null };
    if (said.includes('flash')) {
      if (fails === 0) return { fails, sends, implies: 'no', called: 'flash' };
      remark(row, 'It says flash, but also that a go failed, so it isn’t counted as one');
    }
    const denied = said.includes('redpoint') || said.includes('notFlash');
    const isFirstGo = rowIsAttempt ? (countOf(row, 'attemptNumber') ?? 1) === 1 : Boolean(tries);
    return {
      fails,
      sends,
      implies: fails === 0 && (denied || !isFirstGo) ? 'tried' : 'no',
      called: null,
    };
  };
}
