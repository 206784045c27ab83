import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allCharts } from '../../testing/allCharts';
import { DAY } from '../time';
import { countProblem } from './counts';

const START = Date.UTC(2026, 0, 5, 18);
const levels = ['Green', 'Blue', 'Red', 'Joker'].map((label, rank) => ({
  id: label,
  label,
  rank,
  unranked: label === 'Joker',
}));

/** Charts of sessions given as `{ rest, goes }`: the days since the last one, and its attempts. */
function chartsOf(visits, filter = []) {
  let at = START;
  const sessions = visits.map(({ rest, goes }, id) => {
    const session = {
      id,
      startedAt: (at += rest * DAY),
      ended: true,
      byLevel: new Map(),
      newProblemResults: [],
    };
    for (const { level = 'Blue', outcome, quality = null } of goes) {
      const attempts = [{ sessionId: id, outcome, quality }];
      countProblem(
        { gradeLevelId: level, climbedBefore: 'no', attempts },
        new Map([[id, session]]),
      );
    }
    return session;
  });
  const charts = allCharts({ sessions, systems: [{ levels }] }, at, filter);
  return { ...charts, ...charts.grades[0], now: at };
}

function failing(fails, attempts = 20) {
  return chartsOf(
    fails.map((count) => ({
      rest: 3,
      goes: Array.from({ length: attempts }, (_, go) => ({
        outcome: go < count ? 'fail' : 'send',
      })),
    })),
  );
}

describe('the fail-rate reading', () => {
  test.each([
    [[9], '45% in 1 session, too few to show a trend'],
    [[18, 14, 10, 6, 2], '50% in 5 sessions, too few to show a trend'],
    [[13, 11, 11, 10, 10, 8], 'Down from about 60% to 45% over 6 sessions'],
    [[8, 10, 10, 11, 11, 13], 'Up from about 45% to 60% over 6 sessions'],
    [[16, 4, 15, 5, 14, 6], '50% on average over 6 sessions'],
    [[10, 10, 10, 10, 10, 10], '50% on average over 6 sessions'],
    [[10, 10, 10, 10, 10, 10, 10, 0], '44% on average over 8 sessions'],
  ])('of %j fails in 20 is “%s”', (fails, reading) => {
    expect(failing(fails).failRate.reading).toBe(reading);
  });

  test('claims no trend from sessions of one attempt', () => {
    expect(failing([1, 1, 1, 1, 0, 0, 0, 0], 1).failRate.reading).toBe(
      '50% on average over 8 sessions',
    );
  });

  test('seldom finds a trend in pure noise', async () => {
    const fails = fc.noBias(fc.integer({ min: 5, max: 15 }));
    const logs = await fc.sample(fc.array(fails, { minLength: 12, maxLength: 12 }), 300);
    const claims = logs.filter((log) => /^(Up|Down)/.test(failing(log).failRate.reading));
    expect(claims.length).toBeLessThan(0.06 * logs.length);
  });
});

describe('a week with no point', () => {
  const week = (attempts, sends, quality = null) => ({
    rest: 7,
    goes: Array.from({ length: attempts }, (_, go) => ({
      outcome: go < sends ? 'send' : 'fail',
      quality,
    })),
  });

  test('still counts its attempts towards attempts per send', () => {
    const weeks = [
      week(6, 2),
      week(6, 2),
      week(7, 0),
      week(5, 2),
      week(5, 2),
      week(3, 1),
      week(3, 1),
    ];
    expect(chartsOf(weeks).attemptsPerSend.reading).toBe('3.5 on average over 7 weeks');
  });

  test('can undo a trend that the other weeks would show', () => {
    const falling = [30, 28, 24, 20, 16, 14].map((attempts) => week(attempts, 6));
    expect(chartsOf(falling).attemptsPerSend.reading).toMatch(/^Down/);
    expect(chartsOf([...falling, week(30, 0)]).attemptsPerSend.reading).toMatch(/^4.5 on average/);
  });

  test('is said to be left out of the quality', () => {
    expect(chartsOf([week(2, 2, 4), week(2, 2)]).quality.reading).toMatch(
      /^4.0 stars in 1 rated week/,
    );
  });
});

test('a chart with nothing to show says why', () => {
  const charts = failing([20]);
  expect(charts.sends).toEqual({ points: [], reading: expect.stringMatching(/^No sends/) });
  expect(charts.highest).toMatchObject({ points: [], reading: expect.stringMatching(/^No sends/) });
  expect(charts.quality).toEqual({ points: [], reading: expect.stringMatching(/^No rated/) });
  expect(charts.attemptsPerSend).toEqual({
    points: [],
    reading: expect.stringMatching(/^No sends/),
  });
});

describe('on generated logs', async () => {
  const unit = fc.noBias(fc.integer({ min: 0, max: 999 })).map((value) => value / 1000);
  const go = fc.record({
    level: fc.constantFrom(...levels).map(({ id }) => id),
    luck: unit,
    form: unit,
  });
  const visit = fc.record({
    rest: fc.integer({ min: 0, max: 12 }),
    goes: fc.array(go, { minLength: 1, maxLength: 25, size: 'max' }),
  });
  // The climber gets better, gets worse or stays level, so that every kind of reading comes up.
  const generated = fc
    .tuple(
      fc.array(visit, { minLength: 1, maxLength: 30, size: 'max' }),
      fc.constantFrom(-0.8, 0, 0.8),
      fc.constantFrom([], [], ['Blue', 'Red']),
    )
    .map(([visits, drift, filter]) =>
      chartsOf(
        visits.map(({ rest, goes }, index) => {
          const skill = 0.5 + drift * (index / visits.length - 0.5);
          const rate = (form) => (form < 0.1 ? null : 1 + Math.round(2 * (skill + form)));
          const attempt = ({ level, luck, form }) => ({
            level,
            outcome: luck < skill ? 'send' : 'fail',
            quality: rate(form),
          });
          return { rest, goes: goes.map(attempt) };
        }),
        filter,
      ),
    );
  const samples = (await fc.sample(generated, 400)).filter(({ sessionCount }) => sessionCount > 0);
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  const numbersIn = (text) => text.match(/[\d.]+/g).map(Number);

  test.each([
    ['failRate', 100, 0.501],
    ['quality', 1, 0.0501],
    ['attemptsPerSend', 1, 0.0501],
  ])('the %s reading agrees with its points', (name, scale, rounding) => {
    const expectAmong = (stated, values) => {
      expect(stated).toBeGreaterThanOrEqual(Math.min(...values) - rounding);
      expect(stated).toBeLessThanOrEqual(Math.max(...values) + rounding);
    };
    const seen = new Set();
    for (const { [name]: chart, days } of samples) {
      const { points, reading } = chart;
      if (points.length === 0) continue;
      const direction = { Up: 1, Down: -1 }[reading.split(' ')[0]] ?? 0;
      seen.add(direction);
      const weeksClimbed = numbersIn(days.reading)[1];
      if (name === 'attemptsPerSend' && points.length < weeksClimbed) {
        const total = (count) => sum(days.points.map(({ counts }) => counts[count]));
        expect(numbersIn(reading).at(-1)).toBe(weeksClimbed);
        if (/^\d/.test(reading))
          expectAmong(numbersIn(reading)[0], [total('attempts') / total('sends')]);
        continue;
      }
      const values = points.map(({ value }) => value * scale);
      const numbers = numbersIn(reading);
      expect(numbers.at(-1)).toBe(points.length);
      if (direction === 0) {
        expectAmong(numbers[0], values);
        continue;
      }
      const third = Math.floor(values.length / 3);
      const [early, late] = [values.slice(0, third), values.slice(-third)];
      expect(points.length).toBeGreaterThanOrEqual(6);
      expectAmong(numbers[0], early);
      expectAmong(numbers[1], late);
      expect(Math.sign(numbers[1] - numbers[0])).toBe(direction);
      expect(Math.sign(sum(late) - sum(early))).toBe(direction);
      expect(Math.sign(values.at(-1) - values[0])).toBe(direction);
    }
    expect(seen).toEqual(new Set([-1, 0, 1]));
  });

  test('the grade readings agree with their bars and points', () => {
    for (const { sends, flashes, highest, now } of samples) {
      const [flashed, tried] = numbersIn(flashes.reading);
      expect(flashed).toBe(sum(flashes.points.map(({ counts }) => counts.flashes)));
      expect(tried).toBe(sum(flashes.points.map(({ counts }) => counts.newProblems)));
      if (sends.points.length === 0) continue;

      const lengths = sends.points.map(({ counts }) => counts.sends);
      const longest = sends.points.filter(({ counts }) => counts.sends === Math.max(...lengths));
      expect(numbersIn(sends.reading)[0]).toBe(sum(lengths));
      expect(/(?:most often|on) (\w+)$/.exec(sends.reading)?.[1]).toBe(
        longest.length === 1 ? longest[0].grade.label : undefined,
      );

      const top = highest.grades.at(-1);
      expect(/up to (\w+)$/.exec(flashes.reading)?.[1]).toBe(top?.label);
      if (!top) continue;
      expect(top).toBe(sends.points[0].grade);
      const days = (now - sends.points[0].sessions.at(-1).startedAt) / DAY;
      const when = ['today', 'yesterday'][days] ?? (days < 100 ? `${days} days ago` : '');
      expect(highest.reading).toContain(`${top.label}, last sent ${when}`);
    }
  });

  test('the calendar’s reading agrees with its days', () => {
    for (const { days, span } of samples) {
      const weekOf = (instant) => Math.floor((instant - span.start) / (7 * DAY));
      const weeks = new Set(days.points.map(({ start }) => weekOf(start)));
      expect(numbersIn(days.reading)).toEqual([days.points.length, weeks.size, weekOf(span.end)]);
    }
  });
});
