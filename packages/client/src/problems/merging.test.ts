import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { openProblems } from '../../testing/openProblems';
import { exportOf } from '../../testing/transfers';
import { logAttempt } from '../attempts/logAttempt';
import { loadGymLayout } from '../gyms/currentGym';
import { saveGym } from '../gyms/saveGym';
import { setPhoto } from '../photos/problemPhoto';
import { archiveProblems } from './archive';
import { editProblem } from './editProblem';
import { loadGymHistories } from './histories';
import { mergeProblems, separateProblems } from './mergeProblems';
import { loadMergeCandidates, loadProblemDetails } from './problemDetails';
import { removeProblems } from './removeProblems';
import { tagProblems, untagProblems } from './tags';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

it('gives both back exactly when they are separated', async () => {
  const { logbook, cave, add, history } = await openProblems();
  const kept = await add();
  const other = await add({ label: 'Arête', tags: ['a'], areaId: cave.id, climbedBefore: 'sent' });
  await logbook.write(logAttempt, kept, 'send');
  await logbook.write(archiveProblems, [kept, other]);
  const unstamped = (key, value) => (['updatedAt', 'stamps'].includes(key) ? undefined : value);
  const both = async () => JSON.stringify([await history(kept), await history(other)], unstamped);
  const before = await both();
  await logbook.write(mergeProblems, other, kept);
  expect(await history(kept)).toMatchObject({ area: cave, stats: { flashed: false } });
  await logbook.write(separateProblems, kept);
  expect(await both()).toBe(before);
});

it('lists them as one with hundreds of problems between them', async () => {
  const { logbook, add, history } = await openProblems();
  const first = await add({ label: 'Arête' });
  const { problem } = await history(first);
  await logbook.write((tx) =>
    tx.put(
      'problems',
      Array.from({ length: 600 }, () => ({ ...problem, id: tx.newId() })),
    ),
  );
  const last = await add();
  await logbook.write(mergeProblems, first, last);
  const wall = await logbook.read(loadGymHistories, problem.gymId, 'active');
  expect(wall).toHaveLength(601);
  expect(wall.at(-1).problem).toMatchObject({ id: last, label: 'Arête' });
});

it('shows and exports two long notes whole', async () => {
  const { logbook, add, history } = await openProblems();
  const notes = ['a'.repeat(400), 'b'.repeat(400)];
  const kept = await add({ note: notes[0] });
  await logbook.write(mergeProblems, await add({ note: notes[1] }), kept);
  await logbook.write(editProblem, kept, { label: 'Arête' });
  expect((await history(kept)).problem.note).toBe(notes.join('\n'));
  expect((await exportOf(logbook)).toString()).toContain(notes.join('\n'));
});

it('edits a duplicate only where its value would still show', async () => {
  const { logbook, add, history } = await openProblems();
  const kept = await add();
  const other = await add({ label: 'Arête', holdColor: 'Pink', note: 'Toe', tags: ['a', 'b'] });
  await logbook.write(mergeProblems, other, kept);
  await logbook.write(editProblem, kept, { label: '', holdColor: 'Red', note: 'Toe, then heel' });
  await logbook.write(tagProblems, [kept], 'c');
  await logbook.write(untagProblems, [kept], 'a');
  const edited = { label: null, holdColor: 'Red', note: 'Toe, then heel', tags: ['c', 'b'] };
  expect((await history(kept)).problem).toMatchObject(edited);
  await logbook.write(separateProblems, kept);
  const remaining = { holdColor: 'Pink', note: 'Toe', tags: ['b'] };
  expect((await history(other)).problem).toMatchObject(remaining);
});

it('keeps a duplicate’s hidden photo when the shown one is replaced or removed', async () => {
  const { logbook, add, history } = await openProblems();
  const [kept, other] = [await add(), await add()];
  const files = { full: JPEG, thumbnail: JPEG };
  for (const id of [kept, other]) await logbook.write(setPhoto, id, files);
  const { photoId } = await history(other);
  await logbook.write(mergeProblems, other, kept);
  await logbook.write(setPhoto, kept, files);
  await logbook.write(setPhoto, kept, null);
  await logbook.write(separateProblems, kept);
  expect([(await history(kept)).photoId, (await history(other)).photoId]).toEqual([null, photoId]);
});

it('gives a problem of a former system the grade of the duplicate merged into it', async () => {
  const { logbook, gym, add, history } = await openProblems();
  const old = await add();
  await logbook.write(archiveProblems, [old]);
  await logbook.write(saveGym, gym.id, { name: gym.name, system: 'V scale' });
  const { levels } = await logbook.read(loadGymLayout, gym.id);
  await logbook.write(mergeProblems, await add({ gradeLevelId: levels[1].id }), old);
  expect(await history(old)).toMatchObject({ level: levels[1], problem: { status: 'active' } });
});

it('joins attempts and details, so that a false flash becomes a first send', async () => {
  const { logbook, cave, add, shown, history } = await openProblems();
  const kept = await add({ label: 'Sloper', note: 'Heel', tags: ['a'] });
  const duplicate = await add({ label: 'Other', note: 'Toe', tags: ['A', 'b'], areaId: cave.id });
  await logbook.write(logAttempt, kept, 'fail');
  await logbook.write(logAttempt, duplicate, 'send');
  await logbook.write(mergeProblems, duplicate, kept);
  expect(await shown()).toEqual([kept]);
  expect(await history(duplicate)).toMatchObject({
    problem: { id: kept, label: 'Sloper', note: 'Heel\nToe', tags: ['a', 'b'], areaId: cave.id },
    stats: { attemptCount: 2, sent: true, flashed: false },
  });
  await expect(logbook.write(mergeProblems, kept, duplicate)).rejects.toThrow(
    'one problem already',
  );

  await logbook.write(separateProblems, kept);
  expect(await history(duplicate)).toMatchObject({
    problem: { label: 'Other' },
    stats: { flashed: true },
  });
});

it('offers the likeliest first, and keeps the one that is on the wall', async () => {
  const { logbook, red, cave, slab, add, shown } = await openProblems();
  const otherGrade = await add({ gradeLevelId: red.id, areaId: cave.id });
  const duplicate = await add({ areaId: cave.id });
  const otherWall = await add({ areaId: slab.id });
  await logbook.write(archiveProblems, [duplicate]);
  const again = await add({ areaId: cave.id });
  const candidates = await logbook.read(loadMergeCandidates, again);
  expect(candidates.map(({ problem }) => problem.id)).toEqual([duplicate, otherWall, otherGrade]);
  await logbook.write(mergeProblems, again, duplicate);
  expect(await shown()).toEqual([otherGrade, otherWall, again]);
});

it('deletes a merged problem whole', async () => {
  const { logbook, add, shown } = await openProblems();
  const [kept, duplicate] = [await add(), await add()];
  await logbook.write(logAttempt, duplicate, 'fail');
  await logbook.write(mergeProblems, duplicate, kept);
  expect(await logbook.read(loadProblemDetails, kept)).toMatchObject({ duplicateCount: 1 });
  await logbook.write(removeProblems, [kept]);
  expect(await shown()).toEqual([]);
  expect(await logbook.read((db) => db.count('attempts'))).toBe(0);
});

it('shows every attempt exactly once after any merges, opposite ones included', async () => {
  const index = fc.nat(3);
  const steps = fc.array(
    fc.tuple(fc.constantFrom('log', 'merge', 'synced link', 'separate'), index, index),
  );
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { logbook, gymId, add, history } = await openProblems();
      const ids = [await add(), await add(), await add(), await add()];
      const logged = [];
      for (const [step, from, to] of script) {
        const [a, b] = [ids[from], ids[to]];
        const apart = (await history(a)).problem.id !== (await history(b)).problem.id;
        if (step === 'log') logged.push((await logbook.write(logAttempt, a, 'fail')).attempt.id);
        if (step === 'separate') await logbook.write(separateProblems, a);
        if (step === 'merge' && apart) {
          await logbook.write(mergeProblems, a, b);
          expect((await history(a)).problem.id).toBe((await history(b)).problem.id);
        }
        if (step === 'synced link') {
          await logbook.write(async (tx) =>
            tx.update('problems', [await tx.get('problems', a)], { mergedInto: b }),
          );
        }
      }
      const wall = await logbook.read(loadGymHistories, gymId, 'active');
      expect(wall.flatMap(({ attempts }) => attempts.map(({ id }) => id)).sort()).toEqual(logged);
    }),
    { numRuns: 60 },
  );
});
