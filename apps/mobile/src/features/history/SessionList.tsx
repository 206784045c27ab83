import type { HistoryFilter } from '@logbook/client/history/findSessions';
import {
  WHOLE_HISTORY,
  loadHistoryStart,
  type ListedSession,
} from '@logbook/client/history/historyList';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { Button } from '@/ui/Button';
import { formatMonth } from '@/ui/dates';
import { Loading } from '@/ui/EmptyState';
import { EmptyTab } from '@/ui/EmptyTab';
import { LongList } from '@/ui/LongList';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { LaterSessionRow, SessionRow } from './SessionRow';

/** The list doubles each time its end comes near. */
const FIRST_LIMIT = 60;
/** Between that of a session and that of a heading. */
const USUAL_ROW_HEIGHT = 82;

const headingOf = ({ open, startedAt }: ListedSession): string =>
  open ? 'Now' : formatMonth(startedAt);

/** The sessions, with a heading before each month's first. */
function withHeadings(sessions: ListedSession[]): (ListedSession | string)[] {
  const headings = sessions.map(headingOf);
  return sessions.flatMap((session, index) =>
    headings[index] === headings[index - 1] ? [session] : [headingOf(session), session],
  );
}

interface SessionListProps {
  filter: HistoryFilter;
  onFilter: (filter: HistoryFilter) => void;
  onEnter: () => void;
}

function NothingListed({ filter, onFilter, onEnter }: SessionListProps): ReactNode {
  if (filter.gymId !== null || filter.query.trim() !== '') {
    return (
      <EmptyTab
        icon={Search}
        title="No session matches"
        detail="Search for a grade, an area, a hold colour, a label, a tag or words from a note."
      >
        <Button label="Show all sessions" onPress={() => onFilter(WHOLE_HISTORY)} />
      </EmptyTab>
    );
  }
  return (
    <EmptyTab
      icon={CalendarClock}
      title="No sessions yet"
      detail="Your first attempt on Climb starts one."
    >
      <Button label="Enter a past session" onPress={onEnter} />
    </EmptyTab>
  );
}

export function SessionList(props: SessionListProps): ReactNode {
  const [limit, setLimit] = useState(FIRST_LIMIT);
  const list = useLogbookQuery(loadHistoryStart, limit, props.filter);
  if (!list) return <Loading />;
  if (list.sessions.length === 0) return <NothingListed {...props} />;
  const sessionRow = (listed: ListedSession): ReactNode => {
    const entry = list.firstRows.find(({ session }) => session.id === listed.id);
    return entry ? (
      <SessionRow listed={listed} entry={entry} />
    ) : (
      <LaterSessionRow listed={listed} />
    );
  };
  return (
    <LongList
      data={withHeadings(list.sessions)}
      orderKey={JSON.stringify(props.filter)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      usualRowHeight={USUAL_ROW_HEIGHT}
      onEndReached={() => setLimit(Math.max(limit, 2 * list.rowCount))}
      renderRow={(item) =>
        typeof item === 'string' ? (
          <Text variant="caption" tone="muted" role="heading" aria-level={2} style={styles.month}>
            {item}
          </Text>
        ) : (
          sessionRow(item)
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.lg, fontWeight: '600' },
});
