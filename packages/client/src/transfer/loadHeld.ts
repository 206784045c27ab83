import type { Held } from '@logbook/core/import/NewRows';
import { stretch, type Pace } from '@logbook/core/transfer/pace';
import type { Reader } from '../store/Reader';
import { loadAll } from './bulk';

/** Everything that a CSV file can describe. */
export async function loadHeld(db: Reader, pace: Pace): Promise<Held> {
  return {
    gradingSystems: await db.live('gradingSystems', 'true ORDER BY id'),
    gradeLevels: await db.live('gradeLevels'),
    gyms: await db.live('gyms', 'true ORDER BY archived, id'),
    areas: await db.live('areas'),
    sessions: await db.live('sessions'),
    problems: await loadAll(db, 'problems', stretch(pace, 0, 0.5)),
    attempts: await loadAll(db, 'attempts', stretch(pace, 0.5, 1)),
  };
}
