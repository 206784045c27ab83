import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { searchProblems } from '@logbook/core/problems/search';
import { MINUTE } from '@logbook/core/time';
import { definitionKey, isFiltering } from '@logbook/core/views/definition';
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
import { ProblemCheckRow } from '../ProblemCheckRow';
import { ProblemList } from '../ProblemList';
import { SearchField } from '../SearchField';
import { toggled } from '../toggle';
import { PickerExtras } from '../views/PickerExtras';
import { EmptyList } from './EmptyList';
import { ListedProblem } from './ListedProblem';
import { ListTools } from './ListTools';
import { SelectionBar } from './SelectionBar';
import { useListedView } from './useListedView';

function Problems({ layout }: { layout: GymLayout }): ReactNode {
  const now = useNow(MINUTE);
  const listed = useListedView(layout, now);
  const filterOpen = useLocalSearchParams().filter === 'open';
  const focused = useIsFocused();
  const [typed, setTyped] = useState<string | null>(null);
  const query = useDeferredValue(typed ?? '');
  const [ticked, setTicked] = useState<string[] | null>(null);
  const stepBack = ticked ? () => setTicked(null) : typed === null ? null : () => setTyped(null);
  useBackButton(focused ? stepBack : null);
  if (!listed)
    return (
      <TabScreen>
        <Loading />
      </TabScreen>
    );

  const { view, all, matching } = listed;
  const onWall = all.filter(({ problem }) => problem.status === 'active');
  // The deck leaves these out. The list ends with them, so that they can be brought back.
  const setAside = view.isUpNext ? onWall.filter(({ problem }) => problem.dismissed) : [];
  const rows = searchProblems([...matching, ...setAside], query);
  const firstSetAside = view.isUpNext && rows.find(({ problem }) => problem.dismissed);
  const narrowed = isFiltering(view.filter) || query.trim() !== '';
  const count = narrowed ? `${rows.length} matching` : `${onWall.length} on the wall`;
  const toggle = (id: string): void => setTicked((ids) => toggled(ids ?? [], id));
  const openFilter = (): void => router.setParams({ filter: 'open' });

  return (
    <TabScreen>
      <GymHeader title={layout.gym.name} detail={listed.loading ? 'Reading the archive…' : count}>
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
      <ViewPicker gymId={layout.gym.id}>
        <PickerExtras gymId={layout.gym.id} offered={listed.offered} />
      </ViewPicker>
      <ProblemList
        problems={rows}
        orderKey={`${definitionKey(view)} ${query}`}
        renderRow={(history) =>
          ticked ? (
            <ProblemCheckRow
              history={history}
              now={now}
              checked={ticked.includes(history.problem.id)}
              onToggle={toggle}
            />
          ) : (
            <ListedProblem
              history={history}
              now={now}
              startsSetAside={history === firstSetAside}
              onSelect={toggle}
            />
          )
        }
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
        ListEmptyComponent={<EmptyList listed={listed} query={query} onOpenFilter={openFilter} />}
      />
      {ticked && <SelectionBar rows={rows} ticked={ticked} onChange={setTicked} />}
      {filterOpen && focused && (
        <FilterSheet
          listed={listed}
          layout={layout}
          onClose={() => {
            listed.apply();
            router.setParams({ filter: undefined });
          }}
        />
      )}
    </TabScreen>
  );
}

export const ProblemsScreen = withGym(Problems);
