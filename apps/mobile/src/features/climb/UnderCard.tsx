import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, TextScaleLimit } from '@/ui/textScale';
import { TARGET } from '@/ui/theme';

/** The row of small actions between the card and the grade strip. */
export function UnderCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
