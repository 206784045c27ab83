import type { ProblemHistory } from '@logbook/core/problems/history';
import { BestCandidates, type FirstSend, type SendSession } from '@logbook/core/progress/bests';
import type { ClimbedSystem } from '@logbook/core/progress/log';
import { loadHistories } from '../problems/histories';
import type { Reader } from '../store/Reader';
import { forEachClimbedProblem } from './climbedProblems';
import { loadSessionsSince } from './climbedSessions';
import { loadClimbedSystems } from './climbedSystems';

export type BestSend = FirstSend & { history: ProblemHistory };

/** The sends of all time from which `bestsOf` picks, in one gym or in all. */
export async function loadBests(
  db: Reader,
  gymId: string | null,
): Promise<{ candidates: BestSend[]; systems: ClimbedSystem[] }> {
  const sessions = new Map<string, SendSession>();
  for (const { id, partIds, gymName, startedAt } of await loadSessionsSince(db, gymId, 0)) {
    const session = { id, gymName, startedAt, year: new Date(startedAt).getFullYear() };
    for (const partId of partIds) sessions.set(partId, session);
  }
  const found = new BestCandidates(sessions);
  const attemptsByLevel = new Map<string, number>();
  await forEachClimbedProblem(db, Array.from(sessions.keys()), (problem) => {
    const { gradeLevelId, attempts } = problem;
    attemptsByLevel.set(gradeLevelId, attempts.length + (attemptsByLevel.get(gradeLevelId) ?? 0));
    found.add(problem);
  });
  const sends = new Map(found.sends.map((send) => [send.problemId, send]));
  const [histories, systems] = await Promise.all([
    loadHistories(db, Array.from(sends.keys())),
    loadClimbedSystems(db, attemptsByLevel),
  ]);
  const candidates = histories.flatMap((history) => {
    const send = sends.get(history.problem.id);
    return send ? [{ ...send, history }] : [];
  });
  return { candidates, systems };
}
