import type { Query } from '@logbook/client/store/Logbook';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLogbook } from './LogbookProvider';

// Names don't survive minifying, so each query function is given a number.
const queryNumbers = new Map<unknown, number>();

function numberOf(query: unknown): number {
  const number = queryNumbers.get(query) ?? queryNumbers.size;
  queryNumbers.set(query, number);
  return number;
}

function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  options?: Pick<UseQueryOptions<Result>, 'meta' | 'structuralSharing'>,
): Result | undefined {
  const logbook = useLogbook();
  return useQuery<Result>({
    queryKey: [numberOf(query), ...args],
    queryFn: () => logbook.read(query, ...args),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    ...options,
  }).data;
}

/**
 * Runs a client query, and again after every commit. Undefined until the first result.
 * A screen that is out of sight reads nothing, and catches up when it comes back.
 * The query is a module-level function, its arguments are JSON, and it returns null for "none".
 */
export function useLogbookQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useRead(query, args);
}

/**
 * For a large result that depends on no `DeviceSlot`. It is read again only when rows change,
 * and is not compared with the one before.
 */
export function useRowsQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useRead(query, args, { meta: { rowsOnly: true }, structuralSharing: false });
}
