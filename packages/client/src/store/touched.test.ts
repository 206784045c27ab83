import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { openGym } from '../../testing/openGym';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { loadCurrentGym } from '../gyms/currentGym';
import { loadGymHistories } from '../problems/histories';
import { LOCAL_CODE, localBackend } from '../services/local/localBackend';
import { syncOnce } from '../sync/syncOnce';
import { loadBadgeCount } from '../sync/waiting';
import { selectView } from '../views/currentView';
import { loadViewChoices } from '../views/savedViews';

it('a commit outdates only the queries that read what it wrote', async () => {
  const { logbook, gym, draft } = await openGym();
  const { attempt } = await logbook.write(logAttempt, draft, 'fail');
  const queries = {
    gym: loadCurrentGym,
    problems: (db) => loadGymHistories(db, gym.id, 'active'),
    views: (db) => loadViewChoices(db, gym.id),
    badge: loadBadgeCount,
  };
  async function outdatedBy(work) {
    const written = [];
    const stop = logbook.subscribe(({ writes }) => written.push(...writes));
    await work();
    stop();
    const outdated = [];
    for (const [name, query] of Object.entries(queries)) {
      const { reads } = await logbook.read((db) => query(db).then(() => db.touched));
      if (written.some((one) => reads.has(one))) outdated.push(name);
    }
    return outdated;
  }
  const backend = localBackend(randomUUID);
  const { token } = await backend.auth.verifyCode('climber@example.com', LOCAL_CODE);

  const rate = () => logbook.write(rateAttempt, attempt.id, 3);
  expect(await outdatedBy(rate)).toEqual(['problems', 'badge']);
  expect(await outdatedBy(() => logbook.write(selectView, gym.id, null))).toEqual(['views']);
  expect(await outdatedBy(() => syncOnce(logbook, backend.sync(token)))).toEqual(['badge']);
});

it('a cached part of a query runs again only after a write to what it read', async () => {
  const { logbook, gym, draft } = await openGym();
  const countAttempts = vi.fn((db) => db.count('attempts'));
  const read = () =>
    logbook.read(async (db) => [await db.cached('count', countAttempts), ...db.touched.reads]);
  await read();
  await logbook.write(selectView, gym.id, null);
  expect(await read()).toEqual([0, 'attempts']);
  expect(countAttempts).toHaveBeenCalledTimes(1);
  await logbook.write(logAttempt, draft, 'fail');
  expect(await read()).toEqual([1, 'attempts']);
});
