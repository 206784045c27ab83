import type { Outcome } from '@logbook/core/entities/entities';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { space } from '@/ui/theme';

const DOUBLE_TAP_MS = 400;

interface OutcomeButtonsProps {
  disabled: boolean;
  onLog: (outcome: Outcome) => Promise<boolean>;
}

/** Fail and Send. The second tap of a double tap does nothing. */
export function OutcomeButtons({ disabled, onLog }: OutcomeButtonsProps): ReactNode {
  const [resting, setResting] = useState(false);
  const press = (outcome: Outcome): void => {
    if (resting) return;
    setResting(true);
    tick();
    const pause = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    void Promise.all([onLog(outcome), pause]).then(() => setResting(false));
  };
  // The group is marked and not the buttons: a disabled button would lose the keyboard's focus.
  return (
    <View role="group" aria-disabled={resting} style={styles.row}>
      <Button
        large
        label="Fail"
        icon={X}
        disabled={disabled}
        onPress={() => press('fail')}
        style={styles.button}
      />
      <Button
        large
        kind="primary"
        label="Send"
        icon={Check}
        iconAfter
        disabled={disabled}
        onPress={() => press('send')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: space.lg, paddingVertical: 10 },
  button: { flex: 1 },
});
