import { changedFields, rebaseList } from '@logbook/core/changes';
import type { GradingSystem, Gym } from '@logbook/core/entities/entities';
import { isPresetName, preset } from '@logbook/core/grades/presets';
import { gymInput, type GymInput } from '@logbook/core/gyms/gymInput';
import { ValidationError, validate } from '@logbook/core/validation';
import { findNamed, nameIsTaken } from '@logbook/core/text/uniqueNames';
import { saveGradingSystem } from '../grading/saveGradingSystem';
import { deleteRows } from '../store/deleteRows';
import { saveList } from '../store/saveList';
import type { Writer } from '../store/Writer';
import { regradeActiveProblems } from './changeSystem';
import { loadGymLayout, selectGym } from './currentGym';

/** A preset is stored the first time that a gym chooses it, and shared from then on. */
async function chosenSystem(tx: Writer, choice: string): Promise<GradingSystem> {
  const systems = await tx.live('gradingSystems');
  if (isPresetName(choice)) {
    return findNamed(systems, choice) ?? saveGradingSystem(tx, null, preset(choice));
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
  const { name, system, areas, levelMapping } = validate(gymInput, {
    ...(layout && { ...layout.gym, system: layout.gym.systemId }),
    ...(layout && opened ? changedFields(opened, input) : input),
    areas: rebaseList(kept, opened?.areas ?? kept, input.areas ?? []),
  });
  if (nameIsTaken(await tx.live('gyms'), gymId, name)) {
    throw ValidationError.of('name', 'Another gym has this name');
  }

  const { id: systemId } = await chosenSystem(tx, system);
  const gym =
    gymId === null
      ? await tx.insert('gyms', { name, systemId, archived: false, createdAt: tx.now })
      : await tx.get('gyms', gymId);
  if (gym.systemId !== systemId) await regradeActiveProblems(tx, gym.id, systemId, levelMapping);
  await tx.update('gyms', [gym], { name, systemId });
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
