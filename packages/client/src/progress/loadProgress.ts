import { byId, sorted } from '@logbook/core/collections';
import { compareLevels } from '@logbook/core/grades/order';
import type { ClimbedSession, GradeScale, ProgressLog } from '@logbook/core/progress/log';
import { rangeStart, type Range } from '@logbook/core/progress/range';
import type { Weekday } from '@logbook/core/progress/weeks';
import { loadOpenSession } from '../sessions/openSession';
import type { Reader } from '../store/Reader';
import { loadSessionCounts } from './sessionCounts';

export interface ProgressScope {
  /** Null for all gyms, archived ones included. */
  gymId: string | null;
  range: Range;
  firstWeekday: Weekday;
}

export interface LoadedProgress extends ProgressLog {
  now: number;
  /** With no sessions in scope, tells a logbook that is new from a scope that is too narrow. */
  climbedElsewhere: boolean;
  climbedEarlier: boolean;
}

/** The systems that the sessions used, the one climbed most recently first. */
async function loadScales(db: Reader, sessions: ClimbedSession[]): Promise<GradeScale[]> {
  const lastClimbed = new Map<string, number>();
  for (const { byLevel, startedAt } of sessions) {
    for (const levelId of byLevel.keys()) lastClimbed.set(levelId, startedAt);
  }
  // Tombstones too: a level deleted on another device must not hide what was climbed on it.
  const stored = await db.stored('gradeLevels');
  const levels = stored.filter(({ id, deleted }) => !deleted || lastClimbed.has(id));
  const scales = (await db.stored('gradingSystems')).map(({ id, name }) => ({
    id,
    name,
    levels: levels.filter(({ systemId }) => systemId === id).sort(compareLevels),
  }));
  const recency = (scale: GradeScale): number =>
    Math.max(...scale.levels.map(({ id }) => lastClimbed.get(id) ?? -1));
  return sorted(
    scales.filter((scale) => recency(scale) >= 0),
    (a, b) => recency(b) - recency(a),
  );
}

async function anySession(db: Reader, condition: string, gymId: string | null): Promise<boolean> {
  return (await db.live('sessions', `${condition} LIMIT 1`, [gymId])).length > 0;
}

/** The sessions of a range, counted by level, for `progressCharts` to draw. */
export async function loadProgress(
  db: Reader,
  { gymId, range, firstWeekday }: ProgressScope,
): Promise<LoadedProgress> {
  const rows = await db.live(
    'sessions',
    'gymId = coalesce(?, gymId) AND startedAt >= ? ORDER BY startedAt, id',
    [gymId, rangeStart(range, db.now, firstWeekday)],
  );
  const counts = await loadSessionCounts(
    db,
    rows.map(({ id }) => id),
  );
  const gyms = byId(await db.stored('gyms'));
  // A session past its deadline has ended, even while its row waits for a pull to say so.
  const openId = (await loadOpenSession(db))?.session.id;
  const sessions = rows.flatMap(({ id, startedAt, ...row }) => {
    const byLevel = counts.get(id);
    const gymName = gyms.get(row.gymId)?.name ?? '';
    return byLevel ? [{ id, gymName, startedAt, ended: id !== openId, byLevel }] : [];
  });
  const empty = sessions.length === 0;
  return {
    now: db.now,
    sessions,
    scales: await loadScales(db, sessions),
    climbedElsewhere: empty && (await anySession(db, 'gymId <> ?', gymId)),
    climbedEarlier:
      empty && range !== 'All' && (await anySession(db, 'gymId = coalesce(?, gymId)', gymId)),
  };
}
