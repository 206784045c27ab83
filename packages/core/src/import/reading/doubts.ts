// Checks a mapping against the values, for columns that may not be what they were taken for.
import { Question, type Answers } from '../answers';
import { readGrades } from '../grades/gradeCell';
import { difficulty } from '../grades/scales';
import { quotedList, readWholeNumber } from '../words';
import { columnName, share, type Column } from './columns';
import { holdsGrades, holdsNumbers, holdsYesAndNo } from './evidence';
import type { Field } from './fields';
import {
  checkedRows,
  hintsAtFails,
  isCode,
  lacksCounts,
  lacksOutcome,
  mayBeCount,
  mayBeOutcome,
  sortsClimbs,
} from './hints';
import { fieldOf, sideColumns } from './mapping';
import { namesHardest } from './outcomes';
import { isTick, isYes, outcomeWord } from './outcomeWords';
import { mayBeRunningCount } from './runningCounts';
import type { Sheet } from './Sheet';

type Doubt = [cause: string, likely: Field[]];

/** Up to this share of rows may be slips of the pen, which are skipped one by one. */
const SLIPS = 0.1;

const examples = (column: Column): string => quotedList(column.commonest.map(([value]) => value));

function doubtOfUnused(column: Column, sheet: Sheet): Doubt | null {
  if (lacksOutcome(sheet) && (mayBeOutcome(column) || sortsClimbs(column, sheet))) {
    return [`has ${examples(column)}, which may say whether a climb was sent`, ['outcome']];
  }
  if (sheet.has('sends') && holdsNumbers(column) && column.words.some(isTick)) {
    return [
      `has the numbers ${examples(column)}, which may count more climbs`,
      ['sends', 'tries', 'fails'],
    ];
  }
  const namesKinds = /^(type|typ|kind|category|activity|exercise|(climb|climbing|route)type)$/.test(
    column.key,
  );
  if (namesKinds && column.commonest.length > 1 && share(column, isCode) > 0.5) {
    return [
      `has the codes ${examples(column)}, which may mark rows that aren’t boulders`,
      ['discipline'],
    ];
  }
  if (lacksCounts(sheet) && mayBeCount(column, sheet)) {
    return [
      `has the numbers ${examples(column)}, which may count tries or problems`,
      ['tries', 'count'],
    ];
  }
  return null;
}

function hasMoreSendsThanTries(sheet: Sheet): boolean {
  const rows = checkedRows(sheet);
  const impossible = rows.filter((row) => {
    const outcome = sheet.cell(row, 'outcome');
    const isSend = lacksOutcome(sheet) || isYes(outcome) || outcomeWord(outcome) === 'send';
    const sends = readWholeNumber(sheet.cell(row, 'sends')) ?? Number(isSend);
    return sends > (readWholeNumber(sheet.cell(row, 'tries')) ?? Infinity);
  });
  return impossible.length > Math.max(1, rows.length * SLIPS);
}

function doubtOfTally(column: Column, { mapping }: Sheet): Doubt | null {
  const [{ label, outcome } = {}] = readGrades(column.heading);
  if (outcome === 'fail') {
    return ['may count problems that weren’t sent, or tries that include the sends', ['tally']];
  }
  const all = mapping.tally?.find(
    (other) => other !== column && readGrades(other.heading)[0]?.label === label,
  );
  return all && outcome === 'flash'
    ? [`may count problems that ${columnName(all)} counts too`, ['tally']]
    : null;
}

function doubtOf(column: Column, sheet: Sheet): Doubt | null {
  const field = fieldOf(sheet.mapping, column);
  const isCount = field === 'sends' || field === 'tries' || field === 'fails' || field === 'count';
  if (isCount && mayBeRunningCount(column, field, sheet, checkedRows(sheet))) {
    return ['counts on from row to row, so it may be a running total', [field]];
  }
  const [grade] = sheet.mapping.grade ?? [];
  if ((field === 'sends' || field === 'count') && grade && namesHardest(grade)) {
    return [`may count a whole session, of which ${columnName(grade)} gives one grade`, [field]];
  }
  switch (field) {
    case undefined:
      return doubtOfUnused(column, sheet);
    case 'sends':
      if (hasMoreSendsThanTries(sheet)) return ['would give more sends than tries', ['sends']];
      return /^(total)?(sends|tops)$/.test(column.key) || /^(#|no|num)/i.test(column.heading)
        ? null
        : [`has the numbers ${examples(column)}`, ['sends', 'tries', 'outcome']];
    case 'tries':
      return !sheet.has('sends') && hasMoreSendsThanTries(sheet)
        ? [
            'is 0 for climbs that would be sends, so it may count only the fails',
            ['fails', 'tries'],
          ]
        : null;
    case 'gym':
      return holdsGrades(column) ||
        holdsNumbers(column) ||
        (share(column, (cell) => difficulty(cell)?.scale === 'Colours') === 1 &&
          column.commonest.length > 1)
        ? [`has ${examples(column)}, which look more like grades than gyms`, ['gym', 'grade']]
        : null;
    case 'tally':
      return doubtOfTally(column, sheet);
    case 'note':
    case 'tags':
      return lacksOutcome(sheet) && hintsAtFails(column)
        ? [`has ${examples(column)}, which may say whether a climb was sent`, ['outcome', field]]
        : null;
    default:
      return null;
  }
}

/** A question for each column that could change the result, and that the climber hasn't spoken for. */
export async function columnQuestions(
  sheet: Sheet,
  { columns: chosen = {} }: Answers,
  pause: () => Promise<void>,
): Promise<Question[]> {
  const side = sideColumns(sheet.columns);
  const questions: Question[] = [];
  for (const column of sheet.isOurs ? [] : sheet.columns) {
    await pause();
    const isOpen =
      !(column.index in chosen) &&
      (!side.includes(column) || (holdsYesAndNo(column) && !holdsNumbers(column)));
    const [cause, likely] = (isOpen && doubtOf(column, sheet)) || [];
    if (!likely) continue;
    const message = `${columnName(column)} ${cause}. What does it hold?`;
    questions.push(new Question({ topic: 'column', column: column.index, likely }, message));
  }
  return questions;
}
