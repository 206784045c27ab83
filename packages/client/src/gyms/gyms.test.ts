import { closestLevel, targetLevels } from '@logbook/core/grades/closestLevel';
import { preset } from '@logbook/core/grades/presets';
import { describe, expect, it } from 'vitest';
import { seedGym } from '../../testing/device';
import { openGym } from '../../testing/openGym';
import { logAttempt } from '../attempts/logAttempt';
import { loadHistory } from '../problems/histories';
import { endSession } from '../sessions/endSession';
import { loadOpenSession } from '../sessions/openSession';
import { archiveGym, unarchiveGym } from './archiveGym';
import { addArea } from './areas';
import { loadLevelsOnTheWall } from './changeSystem';
import { loadCurrentGym, loadGymLayout, selectGym } from './currentGym';
import { loadGymContents, removeGym } from './removeGym';
import { saveGym } from './saveGym';

async function setUp() {
  const opened = await openGym();
  const { logbook, gym } = opened;
  return {
    ...opened,
    live: (entity) => logbook.read((db) => db.live(entity, 'true ORDER BY id')),
    edit: (input) =>
      logbook.write(saveGym, gym.id, { name: gym.name, system: gym.systemId, ...input }),
    areaNames: async () => (await logbook.read(loadGymLayout, gym.id)).areas.map((a) => a.name),
  };
}

const fresh = (name) => ({ id: null, name });

describe('adding a gym', () => {
  it('stores its preset and areas, trims names and makes it current', async () => {
    const { logbook } = await setUp();
    const areas = [fresh(' Roof '), fresh('Prow')];
    await logbook.write(saveGym, null, { name: ' Quarry ', system: 'Colours', areas });
    const current = await logbook.read(loadCurrentGym);
    expect(current.gym.name).toBe('Quarry');
    expect(current.levels.map((l) => l.label).join()).toBe('Yellow,Green,Blue,Purple,Red,Black');
    expect(current.areas.map((area) => area.name)).toEqual(['Roof', 'Prow']);
  });

  it('makes a system of its own from the colours tapped, named after it', async () => {
    const { logbook, live } = await setUp();
    const long = 'x'.repeat(39);
    await logbook.write(saveGym, null, { name: `${long}1`, system: 'Colours' });
    await logbook.write(saveGym, null, { name: `${long}2`, system: 'Colours' });
    await logbook.write(saveGym, null, {
      name: 'Arch',
      system: 'Colours',
      colors: ['Pink', 'Grey'],
    });
    expect((await logbook.read(loadCurrentGym)).levels.map((l) => l.label)).toEqual([
      'Pink',
      'Grey',
    ]);
    const systems = await live('gradingSystems');
    expect([systems.length, systems.at(-1).name]).toEqual([4, 'Colours at Arch']);
  });

  it.each([
    [{ system: 'Colours' }, { holdsShowGrade: true, stayUpWeeks: 6 }],
    [{ system: 'Colours', holdsShowGrade: false }, { holdsShowGrade: false }],
    [
      { system: 'Font', stayUpWeeks: null },
      { holdsShowGrade: false, stayUpWeeks: null },
    ],
  ])('with %j has %j, which a rename leaves alone', async (input, expected) => {
    const { logbook } = await setUp();
    const { id, systemId } = await logbook.write(saveGym, null, { name: 'Arch', ...input });
    expect(await logbook.write(saveGym, id, { name: 'Arc', system: systemId })).toMatchObject(
      expected,
    );
  });

  it('shares a scale between gyms', async () => {
    const { logbook } = await setUp();
    const first = await logbook.write(saveGym, null, { name: 'A', system: 'Font' });
    const second = await logbook.write(saveGym, null, { name: 'B', system: 'Font' });
    expect(second.systemId).toBe(first.systemId);
  });

  it.each([
    [{ name: '  ' }, { name: 'Enter a name' }],
    [{ name: 'x'.repeat(41) }, { name: 'Use 40 characters or fewer' }],
    [{ name: 'HARBOUR ' }, { name: 'Another gym has this name' }],
    [{ areas: [fresh('Cave'), fresh('cave')] }, { 'areas.1.name': 'Another area has this name' }],
    [{ colors: ['Blue'] }, { colors: 'Tap at least 2 colours' }],
    [{ areas: [fresh('')] }, { 'areas.0.name': 'Enter a name' }],
    [{ system: '00000000-0000-7000-8000-00000000000a' }, { system: 'Choose a grading system' }],
  ])('refuses %j and stores nothing', async (input, fields) => {
    const { logbook, live } = await setUp();
    await expect(
      logbook.write(saveGym, null, { name: 'Quarry', system: 'Colours', ...input }),
    ).rejects.toMatchObject({ fields });
    expect(await live('gyms')).toHaveLength(1);
    expect(await live('gradingSystems')).toHaveLength(1);
  });
});

describe('areas', () => {
  it('are renamed, reordered and added in one save, and two may swap names', async () => {
    const { edit, cave, slab, areaNames, live } = await setUp();
    await edit({ areas: [fresh('Roof'), { ...slab, name: 'Cave' }, { ...cave, name: 'Slab' }] });
    expect(await areaNames()).toEqual(['Roof', 'Cave', 'Slab']);
    expect(await live('areas')).toMatchObject([{ id: cave.id, name: 'Slab' }, { id: slab.id }, {}]);
  });

  it('leave their problems with no area when deleted', async () => {
    const { edit, cave, slab, addProblem, live, areaNames } = await setUp();
    await addProblem({ areaId: cave.id });
    await addProblem({ areaId: slab.id });
    await edit({ areas: [slab], removedAreaIds: [cave.id] });
    expect(await areaNames()).toEqual(['Slab']);
    expect(await live('problems')).toMatchObject([{ areaId: null }, { areaId: slab.id }]);
  });

  it('that arrived while the form was open are kept', async () => {
    const { logbook, gym, edit, cave, slab, areaNames } = await setUp();
    await logbook.write(addArea, gym.id, 'Roof');
    await edit({ areas: [slab, cave] });
    expect(await areaNames()).toEqual(['Slab', 'Cave', 'Roof']);
  });

  it('are not doubled by adding a name that is there', async () => {
    const { logbook, gym, cave, areaNames } = await setUp();
    expect(await logbook.write(addArea, gym.id, ' cave')).toEqual(cave);
    await expect(logbook.write(addArea, gym.id, ' ')).rejects.toThrow('Enter a name');
    expect(await areaNames()).toEqual(['Cave', 'Slab']);
  });

  it('are not stamped by a save that changes nothing', async () => {
    const { edit, gym, cave, slab, live } = await setUp();
    expect(await edit({ areas: [cave, slab] })).toEqual(gym);
    expect(await live('areas')).toEqual([cave, slab]);
  });
});

describe('changing a gym’s system', () => {
  it('asks about each level on the wall, and leaves archived problems as they are', async () => {
    const { logbook, gym, edit, addProblem, blue, green, red, live } = await setUp();
    const problems = [
      await addProblem(),
      await addProblem({ gradeLevelId: red.id }),
      await addProblem({ gradeLevelId: green.id, status: 'archived' }),
      await addProblem({ status: 'archived' }),
    ];
    expect(await logbook.read(loadLevelsOnTheWall, gym.id)).toEqual([
      { level: blue, problemCount: 1 },
      { level: red, problemCount: 1 },
    ]);
    await expect(
      edit({ system: 'V scale', levelMapping: { [blue.id]: 'V2' } }),
    ).rejects.toMatchObject({ fields: { [`levelMapping.${red.id}`]: 'Choose what Red becomes' } });
    expect(await live('gradingSystems')).toHaveLength(1);

    await edit({ system: 'V scale', levelMapping: { [blue.id]: 'V2', [red.id]: 'V5' } });
    const histories = await Promise.all(problems.map(({ id }) => logbook.read(loadHistory, id)));
    expect(histories.map(({ level }) => level.label)).toEqual(['V2', 'V5', 'Green', 'Blue']);
  });

  it('can archive the wall instead, so that past sessions keep their grades', async () => {
    const { edit, addProblem, blue, live } = await setUp();
    await addProblem();
    await edit({ system: 'V scale', archiveWall: true });
    expect(await live('problems')).toMatchObject([{ status: 'archived', gradeLevelId: blue.id }]);
  });

  it.each([
    ['Joker', 'Joker'],
    ['Yellow', 'Yellow 2'],
  ])('offers to take an unranked %s along as an unranked %s', async (oldLabel, label) => {
    const { logbook, edit, addProblem, blue } = await setUp();
    const joker = { ...blue, label: oldLabel, unranked: true };
    await logbook.write((tx) => tx.put('gradeLevels', [joker]));
    const { id } = await addProblem();
    const offered = closestLevel(joker, [], targetLevels([joker], preset('Colours').levels));
    const { systemId } = await edit({
      system: 'Colours',
      levelMapping: { [joker.id]: offered.label },
    });
    expect((await logbook.read(loadHistory, id)).level).toMatchObject({
      systemId,
      label,
      unranked: true,
    });
  });
});

describe('archiving a gym', () => {
  it('ends its session and selects another gym, which stays selected on unarchiving', async () => {
    const { logbook, gym, draft } = await setUp();
    const quarry = await logbook.write(seedGym, 'Quarry');
    await logbook.write(selectGym, gym.id);
    const { attempt } = await logbook.write(logAttempt, draft, 'send');
    expect(await logbook.write(archiveGym, gym.id)).toBe(attempt.sessionId);
    expect(await logbook.read(loadOpenSession)).toBeNull();
    await logbook.write(unarchiveGym, gym.id);
    expect((await logbook.read(loadCurrentGym)).gym.id).toBe(quarry.gym.id);
  });

  it('leaves a session at another gym open', async () => {
    const { logbook, draft } = await setUp();
    const quarry = await logbook.write(seedGym, 'Quarry');
    await logbook.write(logAttempt, draft, 'send');
    expect(await logbook.write(archiveGym, quarry.gym.id)).toBeNull();
    expect(await logbook.read(loadOpenSession)).not.toBeNull();
  });
});

describe('deleting a gym', () => {
  it('removes what it counted, with its views and areas, and nothing of another gym', async () => {
    const { logbook, gym, draft, addProblem, live } = await setUp();
    const quarry = await logbook.write(seedGym, 'Quarry');
    const { attempt } = await logbook.write(logAttempt, draft, 'fail');
    await logbook.write(endSession);
    const duplicate = await addProblem({ mergedInto: attempt.problemId });
    await logbook.write(logAttempt, duplicate.id, 'send');
    await logbook.write(endSession);
    await addProblem({ status: 'archived' });
    await logbook.write(logAttempt, { gymId: quarry.gym.id, gradeLevelId: quarry.red.id }, 'send');
    for (const gymId of [gym.id, null]) {
      const view = { gymId, name: 'View', filter: '{}', sort: '{}', sortOrder: 0 };
      await logbook.write((tx) => tx.insert('savedViews', view));
    }

    const contents = await logbook.read(loadGymContents, gym.id);
    expect(contents).toEqual({ problems: 2, sessions: 2, attempts: 2 });
    await logbook.write(removeGym, gym.id);
    for (const entity of ['problems', 'sessions']) {
      expect(await live(entity)).toMatchObject([{ gymId: quarry.gym.id }]);
    }
    expect(await live('attempts')).toHaveLength(1);
    expect(await live('areas')).toEqual([quarry.cave, quarry.slab]);
    expect(await live('savedViews')).toMatchObject([{ gymId: null }]);
    expect((await logbook.read(loadCurrentGym)).gym.name).toBe('Quarry');
  });
});
