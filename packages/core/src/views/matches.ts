import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { GradeLevel } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { nameKey } from '../text/names';
import type { Filter, Status } from './definition';

/**
 * The levels from one bound to the other, whichever is now the easier. An unranked level is in
 * a range only as one of its bounds, and a bound that no longer exists leaves the range empty.
 */
export function levelsInRange(
  { gradeMinId, gradeMaxId }: Filter,
  levels: GradeLevel[],
): GradeLevel[] {
  const from = gradeMinId === null ? 0 : levels.findIndex(({ id }) => id === gradeMinId);
  const to =
    gradeMaxId === null ? levels.length - 1 : levels.findIndex(({ id }) => id === gradeMaxId);
  if (from < 0 || to < 0) return [];
  return levels
    .slice(Math.min(from, to), Math.max(from, to) + 1)
    .filter(({ id, unranked }) => !unranked || id === gradeMinId || id === gradeMaxId);
}

/** "Archived" alone is the whole archive. Beside other statuses, it extends them to the archive. */
function hasStatus({ problem, stats }: ProblemHistory, wanted: Status[]): boolean {
  const archived = problem.status === 'archived';
  if (archived && !wanted.includes('archived')) return false;
  if (wanted.every((status) => status === 'archived')) return archived || wanted.length === 0;
  if (!stats.sent) return wanted.includes('unsent');
  return wanted.includes('sent') || (stats.flashed && wanted.includes('flashed'));
}

/** The statuses that hold the same problems as these do, and their like from the archive. */
export function includingArchived(wanted: Status[]): Status[] {
  return wanted.length === 0 ? ['unsent', 'sent', 'archived'] : [...wanted, 'archived'];
}

export function within(value: number | null, min: number | null, max: number | null): boolean {
  if (min === null && max === null) return true;
  return value !== null && value >= (min ?? value) && value <= (max ?? value);
}

/** Tells whether a problem meets every condition of the filter. */
export function matcher(
  filter: Filter,
  levels: GradeLevel[],
  now: number,
): (history: ProblemHistory) => boolean {
  const anyGrade = filter.gradeMinId === null && filter.gradeMaxId === null;
  const levelIds = new Set(levelsInRange(filter, levels).map(({ id }) => id));
  const areaIds = new Set<string | undefined>(filter.areaIds);
  const tags = new Set(filter.tags.map(nameKey));
  // Calendar days, to agree with the "19 days ago" beside the problem.
  const climbedBefore =
    filter.lastClimbedDays === null
      ? Infinity
      : startOfDay(subDays(now, filter.lastClimbedDays - 1)).getTime();

  return (history) => {
    const { problem, level, area, stats } = history;
    return (
      hasStatus(history, filter.status) &&
      (anyGrade || levelIds.has(level.id)) &&
      (areaIds.size === 0 || areaIds.has(area?.id)) &&
      within(stats.attemptCount, filter.attemptsMin, filter.attemptsMax) &&
      within(stats.bestQuality, filter.qualityMin, filter.qualityMax) &&
      (stats.lastClimbedAt ?? -Infinity) < climbedBefore &&
      (tags.size === 0 || problem.tags.some((tag) => tags.has(nameKey(tag))))
    );
  };
}
