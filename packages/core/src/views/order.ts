import { compareIds } from '../collections';
import type { ProblemHistory } from '../problems/history';
import type { Sort } from './definition';
import type { GymParts } from './gymParts';
import { compareRanks, upNextRank } from './upNext';

type PlainField = Exclude<Sort['field'], 'upNext'>;
type SortValue = (history: ProblemHistory) => number | null;

function positions(rows: { id: string }[]): Map<string | undefined, number> {
  return new Map(rows.map(({ id }, index) => [id, index]));
}

function sortValue(field: PlainField, gym: GymParts): SortValue {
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

const signs = { asc: 1, desc: -1 };

/** In either direction, blank values come last and ties stay in the order they were added. */
export function sortByField(
  histories: ProblemHistory[],
  field: PlainField,
  dir: Sort['dir'],
  parts: GymParts,
): ProblemHistory[] {
  const valueOf = sortValue(field, parts);
  return histories
    .map((history) => {
      const value = valueOf(history);
      return { history, key: value === null ? Number.MAX_SAFE_INTEGER : signs[dir] * value };
    })
    .sort((a, b) => a.key - b.key || compareAdded(a.history, b.history))
    .map(({ history }) => history);
}

export function sortProblems(
  histories: ProblemHistory[],
  { field, dir }: Sort,
  parts: GymParts,
  now: number,
): ProblemHistory[] {
  if (field !== 'upNext') return sortByField(histories, field, dir, parts);
  return histories
    .map((history) => ({ history, rank: upNextRank(history, parts.gym, now) }))
    .sort((a, b) => signs[dir] * compareRanks(a.rank, b.rank) || compareAdded(a.history, b.history))
    .map(({ history }) => history);
}
