import { distinct } from '../../collections';
import type { GradeItem } from '../grades/gradeCell';
import { vocabulary } from '../words';
import type { Column } from './columns';
import { isPlainlyDate } from './dates';
import { outcomeWord, type OutcomeWord } from './outcomeWords';

/** What a value in an outcome column can be read as. */
export const outcomeTitles = {
  send: 'Sent',
  fail: 'Not sent',
  flash: 'Flashed',
  redpoint: 'Sent, not flashed',
  repeat: 'Repeated',
  skip: 'Left out',
  ropes: 'A rope climb',
  notFlash: 'Not a flash',
  again: 'Climbed before',
  none: 'Says nothing',
};

export type OutcomeMeaning = keyof typeof outcomeTitles;

const questionWord = vocabulary({
  flash: 'flash, flashed, onsight, onsighted, first try, first go, geflasht',
  repeat: 'repeat, repeated, repeats, done before, sent before',
  fail: 'fail, failed, fell, dnf, unsent, project, projecting',
});

/** What a heading asks, where its column answers yes or no. */
export function askedBy({ key, words }: Column): 'flash' | 'repeat' | 'fail' | 'send' | undefined {
  const asksForSend = words.some((word) => outcomeWord(word) === 'send');
  return questionWord(key) ?? (asksForSend ? 'send' : words.map(questionWord).find(Boolean));
}

const YES_AND_NO = {
  send: ['send', 'fail'],
  fail: ['fail', 'send'],
  flash: ['flash', 'notFlash'],
  repeat: ['again', 'none'],
} as const;

const wordsIn = (column: Column): (OutcomeWord | undefined)[] =>
  distinct(column.commonest.map(([value]) => (isPlainlyDate(value) ? 'yes' : outcomeWord(value))));

/** Whether a column can tell a send from a fail, unlike one that only marks flashes or repeats. */
export function decidesOutcome(column: Column): boolean {
  const asked = askedBy(column);
  if (asked === 'flash' || asked === 'repeat') return false;
  const onlyMarks = wordsIn(column).every((word) => word === 'flash' || word === 'repeat');
  return !(onlyMarks && column.hasBlanks && asked !== 'send');
}

/** Reads a column's values by its heading and by each other. Undefined where two readings remain. */
export function outcomeReader(column: Column): (cell: string) => OutcomeMeaning | undefined {
  const asked = askedBy(column) ?? 'send';
  const [yes, no] = YES_AND_NO[asked];
  const words = wordsIn(column);
  const hasOnly = (...some: OutcomeWord[]): boolean =>
    words.length > 0 && words.every((word) => word && some.includes(word));
  const abbreviates = column.commonest.some(([value]) => /^(os|rp)$/i.test(value));

  function readBlank(): OutcomeMeaning | undefined {
    if (hasOnly('x') || hasOnly('yes', 'send')) return no;
    return hasOnly('fail', 'flash') && words.includes('fail') && !askedBy(column)
      ? 'send'
      : undefined;
  }

  return (cell) => {
    if (cell === '') return readBlank();
    const word = isPlainlyDate(cell) ? 'yes' : outcomeWord(cell);
    switch (word) {
      case 'x':
        if (hasOnly('x', 'no', 'fail')) return yes;
        return hasOnly('x', 'yes', 'send') ? no : undefined;
      case 'f':
        if (abbreviates || (asked === 'flash' && hasOnly('f') && column.hasBlanks)) return 'flash';
        return hasOnly('t', 'f') && words.includes('t') ? no : undefined;
      case 't':
        return hasOnly('t', 'f') ? yes : undefined;
      case 'yes':
        return yes;
      case 'no':
        return no;
      default:
        return word;
    }
  };
}

export const namesHardest = ({ key }: Column): boolean => /max|best|hardest|highest|^top/.test(key);

/** Where grades are listed under several headings such as "Sent" and "Projects", the outcome of each column. */
export function gradeColumnsByOutcome(columns: Column[]): Map<Column, GradeItem['outcome']> {
  const outcomes = columns.flatMap((column) => {
    const words = column.words.map(outcomeWord);
    const outcome = (['flash', 'repeat', 'fail', 'send'] as const).find((word) =>
      words.includes(word),
    );
    return outcome && !namesHardest(column) ? [[column, outcome] as const] : [];
  });
  return new Map(outcomes.length > 1 ? outcomes : []);
}
