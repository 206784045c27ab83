import type { Logbook } from '@logbook/client/store/Logbook';
import { QueryClient, QueryClientProvider, notifyManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const LogbookContext = createContext<Logbook | null>(null);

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
  useEffect(
    () =>
      logbook.subscribe(({ visible }) => {
        void queryClient.invalidateQueries({ predicate: ({ meta }) => visible || !meta?.rowsOnly });
      }),
    [logbook, queryClient],
  );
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
