import type { GymLayout } from '@logbook/client/gyms/currentGym';
import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted } from '@logbook/core/problems/naming';
import { MINUTE } from '@logbook/core/time';
import { definitionKey, isFiltering } from '@logbook/core/views/definition';
import type { ListGroup } from '@logbook/core/views/listGroups';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useBackButton } from '@/platform/backButton';
import { withGym } from '@/shared/gyms/currentGym';
import { GymHeader } from '@/shared/gyms/GymHeader';
import { ViewPicker } from '@/shared/views/ViewPicker';
import { Loading } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/Screen';
import { useNow } from '@/ui/useNow';
import { FilterBar } from '../filter/FilterBar';
import { FilterSheet } from '../filter/FilterSheet';
import { ProblemList } from '../ProblemList';
import { SearchField } from '../SearchField';
import { PickerExtras } from '../views/PickerExtras';
import { ArchiveHint } from './ArchiveHint';
import { EmptyList } from './EmptyList';
import { GroupHeading } from './GroupHeading';
import { ListedProblem } from './ListedProblem';
import { ListTools } from './ListTools';
import { SelectionBar } from './SelectionBar';
import { useListedView } from './useListedView';

function toggled(ticked: ProblemHistory[], history: ProblemHistory): ProblemHistory[] {
  const others = ticked.filter(({ problem }) => problem.id !== history.problem.id);
  return others.length < ticked.length ? others : [...ticked, history];
}

/** Ticked problems as they are now. An archived one stays as it was once the archive is closed. */
function upToDate(ticked: ProblemHistory[], all: ProblemHistory[]): ProblemHistory[] {
  const current = new Map(all.map((history) => [history.problem.id, history]));
  return ticked.map((history) => current.get(history.problem.id) ?? history);
}

function Problems({ layout }: { layout: GymLayout }): ReactNode {
  const now = useNow(MINUTE);
  const filterOpen = useLocalSearchParams().filter === 'open';
  const focused = useIsFocused();
  const [typed, setTyped] = useState<string | null>(null);
  const query = useDeferredValue(typed ?? '');
  const listed = useListedView(layout, now, query);
  const [ticked, setTicked] = useState<ProblemHistory[] | null>(null);
  const stepBack = ticked ? () => setTicked(null) : typed === null ? null : () => setTyped(null);
  useBackButton(focused ? stepBack : null);
  if (!listed)
    return (
      <TabScreen>
        <Loading />
      </TabScreen>
    );

  const { view, all } = listed;
  const { up, dismissed, gone } = listed.found;
  const rows = up.concat(dismissed, gone);
  const groupStarts = new Map<unknown, ListGroup>([
    [dismissed[0], 'dismissed'],
    [gone[0], 'gone'],
  ]);
  const searching = query.trim() !== '';
  const count =
    isFiltering(view.filter) || searching
      ? `${rows.length} matching`
      : dotted(
          `${rows.length - gone.length} on the wall`,
          gone.length > 0 && `${gone.length} older`,
        );
  const tickedIds = ticked && new Set(ticked.map(({ problem }) => problem.id));
  const toggle = (history: ProblemHistory): void =>
    setTicked((before) => toggled(before ?? [], history));
  const openFilter = (): void => router.setParams({ filter: 'open' });

  return (
    <TabScreen>
      <GymHeader
        title={layout.gym.name}
        detail={listed.loading ? 'Reading older problems…' : count}
      >
        <IconButton
          icon={typed === null ? Search : X}
          label={typed === null ? 'Search' : 'Close search'}
          onPress={() => setTyped(typed === null ? '' : null)}
        />
        <IconButton
          icon={Plus}
          label="Add problem"
          onPress={() => router.navigate('/problem/new')}
        />
      </GymHeader>
      {typed !== null && <SearchField autoFocus value={typed} onChangeText={setTyped} />}
      <ViewPicker gymId={layout.gym.id} of="list">
        <PickerExtras gymId={layout.gym.id} offered={listed.offered} />
      </ViewPicker>
      <ProblemList
        problems={rows}
        orderKey={`${definitionKey(view)} ${query}`}
        renderRow={(history) => (
          <>
            <GroupHeading group={groupStarts.get(history)} />
            <ListedProblem
              history={history}
              now={now}
              checked={tickedIds?.has(history.problem.id)}
              onToggle={() => toggle(history)}
            />
          </>
        )}
        ListHeaderComponent={
          <>
            <ListTools
              listed={listed}
              onOpenFilter={openFilter}
              onSelect={rows.length > 0 && !ticked ? () => setTicked([]) : undefined}
            />
            <FilterBar listed={listed} layout={layout} onOpenFilter={openFilter} />
          </>
        }
        ListFooterComponent={searching ? <ArchiveHint listed={listed} /> : null}
        ListEmptyComponent={<EmptyList listed={listed} query={query} onOpenFilter={openFilter} />}
      />
      {ticked && <SelectionBar rows={rows} chosen={upToDate(ticked, all)} onChange={setTicked} />}
      {filterOpen && focused && (
        <FilterSheet
          listed={listed}
          layout={layout}
          onClose={() => router.setParams({ filter: undefined })}
        />
      )}
    </TabScreen>
  );
}

export const ProblemsScreen = withGym(Problems);
