import { countProblem, type SessionCounts } from '@logbook/core/progress/counts';
import type { ProgressLog } from '@logbook/core/progress/log';
import { latestStart, rangeStart, type Range } from '@logbook/core/progress/range';
import type { Weekday } from '@logbook/core/progress/weeks';
import { loadOpenSession } from '../sessions/openSession';
import type { Reader } from '../store/Reader';
import { forEachClimbedProblem } from './climbedProblems';
import { loadSessionsSince } from './climbedSessions';
import { loadClimbedSystems } from './climbedSystems';

export interface ProgressScope {
  /** Null for all gyms, archived ones included. */
  gymId: string | null;
  range: Range;
  firstWeekday: Weekday;
}

export interface LoadedProgress extends ProgressLog {
  scope: ProgressScope;
  now: number;
  /** With no sessions in scope, tells a logbook that is new from a gym that is. */
  climbedElsewhere: boolean;
  /** How many sessions are left out because they start far in the future. */
  misdated: number;
}

const IN_GYM = 'gymId = coalesce(?, gymId)';
const ANY_EARLIER = `SELECT json_quote(EXISTS (
  SELECT 1 FROM sessions WHERE deleted = 0 AND ${IN_GYM} AND startedAt < ?)) AS json`;

/** The sessions of a range, counted by level. */
export async function loadProgress(db: Reader, scope: ProgressScope): Promise<LoadedProgress> {
  const { gymId } = scope;
  const start = rangeStart(scope.range, db.now, scope.firstWeekday);
  const [joined, open, areas, earlier, misdated] = await Promise.all([
    loadSessionsSince(db, gymId, start),
    // A session past its deadline has ended, even while its row waits for a pull to say so.
    loadOpenSession(db),
    db.fields('areas', ['id', 'name'], IN_GYM, [gymId]),
    db.json<0 | 1>(ANY_EARLIER, [gymId, start]),
    db.count('sessions', `${IN_GYM} AND startedAt > ?`, [gymId, latestStart(db.now)]),
  ]);

  const bySession = new Map<string, SessionCounts>();
  for (const { partIds } of joined) {
    const counts: SessionCounts = { byLevel: new Map(), newProblemResults: [] };
    for (const id of partIds) bySession.set(id, counts);
  }
  await forEachClimbedProblem(db, Array.from(bySession.keys()), (problem) =>
    countProblem(problem, bySession),
  );

  const sessions: ProgressLog['sessions'] = [];
  const newProblemResults: ProgressLog['newProblemResults'] = new Map();
  const attemptsByLevel = new Map<string, number>();
  for (const { id, partIds, gymName, startedAt } of joined) {
    const counts = bySession.get(id);
    if (!counts?.byLevel.size) continue;
    const ended = !open || !partIds.includes(open.session.id);
    sessions.push({ id, gymName, startedAt, ended, byLevel: counts.byLevel });
    newProblemResults.set(id, counts.newProblemResults);
    counts.byLevel.forEach(({ attempts }, levelId) =>
      attemptsByLevel.set(levelId, attempts + (attemptsByLevel.get(levelId) ?? 0)),
    );
  }
  return {
    scope,
    now: db.now,
    sessions,
    newProblemResults,
    systems: await loadClimbedSystems(db, attemptsByLevel),
    areaNames: new Map(areas.map(({ id, name }) => [id, name])),
    cutAt: earlier ? start : null,
    climbedElsewhere:
      sessions.length === 0 &&
      (await db.live('sessions', 'gymId <> ? LIMIT 1', [gymId])).length > 0,
    misdated,
  };
}
