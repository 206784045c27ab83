import type { GradeLevel } from '@logbook/core/entities/entities';
import type { SessionSummary } from '@logbook/core/sessions/summary';
import { nameKey } from '@logbook/core/text/names';
import { loadMerges } from '../problems/merges';
import type { Reader } from '../store/Reader';

const EARLIER_SEND = `attempts.deleted = 0 AND outcome = 'send' AND at <= ?3 AND sessionId <> ?4`;

// Each EXISTS stops at its first row, and a level's oldest problems come first in the index.
// A merged duplicate's sends count at the level of the problem that stands for it.
const SENT_EARLIER = `
  WITH levels AS (SELECT value FROM json_each(?1)), merges AS (SELECT key, value FROM json_each(?2))
  SELECT EXISTS (
    SELECT 1 FROM problems
    WHERE deleted = 0 AND gradeLevelId IN levels AND id NOT IN (SELECT key FROM merges)
      AND (climbedBefore = 'sent'
        OR EXISTS (SELECT 1 FROM attempts WHERE problemId = problems.id AND ${EARLIER_SEND}))
  ) OR EXISTS (
    SELECT 1 FROM merges
    CROSS JOIN problems ON problems.id = merges.value
    CROSS JOIN attempts ON problemId = merges.key
    WHERE gradeLevelId IN levels AND ${EARLIER_SEND}
  ) AS sent`;

/**
 * Whether a session's send of this level is the climber's first. The logbook must show easier
 * sends before it and nothing as hard: on its first day it can't know what came before.
 */
export async function isNewGrade(
  db: Reader,
  level: GradeLevel,
  { session, endedAt }: SessionSummary,
): Promise<boolean> {
  if (level.unranked) return false;
  const merges = JSON.stringify(Object.fromEntries(await loadMerges(db)));
  async function sentEarlier(levels: GradeLevel[]): Promise<boolean> {
    const ids = JSON.stringify(levels.map(({ id }) => id));
    const [row] = await db.sql.execute(SENT_EARLIER, [ids, merges, endedAt, session.id]);
    return row?.sent === 1;
  }
  const levels = await db.live('gradeLevels', 'unranked = 0');
  const scale = levels.filter(({ systemId }) => systemId === level.systemId);
  // A V5 in another gym's system was still a V5.
  const namesakes = levels.filter(({ label }) => nameKey(label) === nameKey(level.label));
  const asHard = [...namesakes, ...scale.filter(({ rank }) => rank >= level.rank)];
  return !(await sentEarlier(asHard)) && sentEarlier(scale.filter(({ rank }) => rank < level.rank));
}
