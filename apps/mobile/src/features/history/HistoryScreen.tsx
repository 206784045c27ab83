import { loadHistoryList, type ListedSession } from '@logbook/client/history/historyPage';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentGym } from '@/shared/gyms/currentGym';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { formatMonth } from '@/ui/dates';
import { Loading } from '@/ui/EmptyState';
import { EmptyTab } from '@/ui/EmptyTab';
import { IconButton } from '@/ui/IconButton';
import { LongList } from '@/ui/LongList';
import { TabScreen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { SessionRow } from './SessionRow';

/** The list doubles each time its end comes near. */
const FIRST_LIMIT = 60;

const enterSession = (): void => router.navigate('/session/new');
const headingOf = ({ open, startedAt }: ListedSession): string =>
  open ? 'Now' : formatMonth(startedAt);

/** The sessions, with a heading before each month's first. */
function withHeadings(sessions: ListedSession[]): (ListedSession | string)[] {
  const headings = sessions.map(headingOf);
  return sessions.flatMap((session, index) =>
    headings[index] === headings[index - 1] ? [session] : [headingOf(session), session],
  );
}

function Sessions(): ReactNode {
  const [limit, setLimit] = useState(FIRST_LIMIT);
  const sessions = useLogbookQuery(loadHistoryList, limit);
  if (!sessions) return <Loading />;
  if (sessions.length === 0) {
    return (
      <EmptyTab
        icon={CalendarClock}
        title="No sessions yet"
        detail="Your first attempt on Climb starts one."
      >
        <Button label="Enter a past session" onPress={enterSession} />
      </EmptyTab>
    );
  }
  return (
    <LongList
      data={withHeadings(sessions)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onEndReached={() => setLimit(Math.max(limit, 2 * sessions.length))}
      onEndReachedThreshold={1}
      renderRow={(item) =>
        typeof item === 'string' ? (
          <Text variant="caption" tone="muted" role="heading" aria-level={2} style={styles.month}>
            {item}
          </Text>
        ) : (
          <SessionRow listed={item} />
        )
      }
    />
  );
}

export function HistoryScreen(): ReactNode {
  const layout = useCurrentGym();
  return (
    <TabScreen>
      <GymHeader title={layout?.gym.name ?? 'Gyms'} detail="Sessions at all your gyms">
        <IconButton icon={Plus} label="Add a forgotten session" onPress={enterSession} />
      </GymHeader>
      <Sessions />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.lg, fontWeight: '600' },
});
