import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { hasArchivedProblems } from '@logbook/client/problems/archive';
import type { Reader } from '@logbook/client/store/Reader';
import { loadViewProblems } from '@logbook/client/views/currentView';
import { ACTIVE_IN_GYM, loadProblemsUp } from '@logbook/client/wall/problemsUp';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { MOST_AT_ONCE } from './useListGroups';

/** The problems that are up, then also those that are probably gone, then also the archive. */
type Extent = 'up' | 'active' | 'all';

export interface Loaded {
  all: ProblemHistory[];
  /** The result says what it holds, because the previous one stays until it arrives. */
  extent: Extent;
  /** The gym has archived problems that weren't read. */
  hidesArchived: boolean;
}

/** So few are read and drawn sooner in one go than in two. */
const FEW = 200;

/** React Query compares each result with the last, value by value, unless it is of a class. */
class TooLongToCompare {}

/** At least the wanted extent of a gym's problems. */
export async function loadListed(db: Reader, gymId: string, wanted: Extent): Promise<Loaded> {
  const [gym, activeCount, hasArchived] = await Promise.all([
    loadGymLayout(db, gymId).then((layout) => layout?.gym),
    db.count('problems', ACTIVE_IN_GYM, [gymId]),
    hasArchivedProblems(db, gymId),
  ]);
  const hidesArchived = hasArchived && wanted !== 'all';
  // On a board nothing comes down.
  if (gym?.stayUpWeeks && wanted === 'up' && activeCount > FEW) {
    return { all: await loadProblemsUp(db, gym), extent: 'up', hidesArchived };
  }
  const all = await loadViewProblems(db, gymId, wanted === 'all');
  const loaded: Loaded = { all, extent: wanted === 'all' ? 'all' : 'active', hidesArchived };
  return all.length > MOST_AT_ONCE ? Object.assign(new TooLongToCompare(), loaded) : loaded;
}
