import { gradeAxes } from '@logbook/core/progress/axes';
import { sendsChart } from '@logbook/core/progress/charts';
import { repeats } from '@logbook/core/progress/counts';
import { newProblem } from '@logbook/core/problems/newProblem';
import { allCharts } from '@logbook/core/testing/allCharts';
import { DAY, HOUR, MINUTE, localDay } from '@logbook/core/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { deleteRows } from '../store/deleteRows';
import { endSession } from '../sessions/endSession';
import { loadProgress } from './loadProgress';

let logbook, clock, harbour, statements;

beforeEach(async () => {
  const sql = nodeSql();
  statements = [];
  const execute = async (text, params) => {
    const rows = await sql.execute(text, params);
    statements.push({ text, params, size: JSON.stringify(rows).length });
    return rows;
  };
  ({ logbook, clock } = await openDevice({ sql: { ...sql, execute } }));
  harbour = await logbook.write(seedGym);
});

const edit = (entity, row, patch) => logbook.write((tx) => tx.update(entity, [row], patch));

function addProblem(level, fields = {}) {
  const draft = { gymId: harbour.gym.id, gradeLevelId: level.id, ...fields };
  return logbook.write((tx) => tx.insert('problems', newProblem(draft, tx.now)));
}

/** Logs goes such as "fail send4", where a digit is the rating, ten minutes apart. */
async function climb(problem, goes) {
  const attempts = [];
  for (const go of goes.split(' ')) {
    const { attempt } = await logbook.write(logAttempt, problem.id, go.slice(0, 4));
    if (go[4]) await logbook.write(rateAttempt, attempt.id, Number(go[4]));
    attempts.push(attempt);
    clock.now += 10 * MINUTE;
  }
  return attempts;
}

async function rest(days) {
  await logbook.write(endSession);
  clock.now += days * DAY;
}

const load = (scope) =>
  logbook.read(loadProgress, {
    gymId: harbour.gym.id,
    range: '12 weeks',
    firstWeekday: 1,
    ...scope,
  });

async function charts({ levels = [], ...scope } = {}) {
  const log = await load(scope);
  return allCharts(
    log,
    log.now,
    levels.map(({ id }) => id),
  );
}

const values = ({ points }) => points.map(({ value }) => value);
const labels = ({ points }) => points.map(({ grade }) => grade.label);
const pyramid = ({ sends }) =>
  sends.points.map(({ grade, counts }) => [
    grade.label,
    counts.flashes,
    counts.firstSends,
    repeats(counts),
  ]);
const flashRates = ({ flashes }) =>
  flashes.points.map(
    ({ grade, counts }) => `${grade.label} ${counts.flashes}/${counts.newProblems}`,
  );

describe('sends', () => {
  test('are told apart as flashes, first sends and repeats', async () => {
    await climb(await addProblem(harbour.green), 'send send');
    await climb(await addProblem(harbour.green, { climbedBefore: 'tried' }), 'send');
    await climb(await addProblem(harbour.green, { climbedBefore: 'sent' }), 'send');
    await climb(await addProblem(harbour.red), 'fail send');
    const [grades] = (await charts()).grades;
    expect(pyramid(grades)).toEqual([
      ['Red', 0, 1, 0],
      ['Blue', 0, 0, 0],
      ['Green', 1, 1, 2],
    ]);
    expect(flashRates(grades)).toEqual(['Red 0/1', 'Green 1/1']);
  });

  test('are judged by attempts from before the range', async () => {
    const [project, warmUp] = [await addProblem(harbour.blue), await addProblem(harbour.green)];
    await climb(project, 'fail');
    await climb(warmUp, 'send');
    await rest(200);
    await climb(project, 'send');
    await climb(warmUp, 'send');
    const [grades] = (await charts()).grades;
    expect(pyramid(grades)).toEqual([
      ['Blue', 0, 1, 0],
      ['Green', 0, 0, 1],
    ]);
    expect(flashRates(grades)).toEqual([]);
  });

  test('follow a deleted attempt and a merged duplicate', async () => {
    const [problem, duplicate] = [await addProblem(harbour.blue), await addProblem(harbour.green)];
    const [fail] = await climb(problem, 'fail');
    await climb(duplicate, 'send');
    await edit('problems', duplicate, { mergedInto: problem.id });
    expect(pyramid((await charts()).grades[0])).toEqual([['Blue', 0, 1, 0]]);
    await logbook.write(deleteRows, 'attempts', [fail]);
    expect(pyramid((await charts()).grades[0])).toEqual([['Blue', 1, 0, 0]]);
  });

  test('count on archived problems, and on a level deleted elsewhere', async () => {
    const problem = await addProblem(harbour.blue);
    await climb(problem, 'fail send3');
    await edit('problems', problem, { status: 'archived' });
    await logbook.write((tx) => tx.remove('gradeLevels', [harbour.blue]));
    const { grades, quality } = await charts();
    expect(pyramid(grades[0])).toEqual([['Recovered grade', 0, 1, 0]]);
    expect(values(quality)).toEqual([3]);
  });
});

describe('rates', () => {
  test('leave out unrated sends, rated fails and weeks with no send', async () => {
    const problem = await addProblem(harbour.blue);
    for (const goes of ['fail1 send2 send send5', 'fail5 fail', 'fail send']) {
      await climb(problem, goes);
      await rest(7);
    }
    const { failRate, quality, attemptsPerSend } = await charts();
    expect(values(failRate)).toEqual([0.25, 1, 0.5]);
    expect(values(quality)).toEqual([3.5]);
    expect(attemptsPerSend.points).toMatchObject([{ value: 4 / 3 }, { value: 2, afterGap: true }]);
  });

  test('give a session its fail rate once it has ended, by hand or by the clock', async () => {
    await climb(await addProblem(harbour.blue), 'fail send');
    expect(values((await charts()).failRate)).toEqual([]);
    expect(values((await charts()).attemptsPerSend)).toEqual([2]);
    clock.now += 4 * HOUR;
    expect(values((await charts()).failRate)).toEqual([0.5]);
  });

  test('keep a session that passes midnight in the day and week of its start', async () => {
    clock.now = Date.parse('2027-01-10T23:45Z');
    await climb(await addProblem(harbour.blue), 'fail fail fail send');
    const { attemptsPerSend, days } = await charts();
    expect(attemptsPerSend.points).toMatchObject([{ at: Date.parse('2027-01-04'), value: 4 }]);
    expect(days.points.map(({ start }) => localDay(start))).toEqual(['2027-01-10']);
  });
});

describe('grades', () => {
  beforeEach(async () => {
    await climb(await addProblem(harbour.green), 'send5');
    await climb(await addProblem(harbour.blue), 'fail send1');
    await climb(await addProblem(harbour.red), 'fail');
    await rest(7);
    await climb(await addProblem(harbour.green), 'send');
    await rest(0);
  });

  test('are reordered with their levels', async () => {
    expect(labels((await charts()).grades[0].highest)).toEqual(['Blue', 'Green']);
    await edit('gradeLevels', harbour.green, { rank: 9 });
    const [{ sends, highest }] = (await charts()).grades;
    expect(labels(sends)).toEqual(['Green', 'Red', 'Blue']);
    expect(labels(highest)).toEqual(['Green', 'Green']);
  });

  test('that are unranked come last and are never the highest', async () => {
    await edit('gradeLevels', harbour.blue, { unranked: true });
    const [{ sends, highest }] = (await charts()).grades;
    expect(labels(sends)).toEqual(['Green', 'Blue']);
    expect(labels(highest)).toEqual(['Green', 'Green']);
  });

  test('filter every chart', async () => {
    const filtered = await charts({ levels: [harbour.blue, harbour.red] });
    expect(values(filtered.failRate)).toEqual([2 / 3]);
    expect(values(filtered.quality)).toEqual([1]);
    expect(values(filtered.attemptsPerSend)).toEqual([3]);
    expect(filtered.days.points).toHaveLength(1);
    expect(labels(filtered.grades[0].sends)).toEqual(['Blue']);
    expect(labels(filtered.grades[0].highest)).toEqual(['Blue']);
    expect(flashRates(filtered.grades[0])).toEqual(['Red 0/1', 'Blue 0/1']);
  });

  test('of two systems are charted apart, the most used first, across gyms or within one', async () => {
    const quarry = await logbook.write(seedGym, 'Quarry');
    const systems = async (scope) =>
      (await charts(scope)).grades.map(({ axis, highest }) => [axis.name, ...labels(highest)]);
    const both = [
      ['Harbour grades', 'Blue', 'Green'],
      ['Quarry grades', 'Red'],
    ];
    await climb(await addProblem(quarry.red, { gymId: quarry.gym.id }), 'send');
    await rest(0);
    expect(await systems({ gymId: null })).toEqual(both);
    expect(await systems()).toEqual(both.slice(0, 1));
    await edit('gyms', harbour.gym, { systemId: quarry.gym.systemId });
    await climb(await addProblem(quarry.red), 'send');
    expect(await systems()).toEqual(both);
  });
});

test('systems with equivalents share their grade charts, in either scale', async () => {
  const quarry = await logbook.write(seedGym, 'Quarry');
  for (const [level, label] of [
    [quarry.green, '5'],
    [quarry.blue, '6A+'],
    [quarry.red, '6B'],
  ]) {
    await edit('gradeLevels', level, { label });
  }
  await climb(await addProblem(harbour.blue), 'fail fail send');
  await rest(1);
  await climb(await addProblem(quarry.blue, { gymId: quarry.gym.id }), 'send');
  async function pyramids(scale) {
    const { sessions, systems } = await load({ gymId: null });
    return gradeAxes(systems, scale).map((axis) =>
      pyramid({ sends: sendsChart(sessions, axis) }).join(' '),
    );
  }
  await edit('gradeLevels', harbour.green, { equivalent: 'V1' });
  expect(await pyramids('V')).toEqual(['Blue,0,1,0', '6A+,1,0,0']);
  await edit('gradeLevels', harbour.red, { equivalent: '6C' });
  expect(await pyramids(null)).toEqual(['V3,1,1,0']);
  expect(await pyramids('Font')).toEqual(['6A+,1,0,0 6A,0,1,0']);
});

test('joined sessions count as one, also for a send within the first session', async () => {
  const problem = await addProblem(harbour.blue);
  const [fail] = await climb(problem, 'fail');
  await rest(0);
  const [send] = await climb(problem, 'send');
  const counted = async () =>
    (await load()).sessions.map(({ ended, byLevel }) => ({
      ended,
      ...byLevel.get(harbour.blue.id),
    }));
  expect(await counted()).toMatchObject([
    { newProblems: 1, newProblemsSent: 0 },
    { newProblems: 0 },
  ]);
  const later = await logbook.read((db) => db.get('sessions', send.sessionId));
  await edit('sessions', later, { mergedInto: fail.sessionId });
  expect(await counted()).toMatchObject([{ ended: false, attempts: 2, newProblemsSent: 1 }]);
});

test('a session that a wrong clock left years ahead changes nothing but a note', async () => {
  await climb(await addProblem(harbour.blue), 'fail send');
  await rest(1);
  const [today, before] = [clock.now, await load({ range: 'All' })];
  clock.now += 1500 * DAY;
  await climb(await addProblem(harbour.red), 'send');
  clock.now = today;
  expect(await load({ range: 'All' })).toEqual({ ...before, misdated: 1 });
});

test('weeks off at the start of a range count, unless they came before the first session', async () => {
  await climb(await addProblem(harbour.blue), 'send');
  expect((await charts()).days.reading).toBe('1 day, in 1 of 4 weeks');
  await rest(100);
  await climb(await addProblem(harbour.blue), 'send');
  expect((await charts()).days.reading).toBe('1 day, in 1 of 12 weeks');
});

test('an empty scope says where the sessions are', async () => {
  const quarry = await logbook.write(seedGym, 'Quarry');
  const hints = (climbedEarlier, climbedElsewhere) => ({
    sessions: [],
    cutAt: climbedEarlier ? expect.any(Number) : null,
    climbedElsewhere,
  });
  expect(await load()).toMatchObject(hints(false, false));
  await climb(await addProblem(harbour.blue), 'send');
  await rest(100);
  expect(await load()).toMatchObject(hints(true, false));
  expect(await load({ gymId: null })).toMatchObject(hints(true, false));
  expect(await load({ gymId: quarry.gym.id })).toMatchObject(hints(false, true));
  expect((await load({ range: 'All' })).sessions).toHaveLength(1);
});

test('twelve weeks read the same, by index, however much came before', async () => {
  async function cost() {
    // The first read also fills caches, such as that of the settings.
    await load();
    statements = [];
    await load();
    return statements.map(({ text, size }) => ({ text, size }));
  }
  const today = clock.now;
  await climb(await addProblem(harbour.blue), 'fail send');
  await rest(1);
  const whenNew = await cost();

  clock.now = today - 1000 * DAY;
  await logbook.write(async (tx) => {
    for (let day = 0; day < 50; day++) {
      const [gymId, at] = [harbour.gym.id, tx.now + day * DAY];
      const session = await tx.insert('sessions', {
        gymId,
        startedAt: at,
        endedAt: at,
        state: 'ended',
      });
      const problem = await tx.insert(
        'problems',
        newProblem({ gymId, gradeLevelId: harbour.red.id }, at),
      );
      await tx.insert('attempts', {
        sessionId: session.id,
        problemId: problem.id,
        outcome: 'send',
        quality: null,
        at,
      });
    }
  });
  clock.now = today + DAY;
  expect(await cost()).toEqual(whenNew);

  for (const { text, params } of statements.splice(0)) {
    const plan = await logbook.ports.sql.execute(`EXPLAIN QUERY PLAN ${text}`, params);
    const scans = plan.filter(({ detail }) => /^SCAN (attempts|problems|sessions)/.test(detail));
    // These indexes hold only the open sessions and the merged duplicates.
    expect(scans.filter(({ detail }) => !/sessionsOpen|Merged/.test(detail))).toEqual([]);
  }
});
