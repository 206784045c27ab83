import { compareAttempts } from '../attempts/order';
import { byId, groupBy, sorted } from '../collections';
import type { Attempt, Problem } from '../entities/entities';
import type { RowSet } from '../entities/joinTwins';
import { resolveMerges } from '../problems/merges';
import { eachPaced, stretch, type Pace } from '../transfer/pace';
import { localDayNumber } from './calendar';
import type { FileAttempt, FileProblem } from './climbLog';
import { matchKey } from './words';

/** The live rows that a file is compared with. */
export type Held = Omit<RowSet, 'settings' | 'photos' | 'savedViews'>;

/** What of a file the logbook has already. */
export interface Matches {
  problems: Map<FileProblem, Problem>;
  attempts: Map<FileAttempt, Attempt>;
}

interface Candidate {
  problem: Problem;
  /** The problem itself, or the one that it was merged into. */
  survivor: Problem;
  details: string[];
  claimed: boolean;
}

const outcomes = (attempts: { outcome: string }[]): string =>
  attempts.map(({ outcome }) => outcome[0]).join('');

// Rows keep no ids from a file, so a problem is recognised by its gym, its grade and one of these.
const anchor = {
  instant: (at: number) => `at ${at}`,
  day: (day: number, attempts: { outcome: string }[]) => `on ${day} ${outcomes(attempts)}`,
  setDate: (day: string | null) => `set ${day}`,
  name: (label: string | null) => `named ${matchKey(label)}`,
};

function anchorsOf({ attempts, setDate }: FileProblem): string[] {
  if (attempts.length === 0) return [anchor.setDate(setDate)];
  const days = groupBy(
    attempts.filter(({ timed }) => !timed),
    ({ day }) => day,
  );
  return [
    ...attempts.filter(({ timed }) => timed).map(({ at }) => anchor.instant(at)),
    ...Array.from(days, ([day, goes]) => anchor.day(day, goes)),
  ];
}

async function indexLogbook(
  held: Held,
  pace: Pace,
): Promise<{ candidates: Map<string, Candidate[]>; attemptsOf: Map<string, Attempt[]> }> {
  const [problems, gyms, levels, areas] = [
    byId(held.problems),
    byId(held.gyms),
    byId(held.gradeLevels),
    byId(held.areas),
  ];
  const links = held.problems.flatMap(({ id, mergedInto }) =>
    mergedInto !== null && problems.has(mergedInto) ? [[id, mergedInto] as const] : [],
  );
  const merges = resolveMerges(new Map(links));
  const attempts = sorted(held.attempts, compareAttempts);
  const own = groupBy(attempts, ({ problemId }) => problemId);
  const attemptsOf =
    merges.size === 0
      ? own
      : groupBy(attempts, ({ problemId }) => merges.get(problemId) ?? problemId);
  const candidates = new Map<string, Candidate[]>();

  await eachPaced(held.problems, pace, (problem) => {
    const place = [
      gyms.get(problem.gymId)?.name ?? '',
      levels.get(problem.gradeLevelId)?.label ?? '',
    ]
      .map(matchKey)
      .join(' ');
    const area = areas.get(problem.areaId ?? '')?.name ?? null;
    const survivor = problems.get(merges.get(problem.id) ?? '') ?? problem;
    const details = [problem.label, problem.holdColor, area, problem.note].map(matchKey);
    const candidate = { problem, survivor, details, claimed: false };
    const ownGoes = own.get(problem.id) ?? [];
    const anchors = new Set([anchor.setDate(problem.setDate), anchor.name(problem.label)]);
    for (const { at } of attemptsOf.get(problem.id) ?? ownGoes) anchors.add(anchor.instant(at));
    for (const [day, goes] of groupBy(ownGoes, ({ at }) => localDayNumber(at))) {
      // More goes may have been logged later that day.
      for (let count = 1; count <= Math.min(goes.length, 50); count++)
        anchors.add(anchor.day(day, goes.slice(0, count)));
      anchors.add(anchor.day(day, goes));
    }
    for (const one of anchors) {
      const others = candidates.get(`${place} ${one}`);
      if (others) others.push(candidate);
      else candidates.set(`${place} ${one}`, [candidate]);
    }
  });
  return { candidates, attemptsOf };
}

/** Pairs attempts by their time or, where the file has only days, by day and outcome. */
function matchAttempts(
  filed: FileAttempt[],
  held: Attempt[],
  taken: Set<Attempt>,
  matches: Matches,
): void {
  const free = held.filter((attempt) => !taken.has(attempt));
  const byTime = groupBy(free, ({ at }) => at);
  const byDay = filed.every(({ timed }) => timed)
    ? null
    : groupBy(free, ({ at, outcome }) => `${localDayNumber(at)} ${outcome}`);
  for (const attempt of filed) {
    const twins = attempt.timed
      ? byTime.get(attempt.at)
      : byDay?.get(`${attempt.day} ${attempt.outcome}`);
    const twin = twins?.find((one) => !taken.has(one));
    if (!twin) continue;
    taken.add(twin);
    matches.attempts.set(attempt, twin);
  }
}

/** Finds a file's problems and attempts in a logbook by their content. */
export async function matchProblems(
  filed: FileProblem[],
  held: Held,
  pace: Pace,
): Promise<Matches> {
  const matches: Matches = { problems: new Map(), attempts: new Map() };
  if (held.problems.length === 0) return matches;
  const { candidates, attemptsOf } = await indexLogbook(held, stretch(pace, 0, 0.5));
  const taken = new Set<Attempt>();

  function match(problem: FileProblem, strictly: boolean): void {
    if (matches.problems.has(problem)) return;
    const place = [problem.gym, problem.grade.label].map(matchKey).join(' ');
    const details = [problem.label, problem.holdColor, problem.area, problem.note].map(matchKey);
    const sameGoes = ({ survivor }: Candidate): boolean =>
      outcomes(attemptsOf.get(survivor.id) ?? []) === outcomes(problem.attempts);
    // Loosely, a detail may have been filled in or a note rewritten since.
    const agrees = (candidate: Candidate): boolean =>
      strictly
        ? candidate.details.every((detail, index) => detail === details[index]) &&
          sameGoes(candidate)
        : candidate.details
            .slice(0, 3)
            .every((detail, index) => !detail || !details[index] || detail === details[index]);
    const named = problem.isKnownByName
      ? candidates.get(`${place} ${anchor.name(problem.label)}`)
      : undefined;
    let found: Candidate | undefined;
    for (const one of anchorsOf(problem)) {
      found ??= (candidates.get(`${place} ${one}`) ?? []).find(
        (candidate) => !candidate.claimed && agrees(candidate),
      );
    }
    if (!strictly) found ??= named?.at(-1);
    if (!found) return;
    found.claimed = true;
    matches.problems.set(problem, found.survivor);
    matchAttempts(problem.attempts, attemptsOf.get(found.survivor.id) ?? [], taken, matches);
  }

  // Exact likenesses are paired first, so that a near one can't take their place.
  await eachPaced(filed, stretch(pace, 0.5, 0.8), (problem) => match(problem, true));
  const climbedFirst = sorted(
    filed,
    (a, b) => Number(a.attempts.length === 0) - Number(b.attempts.length === 0),
  );
  await eachPaced(climbedFirst, stretch(pace, 0.8, 1), (problem) => match(problem, false));
  return matches;
}
