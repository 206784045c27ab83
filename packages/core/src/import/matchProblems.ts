import { groupBy, sorted } from '../collections';
import type { Attempt, Problem } from '../entities/entities';
import { forEachInChunks, progressBetween, type ProgressCallback } from '../transfer/progress';
import { localDayNumber } from './calendar';
import type { FileAttempt, FileProblem } from './climbLog';
import type { Held } from './NewRows';
import { indexProblems, outcomes, type Candidate } from './problemIndex';
import { matchKey } from './words';

/** What of a file the logbook has already. */
export interface Matches {
  problems: Map<FileProblem, Problem>;
  attempts: Map<FileAttempt, Attempt>;
}

const same = (a: string | null, b: string | null = null): boolean =>
  a === b || matchKey(a) === matchKey(b);

function isIdentical({ details, attempts }: Candidate, filed: FileProblem): boolean {
  const { label, holdColor, area, note } = filed;
  return (
    [label, holdColor, area, note].every((detail, index) => same(detail, details[index])) &&
    outcomes(attempts) === outcomes(filed.attempts)
  );
}

/** A detail may have been filled in since, or the note rewritten. */
function isCompatible({ details }: Candidate, { label, holdColor, area }: FileProblem): boolean {
  return [label, holdColor, area].every(
    (detail, index) => !detail || !details[index] || same(detail, details[index]),
  );
}

/** Finds a file's problems and attempts in a logbook by their content. */
export async function matchProblems(
  filed: FileProblem[],
  held: Held,
  onProgress: ProgressCallback,
): Promise<Matches> {
  const matches: Matches = { problems: new Map(), attempts: new Map() };
  if (held.problems.length === 0) return matches;
  const index = await indexProblems(held, filed, progressBetween(onProgress, 0, 0.5));
  const taken = new Set<Attempt>();

  /** Attempts are paired by their time or, where the file has only days, by day and outcome. */
  function pair(problem: FileProblem, candidate: Candidate | undefined): void {
    if (!candidate) return;
    candidate.claimed = true;
    matches.problems.set(problem, candidate.survivor);
    const byTime = groupBy(candidate.attempts, ({ at }) => at);
    let byDay: Map<string, Attempt[]> | undefined;
    for (const attempt of problem.attempts) {
      const candidates = attempt.timed
        ? byTime.get(attempt.at)
        : (byDay ??= groupBy(
            candidate.attempts,
            ({ at, outcome }) => `${localDayNumber(at)} ${outcome}`,
          )).get(`${attempt.day} ${attempt.outcome}`);
      const match = candidates?.find((one) => !taken.has(one));
      if (!match) continue;
      taken.add(match);
      matches.attempts.set(attempt, match);
    }
  }

  // Exact likenesses are paired first, so that a near one can't take their place.
  await forEachInChunks(filed, progressBetween(onProgress, 0.5, 0.8), (problem) => {
    pair(
      problem,
      index.climbedLike(problem, (one) => !one.claimed && isIdentical(one, problem)),
    );
  });
  const climbedFirst = sorted(
    filed.filter((problem) => !matches.problems.has(problem)),
    (a, b) => Number(a.attempts.length === 0) - Number(b.attempts.length === 0),
  );
  await forEachInChunks(climbedFirst, progressBetween(onProgress, 0.8, 1), (problem) => {
    const alike = index.climbedLike(problem, (one) => !one.claimed && isCompatible(one, problem));
    pair(problem, alike ?? (problem.isKnownByName ? index.namedLike(problem) : undefined));
  });
  return matches;
}
