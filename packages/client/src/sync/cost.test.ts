import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { removeProblems } from '../problems/removeProblems';
import { LOCAL_CODE, localBackend } from '../services/local/localBackend';
import { syncOnce } from './syncOnce';
import { loadSyncDetails } from './waiting';

const GROWING_TABLE = /^SCAN (attempts|problems|sessions|photos)\b/;
const PARTIAL_INDEX = /INDEX (\w+Unsynced|sessionsOpen|problemsMerged)$/;

it('a round and the badge walk no table that grows with the logbook', async () => {
  const backend = localBackend(randomUUID);
  const { token, userId } = await backend.auth.verifyCode('climber@example.com', LOCAL_CODE);
  const [{ logbook: phone }, { logbook: tablet }] = [
    await openDevice({ userId }),
    await openDevice({ userId }),
  ];
  const sync = (logbook) => syncOnce(logbook, backend.sync(token));
  const { gym, blue } = await phone.write(seedGym);
  const { attempt } = await phone.write(
    logAttempt,
    { gymId: gym.id, gradeLevelId: blue.id },
    'fail',
  );
  await sync(phone);
  await sync(tablet);
  await phone.write(removeProblems, [attempt.problemId]);
  await sync(phone);
  await tablet.write(logAttempt, attempt.problemId, 'send');

  const execute = vi.spyOn(tablet.ports.sql, 'execute');
  await sync(tablet);
  expect((await tablet.read(loadSyncDetails)).notices).toMatchObject([{ kind: 'recovered' }]);

  const walks = [];
  for (const [statement, params] of execute.mock.calls.slice()) {
    const plan = await tablet.ports.sql.execute(`EXPLAIN QUERY PLAN ${statement}`, params);
    const steps = plan.map(({ detail }) => detail);
    if (steps.some((step) => GROWING_TABLE.test(step) && !PARTIAL_INDEX.test(step))) {
      walks.push(statement);
    }
  }
  expect(walks).toEqual([]);
});
