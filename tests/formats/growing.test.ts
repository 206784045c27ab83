import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeSql } from '@logbook/client/testing/nodeSql';
import { newProblem } from '@logbook/core/problems/newProblem';
import { MINUTE } from '@logbook/core/time';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { loadBuild, loadNextBuild } from './nextVersion';

const today = await loadBuild();
const next = await loadNextBuild();

let now = Date.UTC(2027, 0, 6);
const clock = () => (now += MINUTE);

/** Returns how to start an app of some build, on some file, signed in to one new account. */
function newAccount(server) {
  const email = `${crypto.randomUUID()}@example.com`;
  const on = { url: server.url, signIn: () => server.signIn(email) };
  const fetch = (...call) => server.fetch(...call);
  return async (build, sql = nodeSql()) =>
    build.joinDevice(await build.accountOn({ ...on, fetch }), { sql, clock });
}

async function addProblem(tx, fields = {}) {
  const { gym, blue } = await today.seedGym(tx);
  const draft = { gymId: gym.id, gradeLevelId: blue.id, ...fields };
  return (await tx.insert('problems', newProblem(draft, tx.now))).id;
}

describe('a server with a made-up field and entity', () => {
  let server;
  beforeAll(async () => void (server = await next.startTestServer()));
  afterAll(() => server.close());

  async function mixedDevices() {
    const start = newAccount(server);
    const oldFile = nodeSql();
    const [newer, older] = [await start(next), await start(today, oldFile)];
    const id = await newer.write(addProblem);
    await newer.edit('problems', id, { grip: 'crimp' });
    await newer.write((tx) => tx.insert('shoes', { name: 'Slippers' }));
    await newer.sync();
    await older.sync();
    return { newer, older, id, upgrade: () => start(next, oldFile) };
  }

  it('serves an older app, which erases nothing newer', async () => {
    const { newer, older, id } = await mixedDevices();
    expect(JSON.stringify(await older.find('problems', id))).not.toContain('grip');
    await older.edit('problems', id, { label: 'Arête' });
    await older.sync();
    await newer.sync();
    expect(await newer.find('problems', id)).toMatchObject({ label: 'Arête', grip: 'crimp' });
  });

  it('gives the default to a row from an older app', async () => {
    const { newer, older } = await mixedDevices();
    const id = await older.write(addProblem);
    await older.sync();
    await newer.sync();
    expect(await newer.find('problems', id)).toMatchObject({ grip: 'jug' });
  });

  it('sends an upgraded app what it had not been sent, and keeps its waiting edit', async () => {
    const { newer, older, id, upgrade } = await mixedDevices();
    await older.edit('problems', id, { label: 'Arête' });
    const upgraded = await upgrade();
    expect(await upgraded.find('problems', id)).toMatchObject({ grip: 'jug' });
    await upgraded.sync();
    await newer.sync();
    for (const device of [upgraded, newer]) {
      expect(await device.find('problems', id)).toMatchObject({ label: 'Arête', grip: 'crimp' });
      expect(await device.live('shoes')).toMatchObject([{ name: 'Slippers' }]);
    }
  });

  it('lets the field be set back to its default', async () => {
    const { newer, id, upgrade } = await mixedDevices();
    const upgraded = await upgrade();
    await upgraded.sync();
    await upgraded.edit('problems', id, { grip: 'jug' });
    await upgraded.sync();
    await newer.sync();
    expect(await newer.find('problems', id)).toMatchObject({ grip: 'jug' });
  });

  it('restores an older server’s backup with defaults', async () => {
    const old = await today.startTestServer();
    const folder = mkdtempSync(join(tmpdir(), 'logbook-'));
    onTestFinished(() => old.close().then(() => rmSync(folder, { recursive: true })));
    const reached = { ...old };
    const start = newAccount(reached);
    const phone = await start(today);
    const id = await phone.write(addProblem, { label: 'Arête' });
    await phone.sync();
    const file = join(folder, 'backup.gz');
    await today.backup(old.database, file);
    await next.restore(server.database.connection, file, { deleted: [], replace: true });
    Object.assign(reached, server);
    const tablet = await start(next);
    await tablet.sync();
    expect(await tablet.find('problems', id)).toMatchObject({ label: 'Arête', grip: 'jug' });
  });
});

it('an app newer than its server keeps its rows until the server is updated', async () => {
  const server = await today.startTestServer();
  onTestFinished(server.close);
  const start = newAccount(server);
  const file = nodeSql();
  const before = await start(today, file);
  const id = await before.write(addProblem);
  await before.sync();

  const phone = await start(next, file);
  await phone.edit('problems', id, { grip: 'sloper' });
  await phone.write((tx) => tx.insert('shoes', { name: 'Slippers' }));
  await expect(phone.sync()).rejects.toThrow('Update the server');

  const database = await next.prepare(server.database.connection);
  onTestFinished(Object.assign(server, await next.startTestServer({ database })).close);
  await phone.sync();
  const tablet = await start(next);
  await tablet.sync();
  expect(await tablet.find('problems', id)).toMatchObject({ grip: 'sloper' });
  expect(await tablet.live('shoes')).toHaveLength(1);
});

describe('the app’s backup', () => {
  const live = (logbook, entity) => logbook.read((db) => db.live(entity));

  it('of an older version takes defaults', async () => {
    const [from, into] = [await today.openDevice(), await next.openDevice()];
    await from.logbook.write(addProblem);
    await next.restoreInto(into.logbook, await today.backupOf(from.logbook));
    expect(await live(into.logbook, 'problems')).toMatchObject([{ grip: 'jug' }]);
  });

  it('holds what was added, and an older app asks for an update', async () => {
    const [from, into] = [await next.openDevice(), await next.openDevice()];
    await from.logbook.write(addProblem, { grip: 'crimp' });
    await from.logbook.write((tx) => tx.insert('shoes', { name: 'Slippers' }));
    const archive = await next.backupOf(from.logbook);
    await next.restoreInto(into.logbook, archive);
    expect(await live(into.logbook, 'problems')).toMatchObject([{ grip: 'crimp' }]);
    expect(await live(into.logbook, 'shoes')).toHaveLength(1);
    const { logbook } = await today.openDevice();
    await expect(today.restoreInto(logbook, archive)).rejects.toThrow('Update the app');
  });
});
