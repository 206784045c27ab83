import { dealView } from '@logbook/client/views/currentView';
import type { ViewDefinition } from '@logbook/core/views/definition';
import { router } from 'expo-router';
import { useCommand } from '../logbook/useCommand';
import { timesPutOnTop } from '../problems/usePutOnTop';

type ClimbThese = (gymId: string, definition: ViewDefinition, fromViewId?: string) => Promise<void>;

/** Shows Climb with a deck of a filter and sort that aren't saved. */
export function useClimbThese(): ClimbThese {
  const run = useCommand();
  return async (gymId, definition, fromViewId) => {
    if (!(await run(dealView, gymId, fromViewId ?? null, definition))) return;
    timesPutOnTop.setState((times) => times + 1);
    router.navigate('/');
  };
}
