import { sorted } from '../../collections';
import { scaleGrades } from '../../grades/equivalents';
import { preset } from '../../grades/presets';
import { difficulties, gradeKey, type Scale } from './scales';

const KANJI = '一二三四五六七八九十';
const LETTERED_FONT = ['4A', '4B', '4C', '5A', '5B', '5C'];

const count = (length: number): number[] => Array.from({ length }, (_, index) => index + 1);
const isRange = (label: string): boolean => /\w\+?\s*[-–/]\s*v?[\dabc+]+$/i.test(label);

function fontGrades(used: string[]): string[] {
  const prefix = /^\D*/.exec(used[0] ?? '')?.[0] ?? '';
  const plain = scaleGrades('Font');
  const isLettered = used.some((label) => /[45][abc]/i.test(label));
  const grades = isLettered ? [...LETTERED_FONT, ...plain.filter((one) => one >= '6')] : plain;
  return grades.map((grade) => prefix + grade);
}

function kyuGrades(used: string[]): string[] {
  const uses = (pattern: RegExp): boolean => used.some((label) => pattern.test(label));
  const space = uses(/\d /) ? ' ' : '';
  const [kyu, dan] = uses(/[級段]/)
    ? ['級', '段']
    : uses(/kyu|dan/i)
      ? ['kyu', 'dan']
      : uses(/[QD]/)
        ? ['Q', 'D']
        : ['q', 'd'];
  const kyuNumber = (number: number): unknown => (uses(/^\D級/) ? KANJI[number - 1] : number);
  const danNumber = (number: number): unknown =>
    dan === '段' && !uses(/\d段/) ? KANJI.replace('一', '初')[number - 1] : number;
  return [
    ...count(10).map((step) => [kyuNumber(11 - step), space, kyu].join('')),
    ...count(6).map((number) => [danNumber(number), space, dan].join('')),
  ];
}

/** A gym's own numbers have no known top, so they run from 1 to the highest that is used. */
function numberedGrades(used: string[], room: number): string[] {
  const parts = used.map((label) => /^(\D*)(\d+)[+-]?$/.exec(label));
  const prefix = parts[0]?.[1];
  const highest = Math.max(...parts.map((part) => Number(part?.[2])));
  const isOneSeries = parts.every(
    (part) => part && part[1]?.toLowerCase() === prefix?.toLowerCase(),
  );
  return isOneSeries && highest <= room ? count(highest).map((number) => `${prefix}${number}`) : [];
}

/** The grades that a scale has besides those in use, spelled like them. The nearest come first. */
export function restOfScale(scale: Scale | undefined, labels: string[], room: number): string[] {
  const found = difficulties(labels);
  const used = labels.filter((label, index) => found[index]?.scale === scale && !isRange(label));
  if (used.length === 0 || !scale || scale === 'Colours' || scale === 'Words') return [];
  const whole = {
    'V scale': () => scaleGrades('V'),
    Font: () => fontGrades(used),
    'Kyu/dan': () => kyuGrades(used),
    Numbers: () => numberedGrades(used, room),
  }[scale]();

  const valuesOf = (some: string[]): number[] => difficulties(some).map((one) => one?.value ?? 0);
  const usedValues = valuesOf([...used, ...whole]).slice(0, used.length);
  const hardest = Math.max(
    ...usedValues,
    ...valuesOf(preset(scale).levels.map(({ label }) => label)),
  );
  const keys = new Set(labels.map(gradeKey));
  const rest = valuesOf(whole).flatMap((value, index) => {
    const label = whole[index] ?? '';
    const gap = Math.min(...usedValues.map((other) => Math.abs(other - value)));
    return value <= hardest && !keys.has(gradeKey(label)) ? { label, gap } : [];
  });
  return sorted(rest, (a, b) => a.gap - b.gap)
    .slice(0, room)
    .map(({ label }) => label);
}
