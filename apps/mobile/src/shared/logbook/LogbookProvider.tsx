import type { Logbook } from '@logbook/client/store/Logbook';
import {
  QueryClient,
  QueryClientProvider,
  notifyManager,
  type QueryKey,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { saveLeftAttempts } from './unsavedAttempts';

const LogbookContext = createContext<Logbook | null>(null);

/** What each query read when it last ran. */
export const readsByQuery = new WeakMap<QueryKey, ReadonlySet<string>>();

// The default waits for a timer, which would add a frame to every swipe.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  // Results are kept only while a screen shows them, and go stale only when the logbook changes.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        throwOnError: true,
      },
    },
  });
}

/** Give it a `key` per logbook, so that nothing of one is ever shown for another. */
export function LogbookProvider({
  logbook,
  children,
}: {
  logbook: Logbook;
  children: ReactNode;
}): ReactNode {
  const [queryClient] = useState(createQueryClient);
  // A layout effect, so that it runs before the screens' queries start.
  useLayoutEffect(() => saveLeftAttempts(logbook), [logbook]);
  useEffect(
    () =>
      logbook.subscribe(({ writes }) => {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey }) =>
            Array.from(writes).some((name) => readsByQuery.get(queryKey)?.has(name)),
        });
      }),
    [logbook, queryClient],
  );
  useEffect(() => {
    // Results also depend on the time, and the app may have slept for days.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    });
    return () => subscription.remove();
  }, [queryClient]);
  return (
    <LogbookContext value={logbook}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </LogbookContext>
  );
}

export function useLogbook(): Logbook {
  const logbook = use(LogbookContext);
  if (!logbook) throw new Error('No logbook is open');
  return logbook;
}
