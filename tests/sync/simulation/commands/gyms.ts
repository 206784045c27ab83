import { removeGradingSystem } from '@logbook/client/grading/removeGrades';
import { saveGradingSystem } from '@logbook/client/grading/saveGradingSystem';
import { archiveGym, unarchiveGym } from '@logbook/client/gyms/archiveGym';
import { addArea } from '@logbook/client/gyms/areas';
import { removeGym } from '@logbook/client/gyms/removeGym';
import { saveGym } from '@logbook/client/gyms/saveGym';
import { command, deletion } from './command';

export const gyms = [
  command('add gym', 3, async (tx, choose) => {
    const system = choose.chance(0.3) ? 'Colours' : await choose.anyId('gradingSystems');
    await saveGym(tx, null, { name: choose.name(), system, areas: [{ id: null, name: 'Cave' }] });
  }),
  command('edit gym', 2, async (tx, choose) => {
    const { id, systemId } = await choose.any('gyms');
    const removedAreaIds = await choose.someIds('areas', 'gymId = ?', id);
    await saveGym(tx, id, {
      name: choose.name(),
      system: systemId,
      removedAreaIds,
      holdsShowGrade: choose.chance(0.5),
      stayUpWeeks: choose.chance(0.5) ? 4 : null,
    });
  }),
  command('change system', 1, async (tx, choose) => {
    const { id, name } = await choose.any('gyms');
    const { systemId: system, label } = await choose.any('gradeLevels');
    const levelMapping = Object.fromEntries(
      (await choose.all('gradeLevels')).map((level) => [level.id, label]),
    );
    await saveGym(tx, id, { name, system, levelMapping, archiveWall: choose.chance(0.3) });
  }),
  command('add area', 1, async (tx, choose) =>
    addArea(tx, await choose.anyId('gyms'), choose.name()),
  ),
  command('archive gym', 1, async (tx, choose) => archiveGym(tx, await choose.anyId('gyms'))),
  command('unarchive gym', 1, async (tx, choose) => unarchiveGym(tx, await choose.anyId('gyms'))),
  deletion('delete gym', 2, async (tx, choose) => removeGym(tx, await choose.anyId('gyms'))),
  command('add system', 1, (tx, choose) =>
    saveGradingSystem(tx, null, { name: choose.name(), levels: ['A', 'B'].map(choose.level) }),
  ),
  command('edit system', 3, async (tx, choose) => {
    const { id, name } = await choose.any('gradingSystems');
    const [first, ...others] = choose.shuffle(await choose.all('gradeLevels', 'systemId = ?', id));
    const levels = [...others, choose.level(choose.name())];
    const removedLevelIds = first && choose.chance(0.7) ? [first.id] : [];
    await saveGradingSystem(tx, id, { name, levels, removedLevelIds });
  }),
  command('delete system', 3, async (tx, choose) =>
    removeGradingSystem(tx, await choose.anyId('gradingSystems')),
  ),
];
