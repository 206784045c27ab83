import { attemptRangeError } from '@logbook/core/views/definition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme';
import type { FilterFieldProps } from './RangeFields';

interface CountFieldProps {
  label: string;
  value: number | null;
  hint?: string;
  error?: string;
  onChange: (value: number | null) => void;
}

function CountField({ value, onChange, ...props }: CountFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={4}
      placeholder="Any"
      value={value === null ? '' : String(value)}
      onChangeText={(text) => {
        if (/^\d{0,4}$/.test(text)) onChange(text === '' ? null : Number(text));
      }}
    />
  );
}

export function AttemptsField({ filter, onChange }: FilterFieldProps): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <CountField
          label="Attempts, at least"
          value={filter.attemptsMin}
          onChange={(attemptsMin) => onChange({ attemptsMin })}
        />
      </View>
      <View style={styles.half}>
        <CountField
          label="Attempts, at most"
          value={filter.attemptsMax}
          error={attemptRangeError(filter)}
          onChange={(attemptsMax) => onChange({ attemptsMax })}
        />
      </View>
    </View>
  );
}

export function LastClimbedField({ filter, onChange }: FilterFieldProps): ReactNode {
  return (
    <CountField
      label="Days since last climbed, at least"
      hint="Includes problems you have never climbed."
      value={filter.lastClimbedDays}
      onChange={(days) => onChange({ lastClimbedDays: days === 0 ? null : days })}
    />
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
