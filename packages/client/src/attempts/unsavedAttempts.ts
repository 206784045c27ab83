import type { Attempt } from '@logbook/core/entities/entities';
import type { ProblemDraft } from '@logbook/core/problems/newProblem';
import type { Logbook } from '../store/Logbook';
import { logAttempt } from './logAttempt';

/** An attempt that has been shown, and whose write is still in the queue. */
export interface UnsavedAttempt {
  attempt: Attempt;
  /** The problem, if that is new too. */
  draft?: ProblemDraft;
}

/** Stores an attempt that a closing page left behind, as of its own time, unless it was stored. */
export function finishSaving(logbook: Logbook, { attempt, draft }: UnsavedAttempt): Promise<void> {
  return logbook.writeAsOf(attempt.at, async (tx) => {
    if ((await tx.stored('attempts', 'id = ?', [attempt.id])).length > 0) return;
    const isNew = draft && !(await tx.find('problems', attempt.problemId));
    await logAttempt(tx, isNew ? draft : attempt.problemId, attempt.outcome, attempt);
  });
}
