import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/ui/theme';

/** A grading system at a glance: its colours as stripes, the easiest at the bottom. */
export function SystemStripes({ levels }: { levels: { colorHex: string }[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      {levels.map(({ colorHex }, index) => (
        <View key={index} style={[styles.stripe, { backgroundColor: colorHex }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
  },
  stripe: { flex: 1 },
}));
