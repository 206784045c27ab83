import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { lockDirectory } from './directoryLock';
import { openEmbedded } from './embedded';
import { cachedEmptyDatabase } from './emptyDatabase';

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
