import { preset } from '../grades/presets';
import { swatches, swatchHex } from '../grades/swatches';
import { matchKey, vocabulary } from './words';

export const UNGRADED = 'Ungraded';

type Scale = 'V scale' | 'Font' | 'Kyu/dan' | 'Numbers' | 'Colours';

/** Only V and Font values compare with each other: both are on the V scale. */
export interface Difficulty {
  scale: Scale;
  value: number;
}

const V_GRADE = /^v(b|\d\d?)([+-])?(?:[-–/]v?(\d\d?))?$/;
const FONT_GRADE = /^(?:fb?|font)?([1-9])([abc])?([+-])?(?:[-–/].+)?$/;
const KYU_DAN = /^(\d\d?)(kyu|q|級|dan|d|段)$/;
const NUMBERED = /^\D*(\d+(?:[.,]\d+)?)([+-])?(?:[-–/](\d+))?$/;

/** Font 6A, 6A+, 6B and so on up to 7A+, on the V scale. From 7B each step is one V grade. */
const FONT_FROM_6A = [3.1, 3.6, 4.1, 4.6, 5.1, 5.6, 6.1, 7.1, 7.6, 8.1];

const nudge = (sign = ''): number => ({ '+': 0.25, '-': -0.25 })[sign] ?? 0;

function fontValue(number: number, letter: string, sign?: string): number {
  const step = (number - 6) * 6 + Math.max(0, 'abc'.indexOf(letter)) * 2 + (sign === '+' ? 1 : 0);
  const value = step < 0 ? 3 + step / 4 : (FONT_FROM_6A[step] ?? step - 0.9);
  return sign === '-' ? value - 0.05 : value;
}

const colourOrder = preset('Colours').levels.map(({ colorHex }) => colorHex);

/** How hard a grade is, as far as its label tells. A range lies between its ends. */
export function difficulty(label: string): Difficulty | null {
  const key = matchKey(label);
  let match = V_GRADE.exec(key);
  if (match) {
    const low = match[1] === 'b' ? -1 : Number(match[1]);
    return { scale: 'V scale', value: (low + Number(match[3] ?? low)) / 2 + nudge(match[2]) };
  }
  if ((match = KYU_DAN.exec(key))) {
    const sign = /kyu|q|級/.test(key) ? -1 : 1;
    return { scale: 'Kyu/dan', value: sign * Number(match[1]) };
  }
  if ((match = FONT_GRADE.exec(key)) && /[a-z]/.test(key)) {
    const range = /[-–/]./.test(key) ? 0.1 : 0;
    return { scale: 'Font', value: fontValue(Number(match[1]), match[2] ?? 'a', match[3]) + range };
  }
  if ((match = NUMBERED.exec(key))) {
    const low = Number(match[1]?.replace(',', '.'));
    return { scale: 'Numbers', value: (low + Number(match[3] ?? low)) / 2 + nudge(match[2]) };
  }
  const hex = swatchHex(label);
  if (!hex) return null;
  const place = colourOrder.indexOf(hex);
  const others: Record<string, number> = { [swatches.White]: -1, [swatches.Orange]: 0.5 };
  return { scale: 'Colours', value: place >= 0 ? place : (others[hex] ?? 3.5) };
}

/** The difficulties of one system's labels. Beside Font grades, a plain "5+" is Font too. */
export function difficulties(labels: string[]): (Difficulty | null)[] {
  const found = labels.map(difficulty);
  if (!found.some((one) => one?.scale === 'Font')) return found;
  return labels.map(
    (label, index) => (/^\d[+-]?$/.test(label) ? difficulty(`f${label}`) : found[index]) ?? null,
  );
}

/** Yosemite grades, such as 5.10c. French route grades can't be told from Font. */
export function isRopeGrade(label: string): boolean {
  return /^5\.\d\d?([a-d](\/[a-d])?|[+-])?( .*)?$/i.test(label);
}

const unrankedWord = vocabulary({
  unranked: 'ungraded, unrated, unknown, no grade, joker, wildcard, mystery, project, v',
});

export function isUnranked(label: string): boolean {
  return unrankedWord(label) !== undefined;
}

/** "v 4" and "6a+" are written V4 and 6A+. */
export function tidyGrade(label: string): string {
  const isScaled = /^(v ?(b|\d)|\d ?[abc]\b)/i.test(label) && difficulty(label) !== null;
  return isScaled ? matchKey(label).toUpperCase() : label;
}

/** A colour's own swatch, or the colour of the nearest level of its scale's preset. */
export function colourFor(label: string): string {
  const own = difficulty(label);
  const gap = (other: string): number => {
    const theirs = difficulty(other);
    return own && theirs?.scale === own.scale ? Math.abs(theirs.value - own.value) : Infinity;
  };
  const nearest = (own ? preset(own.scale).levels : []).reduce<{ colorHex: string; gap: number }>(
    (top, level) => (gap(level.label) < top.gap ? { ...level, gap: gap(level.label) } : top),
    { colorHex: swatches.Grey, gap: Infinity },
  );
  return swatchHex(label) ?? nearest.colorHex;
}
