import type { Connection } from '@logbook/client/account/connection';
import { loadNotices } from '@logbook/client/reconcile/notices';
import { SECOND } from '@logbook/core/time';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '@/platform/network';
import { clock } from '@/platform/ports';
import { useLogbookQuery } from '@/shared/logbook/useLogbookQuery';
import { toast } from '@/ui/toast';
import { toastFailures } from './toastFailures';

/** A notice from the first sync or the move that led here is still news. */
const RECENT = 10 * SECOND;

/** Wakes sync when it has a new chance, and passes on its news without ever blocking a screen. */
export function SyncCompanion({ connection }: { connection: Connection }): ReactNode {
  useEffect(() => toastFailures(connection), [connection]);
  useEffect(() => onReconnect(() => connection.sync.wake()), [connection]);
  useEffect(() => {
    // On leaving too: the last attempts should go out before the system suspends the app.
    const subscription = AppState.addEventListener('change', () => connection.sync.wake());
    return () => subscription.remove();
  }, [connection]);

  const [newest] = useLogbookQuery(loadNotices) ?? [];
  const [openedAt] = useState(clock);
  const toldAt = useRef(0);
  useEffect(() => {
    if (!newest || newest.at <= Math.max(toldAt.current, openedAt - RECENT)) return;
    toldAt.current = newest.at;
    toast({ message: newest.message });
  }, [newest, openedAt]);
  return null;
}
