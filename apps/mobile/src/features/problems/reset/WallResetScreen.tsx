import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadGymHistories } from '@logbook/client/problems/histories';
import type { DoneReset } from '@logbook/client/wall/resetWall';
import { resetTargets, type ResetTarget } from '@logbook/core/problems/wallReset';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { withGym } from '@/shared/gyms/currentGym';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { newWallPhoto } from '@/shared/wall/newWallPhoto';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { NewSet } from './NewSet';
import { TakeDown } from './TakeDown';
import { TargetChoice } from './TargetChoice';
import { useLeaveWithUndo } from './useResetWall';

interface Finished {
  target: ResetTarget;
  done: DoneReset;
  resetAt: number;
}

function WallReset({ layout }: { layout: GymLayout }): ReactNode {
  // The wall on Climb names its area. The new set is then logged there, as it is climbed.
  const { area } = useLocalSearchParams<{ area?: string }>();
  const [newPhoto] = useState(newWallPhoto.getState);
  useEffect(() => newWallPhoto.setState(null, true), []);
  const leave = useLeaveWithUndo();
  const active = useLogbookQuery(loadGymHistories, layout.gym.id, 'active');
  const [pickedId, setPickedId] = useState<ResetTarget['id'] | undefined>(area);
  const [finished, setFinished] = useState<Finished | null>(null);
  if (!active) return <LoadingScreen title="Wall reset" />;
  if (finished) {
    const startOver = (): void => {
      setFinished(null);
      setPickedId(undefined);
    };
    return <NewSet {...finished} layout={layout} active={active} onUndone={startOver} />;
  }

  const targets = resetTargets(active, layout);
  const target = targets.find(({ id }) => id === pickedId);
  const choice = (
    <TargetChoice targets={targets} picked={target} onPick={(picked) => setPickedId(picked?.id)} />
  );
  return target ? (
    <TakeDown
      target={target}
      newPhoto={newPhoto?.areaId === target.id ? newPhoto : null}
      nextStep={area ? 'Save' : 'Add the new set'}
      onDone={area ? leave : (done, resetAt) => setFinished({ target, done, resetAt })}
    >
      {choice}
    </TakeDown>
  ) : (
    <Screen title="Wall reset">
      {choice}
      <Text variant="caption" tone="muted">
        What has come down is archived, and stays in your history and charts.
      </Text>
    </Screen>
  );
}

export const WallResetScreen = withGym(WallReset);
