import { entityNames } from '@logbook/core/entities/entities';
import { HOUR, MINUTE } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { loadHistory } from '../problems/histories';
import { endSession, loadUnseenSummary } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import { logAttempt, undoAttempt } from './logAttempt';

async function setUp(sql = nodeSql()) {
  const { logbook, clock } = await openDevice({ sql });
  const { gym, blue } = await logbook.write(seedGym);
  const draft = { gymId: gym.id, gradeLevelId: blue.id };
  const live = (entity) => logbook.read((db) => db.live(entity, 'true ORDER BY id'));
  return { logbook, clock, draft, live };
}

describe('logging an attempt', () => {
  it('stores the problem, the session and the attempt together', async () => {
    const { logbook, draft } = await setUp();
    const { attempt } = await logbook.write(logAttempt, draft, 'send');
    expect((await logbook.read(loadHistory, attempt.problemId)).stats.flashed).toBe(true);
    expect((await logbook.read(loadOpenSession)).session.id).toBe(attempt.sessionId);
  });

  it('leaves all or nothing, whichever statement fails', async () => {
    const real = nodeSql();
    let untilFailure = Infinity;
    const execute = (...call) =>
      untilFailure-- === 0 ? Promise.reject(new Error('disk full')) : real.execute(...call);
    const { logbook, clock, draft } = await setUp({ ...real, execute });
    await logbook.write(logAttempt, draft, 'fail');
    clock.now += 4 * HOUR;
    const dump = () =>
      Promise.all([...entityNames, 'deviceState'].map((t) => real.execute(`SELECT * FROM ${t}`)));
    const before = await dump();
    let failures = 0;
    for (; ; failures++) {
      untilFailure = failures;
      const logged = await logbook.write(logAttempt, draft, 'send').catch(() => null);
      if (logged) break;
      expect(await dump()).toEqual(before);
    }
    expect(failures).toBeGreaterThan(8);
    expect(await real.execute('SELECT id FROM attempts')).toHaveLength(2);
  });

  it('keeps the order of attempts when the clock steps back, across sessions too', async () => {
    const { logbook, clock, draft } = await setUp();
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    clock.now -= HOUR;
    await logbook.write(logAttempt, attempt.problemId, 'fail');
    await logbook.write(endSession);
    clock.now -= HOUR;
    await logbook.write(logAttempt, attempt.problemId, 'send');
    const { attempts } = await logbook.read(loadHistory, attempt.problemId);
    expect(attempts.map((go) => [go.outcome, go.at - attempt.at])).toEqual([
      ['fail', 0],
      ['fail', 1],
      ['send', 2],
    ]);
  });

  it('auto-ends a lapsed session one minute after its last attempt', async () => {
    const { logbook, clock, draft, live } = await setUp();
    const first = await logbook.write(logAttempt, draft, 'fail');
    clock.now += 180 * MINUTE;
    const second = await logbook.write(logAttempt, draft, 'fail');
    expect(await live('sessions')).toMatchObject([
      { state: 'ended', endedAt: first.attempt.at + MINUTE },
      { state: 'open' },
    ]);
    // Its summary doesn't cover the new session.
    expect(await logbook.read(loadUnseenSummary)).toBeNull();
    await logbook.write(undoAttempt, second);
    expect(await logbook.read(loadUnseenSummary)).toBe(first.attempt.sessionId);
  });

  it('refuses while a session is open at another gym', async () => {
    const { logbook, draft, live } = await setUp();
    await logbook.write(logAttempt, draft, 'fail');
    const { gym, red } = await logbook.write(seedGym, 'Quarry');
    await expect(
      logbook.write(logAttempt, { gymId: gym.id, gradeLevelId: red.id }, 'send'),
    ).rejects.toThrow('End your session at Harbour first.');
    expect(await live('problems')).toHaveLength(1);
  });
});

describe('undo', () => {
  it('removes the session and the problem that the attempt created', async () => {
    const { logbook, draft, live } = await setUp();
    await logbook.write(undoAttempt, await logbook.write(logAttempt, draft, 'send'));
    for (const entity of ['attempts', 'sessions', 'problems']) {
      expect(await live(entity)).toEqual([]);
    }
  });

  it('keeps a problem that has been climbed since', async () => {
    const { logbook, draft, live } = await setUp();
    const first = await logbook.write(logAttempt, draft, 'fail');
    await logbook.write(logAttempt, first.attempt.problemId, 'send');
    expect(await logbook.write(undoAttempt, first)).toEqual({ removedProblem: false });
    expect(await live('attempts')).toMatchObject([{ outcome: 'send' }]);
  });
});

describe('End session', () => {
  it.each([
    [30, 30],
    [31, 1],
  ])('after %i idle minutes ends %i minutes after the last attempt', async (idle, counted) => {
    const { logbook, clock, draft, live } = await setUp();
    const { attempt } = await logbook.write(logAttempt, draft, 'send');
    clock.now += idle * MINUTE;
    await logbook.write(endSession);
    expect(await live('sessions')).toMatchObject([{ endedAt: attempt.at + counted * MINUTE }]);
  });
});
