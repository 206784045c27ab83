import type { Gym, Problem } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { DAY } from '../time';

export type Turnover = Pick<Gym, 'stayUpWeeks'>;

/** A problem is likely to go soon once it has had this share of its time. */
const NEARLY_OVER = 2 / 3;

/** How long a gym's problems stay up, in milliseconds. Infinity if they never come down. */
export function stayUpTime({ stayUpWeeks }: Turnover): number {
  return stayUpWeeks === null ? Infinity : stayUpWeeks * 7 * DAY;
}

/** The start of the day that a problem was set, in the device's time zone. */
export function setAt({ setDate }: Pick<Problem, 'setDate'>): number {
  const [year = 0, month = 1, day = 1] = setDate.split('-').map(Number);
  return new Date(year, month - 1, day).getTime();
}

/** Set or confirmed longer ago than problems stay up, and not climbed for half as long. */
export function isProbablyGone(
  { problem, stats }: ProblemHistory,
  gym: Turnover,
  now: number,
): boolean {
  const time = stayUpTime(gym);
  return (
    problem.status === 'active' &&
    now - Math.max(setAt(problem), problem.confirmedAt ?? 0) > time &&
    now - (stats.lastClimbedAt ?? 0) > time / 2
  );
}

/** Why a problem isn't up, in a word or two. Null if it is. */
export function absenceReason(history: ProblemHistory, gym: Turnover, now: number): string | null {
  if (history.problem.status === 'archived') return 'Archived';
  return isProbablyGone(history, gym, now) ? 'Probably gone' : null;
}

export function isLikelyToGoSoon(problem: Problem, gym: Turnover, now: number): boolean {
  return problem.status === 'active' && now - setAt(problem) > NEARLY_OVER * stayUpTime(gym);
}

/** Parts those that are probably gone from the rest. Both keep their order. */
export function splitByPresence(
  histories: ProblemHistory[],
  gym: Turnover,
  now: number,
): { up: ProblemHistory[]; gone: ProblemHistory[] } {
  const up: ProblemHistory[] = [];
  const gone: ProblemHistory[] = [];
  for (const history of histories) (isProbablyGone(history, gym, now) ? gone : up).push(history);
  return { up, gone };
}
