import type { Area, Gym } from '@logbook/core/entities/entities';
import type { GradeScale } from '@logbook/core/grades/equivalents';
import { loadSettings } from '../settings/settings';
import type { Reader } from '../store/Reader';

/** What Progress offers, whatever its range. */
export interface ProgressOptions {
  /** Oldest first, archived ones last. */
  gyms: Gym[];
  /** Those of the gyms that aren't archived, newest first. */
  areas: Area[];
  gradeScale: GradeScale | null;
}

export async function loadProgressOptions(db: Reader): Promise<ProgressOptions> {
  const [gyms, areas, { gradeScale }] = await Promise.all([
    db.live('gyms', 'true ORDER BY archived, createdAt, id'),
    db.live('areas', 'gymId IN (SELECT id FROM gyms WHERE archived = 0) ORDER BY id DESC'),
    loadSettings(db),
  ]);
  return { gyms, areas, gradeScale };
}
