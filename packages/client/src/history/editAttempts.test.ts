import { DAY, HOUR, MINUTE, localDay } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { addProblem } from '../problems/editProblem';
import { endSession } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import { loadProblemsAround } from './attemptChoices';
import { addAttempt, deleteAttempt, editAttempt } from './editAttempts';
import { deleteSession, retimeSession } from './editSessions';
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

describe('a correction', () => {
  it('puts a typed time after a swipe of the same minute', async () => {
    const { logbook, clock, draft, summary, go } = await setUp();
    const minute = clock.now;
    clock.now += 20_000;
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    const added = await logbook.write(addAttempt, attempt.sessionId, go(minute, attempt.problemId));
    // Picking the minute that an attempt has already leaves it in its place.
    await logbook.write(editAttempt, attempt.id, { at: minute });
    expect((await summary(added.sessionId)).highlights).toMatchObject([{ kind: 'firstSend' }]);
  });

  it('takes back the time that a deleted attempt had added', async () => {
    const { logbook, fail, sessionId, minutes, go } = await setUp();
    await logbook.write(addAttempt, sessionId, go(fail.at + 70 * MINUTE));
    const last = await logbook.write(addAttempt, sessionId, go(fail.at + 90 * MINUTE));
    expect(await minutes()).toEqual([0, 91]);
    await logbook.write(deleteAttempt, last.id);
    expect(await minutes()).toEqual([0, 71]);
  });

  it('can’t stretch a session into another', async () => {
    const { logbook, clock, draft, fail, go } = await setUp();
    clock.now = fail.at + HOUR;
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    clock.now += DAY;
    const clash = 'already have a session at Harbour';
    const past = go(attempt.at + HOUR);
    await expect(logbook.write(addAttempt, fail.sessionId, past)).rejects.toThrow(clash);
    await expect(logbook.write(editAttempt, attempt.id, { at: fail.at })).rejects.toThrow(clash);
    await logbook.write(editAttempt, attempt.id, { at: fail.at + 15 * MINUTE });
  });

  it('removes a problem that was only logged by mistake, and no other', async () => {
    const { logbook, clock, draft, fail, send } = await setUp();
    const listed = await logbook.write(addProblem, draft);
    clock.now += MINUTE;
    const log = async (target) => (await logbook.write(logAttempt, target, 'fail')).attempt;
    const named = await log({ ...draft, label: 'Roof' });
    await logbook.write(editAttempt, (await log(draft)).id, { problem: named.problemId });
    for (const { id } of [fail, send, named, await log(listed.id)]) {
      await logbook.write(deleteAttempt, id);
    }
    await logbook.write(deleteSession, (await log(draft)).sessionId);
    const left = await logbook.read((db) => db.live('problems', 'true ORDER BY id'));
    expect(left.map(({ id }) => id)).toEqual([listed.id, named.problemId]);
  });

  it('moves a session with its attempts, and sets its new problem no later', async () => {
    const { logbook, fail, sessionId, summary, minutes } = await setUp();
    await logbook.write(retimeSession, sessionId, { day: localDay(fail.at - DAY) });
    expect(await minutes()).toEqual([-1440, -1425]);
    const [, { attempt, history }] = (await summary()).goes;
    expect(attempt).toMatchObject({ at: fail.at - DAY + 10 * MINUTE, timeKnown: true });
    expect(history.problem.setDate).toBe(localDay(attempt.at));
  });

  it('changes a length, but not to less than the attempts took', async () => {
    const { logbook, sessionId, minutes } = await setUp();
    await logbook.write(retimeSession, sessionId, { length: 120 });
    expect(await minutes()).toEqual([0, 120]);
    await expect(logbook.write(retimeSession, sessionId, { length: 9 })).rejects.toThrow('10 min');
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

it('offers two problems that two devices merged into each other, as one', async () => {
  const { logbook, gym, draft, fail } = await setUp();
  const other = await logbook.write(addProblem, draft);
  await logbook.write(async (tx) =>
    tx.update('problems', await tx.live('problems'), ({ id }) => ({
      mergedInto: id === other.id ? fail.problemId : other.id,
    })),
  );
  const around = { gymId: gym.id, levelId: draft.gradeLevelId, at: fail.at, limit: 2 };
  expect((await logbook.read(loadProblemsAround, around)).problems).toHaveLength(1);
});
