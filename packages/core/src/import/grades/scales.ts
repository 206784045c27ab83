import { groupBy, sorted } from '../../collections';
import { difficultyOf, withDigits } from '../../grades/equivalents';
import { preset } from '../../grades/presets';
import { swatches, swatchHex } from '../../grades/swatches';
import { bare, matchKey, remembering, vocabulary } from '../words';

export const UNGRADED = 'Ungraded';

/** The public scales share one axis. Each of the others compares only with itself. */
const PUBLIC_SCALES = ['V scale', 'Font', 'Kyu/dan'] as const;
export type Scale = (typeof PUBLIC_SCALES)[number] | 'Numbers' | 'Colours' | 'Words';

export interface Difficulty {
  scale: Scale;
  value: number;
}

export function axisOf(scale: Scale | undefined): Scale | 'public' | undefined {
  return PUBLIC_SCALES.some((other) => other === scale) ? 'public' : scale;
}

/** Equal for two spellings of one grade: "f6a" and "6A", or "三級" and "3 kyu". */
export const gradeKey = remembering((label) =>
  withDigits(matchKey(label))
    .replace(/^(font|fb?)(?=\d)/, '')
    .replace(/^(\d\d?)(kyu|級)$/, '$1q')
    .replace(/^(\d\d?)(dan|段)$/, '$1d')
    .replace(/^(v\w\d?)[-–/]v?(?=\d)/, '$1-'),
);

const V_GRADE = /^v(b|\d\d?)([+-]|-\d\d?)?$/;
const FONT_GRADE = /^[1-9][abc]?[+-]?([-–/][1-9]?[abc]?\+?)?$/;
const KYU_GRADE = /^\d\d?[qd]$/;
const NUMBERED = /^\D*(\d+(?:[.,]\d+)?)([+-])?(?:[-–/](\d+))?$/;
const EASY_TO_HARD =
  'intro beginner novice veryeasy easy moderate medium intermediate hard advanced veryhard expert elite'.split(
    ' ',
  );

const nudge = (sign = ''): number => ({ '+': 0.1, '-': -0.1 })[sign] ?? 0;

function publicScaleOf(label: string): Scale | null {
  const key = gradeKey(label);
  if (V_GRADE.test(key)) return 'V scale';
  if (KYU_GRADE.test(key)) return 'Kyu/dan';
  return FONT_GRADE.test(key) && /[a-z]/i.test(label) ? 'Font' : null;
}

/** Gyms add signs and drop letters where the scale has none: "6A-", "4A+", "6". */
function fontValue(key: string): number | null {
  const [, number, letter = 'a', sign] = /^(\d)([abc])?([+-])?/.exec(key) ?? [];
  const nearest = difficultyOf(`${number}${letter}`);
  return (
    (key.endsWith('-') ? null : difficultyOf(key)) ??
    (nearest === null ? null : nearest + nudge(sign))
  );
}

function colourValue(hex: string): number {
  const place = preset('Colours').levels.findIndex(({ colorHex }) => colorHex === hex);
  const others: Record<string, number> = { [swatches.White]: -1, [swatches.Orange]: 0.5 };
  return place >= 0 ? place : (others[hex] ?? 3.5);
}

/** How hard a grade is, as far as its label tells. A range lies between its ends. */
export const difficulty = remembering((label): Difficulty | null => {
  const key = gradeKey(label);
  const scale = publicScaleOf(label);
  const value = scale && (scale === 'Font' ? fontValue(key) : difficultyOf(key));
  if (scale && value !== null) return { scale, value };
  const match = NUMBERED.exec(key);
  if (match) {
    const low = Number(match[1]?.replace(',', '.'));
    return { scale: 'Numbers', value: (low + Number(match[3] ?? low)) / 2 + nudge(match[2]) };
  }
  const hex = swatchHex(label);
  if (hex) return { scale: 'Colours', value: colourValue(hex) };
  const place = EASY_TO_HARD.indexOf(bare(label));
  return place >= 0 ? { scale: 'Words', value: place } : null;
});

/** A V, Font or kyu grade, which is a grade whatever column it stands in. */
export function isScaleGrade(label: string): boolean {
  return label.length < 16 && axisOf(difficulty(label)?.scale) === 'public';
}

/** The difficulties of one system's labels. Beside Font grades, a plain "5+" is Font too. */
export function difficulties(labels: string[]): (Difficulty | null)[] {
  const found = labels.map(difficulty);
  if (!found.some((one) => one?.scale === 'Font')) return found;
  return labels.map(
    (label, index) => (/^\d[+-]?$/.test(label) ? difficulty(`f${label}`) : found[index]) ?? null,
  );
}

const unrankedWord = vocabulary({
  unranked:
    'ungraded, unrated, unknown, no grade, joker, wildcard, mystery, project, comp, traverse, circuit, warm up, warm ups, v',
});

export function isUnranked(label: string): boolean {
  return unrankedWord(label) !== undefined;
}

export interface CountedGrade {
  label: string;
  /** How many problems have it. */
  count: number;
}

/** The scale of most problems. Undefined if most are on none that is known. */
export function mainScale(all: CountedGrade[]): Scale | undefined {
  const grades = all.filter(({ label }) => !isUnranked(label));
  const found = difficulties(grades.map(({ label }) => label));
  const totals = Array.from(
    groupBy(grades.entries(), ([index]) => found[index]?.scale),
    ([scale, some]) => ({ scale, count: some.reduce((sum, [, { count }]) => sum + count, 0) }),
  );
  return sorted(totals, (a, b) => b.count - a.count || Number(!a.scale) - Number(!b.scale))[0]
    ?.scale;
}

/** A colour's own swatch, or the colour of the nearest level of its scale's preset. */
export function colourFor(label: string, own: Difficulty | null): string {
  const levels = own && own.scale !== 'Words' ? preset(own.scale).levels : [];
  const gaps = difficulties(levels.map((level) => level.label)).map((theirs) =>
    Math.abs((theirs?.value ?? 0) - (own?.value ?? 0)),
  );
  return swatchHex(label) ?? levels[gaps.indexOf(Math.min(...gaps))]?.colorHex ?? swatches.Grey;
}
