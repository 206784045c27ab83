import { afterEach, describe, expect, test, vi } from 'vitest';
import { allCharts } from '../../testing/allCharts';
import { localDay } from '../time';
import { sumCounts } from './counts';
import { rangeStart } from './range';
import { climbedWeeks, weeksBetween } from './weeks';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

function sessionsAt(...times) {
  return times.map((time) => ({
    id: time,
    gymName: 'Harbour',
    startedAt: Date.parse(time),
    ended: true,
    byLevel: new Map([['blue', { ...sumCounts([]), attempts: 2, sends: 1 }]]),
  }));
}

function weeksOf(firstWeekday, ...times) {
  return climbedWeeks(sessionsAt(...times), firstWeekday).map(
    ({ start, sessions }) => `${localDay(start)}: ${sessions.length}`,
  );
}

function chartsOf(...times) {
  const sessions = sessionsAt(...times);
  return allCharts({ sessions, systems: [] }, sessions.at(-1).startedAt);
}

afterEach(() => vi.unstubAllEnvs());

describe('weeks', () => {
  test('start on the device’s first weekday', () => {
    const saturdayToMonday = ['2027-01-09T12:00Z', '2027-01-10T12:00Z', '2027-01-11T12:00Z'];
    expect(weeksOf(MONDAY, ...saturdayToMonday)).toEqual(['2027-01-04: 2', '2027-01-11: 1']);
    expect(weeksOf(SUNDAY, ...saturdayToMonday)).toEqual(['2027-01-03: 1', '2027-01-10: 2']);
    expect(weeksOf(SATURDAY, ...saturdayToMonday)).toEqual(['2027-01-09: 3']);
  });

  test('run on through New Year', () => {
    expect(weeksOf(MONDAY, '2026-12-31T18:00Z', '2027-01-01T18:00Z', '2027-01-04T00:00Z')).toEqual([
      '2026-12-28: 2',
      '2027-01-04: 1',
    ]);
  });

  test.each([
    ['Pacific/Kiritimati', '2027-01-10T23:59+14:00', '2027-01-11T00:00+14:00'],
    ['Pacific/Pago_Pago', '2027-01-10T23:59-11:00', '2027-01-11T00:00-11:00'],
    ['Asia/Kathmandu', '2027-01-10T23:59+05:45', '2027-01-11T00:00+05:45'],
  ])('turn at midnight in %s', (zone, sunday, monday) => {
    vi.stubEnv('TZ', zone);
    expect(weeksOf(MONDAY, sunday, monday)).toEqual(['2027-01-04: 1', '2027-01-11: 1']);
    expect(chartsOf(sunday, monday).days.points.map(({ start }) => localDay(start))).toEqual([
      '2027-01-10',
      '2027-01-11',
    ]);
  });

  test.each([
    ['Europe/Berlin', '2027-03-22T00:00+01:00', '2027-03-28T23:59+02:00', '2027-03-29T00:00+02:00'],
    ['Europe/Berlin', '2026-10-19T00:00+02:00', '2026-10-25T23:59+01:00', '2026-10-26T00:00+01:00'],
  ])('are whole and adjacent when %s changes its clocks after %s', (zone, first, last, next) => {
    vi.stubEnv('TZ', zone);
    const { points } = chartsOf(first, last, next).attemptsPerSend;
    expect(points).toMatchObject([
      { at: Date.parse(first), per: 2 },
      { at: Date.parse(next), per: 1, afterGap: false },
    ]);
  });

  test('stay whole when their first midnight is skipped', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    expect(
      weeksOf(SUNDAY, '2026-09-05T23:59-04:00', '2026-09-06T01:00-03:00', '2026-09-12T23:59-03:00'),
    ).toEqual(['2026-08-30: 1', '2026-09-06: 2']);
  });

  test('with no session are a gap, not a zero', () => {
    const charts = chartsOf('2026-12-07T18:00Z', '2026-12-20T18:00Z', '2026-12-28T18:00Z');
    for (const { points } of [charts.failRate, charts.attemptsPerSend]) {
      expect(points.map(({ afterGap }) => afterGap)).toEqual([false, false, true]);
    }
    expect(charts.days.reading).toBe('3 days, in 3 of 4 weeks');
  });
});

describe('ranges', () => {
  test.each([
    ['4 weeks', MONDAY, '2027-03-15T00:00+01:00'],
    ['4 weeks', SUNDAY, '2027-03-14T00:00+01:00'],
    ['12 weeks', MONDAY, '2027-01-18T00:00+01:00'],
    ['1 year', MONDAY, '2026-04-06T00:00+02:00'],
  ])('%s from weekday %i is whole weeks, this one included', (range, firstWeekday, start) => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const now = Date.parse('2027-04-05T00:30+02:00');
    expect(rangeStart(range, now, firstWeekday)).toBe(Date.parse(start));
  });

  test('the time axis holds a session that a fast clock logged in the future', () => {
    const sessions = sessionsAt('2027-01-20T18:00Z');
    const { span } = allCharts({ sessions, systems: [] }, Date.UTC(2027, 0, 6));
    expect([localDay(span.start), weeksBetween(span.start, span.end)]).toEqual(['2026-12-14', 6]);
  });
});
