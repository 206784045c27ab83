import { logAttempt, rateAttempt, undoAttempt } from '@logbook/client/attempts/logAttempt';
import { removeGradingSystem } from '@logbook/client/grading/removeGrades';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { loadCurrentGym } from '@logbook/client/gyms/currentGym';
import { removeGym } from '@logbook/client/gyms/removeGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { deleteAttempt, editAttempt } from '@logbook/client/history/editAttempts';
import { deleteSession, setSessionNote } from '@logbook/client/history/editSessions';
import { joinSessions } from '@logbook/client/history/joinSessions';
import { loadSummary } from '@logbook/client/history/summaries';
import { addProblem, editProblem } from '@logbook/client/problems/editProblem';
import { loadGymHistories, loadHistory } from '@logbook/client/problems/histories';
import { mergeProblems } from '@logbook/client/problems/mergeProblems';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import { endSession } from '@logbook/client/sessions/endSession';
import { loadViews, saveView } from '@logbook/client/views/savedViews';
import { derivedId } from '@logbook/core/entities/derivedId';
import { ServiceError } from '@logbook/core/protocol/errors';
import { HOUR, MINUTE, SECOND } from '@logbook/core/time';
import { UP_NEXT } from '@logbook/core/views/definition';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { converge, loadEverything, loadVisibleAttempts, twoDevices } from './support/devices';
import { useServer } from './support/server';

const server = useServer();
let account, phone, tablet, logNew, gym, green, blue, red, cave;

beforeEach(async () => {
  account = await server.newAccount();
  ({ phone, tablet, logNew, gym, green, blue, red, cave } = await twoDevices(account));
});

const syncBoth = () => converge(account, phone, tablet);
const names = (rows) => rows.map(({ name }) => name);

function wait(milliseconds) {
  phone.clock.now += milliseconds;
  tablet.clock.now += milliseconds;
}

async function logShared(draft) {
  const attempt = await logNew(phone, draft);
  await syncBoth();
  wait(MINUTE);
  return attempt;
}

const logAgain = async (device, problemId) =>
  (await device.write(logAttempt, problemId, 'send')).attempt;

describe('two versions of one row', () => {
  it('the later edit wins, whichever arrives first', async () => {
    const { id } = await logShared();
    await tablet.write(rateAttempt, id, 2);
    wait(SECOND);
    await phone.write(rateAttempt, id, 4);
    await syncBoth();
    expect(await tablet.find('attempts', id)).toMatchObject({ quality: 4 });
  });

  it('a tie goes to the greater value', async () => {
    const { id } = await logShared();
    await phone.write(rateAttempt, id, 2);
    await tablet.write(rateAttempt, id, 4);
    await syncBoth();
    expect(await tablet.find('attempts', id)).toMatchObject({ quality: 4 });
  });

  it('delete against edit', async () => {
    const { problemId } = await logShared({ note: 'secret beta' });
    await phone.write(removeProblems, [problemId]);
    wait(HOUR);
    await tablet.write(editProblem, problemId, { label: 'secret name' });
    await converge(account, tablet, phone);
    expect(await tablet.live('problems')).toEqual([]);
    expect(JSON.stringify(await tablet.read(loadEverything))).not.toContain('secret');
    expect(
      JSON.stringify(await tablet.read((db) => db.sql.execute('SELECT * FROM deviceState'))),
    ).not.toContain('secret');
  });

  it('a stale edit of an ended session', async () => {
    const { id, sessionId, at } = await logShared();
    await phone.write(endSession);
    wait(MINUTE);
    await tablet.write(editAttempt, id, { at: at - MINUTE });
    const late = await logNew(tablet);
    await converge(account, tablet, phone);
    expect(await tablet.find('sessions', sessionId)).toMatchObject({ state: 'ended' });
    expect(await phone.read(loadSummary, sessionId)).toMatchObject({ endedAt: late.at });
  });
});

describe('rules across rows', () => {
  it('same-named gyms', async () => {
    await phone.write(saveGym, null, { name: 'Quarry', system: gym.systemId });
    wait(SECOND);
    await tablet.write(saveGym, null, { name: 'quarry', system: gym.systemId });
    await syncBoth();
    expect(names(await phone.live('gyms'))).toEqual(['Harbour', 'Quarry', 'quarry 2']);
    expect(await tablet.notices()).toEqual([
      'Two gyms were called “quarry”. One is now “quarry 2”.',
    ]);
  });

  it('duplicates with the longest name', async () => {
    const input = { name: '🧗'.repeat(40), system: gym.systemId };
    await phone.write(saveGym, null, input);
    await tablet.write(saveGym, null, input);
    await syncBoth();
    expect(names(await phone.live('gyms'))).toContain(`${'🧗'.repeat(38)} 2`);
  });

  it('two names swapped', async () => {
    const quarry = await phone.write(saveGym, null, { name: 'Quarry', system: gym.systemId });
    await syncBoth();
    await phone.edit('gyms', gym.id, { name: 'Quarry' });
    await phone.edit('gyms', quarry.id, { name: 'Harbour' });
    await phone.sync();
    await tablet.sync({ pull: (since) => account.service.pull(since, 1) });
    await syncBoth();
    expect(names(await tablet.live('gyms'))).toEqual(['Quarry', 'Harbour']);
  });

  it('two open sessions', async () => {
    const older = await logNew(tablet);
    wait(10 * MINUTE);
    const newer = await logNew(phone);
    await syncBoth();
    expect(await tablet.live('sessions')).toMatchObject([
      { id: older.sessionId, state: 'ended', endedAt: older.at + MINUTE },
      { id: newer.sessionId, state: 'open' },
    ]);
    expect(await logNew(tablet)).toMatchObject({ sessionId: newer.sessionId });
  });

  it('a 31st view', async () => {
    for (let n = 1; n <= 29; n++) await phone.write(saveView, gym.id, `View ${n}`, UP_NEXT);
    await syncBoth();
    await phone.write(saveView, gym.id, 'Projects', UP_NEXT);
    await tablet.write(saveView, gym.id, 'Warm-ups', UP_NEXT);
    await syncBoth();
    expect(await phone.read(loadViews)).toHaveLength(31);
    expect(await phone.notices()).toEqual([expect.stringContaining('more than 30 views')]);
    await expect(phone.write(saveView, gym.id, 'More', UP_NEXT)).rejects.toThrow('30 views');
  });

  it('opposite merges on two devices', async () => {
    const [first, second] = [await logShared(), await logShared()];
    await phone.write(mergeProblems, first.problemId, second.problemId);
    await tablet.write(mergeProblems, second.problemId, first.problemId);
    await syncBoth();
    expect(await phone.read(loadGymHistories, gym.id, 'active')).toMatchObject([
      { problem: { id: first.problemId }, attempts: [{ id: first.id }, { id: second.id }] },
    ]);
  });

  it('a late attempt follows a merge', async () => {
    const [duplicate, kept] = [await logShared(), await logShared()];
    await phone.write(mergeProblems, duplicate.problemId, kept.problemId);
    await logAgain(tablet, duplicate.problemId);
    await syncBoth();
    expect((await phone.read(loadHistory, kept.problemId)).attempts).toHaveLength(3);
  });
});

// Who syncs first decides who finds the orphan: the device that deleted has no text left.
describe.each([
  ['the deletion', () => converge(account, phone, tablet)],
  ['the late row', () => converge(account, tablet, phone)],
])('a row that outlives its parent, when %s arrives first', (_, syncInOrder) => {
  const allNotices = async () => [...(await phone.notices()), ...(await tablet.notices())];

  it('a level deleted while used elsewhere', async () => {
    const input = { name: 'Harbour grades', levels: [green, blue], removedLevelIds: [red.id] };
    await phone.write(saveGradingSystem, gym.systemId, input);
    const { id } = await tablet.write(addProblem, { gymId: gym.id, gradeLevelId: red.id });
    await syncInOrder();
    const { level } = await phone.read(loadHistory, id);
    expect(level).toMatchObject({ id: derivedId(red.id), label: 'Red', deleted: false });
  });

  it('an attempt gets its problem and session back, and the climber is told', async () => {
    const { problemId, sessionId } = await logShared({ label: 'Sloper', tags: ['dyno'] });
    await phone.write(removeProblems, [problemId]);
    const late = await logAgain(tablet, problemId);
    await tablet.write(endSession);
    await syncInOrder();
    expect(await phone.read(loadVisibleAttempts)).toEqual([late.id]);
    expect(await phone.live('problems')).toMatchObject([
      { id: derivedId(problemId), label: 'Sloper', tags: ['dyno'] },
    ]);
    expect(await phone.live('sessions')).toMatchObject([
      { id: derivedId(sessionId), state: 'ended' },
    ]);
    expect(await allNotices()).toEqual([expect.stringContaining('1 session, 1 problem')]);
  });

  it('an attempt gets its gym, area and grading system back', async () => {
    await logShared();
    await phone.write(removeGym, gym.id);
    await phone.write(removeGradingSystem, gym.systemId);
    const late = await logNew(tablet, { areaId: cave.id });
    await syncInOrder();
    expect(await phone.read(loadVisibleAttempts)).toEqual([late.id]);
    expect(await phone.read(loadCurrentGym)).toMatchObject({
      gym: { id: derivedId(gym.id), name: 'Harbour' },
      levels: [{ label: 'Green' }, { label: 'Blue' }, { label: 'Red' }],
      areas: [{ name: 'Cave' }],
    });
    expect(await phone.live('problems')).toHaveLength(1);
  });

  it('an undo elsewhere takes only its own attempt', async () => {
    const logged = await phone.write(logAttempt, { gymId: gym.id, gradeLevelId: blue.id }, 'fail');
    await syncBoth();
    const late = await logAgain(tablet, logged.attempt.problemId);
    await phone.write(undoAttempt, logged);
    await syncInOrder();
    expect(await phone.read(loadVisibleAttempts)).toEqual([late.id]);
  });

  it('rows with no attempt go with their deleted gym', async () => {
    await phone.write(removeGym, gym.id);
    const { id: problemId } = await tablet.write(addProblem, {
      gymId: gym.id,
      gradeLevelId: blue.id,
    });
    await tablet.write((tx) => tx.insert('photos', { problemId, createdAt: tx.now }));
    await syncInOrder();
    for (const entity of ['gyms', 'problems', 'photos']) {
      expect(await tablet.live(entity)).toEqual([]);
    }
    expect(await allNotices()).toEqual([]);
  });

  it('a problem in a deleted area has no area', async () => {
    const input = { name: gym.name, system: gym.systemId, removedAreaIds: [cave.id] };
    await phone.write(saveGym, gym.id, input);
    const { problemId } = await logNew(tablet, { areaId: cave.id });
    await syncInOrder();
    expect(await phone.find('problems', problemId)).toMatchObject({ areaId: null });
  });
});

describe('repair', () => {
  it('brings a row back a second time, under the next derived id', async () => {
    const { problemId } = await logShared();
    for (const id of [problemId, derivedId(problemId)]) {
      await phone.write(removeProblems, [id]);
      await logAgain(tablet, id);
      await syncBoth();
    }
    expect(await phone.live('problems')).toMatchObject([{ id: derivedId(derivedId(problemId)) }]);
    expect(await phone.read(loadVisibleAttempts)).toHaveLength(1);
  });

  it('gives way to a rating made meanwhile', async () => {
    const { sessionId, problemId } = await logShared();
    const late = await logAgain(tablet, problemId);
    await tablet.sync();
    await phone.write(deleteSession, sessionId);
    wait(SECOND);
    await tablet.write(rateAttempt, late.id, 5);
    wait(MINUTE);
    await syncBoth();
    expect(await phone.live('attempts')).toMatchObject([
      { id: late.id, quality: 5, sessionId: derivedId(sessionId) },
    ]);
  });

  it('waits for a complete pull, and remembers what a broken one brought', async () => {
    const { id, problemId } = await logShared();
    const late = await logAgain(tablet, problemId);
    await phone.write(deleteAttempt, id);
    await phone.sync();
    await logNew(phone);
    await phone.sync();
    const pull = vi
      .fn(() => Promise.reject(new ServiceError('offline')))
      .mockImplementationOnce((since) => account.service.pull(since, 2));
    await expect(tablet.sync({ pull })).rejects.toThrow();
    expect(await tablet.live('sessions')).toEqual([]);
    await tablet.sync();
    expect(await tablet.read(loadVisibleAttempts)).toContain(late.id);
  });
});

it('sessions that both devices join become one, with both notes and a late attempt', async () => {
  const first = await logNew(phone);
  await phone.write(setSessionNote, await phone.write(endSession), 'Cold');
  wait(MINUTE);
  const second = await logNew(tablet);
  await syncBoth();
  wait(MINUTE);
  await phone.write(joinSessions, first.sessionId, second.sessionId);
  await logNew(tablet);
  await tablet.write(setSessionNote, second.sessionId, 'Warm');
  await tablet.write(joinSessions, second.sessionId, first.sessionId);
  await syncBoth();
  for (const device of [phone, tablet]) {
    expect(await device.read(loadSummary, second.sessionId)).toMatchObject({
      open: true,
      tally: { attempts: 3 },
      session: { id: first.sessionId, note: 'Cold\nWarm' },
    });
  }
});
