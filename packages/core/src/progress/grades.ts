import { rankedOnly, type Grade, type GradeAxis } from './axes';
import { addCounts, sumCounts, type Counts } from './counts';
import type { ClimbedSession } from './log';
import { overWeeks, type TimePoint } from './series';
import type { Week } from './weeks';

export interface GradeBar {
  grade: Grade;
  counts: Counts;
  /** The sessions that added to the bar. */
  sessions: ClimbedSession[];
}

export type GradePoint = TimePoint & { grade: Grade };

/** A bar for each grade, hardest first and unranked last. */
function bars(
  sessions: ClimbedSession[],
  { grades, gradeOf }: GradeAxis,
  count: keyof Counts,
): GradeBar[] {
  const inOrder = [...rankedOnly(grades).reverse(), ...grades.filter(({ unranked }) => unranked)];
  const barOf = new Map<Grade | undefined, GradeBar>(
    inOrder.map((grade) => [grade, { grade, counts: sumCounts([]), sessions: [] }]),
  );
  for (const session of sessions) {
    session.byLevel.forEach((counts, levelId) => {
      const bar = barOf.get(gradeOf.get(levelId));
      if (!bar) return;
      addCounts(bar.counts, counts);
      if (counts[count] > 0 && bar.sessions.at(-1) !== session) bar.sessions.push(session);
    });
  }
  return Array.from(barOf.values());
}

/** The pyramid. A grade with no sends stays in it if it lies between two that have some. */
export function sendsPerGrade(sessions: ClimbedSession[], axis: GradeAxis): GradeBar[] {
  const all = bars(sessions, axis, 'sends');
  const rankedAndSent = all.map(({ grade, counts }) => !grade.unranked && counts.sends > 0);
  const [top, bottom] = [rankedAndSent.indexOf(true), rankedAndSent.lastIndexOf(true)];
  return all.filter(({ counts }, index) => counts.sends > 0 || (index > top && index < bottom));
}

/** The grades at which a new problem was tried. The rate is `flashes` ÷ `newProblems`. */
export function flashesPerGrade(sessions: ClimbedSession[], axis: GradeAxis): GradeBar[] {
  return bars(sessions, axis, 'newProblems').filter(({ counts }) => counts.newProblems > 0);
}

const harder = (held: Grade | undefined, grade: Grade | undefined): Grade | undefined =>
  grade && !grade.unranked && (!held || grade.position > held.position) ? grade : held;

function hardestSent({ byLevel }: ClimbedSession, { gradeOf }: GradeAxis): Grade | undefined {
  let hardest: Grade | undefined;
  byLevel.forEach(({ sends }, levelId) => {
    if (sends > 0) hardest = harder(hardest, gradeOf.get(levelId));
  });
  return hardest;
}

/** Each week's hardest ranked send, with the sessions that sent it. */
export function highestGrades(weeks: Week[], axis: GradeAxis): GradePoint[] {
  return overWeeks(weeks, (week) => {
    const bests = week.sessions.map((session) => hardestSent(session, axis));
    const grade = bests.reduce(harder);
    const sessions = week.sessions.filter((_, index) => bests[index] === grade);
    return grade ? [{ at: week.start, grade, sessions }] : [];
  });
}

/** From the easiest grade that `highestGrades` shows to the hardest. */
export function gradesSpanned(points: GradePoint[], { grades }: GradeAxis): Grade[] {
  const sent = new Set(points.map(({ grade }) => grade));
  const shown = grades.map((grade) => sent.has(grade));
  return grades.slice(shown.indexOf(true), shown.lastIndexOf(true) + 1);
}
