import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, useColors } from './theme';

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills the space where there is nothing to show, or where something went wrong. */
export function EmptyState({ icon: Icon, title, detail, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.centred}>
      {Icon && <Icon aria-hidden size={40} strokeWidth={1.5} color={colors.muted} />}
      <Text variant="title" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" style={styles.text}>
          {detail}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** Most reads are over sooner, and a spinner would only flicker and hold them up. */
const SPINNER_AFTER_MS = 300;

export function Loading(): ReactNode {
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.centred}>
      {slow && <ActivityIndicator aria-label="Loading" color={colors.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    padding: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  text: { textAlign: 'center', width: '100%', maxWidth: 360 },
  actions: { maxWidth: '100%', marginTop: space.sm, gap: space.sm },
});
