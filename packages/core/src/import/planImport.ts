import { byId, groupBy } from '../collections';
import type { GradeLevel, Problem, Session } from '../entities/entities';
import { endAfterLastAttempt } from '../sessions/lifecycle';
import { DAY } from '../time';
import { forEachInChunks, progressBetween, type ProgressCallback } from '../transfer/progress';
import type { Answers } from './answers';
import { dayText, localDayNumber } from './calendar';
import type { ClimbLog, FileAttempt, FileProblem } from './climbLog';
import { matchProblems, type Matches } from './matchProblems';
import type { Held, NewRows } from './NewRows';
import { GymPlanner, type GradeChange, type Placement } from './planGyms';

const ARCHIVE_AFTER = 60 * DAY;

interface ImportPlan {
  added: Held;
  reranked: GradeLevel[];
  gradeChanges: GradeChange[];
  /** The file's attempts that the logbook has already. */
  knownAttempts: number;
}

function addProblem(rows: NewRows, filed: FileProblem, placement: Placement): Problem {
  const [first] = filed.attempts;
  const setDate = filed.setDate ?? dayText(first?.day ?? localDayNumber(rows.now));
  const createdAt = filed.createdAt ?? first?.at ?? Date.parse(setDate);
  const idle = rows.now - (filed.attempts.at(-1)?.at ?? createdAt);
  return rows.add('problems', {
    ...placement,
    label: filed.label,
    holdColor: filed.holdColor,
    tags: filed.tags,
    note: filed.note,
    setDate,
    status: filed.status ?? (idle >= ARCHIVE_AFTER ? 'archived' : 'active'),
    climbedBefore: filed.climbedBefore ?? 'no',
    dismissed: filed.dismissed,
    mergedInto: null,
    createdAt,
  });
}

/** The ended session in the logbook that one of the file's sessions is, if any. */
function sessionMatcher(
  held: Held,
  matches: Matches,
): (attempts: FileAttempt[], gymId: string) => Session | undefined {
  const ended = held.sessions.filter(({ state }) => state === 'ended');
  const withId = byId(ended);
  const onDay = new Map(ended.map((one) => [`${one.gymId} ${localDayNumber(one.startedAt)}`, one]));
  return (attempts, gymId) => {
    const known = attempts.find((attempt) => matches.attempts.has(attempt));
    const [first] = attempts;
    if (known) return withId.get(matches.attempts.get(known)?.sessionId ?? '');
    return first?.session.isWholeDay ? onDay.get(`${gymId} ${first.day}`) : undefined;
  };
}

/** Works out the rows that a file adds to a logbook. It writes nothing. */
export async function planImport(
  log: ClimbLog,
  answers: Answers,
  held: Held,
  rows: NewRows,
  onProgress: ProgressCallback,
): Promise<ImportPlan> {
  const matches = await matchProblems(log.problems, held, progressBetween(onProgress, 0, 0.4));
  const planner = new GymPlanner(held, rows, answers.gradeOrders ?? {});
  const unknown = log.problems.filter((problem) => !matches.problems.has(problem));
  const placements = planner.place(unknown);
  const problems = new Map(matches.problems);
  await forEachInChunks(unknown, progressBetween(onProgress, 0.4, 0.7), (filed) => {
    const placement = placements.get(filed);
    if (placement) problems.set(filed, addProblem(rows, filed, placement));
  });

  const findSession = sessionMatcher(held, matches);
  const lastAttemptAt = new Map<string, number>();
  for (const { sessionId, at } of held.attempts)
    lastAttemptAt.set(sessionId, Math.max(at, lastAttemptAt.get(sessionId) ?? 0));

  const sessions = Array.from(groupBy(log.attempts, ({ session }) => session));
  for (const [index, [filed, attempts]] of sessions.entries()) {
    if (index % 50 === 0) await onProgress(0.7 + (0.3 * index) / sessions.length);
    const fresh = attempts.filter((attempt) => !matches.attempts.has(attempt));
    const [first] = fresh;
    const gymId = first && problems.get(first.problem)?.gymId;
    if (!first || gymId === undefined) continue;
    const existing = findSession(attempts, gymId);
    // Attempts with only a day follow each other from noon, or from the end of the day's session.
    const today =
      first.day === localDayNumber(rows.now) &&
      localDayNumber(rows.now - attempts.length) === first.day;
    const noon = today ? Math.min(first.at, rows.now - attempts.length) : first.at;
    let untimed = existing ? (lastAttemptAt.get(existing.id) ?? existing.startedAt) + 1 : noon;
    const times = fresh.map((attempt) => (attempt.timed ? attempt.at : untimed++));
    const session =
      existing ??
      rows.add('sessions', {
        gymId,
        startedAt: filed.startedAt ?? times.reduce((a, b) => Math.min(a, b)),
        endedAt: filed.endedAt ?? endAfterLastAttempt(times.reduce((a, b) => Math.max(a, b))),
        state: 'ended',
      });
    fresh.forEach(({ problem, outcome, quality, at }, place) => {
      const problemId = problems.get(problem)?.id ?? '';
      rows.add('attempts', {
        sessionId: session.id,
        problemId,
        outcome,
        quality,
        at: times[place] ?? at,
      });
    });
  }
  return {
    added: rows.added,
    reranked: planner.reranked,
    gradeChanges: planner.gradeChanges,
    knownAttempts: matches.attempts.size,
  };
}
