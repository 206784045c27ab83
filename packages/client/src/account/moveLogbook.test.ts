import { entityNames } from '@logbook/core/entities/entities';
import { MINUTE } from '@logbook/core/time';
import { expect, test } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { logAttempt } from '../attempts/logAttempt';
import { loadCurrentGym } from '../gyms/currentGym';
import type { Logbook } from '../store/Logbook';
import type { Writer } from '../store/Writer';
import { moveLogbook } from './moveLogbook';

async function climbedAt(name: string, minutesLater = 0) {
  const { logbook, clock } = await openDevice();
  clock.now += minutesLater * MINUTE;
  const seeded = await logbook.write(seedGym, name);
  const draft = { gymId: seeded.gym.id, gradeLevelId: seeded.blue.id, areaId: seeded.cave.id };
  await logbook.write(logAttempt, draft, 'send');
  return { logbook, ...seeded };
}

const everything = (logbook: Logbook) =>
  logbook.read(async (db) => Promise.all(entityNames.map((entity) => db.stored(entity))));

const viewOf = (gymId: string, areaId: string, name: string) => (tx: Writer) =>
  tx.insert('savedViews', {
    gymId,
    name,
    filter: JSON.stringify({ areaIds: [areaId] }),
    sort: '{}',
    sortOrder: 0,
  });

test('a gym of the same name and levels is joined, with its areas and views', async () => {
  const [held, mine] = [await climbedAt('Harbour'), await climbedAt('HARBOUR', 5)];
  await held.logbook.write((tx) => tx.update('gyms', [held.gym], { archived: true }));
  await held.logbook.write(viewOf(held.gym.id, held.cave.id, 'Steep'));
  await mine.logbook.write(viewOf(mine.gym.id, mine.cave.id, 'Steep'));
  await mine.logbook.write(viewOf(mine.gym.id, mine.slab.id, 'Feet'));
  await mine.logbook.write(async (tx) => {
    await tx.insert('areas', { gymId: mine.gym.id, name: 'Roof', sortOrder: 2 });
    await tx.update('gradingSystems', await tx.live('gradingSystems'), { name: 'Tape' });
  });
  await moveLogbook(mine.logbook, held.logbook);

  await held.logbook.read(async (db) => {
    const layout = await loadCurrentGym(db);
    expect(layout?.gym.id).toBe(held.gym.id);
    expect(layout?.areas.map(({ name }) => name)).toEqual(['Cave', 'Slab', 'Roof']);
    expect([await db.count('gyms'), await db.count('gradeLevels')]).toEqual([1, 3]);
    const links = { gymId: held.gym.id, gradeLevelId: held.blue.id, areaId: held.cave.id };
    expect(await db.live('problems')).toMatchObject([links, links]);
    expect(await db.live('savedViews', 'true ORDER BY name')).toMatchObject([
      { name: 'Feet', gymId: held.gym.id, filter: expect.stringContaining(held.slab.id) },
      { name: 'Steep' },
    ]);
    const sessions = await db.live('sessions', 'true ORDER BY startedAt');
    expect(sessions).toMatchObject([{ state: 'ended' }, { state: 'open', gymId: held.gym.id }]);
  });
});

test('a gym of the same name and other levels is kept apart under another name', async () => {
  const [held, mine] = [await climbedAt('Harbour'), await climbedAt('Harbour', 5)];
  await mine.logbook.write((tx) => tx.update('gradeLevels', [mine.red], { label: 'Black' }));
  await moveLogbook(mine.logbook, held.logbook);
  await held.logbook.read(async (db) => {
    expect(new Set((await db.live('gyms')).map(({ name }) => name)).size).toBe(2);
    expect(await db.count('problems', 'gradeLevelId = ?', [mine.blue.id])).toBe(1);
  });
});

test('different gyms share a grading system of the same name and levels', async () => {
  const [held, mine] = [await climbedAt('Harbour'), await climbedAt('Harbour', 5)];
  await mine.logbook.write((tx) => tx.update('gyms', [mine.gym], { name: 'Quarry' }));
  await moveLogbook(mine.logbook, held.logbook);
  const { systemId } = held.gym;
  expect(await held.logbook.read((db) => db.live('gyms'))).toMatchObject([
    { systemId },
    { systemId },
  ]);
});

test('moving twice changes nothing', async () => {
  const [held, mine] = [await climbedAt('Harbour'), await climbedAt('Harbour', 5)];
  await moveLogbook(mine.logbook, held.logbook);
  const once = await everything(held.logbook);
  await moveLogbook(mine.logbook, held.logbook);
  expect(await everything(held.logbook)).toEqual(once);
});
