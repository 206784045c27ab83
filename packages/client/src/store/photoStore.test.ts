import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newProblem } from '@logbook/core/problems/newProblem';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { nodeSql } from '../../testing/nodeSql';
import { emptyFile } from '../account/emptyFile';
import { moveLogbook } from '../account/moveLogbook';
import { removeGym } from '../gyms/removeGym';
import { loadHeldPhotoIds, loadPhotoFiles, storePhotoFiles } from '../photos/files';
import { loadWantedFiles } from '../photos/transfers';
import { loadPhotoUploads } from '../photos/uploads';

const MARK = 'chalk dust';
const jpeg = (size) =>
  new Uint8Array(Buffer.concat([Buffer.from('ffd8ff', 'hex'), Buffer.alloc(size, MARK)]));
const files = { full: jpeg(280_000), thumbnail: jpeg(5000) };

const root = mkdtempSync(join(tmpdir(), 'logbook-'));
const before = mkdtempSync(join(root, 'before-'));
let gymId;
const photoIds = [];

const connect = (folder) => ({
  ...nodeSql(join(folder, 'logbook.db')),
  photoStorePath: async () => join(folder, 'photos.db'),
});
const open = async (sql) => (await openDevice({ sql })).logbook;
const filesWithPhotos = (folder) =>
  readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(MARK));

function copyOf(folder) {
  const copy = mkdtempSync(join(root, 'copy-'));
  cpSync(folder, copy, { recursive: true });
  return copy;
}

async function expectAllPhotos(logbook) {
  for (const id of photoIds) {
    const { full } = await logbook.read(loadPhotoFiles, id);
    expect(Buffer.compare(full, files.full)).toBe(0);
  }
  expect(await logbook.read(loadPhotoUploads)).toHaveLength(photoIds.length);
}

async function expectMoved(folder) {
  const logbook = await open(connect(folder));
  await expectAllPhotos(logbook);
  await logbook.close();
  expect(filesWithPhotos(folder)).toEqual(['photos.db']);
  expect(statSync(join(folder, 'logbook.db')).size).toBeLessThan(files.full.length);
}

beforeAll(async () => {
  const logbook = await open(nodeSql(join(before, 'logbook.db')));
  await logbook.write(async (tx) => {
    const { gym, blue, cave, slab } = await seedGym(tx);
    gymId = gym.id;
    for (const { id: areaId } of [cave, slab]) {
      const problem = await tx.insert(
        'problems',
        newProblem({ gymId, gradeLevelId: blue.id }, tx.now),
      );
      const photo = await tx.insert('photos', { problemId: problem.id, createdAt: tx.now });
      const wall = await tx.insert('wallPhotos', {
        areaId,
        width: 4,
        height: 3,
        createdAt: tx.now,
      });
      photoIds.push(photo.id, wall.id);
    }
    for (const id of photoIds) await storePhotoFiles(tx, id, files);
  });
  await logbook.close();
});
afterAll(() => rmSync(root, { recursive: true }));

it('moves photos out of the logbook’s file, wherever a crash cuts that short', async () => {
  const folder = copyOf(before);
  const sql = connect(folder);
  const crashes = [];
  const execute = async (statement, params) => {
    const rows = await sql.execute(statement, params);
    if (!/^(PRAGMA|SELECT)/.test(statement)) crashes.push(copyOf(folder));
    return rows;
  };
  await (await open({ ...sql, execute })).close();
  expect(crashes.length).toBeGreaterThan(8);
  for (const state of [...crashes, folder]) await expectMoved(state);
});

it('works on with its photos where they are while there is no room to move them', async () => {
  const folder = copyOf(before);
  const sql = connect(folder);
  const execute = async (statement, params) => {
    const rows = await sql.execute(statement, params);
    if (statement.startsWith('ATTACH')) await sql.execute('PRAGMA photoStore.max_page_count = 100');
    return rows;
  };
  const logbook = await open({ ...sql, execute });
  await expectAllPhotos(logbook);
  await logbook.close();
  expect(filesWithPhotos(folder)).toEqual(['logbook.db']);
  await expectMoved(folder);
});

it('deletes the bytes along with their rows', async () => {
  const folder = copyOf(before);
  const logbook = await open(connect(folder));
  await logbook.write(removeGym, gymId);
  expect(await logbook.read(loadPhotoUploads)).toEqual([]);
  expect(filesWithPhotos(folder)).toEqual([]);
  await logbook.close();
});

it('takes the bytes along into another logbook, and erases them with their own', async () => {
  const [from, into] = [copyOf(before), mkdtempSync(join(root, 'account-'))];
  const logbooks = [await open(connect(from)), await open(connect(into))];
  await moveLogbook(...logbooks);
  for (const logbook of logbooks) await logbook.close();
  const sql = connect(from);
  await emptyFile(sql);
  await sql.close();
  expect(filesWithPhotos(from)).toEqual([]);
  await expectMoved(into);
});

it('opens when restored without the store, and wants its photos from the server', async () => {
  const folder = copyOf(before);
  await expectMoved(folder);
  rmSync(join(folder, 'photos.db'));
  const logbook = await open(connect(folder));
  expect(await logbook.read(loadPhotoUploads)).toEqual([]);
  expect(await logbook.read(loadWantedFiles)).toHaveLength(2 * photoIds.length);
  await logbook.write(storePhotoFiles, photoIds[0], files);
  expect(await logbook.read(loadHeldPhotoIds)).toEqual([photoIds[0]]);
  await logbook.close();
});
