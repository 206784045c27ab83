import { byId, distinct } from '@logbook/core/collections';
import type { Row } from '@logbook/core/entities/entities';
import type { Answers } from '@logbook/core/import/answers';
import type { ClimbLog } from '@logbook/core/import/climbLog';
import { NewRows, importedEntities } from '@logbook/core/import/plan/NewRows';
import { planImport, type ImportPlan } from '@logbook/core/import/plan/planImport';
import { byField, parseByField } from '@logbook/core/transfer/byField';
import {
  inChunks,
  pauseAt,
  progressBetween,
  type ProgressCallback,
} from '@logbook/core/transfer/progress';
import { deleteRows } from '../store/deleteRows';
import type { Writer } from '../store/Writer';
import { loadHeld } from '../transfer/loadHeld';
import {
  importedIdsSlot,
  loadPastImports,
  replacedSlot,
  storePastImports,
  type ImportedIds,
  type PastImport,
  type Replaced,
} from './pastImports';

/** Takes out what corrected rows replace. Their new attempts must be stored first, or a session would go. */
async function applyCorrections(
  tx: Writer,
  { replaced, patches }: ImportPlan,
  pause: ProgressCallback,
): Promise<Replaced> {
  const sessions = await tx.liveWith(
    'sessions',
    'id',
    distinct(replaced.map(({ sessionId }) => sessionId)),
  );
  await inChunks(replaced, pause, (some) => deleteRows(tx, 'attempts', some));
  const problems = await tx.liveWith('problems', 'id', Array.from(patches.keys()));
  await inChunks(
    problems,
    pause,
    (some) => tx.update('problems', some, ({ id }) => patches.get(id) ?? {}),
    50,
  );
  return {
    attempts: replaced,
    sessions,
    problems: problems.map((problem) => {
      const after = patches.get(problem.id) ?? {};
      const before = Object.fromEntries(
        Object.entries(problem).filter(([field]) => field in after),
      );
      return { id: problem.id, before, after };
    }),
  };
}

/** Adds what the logbook lacks. It compares afresh, since a sync may have come after the preview. */
export async function importLog(
  tx: Writer,
  fileName: string,
  log: ClimbLog,
  answers: Answers,
  onProgress: ProgressCallback,
): Promise<PastImport> {
  const held = await loadHeld(tx, progressBetween(onProgress, 0, 0.1));
  const plan = await planImport(
    log,
    answers,
    held,
    new NewRows(tx.now, tx.newId),
    progressBetween(onProgress, 0.1, 0.4),
  );
  const { added } = plan;
  const summary = {
    id: tx.newId(),
    fileName,
    at: tx.now,
    problems: added.problems.length,
    attempts: plan.fresh.length,
    changes: plan.corrections.filter(({ choice }) => choice === 'apply').length,
  };
  const total = importedEntities.reduce((sum, entity) => sum + added[entity].length, 0);
  if (total === 0) return summary;

  const ranks = byId(plan.gradeChanges.flatMap(({ levels }) => levels.map(({ level }) => level)));
  await tx.update('gradeLevels', held.gradeLevels, ({ id, rank }) => ({
    rank: ranks.get(id)?.rank ?? rank,
  }));
  let written = 0;
  for (const entity of importedEntities) {
    await inChunks<Row>(
      added[entity],
      () => onProgress(0.4 + (0.6 * written) / total),
      (some) => {
        written += some.length;
        return tx.put(entity, parseByField(entity, byField(entity, some)));
      },
    );
  }
  await tx.remember(
    replacedSlot(summary.id),
    await applyCorrections(tx, plan, pauseAt(onProgress, 1)),
  );
  const ids = importedEntities.map((entity) => [entity, added[entity].map(({ id }) => id)]);
  await onProgress(1);
  await tx.remember(importedIdsSlot(summary.id), Object.fromEntries(ids) as ImportedIds);
  await onProgress(1);
  await storePastImports(tx, [summary, ...(await loadPastImports(tx))]);
  return summary;
}
