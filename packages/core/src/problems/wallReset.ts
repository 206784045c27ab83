import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { groupBy } from '../collections';
import type { GymParts } from '../views/gymParts';
import { sortByField } from '../views/order';
import { setAt } from '../wall/presence';
import type { ProblemHistory } from './history';

/** What a gym takes down at once: a wall, or the circuit of one grade. */
export interface ResetTarget {
  kind: 'area' | 'grade';
  /** The area's or the level's id. Null stands for the problems that have no area. */
  id: string | null;
  name: string;
  colorHex?: string;
  problems: ProblemHistory[];
}

/** Every area and grade of a gym with its active problems. An empty one can still get a new set. */
export function resetTargets(active: ProblemHistory[], gym: GymParts): ResetTarget[] {
  const inOrder = (field: 'area' | 'grade'): ProblemHistory[] =>
    sortByField(active, field, 'asc', gym);
  const byArea = groupBy(inOrder('grade'), ({ area }) => area?.id ?? null);
  const byLevel = groupBy(inOrder('area'), ({ level }) => level.id);
  const noArea = { id: null, name: gym.areas.length > 0 ? 'No area' : 'Whole gym' };
  const areas = byArea.has(null) || gym.areas.length === 0 ? [...gym.areas, noArea] : gym.areas;
  return [
    ...areas.map(({ id, name }): ResetTarget => ({
      kind: 'area',
      id,
      name,
      problems: byArea.get(id) ?? [],
    })),
    ...gym.levels.map(({ id, label, colorHex }): ResetTarget => ({
      kind: 'grade',
      id,
      name: label,
      colorHex,
      problems: byLevel.get(id) ?? [],
    })),
  ];
}

export type ResetTimeName =
  'Just now' | 'Today' | '3 days ago' | 'Last week' | '2 weeks ago' | 'Last month';

/** The rough answers to when a wall was reset. Nothing has been climbed since "Just now". */
export function resetTimes(now: number): Record<ResetTimeName, number> {
  const ago = (days: number): number => startOfDay(subDays(now, days)).getTime();
  return {
    'Just now': Infinity,
    Today: ago(0),
    '3 days ago': ago(3),
    'Last week': ago(7),
    '2 weeks ago': ago(14),
    'Last month': ago(30),
  };
}

/** A problem that was set or climbed after a reset can't have come down in it. */
export function isFromBefore({ problem, stats }: ProblemHistory, resetAt: number): boolean {
  return Math.max(setAt(problem), stats.lastClimbedAt ?? 0) < resetAt;
}

export interface NewSetChoice {
  name: string;
  colorHex?: string;
  place: { gradeLevelId: string; areaId: string | null };
}

/** What is left to say about a new problem: its grade in a reset area, its area in a reset grade. */
export function newSetChoices({ kind, id }: ResetTarget, gym: GymParts): NewSetChoice[] {
  if (kind === 'grade' && id !== null) {
    return [...gym.areas, { id: null, name: 'No area' }].map((area) => ({
      name: area.name,
      place: { gradeLevelId: id, areaId: area.id },
    }));
  }
  return gym.levels.map((level) => ({
    name: level.label,
    colorHex: level.colorHex,
    place: { gradeLevelId: level.id, areaId: id },
  }));
}
