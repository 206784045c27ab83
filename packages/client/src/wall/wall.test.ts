import { isFromBefore, resetTimes } from '@logbook/core/problems/wallReset';
import { DAY } from '@logbook/core/time';
import { pinFields } from '@logbook/core/wall/pins';
import { absenceReason } from '@logbook/core/wall/presence';
import { matchingProblem, wallOrder } from '@logbook/core/wall/wall';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { photoFiles } from '../../testing/photoFiles';
import { backupOf, restoreInto } from '../../testing/transfers';
import { logAttempt } from '../attempts/logAttempt';
import { loadPhotoFiles } from '../photos/files';
import { archiveProblems, putBackOnWall } from '../problems/archive';
import { addProblem, editProblem } from '../problems/editProblem';
import { loadHistory } from '../problems/histories';
import { mergeProblems } from '../problems/mergeProblems';
import { loadWall } from './loadWall';
import { countProbablyGone, loadProbablyGone } from './problemsUp';
import { resetWall, undoWallReset } from './resetWall';
import { setWallPhoto } from './wallPhoto';

const labels = (histories) => histories.map(({ problem }) => problem.label);

async function openCave() {
  const { logbook, clock } = await openDevice();
  const seeded = await logbook.write(seedGym);
  const draft = { gymId: seeded.gym.id, gradeLevelId: seeded.blue.id, areaId: seeded.cave.id };
  const wall = () => logbook.read(loadWall, draft.gymId, draft.areaId);
  return {
    ...seeded,
    logbook,
    clock,
    draft,
    wall,
    wait: (days) => (clock.now += days * DAY),
    add: async (label, fields = {}) =>
      (await logbook.write(addProblem, { ...draft, label, ...fields })).id,
    log: (id, outcome = 'fail') => logbook.write(logAttempt, id, outcome),
    up: async () => labels((await wall()).up).sort(),
    pinOf: async (id) => (await logbook.read(loadHistory, id)).pin,
  };
}

describe('a wall', () => {
  it('holds its area’s unarchived problems, unsent ones and this grade first', async () => {
    const { logbook, blue, red, slab, add, log, wait, wall } = await openCave();
    await log(await add('sent red', { gradeLevelId: red.id }), 'send');
    await log(await add('sent'), 'send');
    await log(await add('earlier'));
    wait(1);
    await log(await add('latest'));
    await log(await add('red', { gradeLevelId: red.id }));
    await add('elsewhere', { areaId: slab.id });
    await logbook.write(archiveProblems, [await add('archived')]);
    expect(labels(wallOrder((await wall()).up, blue.id)).join()).toBe(
      'latest,earlier,red,sent,sent red',
    );
  });

  it('matches a new problem by grade, area, and hold colour or position', async () => {
    const { draft, red, add, wait, wall } = await openCave();
    await add('old pink', { holdColor: 'Pink' });
    await add('old left', { position: 'left' });
    wait(50);
    await add('pink', { holdColor: 'pink', secondHoldColor: 'Black' });
    await add('plain');
    const loaded = await wall();
    const match = (fields) => matchingProblem(loaded, { ...draft, ...fields })?.problem.label;
    expect(match({ holdColor: 'Pink' })).toBe('pink');
    expect(match({ holdColor: 'Black' })).toBe('pink');
    expect(match({ position: 'left' })).toBe('old left');
    for (const other of [{}, { position: 'right' }, { holdColor: 'Pink', gradeLevelId: red.id }]) {
      expect(match(other)).toBeUndefined();
    }
  });

  it('folds what is probably gone, until it is climbed, confirmed or put back', async () => {
    const { logbook, gym, add, log, wait, up } = await openCave();
    const [climbed, confirmed, back] = [await add('a'), await add('b'), await add('c')];
    const kept = await add('d', { areaId: null });
    await add('e');
    wait(41);
    expect(await up()).toEqual(['a', 'b', 'c', 'e']);
    wait(1);
    expect(await up()).toEqual([]);

    await log(climbed);
    await logbook.write(resetWall, { goneIds: [back], stillUpIds: [confirmed] });
    await logbook.write(putBackOnWall, [back]);
    const duplicate = await add('d again');
    await log(duplicate);
    await logbook.write(mergeProblems, duplicate, kept);
    expect(await up()).toEqual(['a', 'b', 'c', 'd']);
    expect(labels(await logbook.read(loadProbablyGone, gym.id))).toEqual(['e']);
    wait(22);
    expect(await up()).toEqual(['b', 'c']);
    expect(await logbook.read(countProbablyGone, gym.id)).toBe(3);

    await logbook.write((tx) => tx.update('gyms', [gym], { stayUpWeeks: null }));
    expect(await up()).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('says why a problem isn’t up', async () => {
    const { logbook, clock, gym, add, wait } = await openCave();
    const id = await add('a');
    const reason = async () => absenceReason(await logbook.read(loadHistory, id), gym, clock.now);
    expect(await reason()).toBeNull();
    wait(50);
    expect(await reason()).toBe('Probably gone');
    await logbook.write(archiveProblems, [id]);
    expect(await reason()).toBe('Archived');
  });

  it('keeps a problem up whose merged duplicate was confirmed', async () => {
    const { logbook, add, wait, up } = await openCave();
    const [kept, duplicate] = [await add('a'), await add('a again')];
    wait(50);
    await logbook.write(resetWall, { goneIds: [], stillUpIds: [duplicate] });
    await logbook.write(mergeProblems, duplicate, kept);
    expect(await up()).toEqual(['a']);
  });

  it('counts all that was never archived, and reads only the latest of it', async () => {
    const { add, wait, wall } = await openCave();
    for (let week = 1; week <= 100; week++) {
      await add(`Week ${week}`);
      wait(7);
    }
    const { up, older, olderCount } = await wall();
    expect([up.length, olderCount]).toEqual([5, 95]);
    expect(older.length).toBeLessThan(45);
    expect(labels(wallOrder(older, null))[0]).toBe('Week 95');
  });
});

describe('a wall photo', () => {
  async function openPhotographed() {
    const opened = await openCave();
    const photo = await opened.logbook.write(setWallPhoto, opened.cave.id, photoFiles('old'));
    const pin = { photo, x: 0.25, y: 0.75 };
    return { ...opened, photo, pin, pinned: await opened.add('pinned', pinFields(pin)) };
  }

  it('is in a backup, with its size and its pins', async () => {
    const { logbook, photo, pinned } = await openPhotographed();
    const { logbook: other } = await openDevice();
    await restoreInto(other, await backupOf(logbook));
    const pin = { photo: { id: photo.id, width: 400, height: 300 }, x: 0.25, y: 0.75 };
    expect(await other.read(loadHistory, pinned)).toMatchObject({ pin });
    expect(await other.read(loadPhotoFiles, photo.id)).toEqual(photoFiles('old'));
  });

  it('holds no pin of a problem in another area', async () => {
    const { logbook, cave, slab, pin, pinned, add, pinOf } = await openPhotographed();
    const stray = await add('stray', { ...pinFields(pin), areaId: slab.id });
    await logbook.write(editProblem, pinned, { areaId: slab.id });
    for (const id of [stray, pinned]) {
      await logbook.write(editProblem, id, { areaId: cave.id });
      expect(await pinOf(id)).toBeNull();
    }
  });

  it('stays when its replacement can’t be read', async () => {
    const { logbook, cave, pin, pinned, pinOf } = await openPhotographed();
    const cutShort = { ...photoFiles(), full: photoFiles().full.slice(0, 9) };
    await expect(logbook.write(setWallPhoto, cave.id, cutShort)).rejects.toThrow('can’t be read');
    expect(await pinOf(pinned)).toEqual(pin);
  });

  it('is replaced in a reset, and comes back with Undo, which also removes the new set', async () => {
    const { logbook, cave, photo, pinned, add, log, wait, wall, up, pinOf } =
      await openPhotographed();
    const gone = await add('gone');
    wait(40);
    const done = await logbook.write(resetWall, {
      goneIds: [gone],
      stillUpIds: [pinned],
      photo: { areaId: cave.id, files: photoFiles('new') },
    });
    expect([await up(), await pinOf(pinned)]).toEqual([['pinned'], null]);
    expect(await logbook.read(loadPhotoFiles, photo.id)).toBeNull();

    const newSet = [await add('new'), await add('new and tried')];
    await log(newSet[1]);
    await logbook.write(undoWallReset, done, newSet);
    expect(await up()).toEqual(['gone', 'new and tried', 'pinned']);
    expect(await pinOf(pinned)).toMatchObject({ x: 0.25, photo: { createdAt: photo.createdAt } });
    expect(await logbook.read(loadPhotoFiles, (await wall()).photo.id)).toEqual(photoFiles('old'));
    wait(3);
    expect(await up(), 'nothing stays confirmed').toEqual(['new and tried']);
  });
});

it('a reset leaves what was set or climbed since', async () => {
  const { clock, add, log, wait, wall } = await openCave();
  await add('untouched');
  const project = await add('project');
  wait(20);
  await log(project);
  wait(5);
  await add('new');
  const { up } = await wall();
  const gone = (when) =>
    labels(up.filter((each) => isFromBefore(each, resetTimes(clock.now)[when]))).sort();
  expect(gone('Last week')).toEqual(['untouched']);
  expect(gone('Today')).toEqual(['project', 'untouched']);
  expect(gone('Just now')).toEqual(['new', 'project', 'untouched']);
});
