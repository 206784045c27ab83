import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Pill buttons at their own widths, side by side while they fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
