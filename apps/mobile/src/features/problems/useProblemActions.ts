import {
  archiveProblems,
  putBackOnWall,
  unarchiveProblems,
} from '@logbook/client/problems/archive';
import { mergeProblems } from '@logbook/client/problems/mergeProblems';
import { removeProblems } from '@logbook/client/problems/removeProblems';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { keptFirst } from '@logbook/core/problems/mergedProblem';
import { problemName } from '@logbook/core/problems/naming';
import { plural } from '@logbook/core/text/plural';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommand } from '@/shared/logbook/useCommand';
import { ask, confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

/** Toasts sit above the selection bar's place here: at the top they would cover the list's tools. */
const TOAST_RISE = 228;

/** Each asks what it has to, says what it did, and resolves to whether it was done. */
interface ProblemActions {
  archive: (ids: string[]) => Promise<boolean>;
  unarchive: (ids: string[], labelByOldLevel?: Record<string, string>) => Promise<boolean>;
  remove: (history: ProblemHistory) => Promise<boolean>;
  merge: (duplicate: ProblemHistory, into: ProblemHistory) => Promise<boolean>;
}

export function useProblemActions(): ProblemActions {
  const run = useCommand();
  const top = useWindowDimensions().height - useSafeAreaInsets().bottom - TOAST_RISE;

  const unarchive: ProblemActions['unarchive'] = async (ids, labelByOldLevel) => {
    const done = await run(putBackOnWall, ids, labelByOldLevel);
    if (!done) return false;
    toast({ top, message: `${plural(done.result.length, 'problem')} back on the wall` });
    return true;
  };

  const archive = async (ids: string[]): Promise<boolean> => {
    const archived = (await run(archiveProblems, ids))?.result ?? [];
    if (archived.length === 0) return false;
    toast({
      top,
      message: `${plural(archived.length, 'problem')} archived`,
      action: { label: 'Undo', onPress: () => void run(unarchiveProblems, archived) },
    });
    return true;
  };

  const remove = async (history: ProblemHistory): Promise<boolean> => {
    const { problem, stats } = history;
    const climbed = stats.attemptCount > 0;
    const loss = climbed
      ? `${plural(stats.attemptCount, 'attempt')} will be deleted with it, from your history and charts too.`
      : 'It has no attempts.';
    const answer = await ask({
      title: `Delete ${problemName(history)}?`,
      message: `${loss} This can’t be undone.`,
      action: 'Delete',
      danger: true,
      alternative: climbed && problem.status === 'active' ? 'Archive instead' : undefined,
    });
    if (answer === 'alternative') await archive([problem.id]);
    return answer === 'yes' && (await run(removeProblems, [problem.id])) !== null;
  };

  const merge = async (duplicate: ProblemHistory, into: ProblemHistory): Promise<boolean> => {
    const attempts = plural(duplicate.stats.attemptCount + into.stats.attemptCount, 'attempt');
    const agreed = await confirm({
      title: 'Merge these two?',
      message: `They become one problem, ${problemName(keptFirst(into, duplicate)[0])}, with ${attempts} in all. Flashes and first sends are worked out again. You can separate them later.`,
      action: 'Merge',
    });
    return agreed && (await run(mergeProblems, duplicate.problem.id, into.problem.id)) !== null;
  };

  return { archive, unarchive, remove, merge };
}
