import type { GradeLevel } from '../entities/entities';
import {
  addCounts,
  sumCounts,
  type Counts,
  type CountsByLevel,
  type NewProblemResult,
} from './counts';

/** A session counts whole on the day and in the week of its start, even if it passed midnight. */
export interface ClimbedSession {
  id: string;
  gymName: string;
  startedAt: number;
  ended: boolean;
  byLevel: CountsByLevel;
}

export interface ClimbedSystem {
  id: string;
  name: string;
  /** Easiest first and unranked last. */
  levels: GradeLevel[];
  attempts: number;
}

/** What Progress is drawn from. */
export interface ProgressLog {
  /** Oldest first. Each has at least one attempt. */
  sessions: ClimbedSession[];
  /** The grading systems climbed in those sessions, the most used first. */
  systems: ClimbedSystem[];
  /** Each session's new problems, by its id. */
  newProblemResults: Map<string, NewProblemResult[]>;
  areaNames: Map<string, string>;
  /** Where the range cuts off earlier sessions. Null if there are none. */
  cutAt: number | null;
}

export function totalOf(sessions: ClimbedSession[]): Counts {
  const total = sumCounts([]);
  sessions.forEach(({ byLevel }) => byLevel.forEach((counts) => addCounts(total, counts)));
  return total;
}

/** The sessions as if only these levels had been climbed. No levels means no filter. */
export function onlyLevels(
  sessions: ClimbedSession[],
  levelIds: readonly string[],
): ClimbedSession[] {
  if (levelIds.length === 0) return sessions;
  const kept = new Set(levelIds);
  return sessions
    .map((session) => ({
      ...session,
      byLevel: new Map(Array.from(session.byLevel).filter(([levelId]) => kept.has(levelId))),
    }))
    .filter(({ byLevel }) => byLevel.size > 0);
}
