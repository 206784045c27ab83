import { groupBy } from '../collections';
import type { GymParts } from '../views/gymParts';
import { sortProblems } from '../views/order';
import type { ProblemHistory } from './history';

/** What a gym takes down at once: a wall, or the circuit of one grade. */
export interface ResetTarget {
  kind: 'area' | 'grade';
  /** The area's or the level's id. Null stands for the problems that have no area. */
  id: string | null;
  name: string;
  problems: ProblemHistory[];
}

/** Every area and grade of a gym with its active problems. An empty one can still get a new set. */
export function resetTargets(active: ProblemHistory[], gym: GymParts): ResetTarget[] {
  const inOrder = (field: 'area' | 'grade'): ProblemHistory[] =>
    sortProblems(active, { field, dir: 'asc' }, gym);
  const byArea = groupBy(inOrder('grade'), ({ area }) => area?.id ?? null);
  const byLevel = groupBy(inOrder('area'), ({ level }) => level.id);
  const noArea = { id: null, name: gym.areas.length > 0 ? 'No area' : 'Whole gym' };
  const areas = byArea.has(null) ? [...gym.areas, noArea] : gym.areas;
  return [
    ...areas.map(({ id, name }): ResetTarget => ({
      kind: 'area',
      id,
      name,
      problems: byArea.get(id) ?? [],
    })),
    ...gym.levels.map(({ id, label }): ResetTarget => ({
      kind: 'grade',
      id,
      name: label,
      problems: byLevel.get(id) ?? [],
    })),
  ];
}
