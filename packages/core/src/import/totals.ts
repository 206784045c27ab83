import { compareAttempts } from '../attempts/order';
import { breakthrough, improvement, isSend } from '../attempts/sends';
import { distinct, groupBy } from '../collections';
import { localDay } from '../time';
import type { Held } from './NewRows';

export interface ImportTotals {
  gyms: number;
  problems: number;
  sessions: number;
  attempts: number;
  sends: number;
  flashes: number;
  /** Without the flashes. */
  firstSends: number;
  improvedSends: number;
  gymNames: string[];
  firstDay: string | null;
  lastDay: string | null;
}

/** What an import adds. Flashes and first sends are judged against the logbook's attempts too. */
export function importTotals(added: Held, held: Held): ImportTotals {
  const fresh = groupBy(added.attempts, ({ problemId }) => problemId);
  const earlier = groupBy(
    held.attempts.filter(({ problemId }) => fresh.has(problemId)),
    ({ problemId }) => problemId,
  );
  const counts = { flash: 0, firstSend: 0, improved: 0 };
  for (const problem of [...held.problems, ...added.problems]) {
    const goes = fresh.get(problem.id);
    if (!goes) continue;
    const attempts = [...(earlier.get(problem.id) ?? []), ...goes].sort(compareAttempts);
    const first = breakthrough(problem, attempts);
    if (first && goes.includes(first.attempt)) counts[first.kind]++;
    const rated = distinct(
      goes.filter((go) => isSend(go) && go.quality).map(({ sessionId }) => sessionId),
    );
    counts.improved += rated.filter((sessionId) => improvement(attempts, sessionId)).length;
  }
  const times = added.attempts.map(({ at }) => at);
  const extreme = (pick: (a: number, b: number) => number): string | null =>
    times.length === 0 ? null : localDay(times.reduce((a, b) => pick(a, b)));
  return {
    gyms: added.gyms.length,
    problems: added.problems.length,
    sessions: added.sessions.length,
    attempts: added.attempts.length,
    sends: added.attempts.filter(isSend).length,
    flashes: counts.flash,
    firstSends: counts.firstSend,
    improvedSends: counts.improved,
    gymNames: added.gyms.map(({ name }) => name),
    firstDay: extreme(Math.min),
    lastDay: extreme(Math.max),
  };
}
