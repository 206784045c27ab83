import { putOnTop } from '@logbook/client/deck/putOnTop';
import { create } from 'zustand';
import { goHome } from '@/ui/navigation';
import { useCommand } from '../logbook/useCommand';

/** Counts the times that another screen has chosen the top card, which the wall must not hide. */
export const timesPutOnTop = create(() => 0);

/** Shows Climb with a problem on top of the deck. */
export function usePutOnTop(): (problemId: string) => Promise<void> {
  const run = useCommand();
  return async (problemId) => {
    if (!(await run(putOnTop, problemId))) return;
    timesPutOnTop.setState((times) => times + 1);
    goHome();
  };
}
