import { preset, presetNames } from '@logbook/core/grades/presets';
import { describe, expect, it } from 'vitest';
import { openDevice } from '../../testing/device';
import { openGym } from '../../testing/openGym';
import { removeGym } from '../gyms/removeGym';
import { saveGym } from '../gyms/saveGym';
import { removeGradingSystem } from './removeGrades';
import { saveGradingSystem } from './saveGradingSystem';
import { loadGradingSystems } from './systems';

async function setUp() {
  const opened = await openGym();
  const { logbook, gym } = opened;
  return {
    ...opened,
    edit: (levels, removed = []) =>
      logbook.write(saveGradingSystem, gym.systemId, {
        name: 'Harbour grades',
        levels,
        removedLevelIds: removed.map(({ id }) => id),
      }),
    ranks: async () =>
      (await logbook.read(loadGradingSystems))[0].levels.map((l) => `${l.rank} ${l.label}`),
  };
}

const level = (label, rest = {}) => ({
  id: null,
  label,
  colorHex: '#112233',
  unranked: false,
  ...rest,
});
const levels = (count) => Array.from({ length: count }, (_, index) => level(`L${index}`));

describe('a grading system', () => {
  it.each(presetNames)('can be saved from the %s preset', async (name) => {
    const { logbook } = await openDevice();
    await logbook.write(saveGradingSystem, null, preset(name));
    const [stored] = await logbook.read(loadGradingSystems);
    expect(stored.levels.map((l) => l.label)).toEqual(preset(name).levels.map((l) => l.label));
  });

  it.each([
    [{ levels: levels(1) }, { levels: 'A grading system needs 2 to 30 levels' }],
    [{ levels: levels(31) }, { levels: 'A grading system needs 2 to 30 levels' }],
    [{ levels: [level('A'), level('a ')] }, { 'levels.1.label': 'Another level has this label' }],
    [{ levels: [level('A'), level(' ')] }, { 'levels.1.label': 'Enter a label' }],
    [
      { levels: [level('A'), level('B', { colorHex: '#12F' })] },
      { 'levels.1.colorHex': 'Use six hex digits, such as #2F6FD6' },
    ],
    [
      { levels: ['A', 'B'].map((label) => level(label, { unranked: true })) },
      { levels: 'At least one level must be ranked' },
    ],
    [
      { levels: [level('A', { equivalent: 'V4' }), level('B'), level('C', { equivalent: '6A' })] },
      { levels: 'C is harder than A, so its equivalent can’t be easier' },
    ],
    [{ name: 'harbour GRADES' }, { name: 'Another grading system has this name' }],
  ])('is refused with a message for the field (%#)', async (input, fields) => {
    const { logbook } = await setUp();
    await expect(
      logbook.write(saveGradingSystem, null, { name: 'Tags', levels: levels(30), ...input }),
    ).rejects.toMatchObject({ fields });
  });

  it('ranks levels by their place, with unranked ones last', async () => {
    const { edit, ranks, green, blue, red } = await setUp();
    await edit([level('Joker', { unranked: true }), red, green, level('Pink')], [blue]);
    expect(await ranks()).toEqual(['1 Red', '2 Green', '3 Pink', '4 Joker']);
  });

  it('stores an equivalent, keeps it when an edit leaves it out, and clears it', async () => {
    const { logbook, edit, green, blue, red } = await setUp();
    const stored = async () =>
      (await logbook.read((db) => db.get('gradeLevels', blue.id))).equivalent;
    await edit([green, { ...blue, equivalent: 'V3' }, red]);
    await edit([green, level('Navy', { id: blue.id }), red]);
    expect(await stored()).toBe('V3');
    await edit([green, { ...blue, equivalent: null }, red]);
    expect(await stored()).toBeNull();
  });

  it('keeps a level that arrived while the editor was open', async () => {
    const { edit, ranks, green, blue } = await setUp();
    await edit([blue, green]);
    expect(await ranks()).toEqual(['1 Blue', '2 Green', '3 Red']);
  });
});

describe('a level that problems use', () => {
  it('can be renamed but not deleted, even if they are archived', async () => {
    const { edit, ranks, addProblem, green, blue, red } = await setUp();
    await addProblem({ status: 'archived' });
    await expect(edit([green, red], [blue])).rejects.toThrow(
      'Blue is used by 1 problem, so it can’t be deleted.',
    );
    await edit([green, { ...blue, label: 'Navy' }, red]);
    expect(await ranks()).toEqual(['1 Green', '2 Navy', '3 Red']);
  });

  it('is not held by a merged duplicate', async () => {
    const { logbook, edit, addProblem, green, blue, red } = await setUp();
    const survivor = await addProblem({ gradeLevelId: red.id });
    const duplicate = await addProblem({ mergedInto: survivor.id });
    await edit([green, red], [blue]);
    const moved = await logbook.read((db) => db.get('problems', duplicate.id));
    expect(moved.gradeLevelId).toBe(red.id);
  });
});

describe('deleting a grading system', () => {
  it('is refused until no gym and no problem uses it', async () => {
    const { logbook, gym, addProblem } = await setUp();
    const remove = () => logbook.write(removeGradingSystem, gym.systemId);
    await expect(remove()).rejects.toThrow('used by Harbour');
    await addProblem({ status: 'archived' });
    await logbook.write(saveGym, gym.id, { name: gym.name, system: 'Numbers' });
    await expect(remove()).rejects.toThrow('still used by 1 archived problem');
    await logbook.write(removeGym, gym.id);
    await remove();
    expect(await logbook.read(loadGradingSystems)).toMatchObject([
      { system: { name: 'Numbers at Harbour' } },
    ]);
    expect(await logbook.read((db) => db.count('gradeLevels'))).toBe(10);
  });
});
