import { isSend } from '../attempts/sends';
import type { GradeLevel } from '../entities/entities';
import type { ProblemHistory } from '../problems/history';
import { nameKey } from '../text/names';
import type { SessionSummary } from './summary';

/** The ranked levels that a level can be compared with. A V5 in another gym's system is still a V5. */
export function comparableLevels(level: GradeLevel, levels: GradeLevel[]): GradeLevel[] {
  const isComparable = ({ systemId, label }: GradeLevel): boolean =>
    systemId === level.systemId || nameKey(label) === nameKey(level.label);
  return level.unranked ? [] : levels.filter((other) => !other.unranked && isComparable(other));
}

/**
 * Whether a session's send of a level is the climber's first, given problems of comparable levels.
 * They must show easier sends before it and nothing as hard: a logbook's first day proves nothing.
 */
export function isNewGrade(
  level: GradeLevel,
  { session, endedAt }: Pick<SessionSummary, 'session' | 'endedAt'>,
  comparable: ProblemHistory[],
): boolean {
  const sentBefore = comparable.filter(
    ({ problem, attempts }) =>
      problem.climbedBefore === 'sent' ||
      attempts.some((go) => isSend(go) && go.at <= endedAt && go.sessionId !== session.id),
  );
  const isEasier = (other: GradeLevel): boolean =>
    other.systemId === level.systemId && other.rank < level.rank;
  return sentBefore.length > 0 && sentBefore.every((history) => isEasier(history.level));
}
