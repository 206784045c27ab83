import { Cancelled, yieldingProgress } from '@logbook/client/transfer/yieldingProgress';
import { ValidationError } from '@logbook/core/validation';
import type { ProgressCallback } from '@logbook/core/transfer/progress';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useRef, useState } from 'react';

const FAILED =
  'That didn’t work, and nothing has been changed. Check that the device has free storage, then try again.';

export interface Task {
  running: { label: string; done: number } | null;
  failure: string | null;
  /** Runs long work with progress. If it fails, `failure` says why. */
  run: (label: string, work: (onProgress: ProgressCallback) => Promise<void>) => void;
  cancel: () => void;
}

/** Android stops the app's timers when the screen turns off, and the work along with them. */
function useScreenOn(needed: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!needed) return;
    const ignore = (): void => undefined;
    // A browser may refuse, and the work goes on all the same.
    const activation = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [needed, tag]);
}

/** One piece of long work at a time. Cancelling it, or leaving the screen, rolls it back. */
export function useTask(): Task {
  const [running, setRunning] = useState<Task['running']>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const current = useRef<AbortController | null>(null);
  useEffect(() => () => current.current?.abort(), []);
  useScreenOn(running !== null);

  const run: Task['run'] = (label, work) => {
    if (current.current) return;
    const { signal } = (current.current = new AbortController());
    setFailure(null);
    setRunning({ label, done: 0 });
    void work(yieldingProgress(Date.now, signal, (done) => setRunning({ label, done })))
      .catch((error: unknown) => {
        if (error instanceof Cancelled) return;
        if (!(error instanceof ValidationError)) console.error(error);
        setFailure(error instanceof ValidationError ? error.message : FAILED);
      })
      .finally(() => {
        current.current = null;
        setRunning(null);
      });
  };
  return { running, failure, run, cancel: () => current.current?.abort() };
}
