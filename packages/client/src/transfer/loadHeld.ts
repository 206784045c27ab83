import type { Held } from '@logbook/core/import/plan/NewRows';
import { pauseAt, progressBetween, type ProgressCallback } from '@logbook/core/transfer/progress';
import type { Reader } from '../store/Reader';
import { loadAll } from './bulk';

/** Everything that a CSV file can describe. */
export async function loadHeld(db: Reader, onProgress: ProgressCallback): Promise<Held> {
  return {
    gradingSystems: await db.live('gradingSystems', 'true ORDER BY id'),
    gradeLevels: await db.live('gradeLevels'),
    gyms: await db.live('gyms', 'true ORDER BY archived, id'),
    areas: await db.live('areas'),
    sessions: await loadAll(db, 'sessions', pauseAt(onProgress, 0)),
    problems: await loadAll(db, 'problems', progressBetween(onProgress, 0, 0.5)),
    attempts: await loadAll(db, 'attempts', progressBetween(onProgress, 0.5, 1)),
  };
}
