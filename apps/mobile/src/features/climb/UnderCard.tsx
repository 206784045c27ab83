import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/ui/theme';

/** The row of small actions between the card and the grade strip. */
export function UnderCard({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
