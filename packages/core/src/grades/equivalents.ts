import type { GradeLevel, Row } from '../entities/entities';

// A difficulty is a place on one axis for all scales. It counts V grades: VB is -1, and 6A+ is 3.5.

export type GradeScale = NonNullable<Row<'settings'>['gradeScale']>;

const EASIEST = -1;
const HARDEST = 17;

const V_GRADES = new Map(
  Array.from({ length: HARDEST - EASIEST + 1 }, (_, index) => {
    const difficulty = EASIEST + index;
    return [difficulty < 0 ? 'VB' : `V${difficulty}`, difficulty];
  }),
);

// prettier-ignore
const FONT_GRADES = new Map([
  ['3', -1], ['4', 0], ['4+', 0.5], ['5', 1], ['5+', 2],
  ['6A', 3], ['6A+', 3.5], ['6B', 4], ['6B+', 4.5], ['6C', 5], ['6C+', 5.5],
  ['7A', 6], ['7A+', 7], ['7B', 8], ['7B+', 8.5], ['7C', 9], ['7C+', 10],
  ['8A', 11], ['8A+', 12], ['8B', 13], ['8B+', 14], ['8C', 15], ['8C+', 16], ['9A', 17],
]);

/** Font grades that are read but never offered. */
// prettier-ignore
const RARER_FONT_GRADES = new Map([
  ['1', -2], ['2', -1.5], ['2+', -1.25], ['3A', -1], ['3B', -0.75], ['3C', -0.5], ['3+', -0.5],
  ['4A', 0], ['4B', 0.25], ['4C', 0.5], ['5A', 1], ['5A+', 1.25], ['5B', 1.5], ['5B+', 1.75],
  ['5C', 2], ['5C+', 2.5],
]);

/** From 1 kyu down to 10 kyu, and from 1 dan up to 6 dan. */
const KYU = [6, 5, 4, 3, 2, 1, 0, -1, -1.5, -2];
const DAN = [7, 9, 10, 12, 14, 16];

const gradesByScale = { V: V_GRADES, Font: FONT_GRADES };

/** A scale's grades, easiest first. */
export function scaleGrades(scale: GradeScale): string[] {
  return Array.from(gradesByScale[scale].keys());
}

/** A scale's nearest grade. Halfway between two it is the easier, so 6A+ is a V3. */
export function gradeAt(difficulty: number, scale: GradeScale): string {
  const gap = ([, value]: [string, number]): number => Math.abs(value - difficulty);
  return Array.from(gradesByScale[scale]).reduce((nearest, grade) =>
    gap(grade) < gap(nearest) ? grade : nearest,
  )[0];
}

function vDifficulty(label: string): number | undefined {
  const match = /\bV ?(B|\d\d?)\b(?: ?[-–/] ?V?(\d\d?)\b|([+-]))?/i.exec(label);
  const low = V_GRADES.get(`V${match?.[1]?.toUpperCase()}`);
  if (!match || low === undefined) return undefined;
  return (low + Number(match[2] ?? low)) / 2 + (match[3] ? Number(`${match[3]}0.25`) : 0);
}

/** Kyu and dan grades may be counted in kanji: 初段 is 1段, and 三級 is 3級. */
export function withDigits(label: string): string {
  return label.replace(/[初一二三四五六七八九十](?=[級段])/, (kanji) =>
    String(Math.max(1, '初一二三四五六七八九十'.indexOf(kanji))),
  );
}

function kyuDifficulty(key: string): number | undefined {
  const [, number, kyu] = /^(\d\d?)(?:(KYU|Q|級)|DAN|D|段)$/.exec(withDigits(key)) ?? [];
  return (kyu ? KYU : DAN)[Number(number) - 1];
}

function fontDifficulty(key: string): number | undefined {
  const ends = key.replace(/^(FONT|FB?)/, '').split(/[-–/]/);
  const [low, high] = ends.map((end) => FONT_GRADES.get(end) ?? RARER_FONT_GRADES.get(end));
  return low === undefined ? undefined : (low + (high ?? low)) / 2;
}

const keyOf = (label: string): string => label.replace(/\s/g, '').toUpperCase();

/** The difficulty of a V, Font or kyu grade. A range such as "V3-V4" lies between its ends. */
export function difficultyOf(grade: string): number | null {
  return vDifficulty(grade) ?? kyuDifficulty(keyOf(grade)) ?? fontDifficulty(keyOf(grade)) ?? null;
}

const isBareNumber = (label: string): boolean => /^[\d\s+\-–/]+$/.test(label);

/** Whether a label can only be a Font grade. A plain "4" could be any gym's number. */
export function isFontGrade(label: string): boolean {
  return !isBareNumber(label) && fontDifficulty(keyOf(label)) !== undefined;
}

export interface Equivalent {
  difficulty: number;
  /** The level stores it, its label says it, or it was filled in from the others. */
  source: 'given' | 'label' | 'filled';
}

type Level = Pick<GradeLevel, 'label' | 'unranked'> & Partial<Pick<GradeLevel, 'equivalent'>>;

interface Anchor {
  step: number;
  difficulty: number;
}

/** On the line between the anchors on either side, or else on that through the outermost two. */
function interpolate(anchors: Anchor[], step: number): number | null {
  const above = anchors.findIndex((anchor) => anchor.step > step);
  const [from, to] = above > 0 ? anchors.slice(above - 1) : [anchors[0], anchors.at(-1)];
  if (!from || !to) return null;
  const slope = (to.difficulty - from.difficulty) / (to.step - from.step);
  return Math.max(EASIEST, Math.min(HARDEST, from.difficulty + slope * (step - from.step)));
}

/**
 * The equivalent of each of one system's levels, which come easiest first. A stored one wins over
 * what the label says. Once two are stored, the rest are filled in. An unranked level has none.
 */
export function equivalentsOf(levels: readonly Level[]): (Equivalent | null)[] {
  const ranked = levels.filter(({ unranked }) => !unranked);
  const numbersAreFont = ranked.some(({ label }) => isFontGrade(label));
  const known = ranked.map(({ label, equivalent }): Equivalent | null => {
    const given = difficultyOf(equivalent ?? '');
    if (given !== null) return { difficulty: given, source: 'given' };
    const named = numbersAreFont || !isBareNumber(label) ? difficultyOf(label) : null;
    return named === null ? null : { difficulty: named, source: 'label' };
  });
  const canFill = known.filter((one) => one?.source === 'given').length >= 2;
  const anchors = canFill ? known.flatMap((one, step) => (one ? { ...one, step } : [])) : [];
  return levels.map((level) => {
    if (level.unranked) return null;
    const step = ranked.indexOf(level);
    const filled = interpolate(anchors, step);
    return known[step] ?? (filled === null ? null : { difficulty: filled, source: 'filled' });
  });
}
