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
    'checksum', (total(problems.updatedAt % 1000000007) FILTER (WHERE createdAt <= since)) || ' ' ||
      (total(attempts.updatedAt % 1000000007) FILTER (WHERE at <= since)),
    'recentIds', json_group_array(DISTINCT problems.id) FILTER (WHERE createdAt > since OR at > since),
    'problemCount', count(DISTINCT problems.id)) AS json
  FROM (SELECT ? AS since) CROSS JOIN problems
    LEFT JOIN attempts ON problemId = problems.id AND attempts.deleted = 0
  WHERE problems.deleted = 0 AND gymId = ? ${status}`;

export function loadRevision(
  db: Reader,
  gymId: string,
  withArchived: boolean,
  since: number,
): Promise<Revision> {
  return db.json(revisionOf(withArchived ? '' : `AND status = 'active'`), [since, gymId]);
}
