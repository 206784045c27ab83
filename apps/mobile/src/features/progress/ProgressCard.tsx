import { dotted } from '@logbook/core/problems/naming';
import type { Chart } from '@logbook/core/progress/charts';
import { totalOf, type ClimbedSession } from '@logbook/core/progress/log';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard, type ChartCardProps } from '@/ui/charts/ChartCard';
import { Paged } from '@/ui/charts/Paged';
import type { PointAction } from '@/ui/charts/PointDetail';
import { formatDay } from '@/ui/dates';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { effort } from './descriptions';

const openSession = ({ id }: ClimbedSession): void => router.navigate(`/session/${id}`);

function SessionsSheet({
  title,
  sessions,
  onClose,
}: {
  title: string;
  sessions: ClimbedSession[];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Paged items={[...sessions].reverse()}>
        {(shown) => (
          <View>
            {shown.map((session) => (
              <ListRow
                key={session.id}
                chevron
                title={formatDay(session.startedAt)}
                detail={dotted(session.gymName, effort(totalOf([session])))}
                onPress={() => {
                  onClose();
                  openSession(session);
                }}
              />
            ))}
          </View>
        )}
      </Paged>
    </Sheet>
  );
}

type ProgressCardProps<Point> = Omit<ChartCardProps<Point>, 'actionOf' | keyof Chart<Point>> & {
  chart: Chart<Point>;
};

/** A chart whose points lead to the sessions that they came from. */
export function ProgressCard<Point extends { sessions: ClimbedSession[] }>({
  chart,
  ...card
}: ProgressCardProps<Point>): ReactNode {
  const [listed, setListed] = useState<Point | null>(null);

  function actionOf(point: Point): PointAction | null {
    const [first, second] = point.sessions;
    if (!first) return null;
    return second
      ? { label: `Show ${point.sessions.length} sessions`, onPress: () => setListed(point) }
      : { label: 'Open session', onPress: () => openSession(first) };
  }

  return (
    <>
      <ChartCard {...card} points={chart.points} reading={chart.reading} actionOf={actionOf} />
      {listed && (
        <SessionsSheet
          title={card.describe(listed).name}
          sessions={listed.sessions}
          onClose={() => setListed(null)}
        />
      )}
    </>
  );
}
