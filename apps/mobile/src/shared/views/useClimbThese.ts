import { dealView } from '@logbook/client/views/currentView';
import type { ViewChanges } from '@logbook/core/views/definition';
import { router } from 'expo-router';
import { useCommand } from '../logbook/useCommand';
import { timesPutOnTop } from '../problems/usePutOnTop';

type ClimbThese = (gymId: string, changes: ViewChanges, fromViewId?: string) => Promise<void>;

/** Shows Climb with a deck of a filter and sort that aren't saved. */
export function useClimbThese(): ClimbThese {
  const run = useCommand();
  return async (gymId, changes, fromViewId) => {
    if (!(await run(dealView, gymId, fromViewId ?? null, changes))) return;
    timesPutOnTop.setState((times) => times + 1);
    router.navigate('/');
  };
}
