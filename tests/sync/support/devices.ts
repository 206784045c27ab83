import { logAttempt } from '@logbook/client/attempts/logAttempt';
import { loadWholeHistory } from '@logbook/client/history/historyList';
import { PhotoSync } from '@logbook/client/photos/PhotoSync';
import { loadGymHistories } from '@logbook/client/problems/histories';
import { loadNotices } from '@logbook/client/reconcile/notices';
import { syncOnce } from '@logbook/client/sync/syncOnce';
import { isAllSynced } from '@logbook/client/sync/waiting';
import { openDevice, seedGym } from '@logbook/client/testing/device';
import { entityNames } from '@logbook/core/entities/entities';
import { expect } from 'vitest';

/** A device signed in to an account. `sync` takes methods to use in place of the service's. */
export async function joinDevice(account, ports = {}) {
  const { logbook, clock } = await openDevice({ userId: account.userId, ...ports });
  return {
    logbook,
    clock,
    service: account.service,
    read: (query, ...args) => logbook.read(query, ...args),
    write: (command, ...args) => logbook.write(command, ...args),
    live: (entity) => logbook.read((db) => db.live(entity, 'true ORDER BY id')),
    find: (entity, id) => logbook.read((db) => db.find(entity, id)),
    edit: (entity, id, patch) =>
      logbook.write(async (tx) => tx.update(entity, [await tx.get(entity, id)], patch)),
    notices: async () => (await logbook.read(loadNotices)).map(({ message }) => message),
    async sync(methods = {}, options = {}) {
      await syncOnce(logbook, { ...account.service, ...methods }, options);
      await new PhotoSync(logbook, account.photos).run();
    },
  };
}

/** Two devices that share one gym, and a way to log on a new problem there. */
export async function twoDevices(account) {
  const [phone, tablet] = [await joinDevice(account), await joinDevice(account)];
  const seeded = await phone.write(seedGym);
  await phone.sync();
  await tablet.sync();
  async function logNew(device, draft = {}) {
    const problem = { gymId: seeded.gym.id, gradeLevelId: seeded.blue.id, ...draft };
    return (await device.write(logAttempt, problem, 'fail')).attempt;
  }
  return { phone, tablet, logNew, ...seeded };
}

/** Every row, tombstones included. */
export async function loadEverything(db) {
  const everything = {};
  for (const entity of entityNames)
    everything[entity] = await db.stored(entity, 'true ORDER BY id');
  return everything;
}

/** Syncs the devices in turn until a whole lap pushes nothing. */
export async function syncUntilQuiet(devices) {
  for (let lap = 0, pushed = true; pushed; lap++) {
    expect(lap, 'laps until the devices fall quiet').toBeLessThan(8);
    pushed = false;
    for (const device of devices) {
      const push = (rows, tag) => {
        pushed = true;
        return device.service.push(rows, tag);
      };
      await device.sync({ push });
    }
  }
}

/** Syncs the devices until they fall quiet, then expects them to equal the server. */
export async function converge(account, ...devices) {
  await syncUntilQuiet(devices);
  const newPhone = await joinDevice(account);
  await newPhone.sync();
  const onServer = await newPhone.read(loadEverything);
  await newPhone.logbook.close();
  for (const device of devices) {
    expect(await device.read(loadEverything)).toEqual(onServer);
    expect(await device.read(isAllSynced)).toBe(true);
  }
}

/** The ids of the attempts that show both in History and on a problem of one of the gyms. */
export async function loadVisibleAttempts(db) {
  const gyms = await db.live('gyms');
  const onProblems = new Set();
  for (const gym of gyms) {
    for (const status of ['active', 'archived']) {
      for (const { attempts } of await loadGymHistories(db, gym.id, status)) {
        for (const { id } of attempts) onProblems.add(id);
      }
    }
  }
  const entries = await loadWholeHistory(db);
  const inHistory = entries.flatMap(({ goes }) => goes.map(({ attempt }) => attempt.id));
  return inHistory.filter((id) => onProblems.has(id)).sort();
}
