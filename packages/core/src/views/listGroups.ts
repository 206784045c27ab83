import type { ProblemHistory } from '../problems/history';
import { splitByPresence, type Turnover } from '../wall/presence';
import { compareAdded } from './order';
import type { View } from './view';

export type ListGroup = 'dismissed' | 'gone';

/**
 * A view's problems as the list groups them. What Up next leaves out of the deck ends its list, so
 * that it can be found and brought back.
 */
export function listGroups(
  { view, all, matching }: { view: View; all: ProblemHistory[]; matching: ProblemHistory[] },
  gym: Turnover,
  now: number,
): Record<'up' | ListGroup, ProblemHistory[]> {
  if (!view.isUpNext) return { ...splitByPresence(matching, gym, now), dismissed: [] };
  const { up, gone } = splitByPresence(all, gym, now);
  return {
    up: matching,
    dismissed: up.filter(({ problem }) => problem.status === 'active' && problem.dismissed),
    gone: gone.sort((a, b) => compareAdded(b, a)),
  };
}
