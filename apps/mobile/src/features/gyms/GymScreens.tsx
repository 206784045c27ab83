import { loadGradingSystems } from '@logbook/client/grading/systems';
import { loadLevelsOnTheWall } from '@logbook/client/gyms/changeSystem';
import { loadGymLayout } from '@logbook/client/gyms/currentGym';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { GymForm } from './GymForm';

export function NewGymScreen(): ReactNode {
  const systems = useLogbookQuery(loadGradingSystems);
  if (!systems) return <LoadingScreen title="New gym" />;
  return <GymForm layout={null} onTheWall={[]} systems={systems} />;
}

export function EditGymScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const systems = useLogbookQuery(loadGradingSystems);
  const layout = useLogbookQuery(loadGymLayout, id);
  const onTheWall = useLogbookQuery(loadLevelsOnTheWall, id);
  if (layout === null) {
    return (
      <Screen title="Edit gym">
        <EmptyState title="This gym has been deleted" detail="Go back to see your gyms." />
      </Screen>
    );
  }
  if (!layout || !systems || !onTheWall) return <LoadingScreen title="Edit gym" />;
  return <GymForm key={layout.gym.id} layout={layout} onTheWall={onTheWall} systems={systems} />;
}
