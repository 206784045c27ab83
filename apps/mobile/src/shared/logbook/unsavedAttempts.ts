import { finishSaving, type UnsavedAttempt } from '@logbook/client/attempts/unsavedAttempts';
import type { Logbook } from '@logbook/client/store/Logbook';
import { handOver } from '@/platform/handOver';
import { toast } from '@/ui/toast';
import { failureMessage } from './failureMessage';

const unsaved = new Set<UnsavedAttempt>();
let leftByLastPage: UnsavedAttempt[] | undefined;

/** Lets an attempt outlive a reload that comes before its write. */
export function holdUntilSaved(attempt: UnsavedAttempt, write: Promise<void>): Promise<void> {
  unsaved.add(attempt);
  return write.finally(() => unsaved.delete(attempt));
}

/** Queues, ahead of any query, the attempts that the last page showed and didn't store. */
export function saveLeftAttempts(logbook: Logbook): void {
  leftByLastPage ??= handOver(() => Array.from(unsaved)) as UnsavedAttempt[];
  for (const left of leftByLastPage.splice(0)) {
    finishSaving(logbook, left).catch((error: unknown) => {
      toast({ message: failureMessage(error), error: true });
    });
  }
}
