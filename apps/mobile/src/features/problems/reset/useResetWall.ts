import {
  resetWall,
  undoWallReset,
  type DoneReset,
  type WallReset,
} from '@logbook/client/wall/resetWall';
import { plural } from '@logbook/core/text/plural';
import { useRef } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { goBack } from '@/ui/navigation';
import { toast } from '@/ui/toast';

/** Saves a reset once. A second tap would archive nothing, and leave Undo nothing to bring back. */
export function useResetWall(onDone: (done: DoneReset) => void): (reset: WallReset) => void {
  const run = useCommand();
  const started = useRef(false);
  return (reset) => {
    if (started.current) return;
    started.current = true;
    void run(resetWall, reset).then((done) => {
      if (done) onDone(done.result);
      else started.current = false;
    });
  };
}

function newsOf({ archivedIds, confirmed }: DoneReset): string {
  if (archivedIds.length > 0) return `${plural(archivedIds.length, 'problem')} archived`;
  return confirmed.length > 0 ? `${plural(confirmed.length, 'problem')} still up` : 'Wall saved';
}

/** Goes back to where the climber came from, and says there what was done, with Undo. */
export function useLeaveWithUndo(): (done: DoneReset) => void {
  const run = useCommand();
  return (done) => {
    goBack();
    const undo = (): void => void run(undoWallReset, done);
    toast({ message: newsOf(done), action: { label: 'Undo', onPress: undo } });
  };
}
