import { byId, compareIds } from '@logbook/core/collections';
import { latestStart } from '@logbook/core/progress/range';
import { combinedSession } from '@logbook/core/sessions/mergedSession';
import { loadPartsWhere } from '../store/merges';
import type { Reader } from '../store/Reader';

export interface JoinedSession {
  id: string;
  /** The ids under which its attempts are stored. */
  partIds: string[];
  gymName: string;
  startedAt: number;
}

/** The sessions of one gym or all from some time on, oldest first. Joined ones count as one. */
export async function loadSessionsSince(
  db: Reader,
  gymId: string | null,
  since: number,
): Promise<JoinedSession[]> {
  const inScope = 'gymId = coalesce(?, gymId) AND startedAt BETWEEN ? AND ?';
  const [joined, gyms] = await Promise.all([
    loadPartsWhere(db, 'sessions', inScope, [gymId, since, latestStart(db.now)]),
    db.stored('gyms').then(byId),
  ]);
  return joined
    .map((parts) => {
      const session = combinedSession(parts);
      return {
        id: session.id,
        partIds: parts.map(({ id }) => id),
        gymName: gyms.get(session.gymId)?.name ?? '',
        startedAt: session.startedAt,
      };
    })
    .sort((a, b) => a.startedAt - b.startedAt || compareIds(a, b));
}
