import type { Query } from '@logbook/client/store/Logbook';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { readsByQuery, useLogbook } from './LogbookProvider';

// Names don't survive minifying, so each query function is given a number.
const queryNumbers = new Map<unknown, number>();

function numberOf(query: unknown): number {
  const number = queryNumbers.get(query) ?? queryNumbers.size;
  queryNumbers.set(query, number);
  return number;
}

/**
 * Runs a client query, and again after a commit that wrote something it read. Undefined until the
 * first result. A screen that is out of sight reads nothing, and catches up when it comes back.
 * The query is a module-level function, its arguments are JSON, and it returns null for "none".
 */
export function useLogbookQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const logbook = useLogbook();
  return useQuery<Result>({
    queryKey: [numberOf(query), ...args],
    queryFn: ({ queryKey }) =>
      logbook.read((db) => {
        readsByQuery.set(queryKey, db.touched.reads);
        return query(db, ...args);
      }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}

type Prime = <Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  result: Result,
) => void;

/** Hands a result that is on screen to the screen about to open, which shows it while it reads. */
export function usePrimeQuery(): Prime {
  const queryClient = useQueryClient();
  return (query, args, result) => {
    const queryKey = [numberOf(query), ...args];
    queryClient.setQueryData(queryKey, result);
    void queryClient.invalidateQueries({ queryKey });
  };
}
