import { distinct } from '@logbook/core/collections';
import type { Problem } from '@logbook/core/entities/entities';
import { resolveMerges } from '@logbook/core/problems/merges';
import type { Reader } from '../store/Reader';

/** For each merged duplicate, the id of the problem that stands for it. */
export async function loadMerges(db: Reader): Promise<Map<string, string>> {
  // A link to a deleted problem is void: the duplicate stands by itself and keeps its attempts.
  const duplicates = await db.live(
    'problems',
    `mergedInto IS NOT NULL AND EXISTS (
       SELECT 1 FROM problems AS target
       WHERE target.id = problems.mergedInto AND target.deleted = 0)`,
  );
  return resolveMerges(new Map(duplicates.map(({ id, mergedInto }) => [id, mergedInto ?? id])));
}

/** The ids, followed by those of the duplicates merged into them. */
export function withDuplicates(ids: string[], merges: Map<string, string>): string[] {
  const survivors = new Set(ids);
  const duplicates = Array.from(merges).filter(([, survivor]) => survivors.has(survivor));
  return [...ids, ...duplicates.map(([duplicate]) => duplicate)];
}

/** The problem that a command acts on. It may have been merged on another device meanwhile. */
export async function getSurvivor(db: Reader, id: string): Promise<Problem> {
  return db.get('problems', (await loadMerges(db)).get(id) ?? id);
}

/** Like `getSurvivor`, for many. Deleted problems are left out. */
export async function loadSurvivors(db: Reader, ids: string[]): Promise<Problem[]> {
  const merges = await loadMerges(db);
  return db.liveWith('problems', 'id', distinct(ids.map((id) => merges.get(id) ?? id)));
}
