import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { loadProbablyGone } from '@logbook/client/wall/problemsUp';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { plural } from '@logbook/core/text/plural';
import { MINUTE } from '@logbook/core/time';
import { sortByField } from '@logbook/core/views/order';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { withGym } from '@/shared/gyms/currentGym';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingScreen } from '@/ui/LoadingScreen';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/useNow';
import { GoneTiles } from './GoneTiles';
import { useLeaveWithUndo, useResetWall } from './useResetWall';
import { useTicks } from './useTicks';

const TITLE = 'Still up?';

function saveLabel(goneCount: number, stillUpCount: number): string {
  if (stillUpCount === 0) return `Archive ${plural(goneCount, 'problem')}`;
  if (goneCount === 0) return `Keep ${plural(stillUpCount, 'problem')}`;
  return `Archive ${goneCount}, keep ${stillUpCount}`;
}

interface ReviewProps {
  layout: GymLayout;
  problems: ProblemHistory[];
  withAreas: boolean;
}

function Review({ layout: { gym }, problems, withAreas }: ReviewProps): ReactNode {
  const now = useNow(MINUTE);
  const { goneIds, stillUpIds, change } = useTicks(problems, () => true);
  const save = useResetWall(useLeaveWithUndo());
  return (
    <Screen
      title={TITLE}
      scroll={false}
      footer={
        <Button
          large
          kind="primary"
          label={saveLabel(goneIds.length, stillUpIds.length)}
          onPress={() => save({ goneIds, stillUpIds })}
        />
      }
    >
      <GoneTiles
        problems={problems}
        now={now}
        withAreas={withAreas}
        goneIds={new Set(goneIds)}
        onChange={change}
      >
        <Text variant="label">
          These are probably gone: problems here stay up about{' '}
          {plural(gym.stayUpWeeks ?? 0, 'week')}.
        </Text>
      </GoneTiles>
    </Screen>
  );
}

function StillUp({ layout }: { layout: GymLayout }): ReactNode {
  const { area } = useLocalSearchParams<{ area?: string }>();
  const gone = useLogbookQuery(loadProbablyGone, layout.gym.id);
  if (!gone) return <LoadingScreen title={TITLE} />;
  const asked = gone.filter(({ problem }) => !area || area === (problem.areaId ?? 'none'));
  if (asked.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          title="Nothing to check"
          detail="Problems show here once they have probably come down."
        />
      </Screen>
    );
  }
  const problems = sortByField(asked, 'area', 'asc', layout);
  return <Review layout={layout} problems={problems} withAreas={!area} />;
}

/** Archives or confirms what is probably gone: in the gym, or in the area that the address names. */
export const StillUpScreen = withGym(StillUp);
