import { parseTags } from '@logbook/core/problems/tags';
import { resetTargets } from '@logbook/core/problems/wallReset';
import { NO_FILTER, UP_NEXT } from '@logbook/core/views/definition';
import { describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { openProblems } from '../../testing/openProblems';
import { logAttempt } from '../attempts/logAttempt';
import { loadGymLayout } from '../gyms/currentGym';
import { selectView } from '../views/currentView';
import { archiveProblems, unarchiveProblems } from './archive';
import { editProblem, enterProblem, setDismissed } from './editProblem';
import { loadFormerLevels } from './formerLevels';
import { loadGymHistories } from './histories';
import { loadUsedTags, tagProblems, untagProblems } from './tags';

describe('adding and editing', () => {
  it('trims text, stores blanks as nothing and keeps each tag once', async () => {
    const { add, history } = await openProblems();
    const id = await add({ label: '  ', note: ' Heel ', tags: ['Dyno', ' dyno', 'slab'] });
    expect((await history(id)).problem).toMatchObject({
      label: null,
      note: 'Heel',
      tags: ['Dyno', 'slab'],
      setDate: '2027-01-06',
    });
  });

  it('refuses bad input beside its field', async () => {
    const { logbook, draft, add } = await openProblems();
    const quarry = await logbook.write(seedGym, 'Quarry');
    const id = await add();
    const bad = {
      label: 'x'.repeat(41),
      note: 'x'.repeat(501),
      setDate: '2027-01-07',
      tags: Array.from({ length: 21 }, (_, index) => `tag ${index}`),
      gradeLevelId: quarry.blue.id,
      areaId: quarry.cave.id,
    };
    for (const [field, value] of Object.entries(bad)) {
      const error = { fields: { [field]: expect.any(String) } };
      await expect(logbook.write(enterProblem, { ...draft, [field]: value })).rejects.toMatchObject(
        error,
      );
      await expect(logbook.write(editProblem, id, { [field]: value })).rejects.toMatchObject(error);
    }
  });

  it('takes a problem out of Up next and back', async () => {
    const { logbook, add, shown } = await openProblems();
    const id = await add();
    await logbook.write(setDismissed, id, true);
    expect(await shown()).toEqual([]);
    await logbook.write(setDismissed, id, false);
    expect(await shown()).toEqual([id]);
  });

  it('tags and untags several at once, and offers the most used tag first', async () => {
    const { logbook, add } = await openProblems();
    const ids = [await add({ tags: ['slab', 'Dyno'] }), await add(), await add()];
    await logbook.write(tagProblems, ids, ...parseTags(' #dyno, ,#,Dyno'));
    expect(await logbook.read(loadUsedTags)).toEqual(['dyno', 'slab']);
    await logbook.write(untagProblems, ids, 'DYNO');
    expect(await logbook.read(loadUsedTags)).toEqual(['slab']);
  });
});

describe('archiving', () => {
  it('hides a problem unless the filter asks for it, and keeps its attempts', async () => {
    const { logbook, gymId, add, shown, history } = await openProblems();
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
    const { logbook, gymId, cave, add, shown } = await openProblems();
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
    const { logbook, gym, green, red, add, history } = await openProblems();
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
});
