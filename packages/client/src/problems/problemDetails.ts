import type { ProblemHistory } from '@logbook/core/problems/history';
import { likeliestDuplicates } from '@logbook/core/problems/likeness';
import { loadGymLayout, type GymLayout } from '../gyms/currentGym';
import type { Reader } from '../store/Reader';
import { loadGymHistories, loadHistories, loadHistory } from './histories';
import { getProblemParts } from './mergedProblems';

/** A problem archived by mistake and added again is among the last few that were archived. */
const RECENTLY_ARCHIVED = 30;

export interface ProblemDetails {
  history: ProblemHistory;
  layout: GymLayout;
  /** How many duplicates have been merged into it. */
  duplicateCount: number;
}

export async function loadProblemDetails(db: Reader, id: string): Promise<ProblemDetails | null> {
  const history = await loadHistory(db, id);
  const layout = history && (await loadGymLayout(db, history.problem.gymId));
  if (!history || !layout) return null;
  const parts = await getProblemParts(db, id);
  return { history, layout, duplicateCount: parts.length - 1 };
}

/** What a problem can be merged into, the likeliest first. */
export async function loadMergeCandidates(db: Reader, id: string): Promise<ProblemHistory[]> {
  const problem = (await loadHistory(db, id))?.problem;
  if (!problem) return [];
  const recent = await db.live(
    'problems',
    `gradeLevelId = ? AND gymId = ? AND status = 'archived' ORDER BY updatedAt DESC LIMIT ?`,
    [problem.gradeLevelId, problem.gymId, RECENTLY_ARCHIVED],
  );
  const archived = await loadHistories(
    db,
    recent.map((row) => row.id),
  );
  return likeliestDuplicates(problem, [
    ...(await loadGymHistories(db, problem.gymId, 'active')),
    ...archived.filter((history) => history.problem.status === 'archived'),
  ]);
}
