import { changedFields, rebaseList } from '@logbook/core/changes';
import type { GradingSystem, Gym } from '@logbook/core/entities/entities';
import { isPresetName, isSharedPreset, ownSystemName, preset } from '@logbook/core/grades/presets';
import { isColorScale } from '@logbook/core/grades/swatches';
import { gymInput, type GymInput } from '@logbook/core/gyms/gymInput';
import { ValidationError, validate } from '@logbook/core/validation';
import { findNamed, freeName, nameIsTaken } from '@logbook/core/text/uniqueNames';
import { saveGradingSystem } from '../grading/saveGradingSystem';
import { archiveProblems } from '../problems/archive';
import { deleteRows } from '../store/deleteRows';
import { saveList } from '../store/saveList';
import type { Writer } from '../store/Writer';
import { loadIdsOnTheWall, regradeActiveProblems } from './changeSystem';
import { loadGymLayout, selectGym } from './currentGym';

/** A shared preset is stored the first time that a gym chooses it, and any other each time. */
async function chosenSystem(
  tx: Writer,
  { name, system: choice, colors }: GymInput,
): Promise<GradingSystem> {
  const systems = await tx.live('gradingSystems');
  if (isPresetName(choice) && isSharedPreset(choice)) {
    return findNamed(systems, choice) ?? saveGradingSystem(tx, null, preset(choice));
  }
  if (isPresetName(choice)) {
    const own = { ...preset(choice, colors), name: freeName(systems, ownSystemName(name, choice)) };
    return saveGradingSystem(tx, null, own);
  }
  const system = systems.find(({ id }) => id === choice);
  if (!system) throw ValidationError.of('system', 'Choose a grading system');
  return system;
}

/**
 * Creates a gym (with a null id), which becomes the current one, or edits a gym. Given the values
 * that its form opened with, it saves only what differs from them.
 */
export async function saveGym(
  tx: Writer,
  gymId: string | null,
  input: GymInput,
  opened?: GymInput,
): Promise<Gym> {
  const layout = gymId === null ? null : await loadGymLayout(tx, gymId);
  const stored = layout?.areas ?? [];
  const removed = stored.filter(({ id }) => input.removedAreaIds?.includes(id));
  const kept = stored.filter((area) => !removed.includes(area));
  const valid = validate(gymInput, {
    ...(layout && { ...layout.gym, system: layout.gym.systemId }),
    ...(layout && opened ? changedFields(opened, input) : input),
    areas: rebaseList(kept, opened?.areas ?? kept, input.areas ?? []),
  });
  const { name, areas, stayUpWeeks } = valid;
  if (nameIsTaken(await tx.live('gyms'), gymId, name)) {
    throw ValidationError.of('name', 'Another gym has this name');
  }

  const { id: systemId } = await chosenSystem(tx, valid);
  const holdsShowGrade =
    valid.holdsShowGrade ?? isColorScale(await tx.live('gradeLevels', 'systemId = ?', [systemId]));
  const fields = { name, systemId, holdsShowGrade, stayUpWeeks };
  const gym =
    gymId === null
      ? await tx.insert('gyms', { ...fields, archived: false, createdAt: tx.now })
      : await tx.get('gyms', gymId);
  if (gym.systemId !== systemId) {
    if (valid.archiveWall) await archiveProblems(tx, await loadIdsOnTheWall(tx, gym.id));
    else await regradeActiveProblems(tx, gym.id, systemId, valid.levelMapping);
  }
  await tx.update('gyms', [gym], fields);
  await deleteRows(tx, 'areas', removed);
  await saveList(
    tx,
    'areas',
    kept,
    areas.map((area, sortOrder) => ({
      id: area.id,
      fields: { gymId: gym.id, name: area.name, sortOrder },
    })),
  );
  if (gymId === null) await selectGym(tx, gym.id);
  return tx.get('gyms', gym.id);
}
