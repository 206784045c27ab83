import type { Problem } from '../entities/entities';
import { MAX_TRIES_PER_ROW } from './limits';
import { Skip, type Sheet } from './Sheet';
import type { TableRow } from './table';
import { ascentWord, isYes, readNumber } from './words';

/** What a row says was climbed. Its fails come before its sends. */
export interface Ascent {
  fails: number;
  sends: number;
  /** What must have happened earlier, unless the file's earlier rows show it. */
  implies: Problem['climbedBefore'];
}

const unreadable = (what: string, cell: string): Skip =>
  new Skip('unreadable', `“${cell}” isn’t ${what}`);

/** Null when there is no count. "5+", "~5" and "5 tries" are 5. */
function readTries(cell: string): number | null | Skip {
  if (cell === '') return null;
  const count =
    ascentWord(cell) === 'flash'
      ? 1
      : readNumber(
          cell.replace(/^(~|ca?\.|approx\.?|about) ?| ?(\+|x|tr(y|ies)|go(es)?|attempts?)$/gi, ''),
        );
  return count !== null && Number.isInteger(count) && count >= 0 && count <= MAX_TRIES_PER_ROW
    ? count
    : unreadable(`a number of tries up to ${MAX_TRIES_PER_ROW}`, cell);
}

/** How many sends an outcome cell stands for. A cross or a blank depends on the rest of the column. */
function sendCounter(sheet: Sheet): (cell: string) => number | null {
  const cells = new Set(sheet.rows.map((row) => sheet.cell(row, 'outcome')));
  const words = new Set(Array.from(cells, ascentWord));
  const crossIsTick = !words.has('yes') && !words.has('send');
  const spellsOutFails =
    words.has('no') || words.has('fail') || (words.has('cross') && !crossIsTick);
  return (cell) => {
    if (cell === '') return spellsOutFails ? null : 0;
    const word = ascentWord(cell);
    if (word === 'cross') return Number(crossIsTick);
    if (word) return Number(word !== 'no' && word !== 'fail');
    const count = readNumber(cell);
    return count !== null && Number.isInteger(count) && count >= 0 && count <= MAX_TRIES_PER_ROW
      ? count
      : null;
  };
}

export function ascentReader(sheet: Sheet): (row: TableRow) => Ascent | Skip {
  const countSends = sendCounter(sheet);
  // Such a file lists every go, so a send in it needs no count.
  const rowIsAttempt = sheet.has('problemId') && sheet.has('outcome') && !sheet.has('tries');

  return (row) => {
    const outcome = sheet.cell(row, 'outcome');
    const style = sheet.cell(row, 'style');
    const flash = sheet.cell(row, 'flash');
    const count = sheet.cell(row, 'tries');
    const repeat = sheet.cell(row, 'repeat');
    const tries = readTries(count);
    if (tries instanceof Skip) return tries;

    const said = [outcome, style, flash, count, repeat].map(ascentWord);
    const flashed = said.includes('flash') || isYes(flash);
    let sends: number | null = 1;
    if (sheet.has('outcome') && (outcome !== '' || (style === '' && !flashed))) {
      sends = countSends(outcome);
    } else if (style !== '') {
      sends = countSends(style);
    }
    if (sends === null) {
      const cell = outcome || style;
      return cell
        ? unreadable('a send or a fail', cell)
        : new Skip('unreadable', 'It doesn’t say whether it was sent');
    }
    if (tries === 0 && sends === 0) return new Skip('unreadable', 'It has no tries');

    const fails = Math.max(0, (tries || 1) - sends);
    if (said.includes('repeat') || isYes(repeat)) return { fails, sends, implies: 'sent' };
    const denied =
      said.includes('redpoint') || ascentWord(flash) === 'no' || readNumber(flash) === 0;
    const firstGo = flashed || (!denied && (rowIsAttempt || Boolean(tries)));
    return { fails, sends, implies: fails === 0 && !firstGo ? 'tried' : 'no' };
  };
}
