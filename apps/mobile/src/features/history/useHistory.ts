import { loadHistoryPage, type HistoryCursor } from '@logbook/client/history/historyPage';
import type { SessionEntry } from '@logbook/client/history/summaries';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLogbook } from '@/shared/logbook/LogbookProvider';

/** The sessions read so far, and how to read the next page. Out of sight, it reads nothing. */
export function useHistory(): { entries: SessionEntry[] | undefined; loadMore: () => void } {
  const logbook = useLogbook();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => logbook.read(loadHistoryPage, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: ({ next }) => next,
    enabled: useIsFocused(),
  });
  return {
    entries: data?.pages.flatMap(({ entries }) => entries),
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
