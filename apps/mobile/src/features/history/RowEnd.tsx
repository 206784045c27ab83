import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';

/** Marks at the end of a row. At large text they stack, which leaves the width to the name. */
export function RowEnd(props: ViewProps): ReactNode {
  return <View {...props} style={[styles.marks, !useLargeText() && styles.across]} />;
}

const styles = StyleSheet.create({
  marks: { alignItems: 'center', gap: space.xs },
  across: { flexDirection: 'row', gap: space.sm },
});
