import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { columnsOf } from '@logbook/core/entities/columns';
import { entityNames } from '@logbook/core/entities/entities';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { migrate } from './migrate';
import { migrations } from './migrations';

let file;

async function migrateFile(steps) {
  const sql = nodeSql(file);
  await migrate(sql, steps).finally(() => sql.close());
}

beforeEach(async () => {
  file = join(mkdtempSync(join(tmpdir(), 'logbook-')), 'logbook.db');
  const { logbook } = await openDevice({ sql: nodeSql(file) });
  await logbook.write(seedGym);
  await logbook.close();
});

afterEach(() => rmSync(join(file, '..'), { recursive: true }));

it.each(entityNames)('gives %s the columns of its entity', async (entity) => {
  const sql = nodeSql(file);
  const stored = await sql.execute(`PRAGMA table_info(${entity})`);
  await sql.close();
  expect(Object.fromEntries(stored.map(({ name, notnull }) => [name, notnull === 0]))).toEqual({
    userId: false,
    syncState: false,
    ...Object.fromEntries(columnsOf(entity).map(({ name, nullable }) => [name, nullable])),
  });
});

it('keeps the rows through an upgrade, and leaves the newer file alone in an older app', async () => {
  await migrateFile([...migrations, ['ALTER TABLE gyms ADD COLUMN town TEXT']]);
  const upgraded = readFileSync(file);
  await expect(migrateFile(migrations)).rejects.toThrow('newer version');
  expect(readFileSync(file).equals(upgraded)).toBe(true);
  const sql = nodeSql(file);
  expect(await sql.execute('SELECT name, town FROM gyms')).toEqual([
    { name: 'Harbour', town: null },
  ]);
  await sql.close();
});

it('leaves the file as it was when a migration fails half-way', async () => {
  const before = readFileSync(file);
  const failing = [...migrations, ['DELETE FROM gyms', 'DROP TABLE missing']];
  await expect(migrateFile(failing)).rejects.toThrow('Nothing has been changed');
  expect(readFileSync(file).equals(before)).toBe(true);
});

it('empties the write-ahead log after a command that stored thousands of rows', async () => {
  const { logbook } = await openDevice({ sql: nodeSql(file) });
  await logbook.write((tx) => {
    const system = () => tx.build('gradingSystems', { name: 'Colours', createdAt: tx.now });
    return tx.put('gradingSystems', Array.from({ length: 6000 }, system));
  });
  expect(statSync(`${file}-wal`).size).toBe(0);
  await logbook.close();
});

it('shrinks the write-ahead log at the first commit after a large one', async () => {
  const sql = nodeSql(file);
  await migrate(sql);
  const logMegabytes = () => statSync(`${file}-wal`).size / 2 ** 20;
  await sql.execute('CREATE TABLE large AS SELECT zeroblob(12 * 1024 * 1024) AS bytes');
  expect(logMegabytes()).toBeGreaterThan(12);
  await sql.execute(`UPDATE gyms SET name = 'Quay'`);
  expect(logMegabytes()).toBeLessThanOrEqual(4);
  await sql.close();
});
