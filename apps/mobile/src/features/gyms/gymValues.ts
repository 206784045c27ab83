import type { SystemLayout } from '@logbook/client/grading/systems';
import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { DEFAULT_STAY_UP_WEEKS } from '@logbook/core/entities/entities';
import type { PresetName } from '@logbook/core/grades/presets';
import type { GymInput } from '@logbook/core/gyms/gymInput';
import { createdSystem } from '@/shared/grading/createdSystem';

export type GymValues = Required<GymInput>;

/** Colours, unless the climber has just made a system that no gym has yet. */
function systemForNewGym(systems: SystemLayout[]): string {
  const created = systems.find(({ system }) => system.id === createdSystem.getState().systemId);
  return created?.gyms.length === 0 ? created.system.id : ('Colours' satisfies PresetName);
}

export function gymValues(layout: GymLayout | null, systems: SystemLayout[]): GymValues {
  return {
    name: layout?.gym.name ?? '',
    system: layout?.gym.systemId ?? systemForNewGym(systems),
    colors: [],
    holdsShowGrade: layout?.gym.holdsShowGrade ?? null,
    stayUpWeeks: layout ? layout.gym.stayUpWeeks : DEFAULT_STAY_UP_WEEKS,
    areas: layout?.areas.map(({ id, name }) => ({ id, name })) ?? [],
    removedAreaIds: [],
    levelMapping: {},
    archiveWall: false,
  };
}
