import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

export interface VirtualListProps<Item> {
  data: Item[];
  renderRow: (item: Item) => ReactNode;
  keyExtractor?: (item: Item) => string;
  /** A row is recycled only for an item of the same type. */
  getItemType?: (item: Item) => string;
  /** A browser draws as many rows at first as would fill the window at this height. */
  usualRowHeight?: number;
  /** The list goes back to its top when this changes. */
  orderKey?: string;
  /** Called when the end is less than a screen away. */
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  rowStyle: ViewStyle;
  contentStyle: ViewStyle;
}

// By default the list would follow a row to its new place, and hide what is added above it.
const STAY_PUT = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { renderRow, rowStyle, orderKey } = props;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [orderKey]);
  return (
    <FlashList
      ref={list}
      data={props.data}
      keyExtractor={props.keyExtractor}
      getItemType={props.getItemType}
      renderItem={({ item }) => <View style={rowStyle}>{renderRow(item)}</View>}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={props.ListHeaderComponent}
      ListFooterComponent={props.ListFooterComponent}
      ListEmptyComponent={props.ListEmptyComponent}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={props.contentStyle}
    />
  );
}
