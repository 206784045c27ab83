import type { Gym } from '@logbook/core/entities/entities';
import { loadGradingSystems, type SystemLayout } from '../grading/systems';
import type { Reader } from '../store/Reader';
import { loadCurrentGym } from './currentGym';

export interface GymList {
  /** Oldest first, archived ones included. */
  gyms: Gym[];
  currentGymId: string | null;
  systems: SystemLayout[];
}

export async function loadGymList(db: Reader): Promise<GymList> {
  return {
    gyms: await db.live('gyms', 'true ORDER BY createdAt, id'),
    currentGymId: (await loadCurrentGym(db))?.gym.id ?? null,
    systems: await loadGradingSystems(db),
  };
}
