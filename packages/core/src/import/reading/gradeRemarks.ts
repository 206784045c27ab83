// What stands beside a grade is dropped, unless it may say what no column does.
import { Question, type Answers, type Option } from '../answers';
import { readGrades, type GradeItem } from '../grades/gradeCell';
import { quotedList, wordsOf } from '../words';
import { columnName } from './columns';
import type { ValueList } from './Glossary';
import { lacksOutcome } from './hints';
import { hintsAtFail } from './outcomeWords';
import type { Sheet } from './Sheet';

interface RemarkKind {
  /** Its key among the climber's choices. */
  id: string;
  question: string;
  options: Option[];
  isIn(item: GradeItem, sheet: Sheet): boolean;
  read(item: GradeItem, choice: string | undefined): Partial<GradeItem>;
}

/** The 3 of "3 V2s", "V2: 3" and "V2 (3)". */
const numberIn = ({ remark = '' }: GradeItem): number =>
  Number(/^[\s:=([]*(\d\d?)[\s)\]'’s]*$/.exec(remark)?.[1]);

const KINDS: RemarkKind[] = [
  {
    id: 'numbers',
    question: 'What is the number beside a grade?',
    options: [
      ['problems', 'Number of problems'],
      ['tries', 'Number of tries'],
      ['none', 'Something else'],
    ],
    isIn: (item, sheet) =>
      numberIn(item) > 0 && !(['tries', 'sends', 'count'] as const).some((one) => sheet.has(one)),
    read: (item, choice) =>
      choice === 'problems'
        ? { count: numberIn(item) }
        : choice === 'tries'
          ? { tries: numberIn(item) }
          : {},
  },
  {
    id: 'remarks',
    question: 'Were the climbs with these remarks sent?',
    options: [
      ['fail', 'Not sent'],
      ['send', 'Sent'],
    ],
    isIn: ({ remark, outcome }, sheet) =>
      !!remark && !outcome && [remark, ...wordsOf(remark)].some(hintsAtFail) && lacksOutcome(sheet),
    read: (_, choice) => (choice === 'fail' ? { outcome: choice } : {}),
  },
];

/** A grade with its remark read as the climber has said. */
export function withRemarkRead(item: GradeItem, sheet: Sheet, { choices }: Answers): GradeItem {
  const kind = KINDS.find((one) => one.isIn(item, sheet));
  return { ...item, ...kind?.read(item, choices?.[kind.id]) };
}

/** One question for each kind of remark that the climber hasn't spoken for. */
export function remarkQuestions(lists: ValueList[], sheet: Sheet, answers: Answers): Question[] {
  const cells = lists
    .filter(({ kind }) => kind === 'grade' && !sheet.has('rank'))
    .flatMap(({ column, values }) => values.map(({ id, text }) => ({ column, id, text })))
    .filter(({ id }) => answers.values?.[id] === undefined);
  return KINDS.filter(({ id }) => !answers.choices?.[id]).flatMap((kind) => {
    const open = cells.filter(({ text }) =>
      readGrades(text).some((item) => kind.isIn(item, sheet)),
    );
    if (!open[0]) return [];
    const has = `${columnName(open[0].column)} has ${quotedList(open.map(({ text }) => text))}`;
    const { id, options, question } = kind;
    return new Question({ topic: 'choice', id, options }, `${has}. ${question}`);
  });
}
