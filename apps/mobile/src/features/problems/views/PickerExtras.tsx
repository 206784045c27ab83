import { addStartingPoint } from '@logbook/client/views/savedViews';
import type { SavedView } from '@logbook/core/entities/entities';
import { unusedStartingPoints } from '@logbook/core/views/startingPoints';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommand } from '@/shared/logbook/useCommand';
import { Chip } from '@/ui/Chip';

/** With this many views of their own, a climber needs the starting points only on the views screen. */
const ENOUGH_VIEWS = 3;

/** The chips after the views on Problems: starting points, and the way to manage views. */
export function PickerExtras({
  gymId,
  offered,
}: {
  gymId: string;
  offered: SavedView[];
}): ReactNode {
  const run = useCommand();
  const starts = offered.length < ENOUGH_VIEWS ? unusedStartingPoints(offered) : [];
  return (
    <>
      {starts.map((start) => (
        <Chip
          key={start.name}
          icon={Plus}
          label={start.name}
          aria-label={`Add view ${start.name}`}
          onPress={() => void run(addStartingPoint, gymId, start)}
        />
      ))}
      <Chip icon={Pencil} label="Edit views" onPress={() => router.navigate('/views')} />
    </>
  );
}
