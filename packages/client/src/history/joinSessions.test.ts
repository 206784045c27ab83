import { HOUR, MINUTE } from '@logbook/core/time';
import { expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { openHistory } from '../../testing/openHistory';
import { loadHistory } from '../problems/histories';
import { endSession } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import { loadRunningSession } from '../sessions/runningSession';
import { deleteAttempt } from './editAttempts';
import { deleteSession, retimeSession, setSessionNote } from './editSessions';
import { loadWholeHistory } from './historyList';
import { joinSessions, loadJoinable, separateSessions, undoJoin } from './joinSessions';

const SOON = { after: 10 * MINUTE };

/** One evening in three sessions, the first two with notes. */
async function setUp() {
  const history = await openHistory();
  const { logbook, climb } = history;
  const first = await climb('red- blue+2');
  const second = await climb('red+ blue+4', SOON);
  const third = await climb('green+', SOON);
  await logbook.write(setSessionNote, first, 'Cold');
  await logbook.write(setSessionNote, second, 'Warm');
  const listed = async () =>
    (await logbook.read(loadWholeHistory)).map(
      ({ tally, length, session }) => `${tally.attempts} in ${length / MINUTE}: ${session.note}`,
    );
  async function joinAll() {
    await logbook.write(joinSessions, second, first);
    return logbook.write(joinSessions, first, third);
  }
  const stored = () => logbook.read((db) => db.count('sessions'));
  return { ...history, first, second, third, listed, joinAll, stored };
}

it('makes sessions count as one, and gives each back exactly', async () => {
  const { logbook, ids, first, second, summary, listed, joinAll } = await setUp();
  const apart = await listed();
  expect((await summary(second)).highlights[1].kind).toBe('improvedSend');
  const lastLink = await joinAll();
  expect(await listed()).toEqual(['5 in 24: Cold\nWarm']);
  expect(await summary(second)).toMatchObject({
    session: { id: first },
    headline: 'You sent Red, after 2 goes.',
    highlights: [{ kind: 'flash', quality: 4 }, { kind: 'firstSend' }, { kind: 'flash' }],
  });
  expect((await logbook.read(loadHistory, ids.red)).stats.sessionCount).toBe(1);
  await logbook.write(undoJoin, lastLink);
  expect(await listed()).toEqual([apart[0], '4 in 13: Cold\nWarm']);
  await logbook.write(separateSessions, second);
  expect(await listed()).toEqual(apart);
});

it('carries on after "End session" was tapped too soon, and reopens no row', async () => {
  const { logbook, log, climb, summary } = await openHistory();
  const ended = await climb('red-');
  await log('red-');
  await logbook.write(joinSessions, (await logbook.read(loadOpenSession)).session.id, ended);
  await log('red+');
  const { open, tally, parts } = await summary(ended);
  expect([open, tally.attempts, parts[0].state]).toEqual([true, 3, 'ended']);
  expect(await summary(await logbook.write(endSession))).toMatchObject({
    open: false,
    length: 2 * MINUTE,
  });
});

it('counts on Climb what another device logged and ended meanwhile', async () => {
  const { logbook, clock, gym, ids, log } = await openHistory();
  await log('red-');
  const at = (clock.now += MINUTE);
  const { sessionId } = await logbook.write(async (tx) => {
    const session = await tx.insert('sessions', {
      gymId: gym.id,
      startedAt: at,
      endedAt: at,
      state: 'ended',
    });
    const attempt = {
      sessionId: session.id,
      problemId: ids.red,
      outcome: 'fail',
      quality: null,
      at,
    };
    return tx.insert('attempts', attempt);
  });
  const { id } = await logbook.read(loadRunningSession);
  await logbook.write(joinSessions, id, sessionId);
  expect(await logbook.read(loadRunningSession)).toMatchObject({ id, attemptCount: 2 });
});

it('joins only neighbours of one visit to one gym', async () => {
  const { logbook, climb, first, third } = await setUp();
  const at = await logbook.write(seedGym, 'Quarry');
  const elsewhere = await climb('red9-', { at, after: HOUR });
  const back = await climb('red-', { after: HOUR });
  await climb('red-');
  expect(await logbook.read(loadJoinable, back)).toEqual([]);
  for (const other of [first, third, elsewhere, back]) {
    await expect(logbook.write(joinSessions, third, other)).rejects.toThrow('Only neighbouring');
  }
});

it('notes, retimes and deletes all the parts together', async () => {
  const { logbook, third, listed, joinAll, stored } = await setUp();
  await joinAll();
  await logbook.write(setSessionNote, third, 'Good');
  await logbook.write(retimeSession, third, { day: '2026-12-01', length: 60 });
  expect(await listed()).toEqual(['5 in 60: Good']);
  await logbook.write(deleteSession, third);
  expect(await stored()).toBe(0);
});

it.each([
  ['stay joined', async () => {}, ['3 in 12: Cold\nWarm']],
  ['separate', separateSessions, ['1 in 0: null', '2 in 1: Cold\nWarm']],
])('lets the others %s when the first part loses its attempts', async (_, command, expected) => {
  const { logbook, first, summary, listed, joinAll, stored } = await setUp();
  await joinAll();
  const ids = (await summary(first)).goes.map(({ attempt }) => attempt.id);
  for (const id of ids.slice(0, 2)) await logbook.write(deleteAttempt, id);
  await logbook.write(command, first);
  expect(await listed()).toEqual(expected);
  for (const id of ids.slice(2)) await logbook.write(deleteAttempt, id);
  expect(await stored()).toBe(0);
});
