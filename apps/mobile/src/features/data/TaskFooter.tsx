import { useEffect, type ReactNode } from 'react';
import { announce } from '@/platform/screenReader';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import type { Task } from './useTask';

/** A task's progress while it runs. Otherwise why it failed, if it did, above the screen's buttons. */
export function TaskFooter({ task, children }: { task: Task; children?: ReactNode }): ReactNode {
  const { running, failure } = task;
  useEffect(() => {
    if (failure !== null) announce(failure);
  }, [failure]);
  if (running) {
    return (
      <>
        <Text variant="label">{running.label}…</Text>
        <ProgressBar label={running.label} fraction={running.done} />
        <Button kind="quiet" label="Cancel" onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {failure !== null && <Text tone="danger">{failure}</Text>}
      {children}
    </>
  );
}
