import type { Outcome } from '@logbook/core/entities/entities';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { space } from '@/ui/theme';
import { useCooldown } from './useCooldown';
import { useOnePerRender } from './useOnePerRender';

/** Two taps closer together than this are one tap of a shaking finger. */
const BOUNCE_MS = 150;

interface OutcomeButtonsProps {
  disabled: boolean;
  /** The card takes no attempt for a moment. */
  settling: boolean;
  /** Returns whether the attempt was taken. */
  onLog: (outcome: Outcome) => boolean;
}

export function OutcomeButtons({ disabled, settling, onLog }: OutcomeButtonsProps): ReactNode {
  const { active: bouncing, start } = useCooldown(BOUNCE_MS);
  const lastTapAt = useRef(-Infinity);
  // By the time of the touch, because a busy phone handles taps in bursts.
  const press = useOnePerRender((outcome: Outcome, timeStamp: number): void => {
    const bounced = bouncing && timeStamp - lastTapAt.current < BOUNCE_MS;
    if (bounced || !onLog(outcome)) return;
    lastTapAt.current = timeStamp;
    start();
    tick();
  });
  // The group is marked and not the buttons: a disabled button would lose the keyboard's focus.
  return (
    <View role="group" aria-disabled={settling || bouncing} style={styles.row}>
      <Button
        large
        immediate
        label="Fail"
        icon={X}
        disabled={disabled}
        onPress={({ timeStamp }) => press('fail', timeStamp)}
        style={styles.button}
      />
      <Button
        large
        immediate
        kind="primary"
        label="Send"
        icon={Check}
        iconAfter
        disabled={disabled}
        onPress={({ timeStamp }) => press('send', timeStamp)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: space.lg, paddingVertical: 10 },
  button: { flex: 1 },
});
