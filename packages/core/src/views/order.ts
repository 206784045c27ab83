import { compareIds } from '../collections';
import type { ProblemHistory } from '../problems/history';
import type { Sort } from './definition';
import type { GymParts } from './gymParts';
import { compareRanks, upNextRank, type Rank } from './upNext';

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

/** A problem with its place in an order, which is worked out once and not at each comparison. */
export interface Ranked {
  history: ProblemHistory;
  rank: Rank;
}

/** Ties stay in the order they were added. */
export function compareRanked(a: Ranked, b: Ranked): number {
  return compareRanks(a.rank, b.rank) || compareAdded(a.history, b.history);
}

type Ranker = (history: ProblemHistory) => Rank;

/** In either direction, blank values come last. */
function fieldRanker(field: PlainField, dir: Sort['dir'], parts: GymParts): Ranker {
  const valueOf = sortValue(field, parts);
  return (history) => {
    const value = valueOf(history);
    return value === null ? [1, 0, 0] : [0, signs[dir] * value, 0];
  };
}

export function ranker({ field, dir }: Sort, parts: GymParts, now: number): Ranker {
  if (field !== 'upNext') return fieldRanker(field, dir, parts);
  const sign = signs[dir];
  return (history) => {
    const rank = upNextRank(history, parts.gym, now);
    return [sign * rank[0], sign * rank[1], sign * rank[2]];
  };
}

export function sortByField(
  histories: ProblemHistory[],
  field: PlainField,
  dir: Sort['dir'],
  parts: GymParts,
): ProblemHistory[] {
  const rankOf = fieldRanker(field, dir, parts);
  return histories
    .map((history) => ({ history, rank: rankOf(history) }))
    .sort(compareRanked)
    .map(({ history }) => history);
}
