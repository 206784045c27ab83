import { derivedId } from '@logbook/core/entities/derivedId';
import { entityNames } from '@logbook/core/entities/entities';
import { ServiceError } from '@logbook/core/protocol/errors';
import { emptyDraft, withNewProblem } from '@logbook/core/sessions/sessionDraft';
import { MINUTE } from '@logbook/core/time';
import { ignoreProgress } from '@logbook/core/transfer/progress';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { written } from '../../testing/files';
import { openHistory } from '../../testing/openHistory';
import { backupOf, restoreInto } from '../../testing/transfers';
import { logAttempt } from '../attempts/logAttempt';
import { deleteRows } from '../store/deleteRows';
import { removeGradingSystem } from '../grading/removeGrades';
import { removeGym } from '../gyms/removeGym';
import { deleteSession } from '../history/editSessions';
import { enterSession } from '../history/enterSession';
import { joinSessions } from '../history/joinSessions';
import { loadPhotoFiles, storePhotoFiles } from '../photos/files';
import { setPhoto } from '../photos/problemPhoto';
import { mergeProblems } from '../problems/mergeProblems';
import { removeProblems } from '../problems/removeProblems';
import { endSession } from '../sessions/endSession';
import { writeBackup } from './writeBackup';

// It holds the bytes that end a file in a streamed zip.
const JPEG = Uint8Array.of(
  0xff,
  0xd8,
  0xff,
  0x50,
  0x4b,
  0x07,
  0x08,
  0x50,
  0x4b,
  0x03,
  0x04,
  9,
  9,
  9,
);
const FILES = { full: JPEG, thumbnail: JPEG.slice(0, 5) };

const live = (logbook, entity) => logbook.read((db) => db.live(entity, 'true ORDER BY id'));
const counts = (logbook) =>
  Promise.all(
    entityNames.map(async (entity) => `${(await live(logbook, entity)).length} ${entity}`),
  );

async function setUp() {
  const { logbook, clock } = await openDevice();
  const seeded = await logbook.write(seedGym);
  const { gym, blue, cave } = seeded;
  const draft = { gymId: gym.id, gradeLevelId: blue.id, areaId: cave.id, label: 'Fin' };
  const { attempt } = await logbook.write(logAttempt, draft, 'fail');
  const { problemId } = attempt;
  await logbook.write(logAttempt, problemId, 'send');
  const photo = await logbook.write(async (tx) => {
    await endSession(tx);
    const filter = JSON.stringify({ areaIds: [cave.id] });
    await tx.insert('savedViews', {
      gymId: gym.id,
      name: 'Cave',
      filter,
      sort: '{}',
      sortOrder: 0,
    });
    const row = await tx.insert('photos', { problemId, createdAt: tx.now });
    await storePhotoFiles(tx, row.id, FILES);
    return row;
  });
  const archive = await backupOf(logbook);
  clock.now += MINUTE;
  return { logbook, clock, archive, attempt, problemId, photo, ...seeded };
}

const relabel = (logbook, id, label) =>
  logbook.write(async (tx) => tx.update('problems', [await tx.get('problems', id)], { label }));

describe('restoring', () => {
  it('brings photos to a new device', async () => {
    const { archive, photo } = await setUp();
    const { logbook } = await openDevice();
    expect((await restoreInto(logbook, archive)).photos).toBe(1);
    expect(await logbook.read(loadPhotoFiles, photo.id)).toEqual(FILES);
    expect((await restoreInto(logbook, archive)).photos).toBe(0);
  });

  it('keeps the newer version of a row, whichever side has it', async () => {
    const { logbook, archive, problemId } = await setUp();
    const { logbook: other } = await openDevice();
    await restoreInto(other, archive);
    await relabel(logbook, problemId, 'Newer');
    await restoreInto(logbook, archive);
    await restoreInto(other, await backupOf(logbook));
    for (const one of [logbook, other])
      expect((await live(one, 'problems'))[0].label).toBe('Newer');
  });

  it('lists a deleted gym as one item, and brings back all of it only when picked', async () => {
    const { logbook, archive, gym, cave, photo } = await setUp();
    const before = await counts(logbook);
    await logbook.write(removeGym, gym.id);
    await logbook.write(removeGradingSystem, gym.systemId);
    const { deleted } = await restoreInto(logbook, archive);
    expect(deleted).toMatchObject([
      { entity: 'gradingSystems' },
      { title: 'Harbour', problems: 1, attempts: 2 },
    ]);
    expect(await live(logbook, 'gyms')).toEqual([]);
    await restoreInto(logbook, archive, [gym.id]);
    expect(await counts(logbook)).toEqual(before);
    expect((await live(logbook, 'savedViews'))[0].filter).toContain(derivedId(cave.id));
    expect(await logbook.read(loadPhotoFiles, derivedId(photo.id))).toEqual(FILES);
  });

  it('neither offers nor counts a photo that a newer one has replaced', async () => {
    const { logbook, archive, problemId } = await setUp();
    await logbook.write(setPhoto, problemId, FILES);
    expect(await restoreInto(logbook, archive)).toMatchObject({ photos: 0, deleted: [] });
    await logbook.write(setPhoto, problemId, null);
    expect((await restoreInto(logbook, archive)).deleted).toMatchObject([{ entity: 'photos' }]);
  });

  it('lists a single deleted attempt', async () => {
    const { logbook, archive, attempt } = await setUp();
    await logbook.write(deleteRows, 'attempts', [attempt]);
    expect((await restoreInto(logbook, archive)).deleted).toMatchObject([
      { entity: 'attempts', title: 'Blue · Cave · Fin · Harbour', at: attempt.at, timeKnown: true },
    ]);
  });

  it('offers a deleted session with the problems that went with it, and invents no time', async () => {
    const { logbook, clock, gym, blue, red, summary } = await openHistory();
    const draft = [blue.id, red.id].reduce(withNewProblem, emptyDraft(gym.id, clock.now));
    const id = await logbook.write(enterSession, draft);
    const archive = await backupOf(logbook);
    await logbook.write(deleteSession, id);
    expect((await restoreInto(logbook, archive, [id])).deleted).toMatchObject([
      { entity: 'sessions', timeKnown: false, problems: 2, attempts: 2 },
    ]);
    expect((await summary(derivedId(id))).highlights).toHaveLength(2);
  });

  it('counts joined sessions and merged problems once', async () => {
    const { logbook, gym, ids, climb } = await openHistory();
    await logbook.write(
      joinSessions,
      await climb('red1-'),
      await climb('red2+', { after: MINUTE }),
    );
    await logbook.write(mergeProblems, ids.red2, ids.red1);
    const archive = await backupOf(logbook);
    await logbook.write(removeGym, gym.id);
    expect(await restoreInto(logbook, archive, [gym.id])).toMatchObject({
      counts: { sessions: 1, problems: 1, attempts: 2 },
      deleted: [{ problems: 1, attempts: 2 }],
    });
  });

  it('writes the same rows on two devices', async () => {
    const { logbook, archive, problemId } = await setUp();
    const { logbook: other, clock } = await openDevice();
    await restoreInto(other, archive);
    clock.now += MINUTE;
    for (const one of [logbook, other]) {
      await one.write(removeProblems, [problemId]);
      await restoreInto(one, archive, [problemId]);
    }
    expect(await live(other, 'attempts')).toEqual(await live(logbook, 'attempts'));
    expect(await live(other, 'attempts')).toHaveLength(2);
  });

  it('doubles nothing from backups made before and after a row came back', async () => {
    const { logbook, archive, problemId } = await setUp();
    await logbook.write(removeProblems, [problemId]);
    await restoreInto(logbook, archive, [problemId]);
    const later = await backupOf(logbook);
    for (const archives of [
      [archive, later],
      [later, archive],
    ]) {
      const { logbook: fresh } = await openDevice();
      for (const one of archives) await restoreInto(fresh, one);
      expect(await counts(fresh)).toEqual(await counts(logbook));
    }
  });

  it('joins a gym that was set up again on a new phone', async () => {
    const { logbook, archive } = await setUp();
    const { logbook: fresh } = await openDevice();
    const { gym } = await fresh.write(seedGym);
    await restoreInto(fresh, archive);
    await restoreInto(fresh, archive);
    expect(await counts(fresh)).toEqual(await counts(logbook));
    expect((await live(fresh, 'problems'))[0].gymId).toBe(gym.id);
  });
});

describe('a file that can’t be restored', () => {
  const edited = (archive, path, edit) => {
    const files = unzipSync(archive);
    return zipSync({ ...files, [path]: strToU8(edit(strFromU8(files[path]))) });
  };
  const flipped = (archive, at) => archive.map((byte, index) => (index === at ? byte ^ 1 : byte));

  it.each([
    ['a CSV file', () => strToU8('Date,Gym'), /isn’t a logbook backup/],
    ['another zip file', () => zipSync({ a: strToU8('a') }), /isn’t a logbook backup/],
    [
      'a newer format',
      (zip) =>
        edited(zip, 'manifest.json', (json) => json.replace(/"version":\d+/, '"version":99')),
      /newer version/,
    ],
    ['a file cut short', (zip) => zip.subarray(0, zip.length - 40), /damaged/],
    ['a changed bit in the rows', (zip) => flipped(zip, 80), /damaged/],
    ['a changed bit in a photo', (zip) => flipped(zip, zip.indexOf(JPEG) + 12), /damaged/],
    [
      'a small file with a million values',
      (zip) => edited(zip, 'rows/attempts-1.json', () => `{"id":[${'{},'.repeat(1e6)}{}]}`),
      /too large/,
    ],
    [
      'a row that is there twice',
      (zip) => edited(zip, 'rows/gyms-1.json', (json) => json.replace(/\[(.*?)\]/g, '[$1,$1]')),
      /damaged/,
    ],
    [
      'an invalid row',
      (zip) => edited(zip, 'rows/attempts-1.json', (json) => json.replace('fail', 'fell')),
      /damaged/,
    ],
  ])('%s is refused, with nothing changed', async (_, spoil, message) => {
    const { archive } = await setUp();
    const { logbook } = await openDevice();
    const before = await counts(logbook);
    await expect(restoreInto(logbook, spoil(archive))).rejects.toThrow(message);
    expect(await counts(logbook)).toEqual(before);
  });
});

describe('backing up photos that are only on the server', () => {
  async function withAbsentPhotos(fetchPhoto) {
    const { logbook, problemId } = await setUp();
    for (const createdAt of [1, 2])
      await logbook.write((tx) => tx.insert('photos', { problemId, createdAt }));
    let result;
    await written(
      async (write) =>
        (result = await writeBackup(
          logbook,
          (id) => fetchPhoto(logbook, id),
          write,
          ignoreProgress,
        )),
    );
    return result;
  }

  it('fetches them', async () => {
    expect(
      await withAbsentPhotos((logbook, id) => logbook.write(storePhotoFiles, id, FILES)),
    ).toEqual({ missingPhotos: 0 });
  });

  it('counts them when offline, after one try', async () => {
    const offline = vi.fn().mockRejectedValue(new ServiceError('offline'));
    expect(await withAbsentPhotos(offline)).toEqual({ missingPhotos: 2 });
    expect(offline).toHaveBeenCalledOnce();
  });
});
