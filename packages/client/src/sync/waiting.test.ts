import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt, rateAttempt, undoAttempt } from '../attempts/logAttempt';
import { addArea } from '../gyms/areas';
import { removeGym } from '../gyms/removeGym';
import { saveGym } from '../gyms/saveGym';
import { addProblem } from '../problems/editProblem';
import { LOCAL_CODE, localBackend } from '../services/local/localBackend';
import { endSession } from '../sessions/endSession';
import { syncOnce } from './syncOnce';
import { BADGE_MOST, loadBadgeCount, loadSyncDetails } from './waiting';

let logbook, clock, service, sync, draft;

const badge = () => logbook.read(loadBadgeCount);
const waiting = async () => (await logbook.read(loadSyncDetails)).waiting;

beforeEach(async () => {
  const backend = localBackend(randomUUID);
  const { token, userId } = await backend.auth.verifyCode('climber@example.com', LOCAL_CODE);
  ({ logbook, clock } = await openDevice({ userId }));
  const { gym, blue } = await logbook.write(seedGym);
  draft = { gymId: gym.id, gradeLevelId: blue.id };
  service = backend.sync(token);
  sync = (changes) => syncOnce(logbook, { ...service, ...changes });
  await sync();
});

it('three attempts show 3, rated or not, and a sync clears them', async () => {
  const { attempt } = await logbook.write(logAttempt, draft, 'fail');
  await logbook.write(rateAttempt, attempt.id, 3);
  await logbook.write(logAttempt, attempt.problemId, 'send');
  await logbook.write(logAttempt, draft, 'send');
  expect(await badge()).toBe(3);
  expect(await waiting()).toEqual(['3 attempts']);
  clock.now += 1000;
  await sync();
  expect(await badge()).toBe(0);
  expect(await logbook.read(loadSyncDetails)).toEqual({
    lastSyncedAt: clock.now,
    waiting: [],
    refused: [],
    notices: [],
  });
});

it('a session or a problem counts when it changed by itself', async () => {
  await logbook.write(logAttempt, draft, 'fail');
  await sync();
  await logbook.write(endSession);
  await logbook.write(addProblem, draft);
  expect(await waiting()).toEqual(['1 session', '1 problem']);
});

it('a gym counts once with its areas and its preset', async () => {
  const areas = [{ id: null, name: 'Roof' }];
  await logbook.write(saveGym, null, { name: 'Quarry', system: 'Colours', areas });
  expect(await waiting()).toEqual(['1 gym']);
  await logbook.write(addArea, draft.gymId, 'Roof');
  expect(await waiting()).toEqual(['2 gyms']);
});

const offline = () => Promise.reject(new Error('Offline'));

it.each([
  ['no call got through', () => ({ pull: offline }), []],
  [
    'its push lost the reply',
    () => ({ push: (...call) => service.push(...call).then(offline) }),
    ['1 deletion'],
  ],
])('an attempt is undone after %s', async (_, failing, expected) => {
  const logged = await logbook.write(logAttempt, draft, 'fail');
  await expect(sync(failing())).rejects.toThrow('Offline');
  await logbook.write(undoAttempt, logged);
  expect(await waiting()).toEqual(expected);
});

it('a deletion counts once with all that it took along', async () => {
  await logbook.write(logAttempt, draft, 'fail');
  await logbook.write(logAttempt, draft, 'fail');
  await sync();
  await logbook.write(removeGym, draft.gymId);
  expect(await badge()).toBe(1);
});

it('the badge stops counting past its most, and the details don’t', async () => {
  const { attempt } = await logbook.write(logAttempt, draft, 'fail');
  const copy = (tx) => tx.build('attempts', attempt);
  const logMore = (length) =>
    logbook.write((tx) =>
      tx.put(
        'attempts',
        Array.from({ length }, () => copy(tx)),
      ),
    );
  await logMore(BADGE_MOST - 1);
  expect(await badge()).toBe(BADGE_MOST);
  await logMore(5);
  expect(await badge()).toBe(BADGE_MOST + 1);
  expect(await waiting()).toEqual([expect.stringMatching(/^1,?004 attempts$/)]);
});
