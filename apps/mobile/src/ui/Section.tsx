import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** A small heading over a group of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Text variant="caption" tone="muted" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A rounded surface on the page. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, style]} />;
}

const useStyles = themedStyles((colors) => ({
  title: { fontWeight: '600', marginBottom: space.xs },
  panel: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));
