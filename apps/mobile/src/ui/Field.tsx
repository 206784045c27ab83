import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

export interface FieldProps {
  label: string;
  /** For a field in a list, whose label is announced but not printed. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any input, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="caption" tone="muted" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
  label: { fontWeight: '600' },
});
