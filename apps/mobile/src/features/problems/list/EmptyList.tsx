import { NO_FILTER, isFiltering } from '@logbook/core/views/definition';
import { router } from 'expo-router';
import Mountain from 'lucide-react-native/icons/mountain';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';
import type { ListedView } from './useListedView';

interface EmptyListProps {
  listed: ListedView;
  query: string;
  onOpenFilter: () => void;
}

export function EmptyList({ listed, query, onOpenFilter }: EmptyListProps): ReactNode {
  const { view, all, hidesArchived, apply } = listed;
  const narrowed = isFiltering(view.filter) || view.unreadable;
  if (listed.loading) return <Loading />;
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon={Search}
        title="Nothing found"
        detail={narrowed ? `Search looks in ${view.name} only.` : 'Try another word.'}
      >
        {narrowed && (
          <Button label="Search the whole wall" onPress={() => apply({ filter: NO_FILTER })} />
        )}
      </EmptyState>
    );
  }
  if (all.length === 0 && !view.filter.status.includes('archived')) {
    return (
      <EmptyState
        icon={Mountain}
        title={hidesArchived ? 'All your problems here are archived' : 'No problems yet — add one'}
        detail="You can also tap a grade on Climb to add one as you log it."
      >
        <Button
          kind="primary"
          label="Add a problem"
          onPress={() => router.navigate('/problem/new')}
        />
        {hidesArchived && (
          <Button
            label="Show the archive"
            onPress={() => apply({ filter: { ...NO_FILTER, status: ['archived'] } })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={SlidersHorizontal} title="Nothing matches this view">
      <Button label="Edit the filter" onPress={onOpenFilter} />
    </EmptyState>
  );
}
