import { useEffect } from 'react';
import { requestPersistence } from '@/platform/persistence';
import { useLogbook } from '@/shared/logbook/LogbookProvider';

/** Asks the browser to keep the logbook, at most once a launch, when an attempt is stored in it. */
export function usePersistentStorage(): void {
  const logbook = useLogbook();
  useEffect(() => {
    const unsubscribe = logbook.subscribe(({ writes }) => {
      if (!writes.has('attempts')) return;
      unsubscribe();
      requestPersistence();
    });
    return unsubscribe;
  }, [logbook]);
}
