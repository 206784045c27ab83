import { loadMerges } from '../store/merges';
import type { Reader } from '../store/Reader';
import { IN_LIST } from '../store/sql';

/** The sessions of one gym, or of all. Joined ones count once. */
export async function countSessions(db: Reader, gymId: string | null = null): Promise<number> {
  const { duplicateIds } = await loadMerges(db, 'sessions');
  const condition = `gymId = coalesce(?, gymId) AND id NOT ${IN_LIST}`;
  return db.count('sessions', condition, [gymId, JSON.stringify(duplicateIds)]);
}
