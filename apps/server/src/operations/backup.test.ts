import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { paths } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { fillAccount } from '../../testing/fullAccount';
import { jpeg, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';
import { backup } from './backup';
import { BACKUP_FORMAT } from './backupFormat';
import { restore } from './restore';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'backup-'));
const file = path.join(folder, 'backup.gz');
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(async () => {
  await server.close();
  fs.rmSync(folder, { recursive: true });
});

const replaceWith = (from: string, options = {}) =>
  restore(server.database.connection, from, { deleted: [], replace: true, ...options });
async function fullAccount() {
  const credentials = await server.signIn();
  return { ...credentials, ...(await fillAccount(server, credentials.token)) };
}
const passwordOf = async (email: string) =>
  server.database.as({ email }, (tx) =>
    tx.selectFrom('mailboxes').select('password_hash').execute(),
  );

test('a restore brings back rows and photos, and no token, password or deleted account', async () => {
  const [kept, deletedSince, onTheList] = [
    await fullAccount(),
    await fullAccount(),
    await fullAccount(),
  ];
  const { email } = kept;
  await server.database.as({ email }, (tx) =>
    tx.updateTable('mailboxes').set({ password_hash: 'since replaced' }).execute(),
  );
  expect(await backup(server.database, file)).toBe(3);
  expect(fs.statSync(file).mode & 0o077).toBe(0);
  const lostTag = (await kept.push([sample('attempts')])).body.tag;
  await deletedSince.call('DELETE', paths.account);

  const report = await replaceWith(file, { deleted: [onTheList.userId] });
  expect(report).toEqual({ accounts: 1, deletedAgain: 2 });
  const statuses = [kept, deletedSince, onTheList].map(async ({ pull }) => (await pull()).status);
  expect(await Promise.all(statuses)).toEqual([401, 410, 410]);
  expect(await passwordOf(email)).toEqual([{ password_hash: null }]);

  const again = await server.signIn(email);
  const device = caller(server, again.token);
  expect(again.userId).toBe(kept.userId);
  expect((await device.pullAll()).rows).toEqual(kept.rows);
  expect((await device.call('GET', kept.photo)).body).toEqual(jpeg());
  expect((await device.push([], lostTag)).status).toBe(409);
});

test('a move to another database keeps everything, so that devices notice nothing', async () => {
  const account = await fullAccount();
  for (let batch = 0; batch < 6; batch++) {
    await account.push(Array.from({ length: 200 }, () => sample('attempts')));
  }
  const before = await account.pullAll();
  await backup(server.database, file);
  await server.database.as({ operator: true }, (tx) =>
    tx.updateTable('server_identity').set({ secret: 'another database’s' }).execute(),
  );
  await replaceWith(file, { keepSignIns: true });
  expect((await server.signIn(account.email)).proofKey).toBe(account.proofKey);
  expect(await account.pullAll()).toEqual(before);
});

test('nothing changes without --replace, or when the file is cut short, foreign or newer', async () => {
  await backup(server.database, file);
  const account = await fullAccount();
  await expect(replaceWith(file, { replace: false })).rejects.toThrow('Add --replace');

  const whole = fs.readFileSync(file);
  const newer = JSON.stringify({ format: BACKUP_FORMAT, schema: '9999-future' });
  for (const [bytes, message] of [
    [whole.subarray(0, -4), 'not a whole server backup'],
    [whole.subarray(0, whole.length / 2), 'not a whole server backup'],
    ['', 'not a whole server backup'],
    ['plain text', 'not a whole server backup'],
    [gzipSync('{"other":1}'), 'not a whole server backup'],
    [gzipSync(newer), 'newer version'],
  ] as const) {
    fs.writeFileSync(file, bytes);
    await expect(replaceWith(file)).rejects.toThrow(message);
  }
  await expect(replaceWith(path.join(folder, 'absent'))).rejects.toThrow('ENOENT');
  expect((await account.pullAll()).rows).toEqual(account.rows);
});
