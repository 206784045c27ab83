import { byId } from '../collections';
import type { Attempt, GradeLevel, Problem, Row } from '../entities/entities';
import { mergesAmong } from '../entities/merges';
import type { Held } from '../import/plan/NewRows';
import { isAtNoon } from '../sessions/knownTimes';
import { nameKey } from '../text/names';
import { byIdInChunks, filterInChunks } from '../transfer/chunked';
import { Pairing } from '../transfer/Pairing';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';
import { shownProblems } from '../transfer/shownProblems';

/**
 * An import makes rows of its own, so a logbook that has imported a backup's CSV export, or the
 * same spreadsheet, holds its climbs under other ids. Gives the held copy for each such id of the
 * backup. `isShared` is true of an id that both sides know.
 */
export async function findCopies(
  backup: Held,
  held: Held,
  isShared: (id: string) => boolean,
  pause: ProgressCallback,
): Promise<Map<string, Row>> {
  const problems = await shownProblems(backup.problems.concat(held.problems), pause);
  const gyms = byId([...backup.gyms, ...held.gyms]);
  const levels = byId([...backup.gradeLevels, ...held.gradeLevels]);
  const [sessions, systems] = [byId(held.sessions), byId(held.gradingSystems)];
  const joins = mergesAmong(backup.sessions);

  const copies = new Map<string, Row>();
  const taken = new Set<string>();
  function link(id: string | undefined, copy: Row | undefined): void {
    if (!id || !copy || copies.has(id) || taken.has(copy.id) || isShared(id) || isShared(copy.id))
      return;
    copies.set(id, copy);
    taken.add(copy.id);
  }
  const stored = await byIdInChunks(held.problems, pause);
  function linkProblem(problem: Problem | undefined, copy: Problem | undefined): void {
    if (!problem || !copy || copies.has(problem.id)) return;
    link(problem.id, stored.get(copy.id));
    link(problem.gymId, gyms.get(copy.gymId));
    const [level, other] = [levels.get(problem.gradeLevelId), levels.get(copy.gradeLevelId)];
    if (level?.label === other?.label) link(level?.systemId, systems.get(other?.systemId ?? ''));
  }

  function looks(problem: Problem | undefined): string {
    return `${gyms.get(problem?.gymId ?? '')?.name} ${levels.get(problem?.gradeLevelId ?? '')?.label}`;
  }
  const exactly = (problem: Problem | undefined): string =>
    `${looks(problem)} ${problem?.createdAt} ${problem?.label} ${problem?.holdColor} ${problem?.note}`;
  const unshared = <T extends Row>(rows: T[]): Promise<T[]> =>
    filterInChunks(rows, pause, ({ id }) => !isShared(id) && !copies.has(id) && !taken.has(id));

  const attempts = new Pairing<Attempt, Attempt>(
    await unshared(backup.attempts),
    await unshared(held.attempts),
    pause,
  );
  await attempts.apply({
    key: ({ at, outcome, problemId }) => `${at} ${outcome} ${exactly(problems.get(problemId))}`,
  });
  await attempts.apply({ key: ({ id, importKey }) => importKey ?? id });
  // A real time is enough by itself. A made-up one is the same on any logbook's first climb of that day.
  await attempts.apply({
    key: ({ at }) => at,
    accepts: (one, other) => {
      const [a, b] = [problems.get(one.problemId), problems.get(other.problemId)];
      const isSameGym = gyms.get(a?.gymId ?? '')?.name === gyms.get(b?.gymId ?? '')?.name;
      return (
        (one.timeKnown && !isAtNoon(one.at)) ||
        (isSameGym && !other.importKey && a?.createdAt === b?.createdAt)
      );
    },
  });
  await forEachInChunks(backup.attempts, pause, (attempt) => {
    const copy = attempts.pairs.get(attempt);
    if (!copy) return;
    link(attempt.id, copy);
    link(joins.keptId(attempt.sessionId), sessions.get(copy.sessionId));
    linkProblem(problems.get(attempt.problemId), problems.get(copy.problemId));
  });

  const kept = backup.problems.filter(({ id }) => problems.get(id)?.id === id);
  const unclimbed = new Pairing<Problem, Problem>(
    await unshared(kept),
    await unshared(held.problems),
    pause,
  );
  await unclimbed.apply({ key: ({ id }) => exactly(problems.get(id)) });
  unclimbed.pairs.forEach((copy, problem) => linkProblem(problem, copy));

  const placeOf = ({ systemId, label }: GradeLevel): string =>
    (copies.get(systemId)?.id ?? systemId) + nameKey(label);
  const heldLevels = new Map(held.gradeLevels.map((level) => [placeOf(level), level]));
  for (const level of backup.gradeLevels) {
    if (copies.has(level.systemId)) link(level.id, heldLevels.get(placeOf(level)));
  }
  return copies;
}
