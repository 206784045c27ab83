import { dotted } from '@logbook/core/problems/naming';
import type { Chart } from '@logbook/core/progress/charts';
import { totalOf, type ClimbedSession } from '@logbook/core/progress/log';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { ChartCard, type ChartCardProps } from '@/ui/charts/ChartCard';
import { Paged } from '@/ui/charts/Paged';
import { formatDay } from '@/ui/dates';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { effort } from './descriptions';

function SessionLinks({
  title,
  sessions,
}: {
  title: string;
  sessions: ClimbedSession[];
}): ReactNode {
  const [listing, setListing] = useState(false);
  const [first, second] = sessions;

  function open({ id }: ClimbedSession): void {
    setListing(false);
    router.push(`/session/${id}`);
  }

  if (!first) return null;
  if (!second) return <Button label="Open session" onPress={() => open(first)} />;
  return (
    <>
      <Button label={`Show ${sessions.length} sessions`} onPress={() => setListing(true)} />
      {listing && (
        <Sheet title={title} onClose={() => setListing(false)}>
          <Paged items={[...sessions].reverse()}>
            {(shown) => (
              <View>
                {shown.map((session) => (
                  <ListRow
                    key={session.id}
                    chevron
                    title={formatDay(session.startedAt)}
                    detail={dotted(session.gymName, effort(totalOf([session])))}
                    onPress={() => open(session)}
                  />
                ))}
              </View>
            )}
          </Paged>
        </Sheet>
      )}
    </>
  );
}

type ProgressCardProps<Point> = Omit<ChartCardProps<Point>, 'action' | keyof Chart<Point>> & {
  chart: Chart<Point>;
};

/** A chart whose points lead to the sessions that they came from. */
export function ProgressCard<Point extends { sessions: ClimbedSession[] }>({
  chart,
  ...card
}: ProgressCardProps<Point>): ReactNode {
  return (
    <ChartCard
      {...card}
      points={chart.points}
      reading={chart.reading}
      action={(point) => (
        <SessionLinks title={card.describe(point).name} sessions={point.sessions} />
      )}
    />
  );
}
