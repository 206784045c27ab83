import { swatchHex } from '../../grades/swatches';
import { outcomeWord, type OutcomeWord } from '../reading/outcomeWords';
import { matchKey, remembering } from '../words';
import { difficulty, isScaleGrade } from './scales';

const REMARKED_OUTCOMES = [
  'flash',
  'redpoint',
  'repeat',
  'send',
  'fail',
] as const satisfies OutcomeWord[];

/** One of the grades in a cell: "V4 x2 (flash)". */
export interface GradeItem {
  label: string;
  count: number;
  outcome?: (typeof REMARKED_OUTCOMES)[number];
  tries?: number;
  /** What else stands beside the grade. */
  remark?: string;
}

const LONGEST_CELL = 1000;
const SCALE_GRADE = new RegExp(
  [
    String.raw`\bv ?(?:b\b|\d\d?(?!\d))(?: ?[-–/] ?v?\d\d?\b|[+-])?`,
    String.raw`\b(?:(?:font ?|fb ?|f)[1-9][abc]?|[3-9][abc])(?![a-wyz\d])\+?(?:[-–/](?:[3-9]?[abc]\b\+?|\+)|-(?!\w))?`,
    String.raw`(?:\b\d\d? ?|[初一二三四五六七八九十])(?:[級段]|(?:kyu|dan|q|d)\b)`,
  ].join('|'),
  'gi',
);
const TIMES = /^(\d\d?) ?[x×*] ?(?=\S)|(?: [x×*]|(?<=[\d+abc)])[x×*]) ?(\d\d?)\b/i;
/** "2 blues". */
const COUNTED_WORD = /^\d\d? ([a-z ]+?)s?$/i;
const TRIES = /\b(\d\d?)(?:st|nd|rd|th)? (?:tr(?:y|ies)|go(?:es)?|attempts?)\b/i;
/** Signs that may also stand within a grade or a range, with how many grades make a list of it. */
const JOINERS: [RegExp, number][] = [
  [/\//g, 3],
  [/\||\+(?=v)/gi, 2],
];

/** Yosemite and British trad grades. French route grades can't be told from Font. */
export function isRopeGrade(cell: string): boolean {
  return /^(5\.\d\d?([a-d](\/[a-d])?|[+-])?( .*)?|(e\d\d?|[hm]?v?s|h?vd) [3-7][abc]\b.*)$/i.test(
    cell,
  );
}

/** "v 4" and "f6a+" are written V4 and f6A+. */
function tidy(grade: string): string {
  if (/^v/i.test(grade)) return matchKey(grade).toUpperCase();
  return grade.replace(/[\d/-][abc]/g, (letter) => letter.toUpperCase());
}

const hideBrackets = (text: string): string =>
  text.replace(/\([^()]*\)|\[[^[\]]*\]/g, (inside) => '_'.repeat(inside.length));

/** Splits a list at its separators, or at the spaces between grades of one scale. */
function splitList(cell: string): string[] {
  const masked = hideBrackets(cell);
  const scales = new Set(masked.match(SCALE_GRADE)?.map((grade) => difficulty(grade)?.scale));
  const rest = masked.replace(SCALE_GRADE, '').replace(/\d\d?[x×]|[x×]\d\d?/gi, '');
  // A plain number may be a Font grade, but beside a V grade it is something else.
  const isBareList =
    scales.size <= 1 && (scales.has('V scale') ? /^[\s_?]*$/ : /^[\s_?\d+]*$/).test(rest);
  const [joiner] =
    JOINERS.find(([sign, fewest]) => {
      const parts = masked.split(sign);
      return scales.size === 1 && parts.length >= fewest && parts.every(isScaleGrade);
    }) ?? [];
  const separator = isBareList
    ? /(?<=[\dabc+_?qund級段]-?)\s+(?=[^\s_x×/+–-])(?!kyu|dan)/gi
    : /(?<!^\d),|,(?!\d$)|[;\n、]| (?:and|&|\+) /gi;
  const items: string[] = [];
  let start = 0;
  for (const { index, 0: found } of masked.matchAll(joiner ?? separator)) {
    items.push(cell.slice(start, index));
    start = index + found.length;
  }
  return [...items, cell.slice(start)].map((item) => item.trim()).filter(Boolean);
}

/** Null if the text has no grade that is known. Of two ("6a/V3"), the first counts. */
function readItem(item: string, amongColours = false): GradeItem | null {
  const times = TIMES.exec(item);
  const text = item.replace(TIMES, '');
  const grade = [hideBrackets(text).replaceAll('_', ' '), text]
    .flatMap((part) => part.match(SCALE_GRADE) ?? [])
    .find(isScaleGrade);
  const plain = text.replace(/^~ ?|\s*(\?+|[([].*[)\]])$/g, '');
  const counted = TRIES.test(plain) ? undefined : COUNTED_WORD.exec(plain)?.[1];
  const own = grade ?? counted ?? plain;
  // A gym has colours that we don't know, such as the last of "2 blue, 1 mint".
  const isGrade = difficulty(own) ?? (amongColours && (counted ?? times) && !outcomeWord(own));
  // "4x4" is an exercise, and not four problems of grade 4.
  if (!isGrade || (!grade && /^\d+x\d+$/i.test(item))) return null;
  const beside = text.replace(own, '');
  const remark = beside.replace(TRIES, '').trim();
  const word = outcomeWord(beside.trim()) ?? outcomeWord(remark);
  return {
    label: grade ? tidy(grade) : own.replace(/^(\d+)[.,]0+$/, '$1'),
    count: Number(times?.[1] ?? times?.[2] ?? 1),
    outcome: REMARKED_OUTCOMES.find((outcome) => outcome === word),
    tries: Number(TRIES.exec(beside)?.[1]) || undefined,
    remark,
  };
}

/** The grades that a cell lists, without remarks. Text with no known grade is a grade of its own. */
export const readGrades = remembering((cell): GradeItem[] => {
  if (cell === '') return [];
  const text = cell.normalize('NFKC').replace(/\bv[- ]?(easy|intro|basic)\b/gi, 'VB');
  const parts = text.length > LONGEST_CELL ? [] : splitList(text);
  const hasColour = parts.some((part) => swatchHex(readItem(part)?.label ?? null));
  const items = parts.flatMap((part) => readItem(part, hasColour) ?? []);
  // In "V4, flash" the second part is a remark on the first.
  if (items.length === 1 && parts.length > 1) return [readItem(text) ?? items].flat();
  return items.length > 0 ? items : [{ label: cell, count: 1 }];
});

/** Text that `readGrades` reads back as the same items. */
export function gradesText(items: GradeItem[]): string {
  return items
    .map(({ label, count, outcome, tries }) =>
      [
        label,
        count === 1 && (items.length === 1 || difficulty(label)) ? [] : `×${count}`,
        outcome ? `(${outcome})` : [],
        tries ? `(${tries} ${tries === 1 ? 'go' : 'goes'})` : [],
      ]
        .flat()
        .join(' '),
    )
    .join(', ');
}

export function hasScaleGrade(cell: string): boolean {
  return readGrades(cell).some(({ label }) => isScaleGrade(label));
}
