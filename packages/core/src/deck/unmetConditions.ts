import type { GradeLevel } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { NO_FILTER, type Filter } from '../views/definition';
import { matcher } from '../views/matches';
import type { View } from '../views/view';

/**
 * The conditions of a view that a problem fails, of those that only an edit can change. A card that
 * was climbed or put on top stays in the deck, in the view or not, until an edit adds to these.
 */
export function unmetConditions(
  history: ProblemHistory,
  view: View,
  levels: GradeLevel[],
): string[] {
  const { problem } = history;
  const { gradeMinId, gradeMaxId, areaIds, tags, status } = view.filter;
  const asActive: ProblemHistory = { ...history, problem: { ...problem, status: 'active' } };
  const fails = (part: Partial<Filter>): boolean =>
    !matcher({ ...NO_FILTER, ...part }, levels, 0)(asActive);
  const failed = {
    archived: problem.status === 'archived' && !status.includes('archived'),
    active: problem.status === 'active' && status.join() === 'archived',
    dismissed: problem.dismissed && view.isUpNext,
    grade: fails({ gradeMinId, gradeMaxId }),
    area: fails({ areaIds }),
    tags: fails({ tags }),
  };
  return Object.entries(failed).flatMap(([name, isFailed]) => (isFailed ? name : []));
}
