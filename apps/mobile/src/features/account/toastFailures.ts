import type { Connection } from '@logbook/client/account/connection';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { AppState } from 'react-native';
import { failureWords, isOutage } from '@/shared/account/syncWords';
import { toast } from '@/ui/toast';

/** Once for each kind of failure, however often the retries meet it. Returns how to stop. */
export function toastFailures({ sync }: Pick<Connection, 'sync'>): () => void {
  let told: string | undefined;
  let dismiss: (() => void) | undefined;
  // The system cuts off a request when the phone is pocketed, which says nothing of the signal.
  let interrupted = false;
  const tell = (): void => {
    const { state, failure } = sync.getStatus();
    if (state === 'syncing' || state === 'finishing') return;
    const excused = interrupted && isOutage(failure);
    interrupted = AppState.currentState === 'background';
    if (excused) return;
    const kind = isOutage(failure) ? 'outage' : failure?.code;
    if (failure && kind !== told && kind !== 'account_deleted') {
      dismiss = toast({ message: failureWords(failure), icon: CloudOff });
    }
    told = kind;
  };
  tell();
  const unsubscribe = sync.subscribe(tell);
  const subscription = AppState.addEventListener('change', (state) => {
    interrupted ||= state === 'background';
  });
  return () => {
    // The logbook that it speaks of has been closed, and perhaps erased.
    dismiss?.();
    unsubscribe();
    subscription.remove();
  };
}
