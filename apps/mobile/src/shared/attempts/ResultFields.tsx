import type { Attempt } from '@logbook/core/entities/entities';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { StarPicker } from '@/ui/Stars';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';

type Result = Pick<Attempt, 'outcome' | 'quality'>;

// Not "Fail" and "Send": on Climb those names belong to the buttons that log.
const outcomes = [
  { value: 'fail', label: 'Failed', icon: X },
  { value: 'send', label: 'Sent', icon: Check },
] as const;

export function ResultFields({
  outcome,
  quality,
  onChange,
}: Result & { onChange: (change: Partial<Result>) => void }): ReactNode {
  const largeText = useLargeText();
  return (
    <>
      <Field label="Outcome">
        <View style={styles.outcomes}>
          {outcomes.map(({ value, label, icon }) => (
            <Button
              key={value}
              label={label}
              icon={largeText ? undefined : icon}
              kind={value === outcome ? 'primary' : 'secondary'}
              selected={value === outcome}
              onPress={() => onChange({ outcome: value })}
              style={styles.outcome}
            />
          ))}
        </View>
      </Field>
      <Field
        label="Quality"
        hint={quality === null ? 'Not rated' : 'Tap the same star to clear the rating'}
      >
        <StarPicker
          value={quality}
          onPick={(stars) => onChange({ quality: stars === quality ? null : stars })}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', gap: space.sm },
  outcome: { flex: 1 },
});
