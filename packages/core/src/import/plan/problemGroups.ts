import { distinct, groupBy, sorted } from '../../collections';
import type { FileProblem } from '../climbLog';
import { gradeKey } from '../grades/scales';
import { matchKey } from '../words';
import type { UsedGrade } from './planLevels';

/** A file's problems that have one gym, area, grade and status, and so are placed alike. */
export interface ProblemGroup extends Pick<FileProblem, 'gym' | 'area' | 'grade' | 'status'> {
  count: number;
}

const total = (groups: ProblemGroup[]): number => groups.reduce((sum, { count }) => sum + count, 0);

/** Groups by a name, however it is spelled, under its commonest spelling. */
export function byName(
  groups: ProblemGroup[],
  nameOf: (group: ProblemGroup) => string,
  keyOf: (name: string) => string = matchKey,
): [string, ProblemGroup[]][] {
  return Array.from(groupBy(groups, (group) => keyOf(nameOf(group))).values(), (members) => {
    const spellings = sorted(groupBy(members, nameOf), ([, a], [, b]) => total(b) - total(a));
    return [spellings[0]?.[0] ?? '', members];
  });
}

export const gradesOf = (groups: ProblemGroup[]): UsedGrade[] =>
  byName(groups, ({ grade }) => grade.label, gradeKey).flatMap(([label, members]) =>
    members[0] ? { ...members[0].grade, label, count: total(members) } : [],
  );

/** The system that an export says a gym is on now. Only archived problems can be on another. */
export const statedSystem = (groups: ProblemGroup[]): string | null =>
  (groups.find(({ status }) => status === 'active') ?? groups.at(-1))?.grade.system ?? null;

/** Whether the file ranks the grades of all its gyms alike. */
export function ranksAgree(groups: ProblemGroup[]): boolean {
  const grades = groups.map(({ grade }) => grade).filter(({ rank }) => rank !== null);
  const pairs = distinct(grades.map(({ rank, label }) => `${rank} ${matchKey(label)}`)).length;
  return (
    grades.every(({ rank }) => rank !== undefined) &&
    pairs === distinct(grades.map(({ rank }) => rank)).length &&
    pairs === distinct(grades.map(({ label }) => matchKey(label))).length
  );
}
