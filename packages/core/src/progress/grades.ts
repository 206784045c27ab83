import type { GradeLevel } from '../entities/entities';
import { sumCounts, type Counts } from './counts';
import type { ClimbedSession, GradeScale } from './log';
import { overWeeks, type TimePoint } from './series';
import type { Week } from './weeks';

export interface GradeBar {
  level: GradeLevel;
  counts: Counts;
  /** The sessions that added to the bar. */
  sessions: ClimbedSession[];
}

export type GradePoint = TimePoint & { level: GradeLevel };

function sessionsWith(
  count: keyof Counts,
  level: GradeLevel,
  sessions: ClimbedSession[],
): ClimbedSession[] {
  return sessions.filter(({ byLevel }) => (byLevel.get(level.id)?.[count] ?? 0) > 0);
}

/** A bar for each level, hardest first and unranked last. */
function bars(sessions: ClimbedSession[], { levels }: GradeScale, count: keyof Counts): GradeBar[] {
  const ranked = levels.filter(({ unranked }) => !unranked).reverse();
  // One pass: a system may have 30 levels, and a session touches only a few of them.
  const climbed = new Map(
    levels.map(({ id }) => [id, { parts: [] as Counts[], added: [] as ClimbedSession[] }]),
  );
  for (const session of sessions) {
    session.byLevel.forEach((counts, levelId) => {
      const atLevel = climbed.get(levelId);
      atLevel?.parts.push(counts);
      if (counts[count] > 0) atLevel?.added.push(session);
    });
  }
  return [...ranked, ...levels.filter(({ unranked }) => unranked)].map((level) => {
    const { parts = [], added = [] } = climbed.get(level.id) ?? {};
    return { level, counts: sumCounts(parts), sessions: added };
  });
}

/** The pyramid. A grade with no sends stays in it if it lies between two that have some. */
export function sendsPerGrade(sessions: ClimbedSession[], scale: GradeScale): GradeBar[] {
  const all = bars(sessions, scale, 'sends');
  const rankedAndSent = all.map(({ level, counts }) => !level.unranked && counts.sends > 0);
  const [top, bottom] = [rankedAndSent.indexOf(true), rankedAndSent.lastIndexOf(true)];
  return all.filter(({ counts }, index) => counts.sends > 0 || (index > top && index < bottom));
}

/** The grades at which a new problem was tried. The rate is `flashes` ÷ `newProblems`. */
export function flashesPerGrade(sessions: ClimbedSession[], scale: GradeScale): GradeBar[] {
  return bars(sessions, scale, 'newProblems').filter(({ counts }) => counts.newProblems > 0);
}

/** Each week's hardest ranked send, with the sessions that sent it. */
export function highestGrades(weeks: Week[], { levels }: GradeScale): GradePoint[] {
  const hardestFirst = levels.filter(({ unranked }) => !unranked).reverse();
  return overWeeks(weeks, (week) => {
    for (const level of hardestFirst) {
      const sessions = sessionsWith('sends', level, week.sessions);
      if (sessions.length > 0) return [{ at: week.start, level, sessions }];
    }
    return [];
  });
}

/** The axis of `highestGrades`: from the easiest level that it shows to the hardest. */
export function levelsSpanned(points: GradePoint[], { levels }: GradeScale): GradeLevel[] {
  const shown = levels.map(({ id }) => points.some(({ level }) => level.id === id));
  return levels.slice(shown.indexOf(true), shown.lastIndexOf(true) + 1);
}
