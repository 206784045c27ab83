import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '@/platform/screenReader';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Panel } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE } from '@/ui/textScale';
import { space, useColors } from '@/ui/theme';
import type { Task } from './useTask';

function Notice({ message, failed }: { message: string; failed: boolean }): ReactNode {
  const tone = failed ? 'danger' : 'ink';
  const color = useColors()[tone];
  const Icon = failed ? CircleAlert : CircleCheck;
  useEffect(() => announce(message), [message]);
  return (
    <Panel style={styles.notice}>
      <Icon aria-hidden size={20} color={color} />
      <Text
        variant="label"
        tone={tone}
        role="alert"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.words}
      >
        {message}
      </Text>
    </Panel>
  );
}

/** Long enough for the second half of a double tap to have landed, in milliseconds. */
const DOUBLE_TAP = 700;

/** It takes the place of the button that started the task, and so waits before it takes a tap. */
function CancelButton({ onPress }: { onPress: () => void }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return <Button kind="quiet" label="Cancel" disabled={!ready} onPress={onPress} />;
}

interface TaskFooterProps {
  task: Task;
  /** What the last task achieved. */
  outcome?: string | null;
  children?: ReactNode;
}

/** A task's progress while it runs. Otherwise how it ended, above the screen's buttons. */
export function TaskFooter({ task, outcome, children }: TaskFooterProps): ReactNode {
  const { running, failure } = task;
  if (running) {
    return (
      <>
        <Text variant="label">{running.label}…</Text>
        <ProgressBar label={running.label} fraction={running.done} />
        <CancelButton onPress={task.cancel} />
      </>
    );
  }
  const message = failure ?? outcome;
  return (
    <>
      {message ? <Notice message={message} failed={failure !== null} /> : null}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
