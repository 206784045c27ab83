import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DateInputProps } from './dateInputProps';

export function DateInput({
  label,
  mode,
  value,
  onChange,
  latest,
  colors,
}: DateInputProps): ReactNode {
  const picker = {
    mode,
    value: new Date(value),
    maximumDate: latest === undefined || mode === 'time' ? undefined : new Date(latest),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...picker} display="compact" accessibilityLabel={label} style={styles.ios} />
    );
  }
  // Android's picker is a dialog, so the field is a button that opens it.
  const style: Intl.DateTimeFormatOptions =
    mode === 'date' ? { dateStyle: 'medium' } : { timeStyle: 'short' };
  const shown = new Intl.DateTimeFormat(undefined, style).format(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [
        styles.android,
        {
          borderColor: colors.outline,
          backgroundColor: colors.surface,
          opacity: pressed ? 0.6 : 1,
        },
      ]}
    >
      <Text style={[styles.text, { color: colors.ink }]}>{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ios: { alignSelf: 'flex-start' },
  android: {
    minHeight: 48,
    padding: 12,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 12,
  },
  text: { fontSize: 16 },
});
