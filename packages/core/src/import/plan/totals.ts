import { compareAttempts } from '../../attempts/order';
import { breakthrough, improvement, isSend } from '../../attempts/sends';
import { distinct, sorted } from '../../collections';
import type { GradeLevel } from '../../entities/entities';
import { compareLevels } from '../../grades/order';
import { localDay } from '../../time';
import { filterInChunks, groupInChunks } from '../../transfer/chunked';
import { forEachInChunks, type ProgressCallback } from '../../transfer/progress';
import { orderGrades } from '../grades/orderGrades';
import type { Held } from './NewRows';
import type { ImportPlan } from './planImport';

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
  /** The ranked grades that are used, as "V1 < V3". */
  grades: string;
  /** The hardest ranked grade that is sent. */
  highest: string | null;
}

/** Ranks order the levels of one system. Those of several are ordered by their labels. */
function easiestFirst(levels: GradeLevel[]): string[] {
  const labels = distinct(sorted(levels, compareLevels).map(({ label }) => label));
  const isOneSystem = levels.every(({ systemId }) => systemId === levels[0]?.systemId);
  return isOneSystem
    ? labels
    : orderGrades(
        [],
        labels.map((label) => ({ label, rank: undefined })),
      );
}

/** What an import's new rows add. Flashes and first sends are judged against the logbook's attempts too. */
export async function importTotals(
  { added, fresh }: ImportPlan,
  held: Held,
  pause: ProgressCallback,
): Promise<ImportTotals> {
  const byProblem = await groupInChunks(fresh, pause, ({ problemId }) => problemId);
  const related = await filterInChunks(held.attempts, pause, ({ problemId }) =>
    byProblem.has(problemId),
  );
  const earlier = await groupInChunks(related, pause, ({ problemId }) => problemId);
  const counts = { sends: 0, flash: 0, firstSend: 0, improved: 0 };
  const [usedIds, sentIds] = [new Set<string>(), new Set<string>()];
  await forEachInChunks(held.problems.concat(added.problems), pause, (problem) => {
    const goes = byProblem.get(problem.id);
    if (!goes) return;
    const sends = goes.filter(isSend);
    counts.sends += sends.length;
    usedIds.add(problem.gradeLevelId);
    if (sends.length > 0) sentIds.add(problem.gradeLevelId);
    const attempts = [...(earlier.get(problem.id) ?? []), ...goes].sort(compareAttempts);
    const first = breakthrough(problem, attempts);
    if (first && goes.includes(first.attempt)) counts[first.kind]++;
    const rated = distinct(
      sends.filter(({ quality }) => quality).map(({ sessionId }) => sessionId),
    );
    counts.improved += rated.filter((sessionId) => improvement(attempts, sessionId)).length;
  });
  let [firstAt, lastAt] = [Infinity, 0];
  await forEachInChunks(fresh, pause, ({ at }) => {
    firstAt = Math.min(firstAt, at);
    lastAt = Math.max(lastAt, at);
  });
  const ranked = held.gradeLevels.concat(added.gradeLevels).filter(({ unranked }) => !unranked);
  return {
    gyms: added.gyms.length,
    problems: added.problems.length,
    sessions: added.sessions.length,
    attempts: fresh.length,
    sends: counts.sends,
    flashes: counts.flash,
    firstSends: counts.firstSend,
    improvedSends: counts.improved,
    gymNames: added.gyms.map(({ name }) => name),
    firstDay: fresh.length === 0 ? null : localDay(firstAt),
    lastDay: fresh.length === 0 ? null : localDay(lastAt),
    grades: easiestFirst(ranked.filter(({ id }) => usedIds.has(id))).join(' < '),
    highest: easiestFirst(ranked.filter(({ id }) => sentIds.has(id))).at(-1) ?? null,
  };
}
