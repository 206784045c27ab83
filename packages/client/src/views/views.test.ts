import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';
import { unusedStartingPoints } from '@logbook/core/views/startingPoints';
import { withoutDeleted } from '@logbook/core/views/view';
import { describe, expect, it } from 'vitest';
import { openDevice, seedGym } from '../../testing/device';
import { loadListedView } from '../../testing/listedView';
import { nodeSql } from '../../testing/nodeSql';
import { logAttempt, rateAttempt } from '../attempts/logAttempt';
import { loadGymLayout } from '../gyms/currentGym';
import { addProblem } from '../problems/editProblem';
import { changeList, dealView, selectView } from './currentView';
import {
  addStartingPoint,
  deleteView,
  loadViewChoices,
  loadViews,
  renameView,
  reorderViews,
  saveView,
  takesFromOtherGyms,
  updateView,
} from './savedViews';

const where = (filter, sort = UP_NEXT.sort) => ({ filter: { ...NO_FILTER, ...filter }, sort });

async function setUp() {
  const sql = nodeSql();
  const { logbook } = await openDevice({ sql });
  const seeded = await logbook.write(seedGym);
  const gymId = seeded.gym.id;
  const add = (label, level, area) =>
    logbook.write(addProblem, { gymId, label, gradeLevelId: level.id, areaId: area.id });
  const problems = {
    a: await add('a', seeded.green, seeded.cave),
    b: await add('b', seeded.blue, seeded.cave),
    c: await add('c', seeded.red, seeded.slab),
  };
  const current = () => logbook.read(loadListedView, gymId);
  const shown = async () => (await current()).matching.map(({ problem }) => problem.label).join('');
  const save = (name, definition = UP_NEXT) => logbook.write(saveView, gymId, name, definition);
  const names = async () => (await logbook.read(loadViews)).map(({ name }) => name);
  return { ...seeded, ...problems, sql, logbook, gymId, current, shown, save, names };
}

describe('the selected view', () => {
  it('is the one just saved, also after a restart, and Up next once that is deleted', async () => {
    const { sql, logbook, gymId, cave, b, save, shown, current } = await setUp();
    await logbook.write(logAttempt, b.id, 'fail');
    const view = await save(
      ' Projects ',
      where({ areaIds: [cave.id] }, { field: 'attempts', dir: 'desc' }),
    );
    expect(await shown()).toBe('ba');
    const restarted = await openDevice({ sql });
    expect((await restarted.logbook.read(loadListedView, gymId)).name).toBe('Projects');
    await logbook.write(deleteView, view.id);
    expect(await current()).toMatchObject({ name: 'Up next', isUpNext: true, fault: null });
  });

  it('keeps its key through logging and renaming, and changes it with the filter or sort', async () => {
    const { logbook, gymId, a, save, current } = await setUp();
    const view = await save('Mine', where({ status: ['sent', 'unsent'] }));
    const { key } = await current();
    await logbook.write(logAttempt, a.id, 'send');
    await logbook.write(renameView, view.id, 'Ours');
    await logbook.write(selectView, gymId, view.id, where({ status: ['unsent', 'sent'] }));
    expect(await current()).toMatchObject({ key, name: 'Ours', unsaved: null });

    await logbook.write(selectView, gymId, view.id, where({ status: ['sent'] }));
    expect(await current()).toMatchObject({ name: 'Ours (edited)', unsaved: 'filter' });
    expect((await current()).key).not.toBe(key);
  });

  it('follows its grade bounds when levels are reordered', async () => {
    const { logbook, green, blue, save, shown } = await setUp();
    await save('Easy', where({ gradeMinId: green.id, gradeMaxId: blue.id }));
    expect(await shown()).toBe('ab');
    await logbook.write((tx) => tx.update('gradeLevels', [green], { rank: 4 }));
    expect(await shown()).toBe('abc');
  });

  it('reports a deleted area or grade without widening, and can be repaired', async () => {
    const { logbook, gymId, cave, slab, red, save, shown, current } = await setUp();
    await save('Hard', where({ gradeMinId: red.id }));
    await logbook.write((tx) => tx.remove('gradeLevels', [red]));
    expect(await current()).toMatchObject({ fault: expect.stringMatching(/grade/), matching: [] });

    const view = await save('Walls', where({ areaIds: [cave.id, slab.id] }));
    await logbook.write((tx) => tx.remove('areas', [slab]));
    expect((await current()).fault).toMatch(/area/);
    expect(await shown()).toBe('ab');
    const filter = withoutDeleted(
      (await current()).filter,
      await logbook.read(loadGymLayout, gymId),
    );
    await logbook.write(updateView, gymId, view.id, where(filter));
    expect((await current()).fault).toBeNull();

    await logbook.write((tx) => tx.remove('areas', [cave]));
    expect(await shown()).toBe('');
  });

  it('keeps an unreadable filter as it is until the climber replaces it', async () => {
    const { logbook, gymId, save, shown } = await setUp();
    const view = await save('Future');
    await logbook.write((tx) => tx.update('savedViews', [view], { filter: '{"angle":40}' }));
    await logbook.write(renameView, view.id, 'Steep');
    expect(await logbook.read(loadViews)).toMatchObject([{ filter: '{"angle":40}' }]);
    expect(await shown()).toBe('');
    await logbook.write(updateView, gymId, view.id, UP_NEXT);
    expect(await shown()).toBe('abc');
  });
});

describe('the list’s unsaved changes', () => {
  const byGrade = { field: 'grade', dir: 'desc' };

  it('reach the deck only when they are dealt, and then under another name', async () => {
    const { logbook, gymId } = await setUp();
    const choices = () => logbook.read(loadViewChoices, gymId);
    await logbook.write(changeList, gymId, { sort: byGrade });
    expect(await choices()).toMatchObject({ listed: { sort: byGrade }, selected: UP_NEXT });
    await logbook.write(dealView, gymId, null, (await choices()).listChanges);
    const dealt = { name: 'Up next (sorted)', sort: byGrade };
    expect(await choices()).toMatchObject({ listed: dealt, selected: dealt });
    await logbook.write(selectView, gymId, null);
    expect(await choices()).toMatchObject({ listed: UP_NEXT, selected: UP_NEXT });
  });

  it('update a view without undoing what another device changed meanwhile', async () => {
    const { logbook, gymId, save, current } = await setUp();
    const view = await save('Mine');
    await logbook.write(changeList, gymId, { sort: byGrade, filter: { attemptsMin: 2 } });
    await logbook.write((tx) => tx.update('savedViews', [view], { filter: '{"tags":["dyno"]}' }));
    const { listed } = await logbook.read(loadViewChoices, gymId);
    await logbook.write(updateView, gymId, view.id, listed);
    expect(await current()).toMatchObject(where({ tags: ['dyno'], attemptsMin: 2 }, byGrade));
  });

  it('can’t be saved with a range of attempts that ends before it starts', async () => {
    const { save } = await setUp();
    await expect(save('None', where({ attemptsMin: 5, attemptsMax: 2 }))).rejects.toThrow(
      'more attempts',
    );
  });
});

describe('saved views', () => {
  it('belong to their gym only while they name its grades or areas', async () => {
    const { logbook, gymId, cave, save } = await setUp();
    const { gym: quarry } = await logbook.write(seedGym, 'Quarry');
    const view = await save('Mine', where({ tags: ['dyno'] }));
    await logbook.write(selectView, quarry.id, view.id);
    expect((await logbook.read(loadListedView, quarry.id)).name).toBe('Mine');
    const inCave = where({ areaIds: [cave.id] });
    expect(await logbook.read(takesFromOtherGyms, view, NO_FILTER)).toBe(false);
    expect(await logbook.read(takesFromOtherGyms, view, inCave.filter)).toBe(true);
    await logbook.write(updateView, gymId, view.id, inCave);
    expect((await logbook.read(loadListedView, quarry.id)).name).toBe('Up next');
  });

  it('may share a name only across gyms', async () => {
    const { logbook, cave, save } = await setUp();
    const quarry = await logbook.write(seedGym, 'Quarry');
    await save('Steep', where({ areaIds: [cave.id] }));
    await logbook.write(saveView, quarry.gym.id, 'Steep', where({ areaIds: [quarry.cave.id] }));
    for (const name of ['STEEP', 'up next', '  ', 'x'.repeat(41)]) {
      await expect(save(name)).rejects.toMatchObject({ fields: { name: expect.any(String) } });
    }
  });

  it('are limited to 30, not counting deleted ones', async () => {
    const { logbook, save, names } = await setUp();
    const first = await save('View 1');
    for (let number = 2; number <= 30; number++) await save(`View ${number}`);
    await expect(save('View 31')).rejects.toThrow('You can keep 30 views');
    await logbook.write(deleteView, first.id);
    await save('View 31');
    expect((await names()).slice(-2)).toEqual(['View 30', 'View 31']);
  });

  it('reorder around those that the picker doesn’t show', async () => {
    const { logbook, save, names } = await setUp();
    const [one, , three, four] = [
      await save('1'),
      await save('2'),
      await save('3'),
      await save('4'),
    ];
    await logbook.write(reorderViews, [four.id, one.id, three.id]);
    expect(await names()).toEqual(['4', '2', '1', '3']);
  });

  it('start from Projects, Warm-ups and Smooth it out, each offered until it is used', async () => {
    const { logbook, gymId, a, b, c, shown } = await setUp();
    const send = async ({ id }, stars) =>
      logbook.write(rateAttempt, (await logbook.write(logAttempt, id, 'send')).attempt.id, stars);
    await send(a, 5);
    await send(b, 2);
    await logbook.write(logAttempt, c.id, 'fail');
    const held = {};
    for (const start of unusedStartingPoints([])) {
      const tap = () => logbook.write(addStartingPoint, gymId, start);
      await Promise.all([tap(), tap()]);
      held[start.name] = await shown();
    }
    expect(held).toEqual({ Projects: 'c', 'Warm-ups': 'ab', 'Smooth it out': 'b' });
    expect(unusedStartingPoints(await logbook.read(loadViews))).toEqual([]);
  });
});
