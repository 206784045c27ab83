import { DAY, HOUR, MINUTE } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { addProblem } from '../problems/editProblem';
import { endSession } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import { loadProblemsAround } from './attemptChoices';
import { addAttempt, deleteAttempt, editAttempt } from './editAttempts';
import { addPastSession, moveSession } from './editSessions';
import { loadSummary } from './summaries';

/** Yesterday's session: a fail, a send ten minutes on, and the end five minutes after that. */
async function setUp() {
  const { logbook, clock } = await openDevice();
  const { gym, blue } = await logbook.write(seedGym);
  const draft = { gymId: gym.id, gradeLevelId: blue.id };
  const { attempt: fail } = await logbook.write(logAttempt, draft, 'fail');
  clock.now += 10 * MINUTE;
  const { attempt: send } = await logbook.write(logAttempt, fail.problemId, 'send');
  clock.now += 5 * MINUTE;
  const sessionId = await logbook.write(endSession);
  clock.now += DAY;
  const summary = (id = sessionId) => logbook.read(loadSummary, id);
  const minutes = async () => {
    const { startedAt, endedAt } = await summary();
    return [startedAt, endedAt].map((instant) => (instant - fail.at) / MINUTE);
  };
  const go = (at, problem = fail.problemId) => ({ problem, outcome: 'send', quality: 3, at });
  return { logbook, clock, gym, draft, fail, send, sessionId, summary, minutes, go };
}

describe('a past session', () => {
  it('keeps its end through a new rating, and follows its attempts’ times', async () => {
    const { logbook, fail, send, sessionId, minutes, go } = await setUp();
    await logbook.write(editAttempt, send.id, { quality: 5 });
    expect(await minutes()).toEqual([0, 15]);
    const late = await logbook.write(addAttempt, sessionId, go(fail.at + 5 * HOUR));
    expect(await minutes()).toEqual([0, 301]);
    await logbook.write(deleteAttempt, late.id);
    await logbook.write(editAttempt, fail.id, { at: fail.at + 4 * MINUTE });
    expect(await minutes()).toEqual([4, 11]);
  });

  it('takes an attempt on a new problem that has since come down', async () => {
    const { logbook, draft, send, sessionId, summary, go } = await setUp();
    await logbook.write(addAttempt, sessionId, go(send.at, { ...draft, status: 'archived' }));
    const { highlights, session } = await summary();
    expect(session.state).toBe('ended');
    expect(highlights[1]).toMatchObject({
      kind: 'flash',
      history: { problem: { status: 'archived', setDate: '2027-01-06' } },
    });
  });

  it('stays over when it has lapsed and a recent attempt is added', async () => {
    const { logbook, clock, draft, go } = await setUp();
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    clock.now += 4 * HOUR;
    await logbook.write(addAttempt, attempt.sessionId, go(clock.now));
    expect(await logbook.read(loadOpenSession)).toBeNull();
  });

  it('refuses a future time, a far time, a bad rating and another gym’s problem', async () => {
    const { logbook, clock, send, summary } = await setUp();
    const { gym, red } = await logbook.write(seedGym, 'Quarry');
    const before = await summary();
    for (const [patch, field] of [
      [{ at: clock.now + 1 }, 'at'],
      [{ at: send.at - 2 * DAY }, 'at'],
      [{ quality: 6 }, 'quality'],
      [{ problem: { gymId: gym.id, gradeLevelId: red.id } }, 'problem'],
    ]) {
      await expect(logbook.write(editAttempt, send.id, patch)).rejects.toHaveProperty([
        'fields',
        field,
      ]);
    }
    expect(await summary()).toEqual(before);
    expect(await logbook.read((db) => db.count('problems'))).toBe(1);
  });
});

describe('a forgotten session', () => {
  it('leaves the open session alone, and takes the first send from a later one', async () => {
    const { logbook, gym, draft, fail, summary, go } = await setUp();
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    const { sessionId } = await logbook.write(addPastSession, gym.id, go(fail.at - 7 * DAY));
    expect((await summary(sessionId)).highlights).toMatchObject([{ kind: 'flash' }]);
    expect((await summary()).highlights).toEqual([]);
    expect((await logbook.read(loadOpenSession)).session.id).toBe(attempt.sessionId);
  });

  it('can’t be entered in the future or during another session', async () => {
    const { logbook, clock, gym, draft, send, go } = await setUp();
    await logbook.write(logAttempt, draft, 'fail');
    clock.now += HOUR;
    const enter = (at) => logbook.write(addPastSession, gym.id, go(at));
    await expect(enter(clock.now + MINUTE)).rejects.toThrow('hasn’t come yet');
    await expect(enter(send.at)).rejects.toThrow('already have a session at Harbour');
    await expect(enter(clock.now - MINUTE)).rejects.toThrow('already have a session');
  });

  it('can be given another date', async () => {
    const { logbook, fail, sessionId, summary, minutes } = await setUp();
    await logbook.write(moveSession, sessionId, fail.at - HOUR);
    expect(await minutes()).toEqual([-60, -45]);
    expect((await summary()).goes[1].attempt.at).toBe(fail.at - 50 * MINUTE);
  });
});

it('offers a level’s problems, archived too, by how near the day they were set', async () => {
  const { logbook, gym, draft, fail } = await setUp();
  const add = (setDate) => logbook.write(addProblem, { ...draft, setDate, status: 'archived' });
  const [, may] = [await add('2025-01-01'), await add('2026-05-01')];
  const around = { gymId: gym.id, levelId: draft.gradeLevelId, at: Date.UTC(2026, 5, 1), limit: 2 };
  const { problems, more } = await logbook.read(loadProblemsAround, around);
  expect(problems.map(({ problem }) => problem.id)).toEqual([may.id, fail.problemId]);
  expect(more).toBe(true);
});
