import { parseTags } from '@logbook/core/problems/tags';
import { resetTargets } from '@logbook/core/problems/wallReset';
import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { loadListedView } from '../../testing/listedView';
import { openGym } from '../../testing/openGym';
import { logAttempt } from '../attempts/logAttempt';
import { loadGymLayout } from '../gyms/currentGym';
import { saveGym } from '../gyms/saveGym';
import { selectView } from '../views/currentView';
import { archiveProblems, unarchiveProblems } from './archive';
import { addProblem, editProblem, setDismissed } from './editProblem';
import { loadFormerLevels } from './formerLevels';
import { loadGymHistories, loadHistory } from './histories';
import { mergeProblems, separateProblems } from './mergeProblems';
import { loadMergeCandidates, loadProblemDetails } from './problemDetails';
import { removeProblems } from './removeProblems';
import { loadUsedTags, tagProblems, untagProblems } from './tags';

async function setUp() {
  const opened = await openGym();
  const { logbook, draft } = opened;
  const { gymId } = draft;
  const add = async (fields = {}) => (await logbook.write(addProblem, { ...draft, ...fields })).id;
  const shown = async () =>
    (await logbook.read(loadListedView, gymId)).matching.map(({ problem }) => problem.id);
  const history = (id) => logbook.read(loadHistory, id);
  return { ...opened, gymId, add, shown, history };
}

describe('adding and editing', () => {
  it('trims text, stores blanks as nothing and keeps each tag once', async () => {
    const { add, history } = await setUp();
    const id = await add({ label: '  ', note: ' Heel ', tags: ['Dyno', ' dyno', 'slab'] });
    expect((await history(id)).problem).toMatchObject({
      label: null,
      note: 'Heel',
      tags: ['Dyno', 'slab'],
      setDate: '2027-01-06',
    });
  });

  it('refuses bad input beside its field', async () => {
    const { logbook, add } = await setUp();
    const quarry = await logbook.write(seedGym, 'Quarry');
    const id = await add();
    const bad = {
      label: 'x'.repeat(41),
      note: 'x'.repeat(501),
      setDate: '2027-02-30',
      tags: Array.from({ length: 21 }, (_, index) => `tag ${index}`),
      gradeLevelId: quarry.blue.id,
      areaId: quarry.cave.id,
    };
    for (const [field, value] of Object.entries(bad)) {
      const error = { fields: { [field]: expect.any(String) } };
      await expect(add({ [field]: value })).rejects.toMatchObject(error);
      await expect(logbook.write(editProblem, id, { [field]: value })).rejects.toMatchObject(error);
    }
  });

  it('takes a problem out of Up next and back', async () => {
    const { logbook, add, shown } = await setUp();
    const id = await add();
    await logbook.write(setDismissed, id, true);
    expect(await shown()).toEqual([]);
    await logbook.write(setDismissed, id, false);
    expect(await shown()).toEqual([id]);
  });

  it('tags and untags several at once, and offers the most used tag first', async () => {
    const { logbook, add } = await setUp();
    const ids = [await add({ tags: ['slab', 'Dyno'] }), await add(), await add()];
    await logbook.write(tagProblems, ids, ...parseTags(' dyno, ,Dyno'));
    expect(await logbook.read(loadUsedTags)).toEqual(['dyno', 'slab']);
    await logbook.write(untagProblems, ids, 'DYNO');
    expect(await logbook.read(loadUsedTags)).toEqual(['slab']);
  });
});

describe('archiving', () => {
  it('hides a problem unless the filter asks for it, and keeps its attempts', async () => {
    const { logbook, gymId, add, shown, history } = await setUp();
    const [gone, stays] = [await add(), await add()];
    await logbook.write(logAttempt, gone, 'send');
    await logbook.write(archiveProblems, [gone]);
    expect(await shown()).toEqual([stays]);
    expect((await history(gone)).stats.flashed).toBe(true);
    const filter = { ...NO_FILTER, status: ['archived'] };
    await logbook.write(selectView, gymId, null, { ...UP_NEXT, filter });
    expect(await shown()).toEqual([gone]);
  });

  it('undoes a wall reset without bringing back what was archived before it', async () => {
    const { logbook, gymId, cave, add, shown } = await setUp();
    const [old, current, loose] = [
      await add({ areaId: cave.id }),
      await add({ areaId: cave.id }),
      await add(),
    ];
    await logbook.write(archiveProblems, [old]);
    const targets = resetTargets(
      await logbook.read(loadGymHistories, gymId, 'active'),
      await logbook.read(loadGymLayout, gymId),
    );
    expect(targets.map(({ name, problems }) => `${name} ${problems.length}`).join()).toBe(
      'Cave 1,Slab 0,No area 1,Green 0,Blue 2,Red 0',
    );
    const archived = await logbook.write(archiveProblems, [old, current]);
    expect(await shown()).toEqual([loose]);
    await logbook.write(unarchiveProblems, archived);
    expect(await shown()).toEqual([current, loose]);
  });

  it('gives a unarchived problem the level chosen in the gym’s new system, or the closest', async () => {
    const { logbook, gym, green, red, add, history } = await setUp();
    const ids = [
      await add({ gradeLevelId: green.id }),
      await add(),
      await add({ gradeLevelId: red.id }),
    ];
    await logbook.write(archiveProblems, ids);
    await logbook.write(async (tx) => {
      const system = await tx.insert('gradingSystems', { name: 'New', createdAt: tx.now });
      for (const [rank, label] of ['V0', 'green', 'V2', 'V3', 'V4'].entries()) {
        await tx.insert('gradeLevels', { ...red, systemId: system.id, label, rank });
      }
      await tx.update('gyms', [gym], { systemId: system.id });
    });
    await logbook.write(editProblem, ids[1], { label: 'Still editable' });
    expect((await history(ids[1])).level.label).toBe('Blue');
    const { inUse } = await logbook.read(loadFormerLevels, ids);
    expect(inUse.map(({ level }) => level.label)).toEqual(['Green', 'Blue', 'Red']);
    expect(await logbook.write(unarchiveProblems, ids, { [red.id]: 'V3' })).toEqual(ids);
    expect(await logbook.read(loadFormerLevels, ids)).toBeNull();
    const unarchived = await Promise.all(ids.map(history));
    expect(unarchived.map(({ level }) => level.label)).toEqual(['green', 'V2', 'V3']);
  });

  it('gives a problem of a former system the grade of the duplicate merged into it', async () => {
    const { logbook, gym, add, history } = await setUp();
    const old = await add();
    await logbook.write(archiveProblems, [old]);
    await logbook.write(saveGym, gym.id, { name: gym.name, system: 'V scale' });
    const { levels } = await logbook.read(loadGymLayout, gym.id);
    await logbook.write(mergeProblems, await add({ gradeLevelId: levels[1].id }), old);
    expect(await history(old)).toMatchObject({ level: levels[1], problem: { status: 'active' } });
  });
});

describe('merging', () => {
  it('joins attempts and details, so that a false flash becomes a first send', async () => {
    const { logbook, cave, add, shown, history } = await setUp();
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

  it('offers the likeliest first, and puts an archived duplicate back on the wall', async () => {
    const { logbook, red, cave, slab, add, shown } = await setUp();
    const otherGrade = await add({ gradeLevelId: red.id, areaId: cave.id });
    const duplicate = await add({ areaId: cave.id });
    const otherWall = await add({ areaId: slab.id });
    await logbook.write(archiveProblems, [duplicate]);
    const again = await add({ areaId: cave.id });
    const candidates = await logbook.read(loadMergeCandidates, again);
    expect(candidates.map(({ problem }) => problem.id)).toEqual([duplicate, otherWall, otherGrade]);
    await logbook.write(mergeProblems, again, duplicate);
    expect(await shown()).toEqual([otherGrade, duplicate, otherWall]);
  });

  it('deletes a merged problem whole', async () => {
    const { logbook, add, shown } = await setUp();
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
        const { logbook, gymId, add, history } = await setUp();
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
});
