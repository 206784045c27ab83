import type { GradeLevel } from '../entities/entities';
import { sumCounts, type Counts, type CountsByLevel } from './counts';

/** A session counts whole on the day and in the week of its start, even if it passed midnight. */
export interface ClimbedSession {
  id: string;
  gymName: string;
  startedAt: number;
  ended: boolean;
  byLevel: CountsByLevel;
}

export interface GradeScale {
  id: string;
  name: string;
  /** Easiest first and unranked last. */
  levels: GradeLevel[];
}

/** What the charts are drawn from. */
export interface ProgressLog {
  /** Oldest first. Each has at least one attempt. */
  sessions: ClimbedSession[];
  /** The grading systems climbed in those sessions. */
  scales: GradeScale[];
}

export function totalOf(sessions: ClimbedSession[]): Counts {
  return sumCounts(sessions.map(({ byLevel }) => sumCounts(byLevel.values())));
}

/** The log as if only these levels had been climbed. No levels means no filter. */
export function onlyLevels(log: ProgressLog, levelIds: readonly string[]): ProgressLog {
  if (levelIds.length === 0) return log;
  const kept = new Set(levelIds);
  return {
    sessions: log.sessions
      .map((session) => ({
        ...session,
        byLevel: new Map(Array.from(session.byLevel).filter(([levelId]) => kept.has(levelId))),
      }))
      .filter(({ byLevel }) => byLevel.size > 0),
    scales: log.scales
      .map((scale) => ({ ...scale, levels: scale.levels.filter(({ id }) => kept.has(id)) }))
      .filter(({ levels }) => levels.length > 0),
  };
}
