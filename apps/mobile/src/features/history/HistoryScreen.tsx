import { loadSessionDraft } from '@logbook/client/history/enterSession';
import { WHOLE_HISTORY, loadVisitedGyms } from '@logbook/client/history/historyList';
import { sumOf } from '@logbook/core/numbers';
import { dotted } from '@logbook/core/problems/naming';
import { SEARCH_MAX } from '@logbook/core/sessions/searchTerms';
import { countGoes } from '@logbook/core/sessions/sessionDraft';
import { noonOf } from '@logbook/core/sessions/sessionTimes';
import { plural } from '@logbook/core/text/plural';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { ALL_GYMS, GymScopeSheet } from '@/shared/gyms/GymScopeSheet';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { formatDay } from '@/ui/dates';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { TabScreen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { useDebounced } from '@/ui/useDebounced';
import { SessionList } from './SessionList';

/** A search may read every problem, so it waits for a pause in the typing. */
const TYPING_PAUSE = 200;

const enterSession = (): void => router.navigate('/session/new');

function UnsavedSession(): ReactNode {
  const draft = useLogbookQuery(loadSessionDraft, null);
  if (!draft) return null;
  return (
    <View style={styles.margins}>
      <ListRow
        chevron
        title="Finish entering a session"
        detail={dotted(
          formatDay(noonOf(draft.times.day)),
          `${plural(countGoes(draft.rows), 'attempt')} not saved yet`,
        )}
        onPress={enterSession}
      />
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const gyms = useLogbookQuery(loadVisitedGyms) ?? [];
  const [filter, setFilter] = useState(WHOLE_HISTORY);
  const [searching, setSearching] = useState(false);
  const [narrowing, setNarrowing] = useState(false);
  const query = useDebounced(filter.query, TYPING_PAUSE);
  const sessionCount = sumOf(gyms, (gym) => gym.sessionCount);
  const scope = gyms.find(({ id }) => id === filter.gymId) ?? { ...ALL_GYMS, sessionCount };
  const toggleSearch = (): void => {
    setSearching(!searching);
    setFilter({ ...filter, query: '' });
  };
  return (
    <TabScreen>
      <GymHeader
        title="History"
        detail={dotted(scope.name, sessionCount > 0 && plural(scope.sessionCount, 'session'))}
        onPressTitle={() => setNarrowing(true)}
      >
        <IconButton
          icon={searching ? X : Search}
          label={searching ? 'Close search' : 'Search'}
          onPress={toggleSearch}
        />
        <IconButton icon={Plus} label="Add a session" onPress={enterSession} />
      </GymHeader>
      {searching && (
        <SearchField
          autoFocus
          label="Search sessions"
          placeholder="Search problem, grade, tag or note"
          maxLength={SEARCH_MAX}
          value={filter.query}
          onChangeText={(typed) => setFilter({ ...filter, query: typed })}
        />
      )}
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <UnsavedSession />
      </TextScaleLimit>
      <SessionList
        filter={{ gymId: scope.id, query }}
        onFilter={setFilter}
        onEnter={enterSession}
      />
      {narrowing && (
        <GymScopeSheet
          title="Sessions at"
          gyms={gyms}
          value={scope.id}
          onChange={(gymId) => setFilter({ ...filter, gymId })}
          onClose={() => setNarrowing(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ margins: { paddingHorizontal: space.lg } });
