import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadGymHistories } from '@logbook/client/problems/histories';
import { resetTargets, type ResetTarget } from '@logbook/core/problems/wallReset';
import { useState, type ReactNode } from 'react';
import { withGym } from '@/shared/gyms/currentGym';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Loading } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { NewSet } from './NewSet';
import { TakeDown } from './TakeDown';

function WallReset({ layout }: { layout: GymLayout }): ReactNode {
  const active = useLogbookQuery(loadGymHistories, layout.gym.id, 'active');
  const [done, setDone] = useState<{ target: ResetTarget; archived: string[] } | null>(null);
  if (!active)
    return (
      <Screen title="Wall reset">
        <Loading />
      </Screen>
    );
  if (done)
    return <NewSet {...done} layout={layout} active={active} onUndone={() => setDone(null)} />;
  return (
    <TakeDown
      layout={layout}
      targets={resetTargets(active, layout)}
      // A second tap archives nothing more, and must not replace what Undo brings back.
      onArchived={(target, archived) => setDone((first) => first ?? { target, archived })}
    />
  );
}

export const WallResetScreen = withGym(WallReset);
