import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  done: { height: 6, borderRadius: radius.pill, backgroundColor: colors.ink },
}));
