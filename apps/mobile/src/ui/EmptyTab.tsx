import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

/** An empty state for a tab, which has no scrolling of its own: at large text it overflows. */
export function EmptyTab(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
