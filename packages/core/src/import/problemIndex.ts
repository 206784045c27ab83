import { compareAttempts } from '../attempts/order';
import { byId, groupBy, sorted } from '../collections';
import type { Attempt, Problem } from '../entities/entities';
import { mergesAmong } from '../entities/merges';
import { forEachInChunks, type ProgressCallback } from '../transfer/progress';
import { localDayNumber } from './calendar';
import type { FileProblem } from './climbLog';
import type { Held } from './NewRows';
import { matchKey } from './words';

/** A problem of the logbook that one of a file's could be. */
export interface Candidate {
  /** The problem itself, or the one that it was merged into. */
  survivor: Problem;
  /** The survivor's attempts, in order. */
  attempts: Attempt[];
  /** Label, hold colour, area and note. */
  details: (string | null)[];
  claimed: boolean;
}

/** Rows keep no ids from a file, so a problem is looked up by gym, grade and one more fact. */
interface ProblemIndex {
  /** Those climbed at the same time, or with the same goes on the same day, or else set that day. */
  climbedLike(
    problem: FileProblem,
    accepts: (candidate: Candidate) => boolean,
  ): Candidate | undefined;
  namedLike(problem: FileProblem): Candidate | undefined;
}

/** A day's goes are recognised by this many of the first, since more may have been logged later. */
const GOES_COMPARED = 20;

export function outcomes(attempts: { outcome: string }[]): string {
  return attempts.map(({ outcome }) => outcome[0]).join('');
}

const onDay = (day: number, goes: { outcome: string }[], count: number): string =>
  `on ${day} ${outcomes(goes.slice(0, count))}`;

function factsOf({ attempts, setDate }: FileProblem): (string | number)[] {
  if (attempts.length === 0) return [`set ${setDate}`];
  const days = groupBy(
    attempts.filter(({ timed }) => !timed),
    ({ day }) => day,
  );
  return [
    ...attempts.filter(({ timed }) => timed).map(({ at }) => at),
    ...Array.from(days, ([day, goes]) => onDay(day, goes, GOES_COMPARED)),
  ];
}

function dayFacts(attempts: Attempt[]): string[] {
  return Array.from(groupBy(attempts, ({ at }) => localDayNumber(at))).flatMap(([day, goes]) =>
    goes.slice(0, GOES_COMPARED).map((_, index) => onDay(day, goes, index + 1)),
  );
}

export async function indexProblems(
  held: Held,
  filed: FileProblem[],
  onProgress: ProgressCallback,
): Promise<ProblemIndex> {
  const [problems, gyms, levels, areas] = [
    byId(held.problems),
    byId(held.gyms),
    byId(held.gradeLevels),
    byId(held.areas),
  ];
  const merges = mergesAmong(held.problems);
  const ordered = sorted(held.attempts, compareAttempts);
  const own = groupBy(ordered, ({ problemId }) => problemId);
  const joint =
    merges.duplicateIds.length === 0
      ? own
      : groupBy(ordered, ({ problemId }) => merges.keptId(problemId));
  const hasBareDays = filed.some(({ attempts }) => attempts.some(({ timed }) => !timed));

  type Bucket = Map<string | number, Candidate[]>;
  const buckets = new Map<string, Bucket>();
  function bucketOf(gym = '', grade = ''): Bucket {
    const key = `${matchKey(gym)} ${matchKey(grade)}`;
    const bucket = buckets.get(key) ?? (new Map() as Bucket);
    buckets.set(key, bucket);
    return bucket;
  }

  await forEachInChunks(held.problems, onProgress, (problem) => {
    const { id, label, holdColor, note } = problem;
    const survivor = problems.get(merges.keptId(id)) ?? problem;
    const details = [label, holdColor, areas.get(problem.areaId ?? '')?.name ?? null, note];
    const candidate = { survivor, attempts: joint.get(survivor.id) ?? [], details, claimed: false };
    const bucket = bucketOf(gyms.get(problem.gymId)?.name, levels.get(problem.gradeLevelId)?.label);
    for (const fact of [
      `set ${problem.setDate}`,
      `named ${matchKey(label)}`,
      ...(joint.get(id) ?? own.get(id) ?? []).map(({ at }) => at),
      ...(hasBareDays ? dayFacts(own.get(id) ?? []) : []),
    ]) {
      const others = bucket.get(fact);
      if (others) others.push(candidate);
      else bucket.set(fact, [candidate]);
    }
  });

  return {
    climbedLike(problem, accepts) {
      const bucket = bucketOf(problem.gym, problem.grade.label);
      let found: Candidate | undefined;
      for (const fact of factsOf(problem)) found ??= bucket.get(fact)?.find(accepts);
      return found;
    },
    namedLike: ({ gym, grade, label }) =>
      bucketOf(gym, grade.label)
        .get(`named ${matchKey(label)}`)
        ?.at(-1),
  };
}
