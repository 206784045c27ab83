import { splitByPresence } from '@logbook/core/wall/presence';
import type { Wall } from '@logbook/core/wall/wall';
import { loadHistories } from '../problems/histories';
import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { ACTIVE_IN_GYM, HAS_DUPLICATES, mayBeUp } from './problemsUp';
import { loadWallPhoto } from './wallPhoto';

/** Several sets' worth. "Still up?" lists the rest. */
const OLDER_SHOWN = 40;

/** What is up in an area. With null, the problems that have no area. */
export async function loadWall(db: Reader, gymId: string, areaId: string | null): Promise<Wall> {
  const gym = await db.find('gyms', gymId);
  if (!gym) return { areaId, photo: null, up: [], older: [], olderCount: 0 };
  const recent = mayBeUp(gym, db.now);
  const idsWhere = async (condition: string): Promise<string[]> => {
    const params = [gymId, areaId, ...recent.params];
    const rows = await db.fields('problems', ['id'], `${ACTIVE_IN_GYM} AND ${condition}`, params);
    return rows.map(({ id }) => id);
  };
  const [photo, merges, recentIds, otherIds] = await Promise.all([
    loadWallPhoto(db, areaId),
    loadMerges(db, 'problems'),
    idsWhere(`(areaId IS ? OR ${HAS_DUPLICATES}) AND ${recent.condition}`),
    idsWhere(`areaId IS ? AND NOT ${recent.condition} ORDER BY setDate DESC, id DESC`),
  ]);
  const oldIds = otherIds.filter((id) => merges.keptId(id) === id);
  const histories = await loadHistories(db, [...recentIds, ...oldIds.slice(0, OLDER_SHOWN)]);
  const { up, gone } = splitByPresence(
    histories.filter(({ problem }) => problem.status === 'active' && problem.areaId === areaId),
    gym,
    db.now,
  );
  const unread = Math.max(0, oldIds.length - OLDER_SHOWN);
  return { areaId, photo, up, older: gone, olderCount: gone.length + unread };
}
