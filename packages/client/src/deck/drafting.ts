import type { Area } from '@logbook/core/entities/entities';
import type { Reader } from '../store/Reader';

const LAST_USED = `SELECT areaId FROM (
    SELECT id, areaId, createdAt AS usedAt FROM problems
    WHERE deleted = 0 AND gymId = ? AND status = 'active'
    UNION ALL
    SELECT problemId, areaId, at FROM attempts JOIN problems ON problems.id = problemId
    WHERE attempts.deleted = 0 AND sessionId = (
      SELECT id FROM sessions WHERE deleted = 0 AND gymId = ? ORDER BY startedAt DESC LIMIT 1))
  ORDER BY usedAt DESC, id DESC LIMIT 1`;

/** Where a new problem most likely is: beside the one last climbed or added. */
export async function loadLastUsedAreaId(
  db: Reader,
  gymId: string,
  areas: Area[],
): Promise<string | null> {
  const [latest] = await db.sql.execute(LAST_USED, [gymId, gymId]);
  return (latest ? areas.find(({ id }) => id === latest.areaId) : areas[0])?.id ?? null;
}
