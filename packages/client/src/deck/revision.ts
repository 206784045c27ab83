import type { Reader } from '../store/Reader';

/** Tells what may have changed in a gym since some time, without reading its problems. */
interface Revision {
  /** Changes with any edit, deletion or late arrival of a problem or attempt from up to that time. */
  checksum: string;
  /** The problems that were added or climbed after it. */
  recentIds: string[];
  problemCount: number;
}

// The remainders keep the sums exact, however many rows there are.
const revisionOf = (status: string): string => `SELECT json_object(
    'checksum', (total(ownSum) FILTER (WHERE createdAt <= ?1)) || ' ' || total(attemptSum),
    'recentIds', json_group_array(id) FILTER (WHERE createdAt > ?1 OR lastAt > ?1),
    'problemCount', count(*)) AS json
  FROM (
    SELECT problems.id, createdAt, max(at) AS lastAt, problems.updatedAt % 1000000007 AS ownSum,
      total(attempts.updatedAt % 1000000007) FILTER (WHERE at <= ?1) AS attemptSum
    FROM problems LEFT JOIN attempts ON problemId = problems.id AND attempts.deleted = 0
    WHERE problems.deleted = 0 AND gymId = ?2 ${status} GROUP BY problems.rowid)`;

export function loadRevision(
  db: Reader,
  gymId: string,
  withArchived: boolean,
  since: number,
): Promise<Revision> {
  return db.json(revisionOf(withArchived ? '' : `AND status = 'active'`), [since, gymId]);
}
