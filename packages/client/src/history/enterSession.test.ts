import { problemLists } from '@logbook/core/sessions/problemLists';
import { emptyDraft, gradeOnly } from '@logbook/core/sessions/sessionDraft';
import { instantOn, noonOf, timesOf } from '@logbook/core/sessions/sessionTimes';
import { usualRest } from '@logbook/core/sessions/usualRest';
import { DAY, MINUTE, localDay } from '@logbook/core/time';
import { describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { openHistory } from '../../testing/openHistory';
import { removeProblems } from '../problems/removeProblems';
import { loadOpenSession } from '../sessions/openSession';
import { addAttempt, deleteAttempt, editAttempt } from './editAttempts';
import { retimeSession } from './editSessions';
import {
  addToSession,
  enterSession,
  keepSessionDraft,
  loadSessionDraft,
  loadTimesError,
} from './enterSession';

const NO_TIMES = { day: '2027-01-02', start: null, length: null };
const EVENING = { ...NO_TIMES, start: 18 * 60, length: 90 };

async function setUp() {
  const history = await openHistory();
  const { logbook, clock, gym, ids, summary } = history;
  /** Rows such as "red1:3+ blue:2-": a Red sent in three goes, and two goes on a Blue. */
  function draft(text, times = NO_TIMES) {
    const made = { ...emptyDraft(gym.id, clock.now), times };
    for (const [key, row] of text.split(' ').entries()) {
      const [, name, level, goes, sign] = /^(([a-z]+)\d*):(\d+)([+-])$/.exec(row);
      if (!ids[name]) made.newProblems[name] = gradeOnly(history[level].id);
      made.rows.push({ key, problem: ids[name] ?? name, goes: Number(goes), sent: sign === '+' });
    }
    return made;
  }
  const enter = (...args) => logbook.write(enterSession, draft(...args));
  const rowsOf = async (id) =>
    problemLists(await summary(id))
      .flatMap(({ shown }) => shown)
      .map(({ kind, attempts }) => `${kind} ${attempts.map(({ outcome }) => outcome[0]).join('')}`);
  const times = async (id) => timesOf(await summary(id));
  return { ...history, draft, enter, rowsOf, times };
}

describe('an entered session', () => {
  it('has each row’s fails before its send, and two rows for one problem', async () => {
    const { enter, rowsOf, summary } = await setUp();
    const id = await enter('green:1+ red:3+ blue:2- red:2+');
    expect(await rowsOf(id)).toEqual(['firstSend ffsfs', 'flash s', 'workedOn ff']);
    const { goes } = await summary(id);
    expect(goes.filter(({ attempt }) => attempt.timeKnown)).toEqual([]);
    expect(usualRest(goes)).toBeNull();
    expect(goes[0].history.problem.setDate).toBe(NO_TIMES.day);
  });

  it.each([NO_TIMES, EVENING, { ...EVENING, start: null }, { ...NO_TIMES, start: 12 * 60 }])(
    'shows only the times that it was given, through any correction: %j',
    async (given) => {
      const { logbook, draft, enter, summary, times } = await setUp();
      const id = await enter('red:3+', given);
      expect(await times(id)).toEqual(given);
      await logbook.write(addToSession, id, draft('blue:2+'));
      const { goes } = await summary(id);
      for (const go of [goes[0], goes[4]]) await logbook.write(deleteAttempt, go.attempt.id);
      await logbook.write(retimeSession, id, { day: '2026-12-24' });
      expect(await times(id)).toEqual({ ...given, day: '2026-12-24' });
      for (const changed of [EVENING, NO_TIMES]) {
        await logbook.write(retimeSession, id, changed);
        expect(await times(id)).toEqual(changed);
      }
    },
  );

  it('takes the first send from a later one, and leaves the open session alone', async () => {
    const { logbook, clock, climb, log, enter, rowsOf, summary } = await setUp();
    const later = await climb('red+');
    clock.now += DAY;
    await log('blue+');
    const { session } = await logbook.read(loadOpenSession);
    const earlier = await enter('red:2+');
    await enter('blue:1-', { ...NO_TIMES, day: localDay(clock.now) });
    expect([await rowsOf(earlier), await rowsOf(later)]).toEqual([['firstSend fs'], ['repeat s']]);
    expect((await summary(later)).goes[0].history.problem.setDate).toBe(NO_TIMES.day);
    expect((await logbook.read(loadOpenSession)).session).toEqual(session);
    expect(await rowsOf(session.id)).toEqual(['firstSend s']);
  });

  it('follows the day’s other sessions if it has no start, and is never in the future', async () => {
    const { clock, enter, rowsOf, summary, ids } = await setUp();
    ids.red = (await summary(await enter('red:2-', EVENING))).goes[0].attempt.problemId;
    expect(await rowsOf(await enter('red:1+'))).toEqual(['firstSend s']);
    clock.now = instantOn('2027-02-01', 9 * 60);
    const { goes } = await summary(await enter('blue:5+', { ...NO_TIMES, day: '2027-02-01' }));
    expect(goes.at(-1).attempt.at).toBe(clock.now);
  });

  it.each([
    [{ start: 17 * 60 + 30 }, 'You already have a session at Harbour at that time'],
    [{ start: 19 * 60, length: null }, 'You already have a session at Harbour at that time'],
    [{ start: 19 * 60 + 30 }, null],
    [{ start: null }, null],
    [{ day: '2027-03-01' }, 'That day hasn’t come yet'],
    [{ day: '2027-03-01', start: null }, 'That day hasn’t come yet'],
    [{ length: 0 }, 'Enter a length from 1 minute to 24 hours'],
  ])('beside one from 18:00 to 19:30, %j gives %s at once', async (change, expected) => {
    const { logbook, enter } = await setUp();
    await enter('red:1+', EVENING);
    const times = { ...EVENING, ...change };
    expect(await logbook.read(loadTimesError, times)).toBe(expected);
    const saved = enter('blue:1+', times).then(() => null);
    expect(await saved.catch(({ message }) => message)).toBe(expected);
  });

  it('keeps its order when one attempt is given a time, and lasts to its last real one', async () => {
    const { logbook, enter, rowsOf, summary, times } = await setUp();
    const id = await enter('red:2+', { ...EVENING, length: null });
    const { attempt } = (await summary(id)).goes[0];
    const at = (minutes) => attempt.at + minutes * MINUTE;
    await logbook.write(editAttempt, attempt.id, { at: at(30) });
    expect(await rowsOf(id)).toEqual(['firstSend fs']);
    const go = { problem: attempt.problemId, outcome: 'fail', quality: null };
    await logbook.write(addAttempt, id, { ...go, at: at(70) });
    const last = await logbook.write(addAttempt, id, { ...go, at: at(90) });
    await logbook.write(deleteAttempt, last.id);
    expect(await times(id)).toEqual({ ...EVENING, length: 71 });
  });
});

it('adds rows after a logged session’s last attempt, and keeps its times', async () => {
  const { logbook, climb, draft, rowsOf, times } = await setUp();
  const id = await climb('blue- red- red-');
  const before = await times(id);
  await logbook.write(addToSession, id, draft('red:1+ green:1+'));
  expect(await rowsOf(id)).toEqual(['firstSend ffs', 'flash s', 'workedOn f']);
  expect(await times(id)).toEqual(before);
});

it('keeps a draft until it is saved, and leaves out rows that no longer fit', async () => {
  const { logbook, climb, draft, rowsOf, ids } = await setUp();
  await climb('red-');
  await climb('blue-', { at: await logbook.write(seedGym, 'Quarry') });
  const entered = draft('red:1+ blue:1+ green:2+');
  await logbook.write(keepSessionDraft, null, entered);
  await logbook.write(removeProblems, [ids.red]);
  await expect(logbook.write(enterSession, draft('red:1+'))).rejects.toThrow('Add a problem');
  expect(await logbook.read(loadSessionDraft, null)).toEqual(entered);
  expect(await rowsOf(await logbook.write(enterSession, entered))).toEqual(['firstSend fs']);
  expect(await logbook.read(loadSessionDraft, null)).toBeNull();
});

it('shows no times for a bare date that version 0.1.0 imported, even once it is moved', async () => {
  const { logbook, enter, edit, summary, times } = await setUp();
  const id = await enter('red:3+');
  const timed = async () => (await summary(id)).goes.filter(({ attempt }) => attempt.timeKnown);
  const { goes, startedAt, endedAt } = await summary(id);
  expect([startedAt, endedAt - startedAt]).toEqual([noonOf(NO_TIMES.day), MINUTE + 2]);
  await edit('sessions', id, { startKnown: true, lengthKnown: true });
  for (const { attempt } of goes) await edit('attempts', attempt.id, { timeKnown: true });
  expect([await times(id), await timed()]).toEqual([NO_TIMES, []]);
  await logbook.write(retimeSession, id, { start: 600 });
  expect([await times(id), await timed()]).toEqual([{ ...NO_TIMES, start: 600 }, []]);
});
