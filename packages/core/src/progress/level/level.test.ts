import { describe, expect, test } from 'vitest';
import { simulatedLog } from '../../../testing/simulatedClimber';
import { gradeAxes } from '../axes';
import { levelOf, usualGrades } from './level';
import { strengthsOf } from './strengths';

const [axis] = gradeAxes(simulatedLog(0).systems, null);

function climber(seed, habits) {
  const log = simulatedLog(seed, habits);
  const level = levelOf(log.sessions, axis);
  const named = (kind) =>
    strengthsOf(log, axis, level)[kind].flatMap(({ name, verdict }) =>
      verdict ? `${verdict} ${name}` : [],
    );
  return { ...level, named };
}

const climbers = (count, habits) =>
  Array.from({ length: count }, (_, seed) => climber(seed, habits));
const mean = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0) / items.length;
const flashError = (truth) => (level) => Math.abs(level.latest.flashed.value - truth);

describe.each([
  ['usual habits', {}],
  ['finely spaced grades and long rests', { slope: 1.5, maxRestDays: 20 }],
  ['good and bad days on misgraded problems', { form: 0.25, misgrading: 0.4, areasPerSession: 3 }],
])('simulated climbers with %s', (_, habits) => {
  test('who only try harder problems are seldom told of a change, or of a weak or strong area', () => {
    const all = climbers(200, { ...habits, chosenGrade: (time) => 4 + 1.5 * time });
    expect(mean(all, ({ trend }) => trend.kind !== 'steady')).toBeLessThanOrEqual(0.05);
    expect(mean(all, ({ named }) => named('areas').length > 0)).toBeLessThanOrEqual(0.05);
    expect(mean(all, flashError(5))).toBeLessThan(0.15);
  });

  test('who gain a level are told so, and where they are today', () => {
    const level = (time) => 4.6 + time;
    const all = climbers(100, { ...habits, level, chosenGrade: level });
    expect(mean(all, ({ trend }) => trend.kind === 'up')).toBeGreaterThanOrEqual(0.9);
    expect(mean(all, flashError(5.6))).toBeLessThan(0.15);
    const inBand = ({ latest: { flashed } }) => flashed.low < 5.6 && flashed.high > 5.6;
    expect(mean(all, inBand)).toBeGreaterThan(0.75);
  });

  test('who are a level weaker in one area of eight are told of that one alone', () => {
    const all = climbers(100, { ...habits, areaHandicap: 1 });
    expect(mean(all, ({ named }) => named('areas').join() === 'weak Wall 0')).toBeGreaterThan(0.85);
  });
});

test('a weak style is found among tags that overlap', () => {
  const tags = ['crimps', 'slopers', 'pinches', 'dyno', 'balance', 'power'];
  const all = climbers(40, { tags, tagHandicap: 1 });
  expect(mean(all, ({ named }) => named('tags').join() === 'weak slopers')).toBeGreaterThan(0.85);
});

test('a loss is called one, by about its size', () => {
  const { trend } = climber(1, { level: (time) => 6 - 1.5 * time });
  expect(trend).toMatchObject({ kind: 'down', feat: 'flashed', grades: expect.closeTo(1.5, 0) });
});

test('years of sessions follow a rise and the plateau after it, in few points', () => {
  const level = (time) => 3 + 4 * Math.min(1, 3 * time);
  const { points, latest, trend } = climber(1, { sessions: 700, level, chosenGrade: level });
  expect(points.length).toBeLessThanOrEqual(120);
  expect(Math.abs(latest.flashed.value - 7)).toBeLessThan(0.25);
  expect(trend).toMatchObject({ kind: 'up', grades: expect.closeTo(4, 0) });
});

describe('thin data', () => {
  test('says how many problems a level needs, and then how many sessions a trend does', () => {
    expect(climber(1, { sessions: 1 })).toMatchObject({ known: false, problemsNeeded: 13 });
    expect(climber(1, { sessions: 4 }).trend).toEqual({ kind: 'unknown', sessionsNeeded: 2 });
    expect(climber(1, { sessions: 10, problemsPerSession: 3 }).trend.sessionsNeeded).toBe(10);
  });

  test('seldom shows a change either', () => {
    const all = climbers(200, { sessions: 7, form: 0.3 });
    expect(mean(all, ({ trend }) => trend.kind !== 'steady')).toBeLessThanOrEqual(0.05);
  });
});

describe('a stretch in which only sends were logged', () => {
  test.each([
    ['all of a short log', { sessions: 4, logsOnlySends: () => true }],
    ['all of a long one', { logsOnlySends: () => true }],
    ['its second half', { logsOnlySends: (time) => time > 0.5 }],
  ])('gives the hardest sends and no level, if it is %s', (_, habits) => {
    const level = climber(1, habits);
    expect(level).toMatchObject({ known: false, sendsOnly: true });
    expect(level.hardestSends.map(({ grade }) => grade.label)).toContain('Level 5');
  });

  test.each([
    ['the first half', (time) => time < 0.5],
    ['the first six sessions', (time) => time < 0.12],
    ['the last six', (time) => time > 0.88],
  ])('doesn’t bend the level, if it is %s', (_, logsOnlySends) => {
    const all = climbers(40, { logsOnlySends });
    expect(mean(all, ({ sendsOnlySessions }) => sendsOnlySessions >= 6)).toBeGreaterThan(0.9);
    expect(mean(all, ({ trend }) => trend.kind !== 'steady')).toBeLessThanOrEqual(0.05);
    expect(mean(all, flashError(5))).toBeLessThan(0.15);
  });
});

test.each([
  [5.7, ['Level 5', 'Level 6', 'Level 7']],
  [10.7, ['Level 10', 'Level 11', undefined]],
  [-9, [undefined, undefined, 'Level 0']],
])('a flash level of %s is named %j', (truth, names) => {
  const level = climber(1, { level: () => truth, chosenGrade: () => Math.max(1, truth) });
  expect(Object.values(usualGrades(level, axis.grades)).map((grade) => grade?.label)).toEqual(
    names,
  );
});

test.each([
  ['one grade only', { choiceSpread: 0 }],
  ['a sharp limit', { slope: 50, level: () => 5.5 }],
  ['grades that mean nothing', { slope: 0 }],
  ['no sends', { level: () => -20 }],
])('%s still gives lines near the grades that were tried', (_, habits) => {
  for (const { flashed, sent } of climber(1, habits).points) {
    expect(flashed.low).toBeGreaterThan(-3);
    expect(flashed.value).toBeLessThanOrEqual(sent.value);
    expect(sent.high).toBeLessThan(13);
  }
});
