import type { Gym } from '@logbook/core/entities/entities';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { localDay } from '@logbook/core/time';
import { splitByPresence, stayUpTime } from '@logbook/core/wall/presence';
import { loadGymHistories, loadHistoriesWhere } from '../problems/histories';
import { countProblems } from '../problems/mergedProblems';
import type { Reader } from '../store/Reader';
import type { SqlValue } from '../store/sql';

export const ACTIVE_IN_GYM = `gymId = ? AND status = 'active'`;

/** Such a problem may owe its area or its latest attempt to a duplicate. */
export const HAS_DUPLICATES =
  'id IN (SELECT mergedInto FROM problems WHERE mergedInto IS NOT NULL)';

/**
 * SQL that is true of every problem that may be up, and of few others. It spares reading years of
 * problems that were never archived. `isProbablyGone` decides among those that it lets through.
 */
export function mayBeUp(gym: Gym, now: number): { condition: string; params: SqlValue[] } {
  const since = Math.max(0, now - stayUpTime(gym));
  return {
    condition: `(setDate >= ? OR ifnull(confirmedAt, -1) >= ? OR ${HAS_DUPLICATES} OR id IN (
      SELECT problemId FROM attempts
      WHERE sessionId IN (SELECT id FROM sessions WHERE startedAt >= ?)))`,
    params: [localDay(since), since, since],
  };
}

/** A gym's problems that are neither archived nor probably gone. */
export async function loadProblemsUp(db: Reader, gym: Gym): Promise<ProblemHistory[]> {
  const { condition, params } = mayBeUp(gym, db.now);
  const candidates = await loadHistoriesWhere(db, `${ACTIVE_IN_GYM} AND ${condition}`, [
    gym.id,
    ...params,
  ]);
  return splitByPresence(candidates, gym, db.now).up;
}

export async function loadProbablyGone(db: Reader, gymId: string): Promise<ProblemHistory[]> {
  const gym = await db.find('gyms', gymId);
  return gym ? splitByPresence(await loadGymHistories(db, gymId, 'active'), gym, db.now).gone : [];
}

export async function countProbablyGone(db: Reader, gymId: string): Promise<number> {
  const gym = await db.find('gyms', gymId);
  if (!gym) return 0;
  const [activeCount, up] = await Promise.all([
    countProblems(db, ACTIVE_IN_GYM, [gymId]),
    loadProblemsUp(db, gym),
  ]);
  return activeCount - up.length;
}
