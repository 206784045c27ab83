import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MB } from '@logbook/core/protocol/limits';
import { paths, photoPath } from '@logbook/core/protocol/paths';
import { caller } from '../../testing/caller';
import { fillAccount } from '../../testing/fullAccount';
import { jpeg, sample } from '../../testing/rows';
import { startTestServer, type TestServer } from '../../testing/server';
import { upkeep } from '../operations/upkeep';
import { lockDirectory } from './directoryLock';
import { openEmbedded } from './embedded';
import { cachedEmptyDatabase } from './emptyDatabase';
import { prepare } from './open';
import { startPglite } from './pglite';

const root = fs.mkdtempSync(path.join(tmpdir(), 'embedded-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

test('every commit is flushed to disk, even after a first start that died half-way', async () => {
  const directory = path.join(root, 'durable');
  fs.mkdirSync(path.join(directory, 'postgres.new'), { recursive: true });
  fs.writeFileSync(path.join(directory, 'postgres.new/PG_VERSION'), '18');
  const { admin, close } = await openEmbedded(directory, await cachedEmptyDatabase());
  await sql`create table marks (n integer)`.execute(admin);

  const wal = path.join(directory, 'postgres/pg_wal');
  const walFiles = fs.readdirSync(wal).map((name) => fs.statSync(path.join(wal, name)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 3; n++) {
    fsync.mockClear();
    await admin.transaction().execute((tx) => sql`insert into marks values (${n})`.execute(tx));
    const flushed = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    expect(flushed.some((file) => walFiles.includes(file))).toBe(true);
  }
  await expect(openEmbedded(directory)).rejects.toThrow('in use by another server');
  await close();

  const reopened = await openEmbedded(directory);
  expect((await sql`select from marks`.execute(reopened.admin)).rows).toHaveLength(3);
  await reopened.close();
});

test('a database starts while its tarball is being replaced', async () => {
  const [tarball, next] = ['empty.tgz', 'next.tgz'].map((name) => path.join(root, name));
  for (const copy of [tarball, next]) fs.copyFileSync(await cachedEmptyDatabase(), copy);
  fs.utimesSync(next, 0, 0);
  const starting = startPglite({ tarball });
  fs.renameSync(next, tarball);
  const { admin, close } = await starting;
  expect((await sql`select 1`.execute(admin)).rows).toHaveLength(1);
  await close();
});

test('of several that lock a directory together at most one gets it, however long its path', async () => {
  const directory = path.join(root, 'long'.repeat(50));
  fs.mkdirSync(directory);
  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => lockDirectory(directory)));
  const held = tries.filter((result) => result.status === 'fulfilled');
  expect(held.length).toBeLessThanOrEqual(1);
  await held[0]?.value();

  const unlock = await lockDirectory(directory);
  await expect(lockDirectory(directory)).rejects.toThrow('in use by another server');
  await unlock();
  expect(fs.readdirSync(directory)).toEqual([]);
});

describe('a server on the embedded database', () => {
  const directory = path.join(root, 'served');
  let server: TestServer;
  beforeAll(async () => {
    const database = await prepare(await openEmbedded(directory, await cachedEmptyDatabase()));
    server = await startTestServer({ database });
    return () => server.close().then(database.connection.close);
  });

  test('full disk: writes are refused with the reason, reads go on, and room ends it', async () => {
    const account = await fillAccount(server, (await server.signIn()).token);
    const statfs = vi.spyOn(fs, 'statfsSync');
    onTestFinished(() => statfs.mockRestore());
    const thumbnail = account.photo.replace('full', 'thumbnail');
    async function withFree(megabytes: number) {
      statfs.mockReturnValue({ bavail: megabytes, bsize: MB } as fs.StatsFs);
      return {
        health: (await account.call('GET', '/health')).body.status,
        reads: [(await account.pull()).status, (await account.call('GET', account.photo)).status],
        writes: [
          (await account.push([sample('attempts')])).status,
          (await account.call('PUT', thumbnail, jpeg())).status,
        ],
        code: (await account.post(paths.requestCode, { email: 'new@example.com' })).status,
      };
    }
    const full = { health: 'disk full', reads: [200, 200], writes: [507, 507] };
    expect(await withFree(20)).toEqual({ ...full, code: 200 });
    expect(await withFree(0)).toEqual({ ...full, code: 507 });
    expect(server.logs.join()).toContain('The disk of DATA_DIR is full: it has 20 MB free');
    expect(await withFree(100)).toEqual({ ...full, health: 'ok', writes: [200, 204], code: 200 });
  });

  test('upkeep removes a deleted account’s address, notes and photos from its files', async () => {
    const traces = ['leaving@example.com', 'A private note', 'A private picture'];
    const [email, note, picture] = traces;
    const staying = await fillAccount(server, (await server.signIn()).token);
    const leaving = caller(server, (await server.signIn(email)).token);
    const photo = sample('photos');
    await leaving.push([photo, sample('problems', { note })]);
    const bytes = Buffer.concat([jpeg(), Buffer.from(picture.repeat(1000))]);
    await leaving.call('PUT', photoPath({ id: photo.row.id, variant: 'full' }), bytes);
    function tracesInFiles() {
      const files = fs
        .readdirSync(directory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => fs.readFileSync(path.join(parentPath, name)));
      return traces.filter((trace) => files.some((file) => file.includes(trace)));
    }

    await upkeep(server.context);
    await leaving.call('DELETE', paths.account);
    expect(tracesInFiles()).toEqual(traces);
    await upkeep(server.context);
    expect(tracesInFiles()).toEqual([]);
    expect((await staying.pullAll()).rows).toEqual(staying.rows);
    expect((await staying.call('GET', staying.photo)).body).toEqual(jpeg());
  });
});
