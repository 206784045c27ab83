import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTabOrder, rowTabOrder } from '@/platform/tabOrder';
import { space } from './theme';

export interface LongListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  /** Rows get the page's side margins, and a header doesn't. */
  renderRow: (item: Item) => ReactNode;
  /** The list goes back to its top when this changes. */
  orderKey?: string;
}

// By default the list would follow a row to its new place, and hide what is added above it.
const STAY_PUT = { disabled: true };

/** A list that draws only the rows in sight. */
export function LongList<Item>({ renderRow, orderKey, ...props }: LongListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [orderKey]);
  return (
    <View {...listTabOrder} style={styles.list}>
      <FlashList
        {...props}
        ref={list}
        renderItem={({ item, index }) => (
          <View {...rowTabOrder(index)} style={styles.row}>
            {renderRow(item)}
          </View>
        )}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: space.lg },
  content: { paddingBottom: space.xl },
});
