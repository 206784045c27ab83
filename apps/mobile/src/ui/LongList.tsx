import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VirtualList, type VirtualListProps } from '@/platform/VirtualList';
import { space } from './theme';

export type LongListProps<Item> = Omit<VirtualListProps<Item>, 'rowStyle' | 'contentStyle'>;

/** A list that draws only the rows in sight. Rows get the page's side margins, and a header doesn't. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return <VirtualList {...props} rowStyle={styles.row} contentStyle={styles.content} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  content: { paddingBottom: space.xl },
});
