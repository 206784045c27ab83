import type { Attempt } from '../../entities/entities';
import {
  forEachInChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '../../transfer/progress';
import type { Answers } from '../answers';
import type { ClimbLog, FileClimb } from '../climbLog';
import { fingerprinter, type FiledClimb } from './fingerprint';
import { heldClimbs, heldProblems } from './heldClimbs';
import { matchClimbs, type Correction } from './matchClimbs';
import { matchProblems } from './matchProblems';
import type { Held, NewRows } from './NewRows';
import { AttemptPlanner } from './planAttempts';
import type { GradeChange } from './planLevels';
import { planProblems, type ProblemPatch } from './planProblems';

export interface ImportPlan {
  added: Held;
  /** The added attempts that don't come from a correction. */
  fresh: Attempt[];
  gradeChanges: GradeChange[];
  /** What was decided without asking. */
  assumptions: string[];
  corrections: Correction[];
  /** The attempts that applied corrections take the place of. */
  replaced: Attempt[];
  /** What applied corrections change of problems, by id. */
  patches: Map<string, ProblemPatch>;
  /** The file's attempts that the logbook has already, unchanged. */
  knownAttempts: number;
}

/** A corrected row may say something else of its problem's past, or leave it with no attempts. */
async function patchCorrectedProblems(
  plan: ImportPlan,
  held: Held,
  pause: ProgressCallback,
): Promise<void> {
  const replaced = new Set(plan.replaced);
  const climbedIds = new Set<string>();
  await forEachInChunks(
    held.attempts.concat(plan.added.attempts),
    pause,
    (attempt) => replaced.has(attempt) || climbedIds.add(attempt.problemId),
  );
  for (const {
    climb,
    held: { on },
    choice,
  } of plan.corrections) {
    if (choice !== 'apply') continue;
    const { id } = on.problem;
    const patch = (fields: ProblemPatch): unknown =>
      plan.patches.set(id, { ...plan.patches.get(id), ...fields });
    if (!climbedIds.has(id)) patch({ status: 'archived' });
    else if (climb === climb.problem.climbs[0] && on.problem.climbedBefore !== 'sent') {
      patch({ climbedBefore: climb.problem.climbedBefore ?? 'no' });
    }
  }
}

/** Works out what a file adds to a logbook, and what it corrects. It writes nothing. */
export async function planImport(
  log: ClimbLog,
  answers: Answers,
  held: Held,
  rows: NewRows,
  onProgress: ProgressCallback,
): Promise<ImportPlan> {
  const { isOurs } = log;
  const fingerprint = fingerprinter(isOurs);
  const byClimb = new Map<FileClimb, FiledClimb>();
  await forEachInChunks(log.climbs, progressBetween(onProgress, 0, 0.2), (climb) =>
    byClimb.set(climb, fingerprint(climb)),
  );
  const filed = Array.from(byClimb.values());

  const pause = pauseAt(onProgress, 0.2);
  const described = await heldProblems(held, isOurs, pause);
  const climbs = await heldClimbs(held.attempts, described, log, filed, pause);
  const matches = await matchClimbs({
    filed,
    held: climbs,
    gyms: held.gyms,
    isOurs,
    answers,
    pause,
  });
  const found = await matchProblems(
    log.problems,
    filed,
    Array.from(described.values()),
    matches,
    pause,
  );

  const planning = { log, held, rows, answers, gymIds: matches.gymIds };
  const { problems, patches, gradeChanges, assumptions } = await planProblems(
    planning,
    found,
    pauseAt(onProgress, 0.4),
  );
  const attempts = new AttemptPlanner({ held, rows, filed: byClimb, matches, problems });
  await attempts.plan(log.sessions, progressBetween(onProgress, 0.6, 1));

  const corrections = Array.from(matches.corrections.values()).sort(
    (a, b) => a.climb.row - b.climb.row,
  );
  const replaced = corrections.flatMap((one) => (one.choice === 'apply' ? one.held.attempts : []));
  const plan = {
    added: rows.added,
    fresh: attempts.fresh,
    gradeChanges,
    assumptions,
    corrections,
    replaced,
    patches,
    knownAttempts: 0,
  };
  await forEachInChunks(filed, pauseAt(onProgress, 1), (one) => {
    const isKnown = matches.pairs.has(one) && !matches.corrections.has(one.climb);
    if (isKnown) plan.knownAttempts += one.climb.fails + one.climb.sends;
  });
  if (replaced.length > 0) await patchCorrectedProblems(plan, held, pauseAt(onProgress, 1));
  return plan;
}
