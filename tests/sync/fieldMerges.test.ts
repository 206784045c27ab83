import { moveLogbook } from '@logbook/client/account/moveLogbook';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { archiveProblems } from '@logbook/client/problems/archive';
import { editProblem } from '@logbook/client/problems/editProblem';
import { loadNotices } from '@logbook/client/reconcile/notices';
import { loadSettings, saveSettings } from '@logbook/client/settings/settings';
import { seedGym } from '@logbook/client/testing/device';
import { backupOf, restoreInto } from '@logbook/client/testing/transfers';
import { FIRST_CURSOR } from '@logbook/core/protocol/sync';
import { SECOND } from '@logbook/core/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { converge, joinDevice, twoDevices } from './support/devices';
import { accountOn, useServer } from './support/server';

const server = useServer();
let account, phone, tablet, id, seeded;

beforeEach(async () => {
  account = await server.newAccount();
  ({ phone, tablet, ...seeded } = await twoDevices(account));
  id = (await seeded.logNew(phone, { areaId: seeded.cave.id })).problemId;
  await converge(account, phone, tablet);
});

function later(device, command, ...args) {
  tablet.clock.now = phone.clock.now += SECOND;
  return device.write(command, ...args);
}
const edit = (device, patch) => later(device, editProblem, id, patch);
const replacedTexts = async (device) => (await device.read(loadNotices)).map(({ text }) => text);

describe.each([
  ['sync, the earlier edit first', () => converge(account, phone, tablet)],
  ['sync, the later edit first', () => converge(account, tablet, phone)],
  ['a restore', async () => restoreInto(phone.logbook, await backupOf(tablet.logbook))],
  ['a move into an account', () => moveLogbook(tablet.logbook, phone.logbook)],
])('in %s', (_, bringTogether) => {
  it('edits to different fields all survive', async () => {
    await edit(tablet, { position: 'left' });
    await edit(phone, { note: 'Left heel' });
    await edit(tablet, { label: 'Arête' });
    await later(tablet, archiveProblems, [id]);
    await bringTogether();
    expect(await phone.find('problems', id)).toMatchObject({
      position: 'left',
      note: 'Left heel',
      label: 'Arête',
      status: 'archived',
    });
    expect(await phone.notices()).toEqual([]);
  });

  it('the later of two notes wins, and the other is shown', async () => {
    await edit(phone, { note: 'Left heel' });
    await edit(tablet, { note: 'Toe' });
    await edit(tablet, { note: 'Right toe' });
    await bringTogether();
    expect(await phone.find('problems', id)).toMatchObject({ note: 'Right toe' });
    expect(await phone.read(loadNotices)).toMatchObject([
      { message: expect.stringContaining('note of the problem “Blue · Cave”'), text: 'Left heel' },
    ]);
  });

  it('the parts of a pin stay together', async () => {
    await edit(phone, { pinX: 10, pinY: 20 });
    await edit(tablet, { pinX: 30 });
    await bringTogether();
    expect(await phone.find('problems', id)).toMatchObject({ pinX: 30, pinY: null });
  });
});

it('both devices show a synced note that was overwritten unseen', async () => {
  await edit(phone, { note: 'Left heel' });
  await phone.sync();
  await edit(tablet, { note: 'Right toe' });
  await converge(account, tablet, phone);
  expect(await replacedTexts(tablet)).toEqual(['Left heel']);
  expect(await replacedTexts(phone)).toEqual(['Left heel']);
});

it('a note that was seen and then rewritten is no news', async () => {
  await edit(phone, { note: 'Left heel' });
  await converge(account, phone, tablet);
  await edit(tablet, { note: 'Toe' });
  await edit(tablet, { note: 'Knee bar' });
  await edit(phone, { label: 'Arête' });
  await converge(account, phone, tablet);
  expect([...(await phone.notices()), ...(await tablet.notices())]).toEqual([]);
});

it('an edit restored during a push still reaches the server', async () => {
  await edit(tablet, { label: 'Arête' });
  await edit(phone, { note: 'Left heel' });
  const archive = await backupOf(tablet.logbook);
  const push = async (rows, tag) => {
    await restoreInto(phone.logbook, archive);
    return account.service.push(rows, tag);
  };
  await phone.sync({ push });
  await converge(account, phone);
  expect(await phone.find('problems', id)).toMatchObject({ label: 'Arête', note: 'Left heel' });
});

it('each device’s first setting leaves the other’s alone', async () => {
  await later(phone, saveSettings, { autoEndMinutes: 60 });
  await later(tablet, saveSettings, { gradeScale: 'Font' });
  await converge(account, phone, tablet);
  expect(await phone.read(loadSettings)).toMatchObject({ autoEndMinutes: 60, gradeScale: 'Font' });
});

it('a gym that is set up afresh takes what only its backup says', async () => {
  await phone.edit('gyms', seeded.gym.id, { stayUpWeeks: null });
  const fresh = await joinDevice(await server.newAccount());
  const { gym } = await fresh.write(seedGym);
  await restoreInto(fresh.logbook, await backupOf(phone.logbook));
  expect(await fresh.live('gyms')).toMatchObject([{ id: gym.id, stayUpWeeks: null }]);
});

describe('a form that is open while an edit syncs in saves only what was changed in it', () => {
  it('for a gym', async () => {
    const { gym, cave, slab } = seeded;
    const areas = [cave, slab].map((area) => ({ id: area.id, name: area.name }));
    const opened = { name: gym.name, system: gym.systemId, areas };
    const elsewhere = [areas[1], { id: cave.id, name: 'Grotto' }];
    await later(tablet, saveGym, gym.id, { ...opened, name: 'Quay', areas: elsewhere }, opened);
    await converge(account, tablet, phone);
    const entered = [areas[0], { id: slab.id, name: 'Ramp' }, { id: null, name: 'Roof' }];
    await later(phone, saveGym, gym.id, { ...opened, areas: entered }, opened);
    expect(await phone.read(loadGymLayout, gym.id)).toMatchObject({
      gym: { name: 'Quay' },
      areas: [{ name: 'Ramp' }, { name: 'Grotto' }, { name: 'Roof' }],
    });
  });

  it('for a grading system', async () => {
    const { gym, green, blue, red } = seeded;
    const opened = { name: 'Harbour grades', levels: [green, blue, red] };
    const levels = [{ ...green, label: 'Mint' }, blue];
    const elsewhere = { name: 'Tapes', levels, removedLevelIds: [red.id] };
    await later(tablet, saveGradingSystem, gym.systemId, elsewhere, opened);
    await converge(account, tablet, phone);
    const entered = { ...opened, levels: [{ ...green, colorHex: '#00FF00' }, blue, red] };
    const system = await later(phone, saveGradingSystem, gym.systemId, entered, opened);
    expect(system.name).toBe('Tapes');
    expect((await phone.read(loadGymLayout, gym.id)).levels).toMatchObject([
      { label: 'Mint', colorHex: '#00FF00' },
      { label: 'Blue' },
    ]);
  });
});

it('a row that was never edited is sent and received as the first version had it', async () => {
  const pushed = [];
  const fetch = (address, init) => {
    if (address.endsWith('/push')) pushed.push(JSON.parse(init.body).rows);
    return server.fetch(address, init);
  };
  const { service, firstVersion } = await accountOn({ ...server, fetch });
  const rows = [{ entity: 'problems', row: await phone.find('problems', id) }];
  for (const app of [service, firstVersion]) await app.push(rows, null);
  expect(pushed[0]).toEqual(pushed[1]);
  const pulled = async (app) => (await app.pull(FIRST_CURSOR)).rows;
  expect(await pulled(service)).toEqual(await pulled(firstVersion));
});
