import { expect, test } from 'vitest';
import { difficultyOf, equivalentsOf, gradeAt, scaleGrades } from './equivalents';
import { preset } from './presets';

/** Levels written as "Green=V1", or "Joker?" for an unranked one. */
const system = (text) =>
  text.split(', ').map((level) => {
    const [label, equivalent = null] = level.split('=');
    return { label, equivalent, unranked: label.endsWith('?') };
  });

const inScale = (levels, scale = 'V') =>
  equivalentsOf(levels)
    .map((one) => (one ? gradeAt(one.difficulty, scale) : '-'))
    .join(' ');

test.each(['V', 'Font'])('each %s grade is harder than the last, and reads back', (scale) => {
  const difficulties = scaleGrades(scale).map(difficultyOf);
  expect(difficulties).toEqual([...new Set(difficulties)].sort((a, b) => a - b));
  expect(difficulties.map((difficulty) => gradeAt(difficulty, scale))).toEqual(scaleGrades(scale));
});

test.each([
  ['v 4', 4],
  ['V4+', 4.25],
  ['V4-', 3.75],
  ['V6-V7', 6.5],
  ['Blue (V2–4)', 3],
  ['fb 7a+', 7],
  ['6A/6B', 3.5],
  ['5c', 2],
  ['3級', 4],
  ['初段', 7],
  ['V99', null],
  ['11 kyu', null],
  ['Level 4', null],
  ['5.10c', null],
  ['', null],
])('“%s” has the difficulty %s', (label, difficulty) => {
  expect(difficultyOf(label)).toBe(difficulty);
});

test.each([
  ['V scale', 'Font', '3 4 5 5+ 6A 6B 6C 7A 7A+ 7B 7C 7C+ 8A 8A+'],
  ['Font', 'V', 'VB V0 V0 V1 V2 V3 V3 V4 V4 V5 V5 V6 V7 V8 V8 V9 V10 V11 V12'],
  ['Kyu/dan', 'V', 'VB VB VB V0 V1 V2 V3 V4 V5 V6 V7 V9 V10 V12'],
  ['Numbers', 'V', '- - - - - - - - - -'],
])('the labels of the %s preset alone give, in %s, %s', (name, scale, expected) => {
  const levels = preset(name).levels.map((level) => ({ ...level, equivalent: null }));
  expect(inScale(levels, scale)).toBe(expected);
});

test.each([
  ['Yellow, Green=V1, Blue, Joker?, Purple, Red=V7, Black', 'VB V1 V3 - V5 V7 V9'],
  ['Yellow=V0, Green, Blue=V2, Purple, Red=7B', 'V0 V1 V2 V5 V8'],
  ['White, Yellow, Green=V0, Blue=V9, Red, Black', 'VB VB V0 V9 V17 V17'],
  ['Yellow, Green=V1, Blue', '- V1 -'],
  ['Green, V2, V3=V1', '- V2 V1'],
])('%s is filled in as %s', (levels, expected) => {
  expect(inScale(system(levels))).toBe(expected);
});
