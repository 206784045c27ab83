import { newProblem } from '@logbook/core/problems/newProblem';
import { gradeAxes } from '@logbook/core/progress/axes';
import { bestsOf } from '@logbook/core/progress/bests';
import { MINUTE, localDay } from '@logbook/core/time';
import { expect, test } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { endSession } from '../sessions/endSession';
import { loadBests } from './loadBests';

test('bests are found for each year and for all time', async () => {
  const { logbook, clock } = await openDevice();
  const { gym, green, blue, red } = await logbook.write(seedGym);
  const ids = {};
  const problems = {
    warmUp: [green],
    lucky: [blue],
    easy: [green],
    roof: [red],
    quick: [red],
    old: [red, 'sent'],
  };
  for (const [label, [level, climbedBefore = 'no']] of Object.entries(problems)) {
    const draft = { gymId: gym.id, gradeLevelId: level.id, label, climbedBefore };
    ids[label] = (await logbook.write((tx) => tx.insert('problems', newProblem(draft, tx.now)))).id;
  }
  const sessions = {
    '2027-12-01': 'warmUp:send old:send roof:fail roof:fail',
    '2027-12-08': 'lucky:send roof:fail',
    '2028-01-05': 'warmUp:send lucky:send roof:send roof:fail',
    '2028-01-12': 'easy:send quick:fail quick:send',
  };
  for (const [day, goes] of Object.entries(sessions)) {
    clock.now = Date.parse(`${day}T18:00Z`);
    for (const [label, outcome] of goes.split(' ').map((go) => go.split(':'))) {
      await logbook.write(logAttempt, ids[label], outcome);
      clock.now += MINUTE;
    }
    await logbook.write(endSession);
  }

  const { candidates, systems } = await logbook.read(loadBests, null);
  const told = (send) =>
    send && `${send.history.problem.label} ${localDay(send.session.startedAt)}`;
  function bests(year) {
    const found = bestsOf(candidates, gradeAxes(systems, null)[0], year);
    return {
      firsts: found.firsts.map(({ send }) => told(send)),
      flash: told(found.hardestFlash),
      project: found.longestProject,
    };
  }
  const roof = { problemId: ids.roof, attempts: 4, sessions: 3 };
  expect(bests(null)).toMatchObject({
    firsts: ['roof 2028-01-05', 'lucky 2027-12-08', 'warmUp 2027-12-01'],
    flash: 'lucky 2027-12-08',
    project: roof,
  });
  expect(bests(2027)).toEqual({
    firsts: ['lucky 2027-12-08', 'warmUp 2027-12-01'],
    flash: 'lucky 2027-12-08',
    project: undefined,
  });
  expect(bests(2028)).toMatchObject({
    firsts: ['roof 2028-01-05', 'easy 2028-01-12'],
    flash: 'easy 2028-01-12',
    project: roof,
  });
});
