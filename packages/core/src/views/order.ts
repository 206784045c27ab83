import { compareIds } from '../collections';
import type { ProblemHistory } from '../problems/history';
import type { Sort } from './definition';
import type { GymParts } from './gymParts';
import { upNextKeys } from './upNext';

type SortValue = (history: ProblemHistory) => number | null;

function positions(rows: { id: string }[]): Map<string | undefined, number> {
  return new Map(rows.map(({ id }, index) => [id, index]));
}

function sortValue(field: Exclude<Sort['field'], 'upNext'>, gym: GymParts): SortValue {
  // Neither an unranked level nor one of the gym's former system compares with today's grades.
  const levels = positions(gym.levels.filter(({ unranked }) => !unranked));
  const areas = positions(gym.areas);
  const values: Record<typeof field, SortValue> = {
    grade: ({ level }) => levels.get(level.id) ?? null,
    area: ({ area }) => areas.get(area?.id) ?? null,
    attempts: ({ stats }) => stats.attemptCount,
    quality: ({ stats }) => stats.bestQuality,
    lastClimbed: ({ stats }) => stats.lastClimbedAt,
    added: ({ problem }) => problem.createdAt,
  };
  return values[field];
}

export function compareAdded(
  { problem: a }: ProblemHistory,
  { problem: b }: ProblemHistory,
): number {
  return a.createdAt - b.createdAt || compareIds(a, b);
}

/** In either direction, blank values come last and ties stay in the order they were added. */
export function sortProblems(
  histories: ProblemHistory[],
  { field, dir }: Sort,
  parts: GymParts,
  now: number,
): ProblemHistory[] {
  const sign = dir === 'asc' ? 1 : -1;
  if (field === 'upNext') {
    return histories
      .map((history) => ({ history, keys: upNextKeys(history, parts.gym, now) }))
      .sort(
        ({ keys: a, history: first }, { keys: b, history: second }) =>
          sign * (a[0] - b[0] || a[1] - b[1] || a[2] - b[2]) || compareAdded(first, second),
      )
      .map(({ history }) => history);
  }
  const valueOf = sortValue(field, parts);
  return histories
    .map((history) => {
      const value = valueOf(history);
      return { history, key: value === null ? Number.MAX_SAFE_INTEGER : sign * value };
    })
    .sort((a, b) => a.key - b.key || compareAdded(a.history, b.history))
    .map(({ history }) => history);
}
