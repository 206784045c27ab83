import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadGymHistories } from '@logbook/client/problems/histories';
import { resetTargets, type ResetTarget } from '@logbook/core/problems/wallReset';
import { useState, type ReactNode } from 'react';
import { withGym } from '@/shared/gyms/currentGym';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { NewSet } from './NewSet';
import { TakeDown } from './TakeDown';

function WallReset({ layout }: { layout: GymLayout }): ReactNode {
  const active = useLogbookQuery(loadGymHistories, layout.gym.id, 'active');
  const [done, setDone] = useState<{ target: ResetTarget; archived: string[] } | null>(null);
  if (!active) return <LoadingScreen title="Wall reset" />;
  if (done)
    return <NewSet {...done} layout={layout} active={active} onUndone={() => setDone(null)} />;
  return (
    <TakeDown
      targets={resetTargets(active, layout)}
      // A second tap archives nothing more, and must not replace what Undo brings back.
      onArchived={(target, archived) => setDone((first) => first ?? { target, archived })}
    />
  );
}

export const WallResetScreen = withGym(WallReset);
