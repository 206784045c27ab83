import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { TARGET, themedStyles, useColors } from './theme';

export type Scroller = AnimatedRef<Animated.ScrollView>;

interface SortableListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Each row holds a `DragHandle`, and another way to move it for those who can't drag. */
  renderRow: (item: Item) => ReactElement;
  gap?: number;
  /** Scrolls by itself when a row is dragged to its edge. */
  scroller: Scroller;
  onMove: (from: number, to: number, reordered: Item[]) => void;
}

export function SortableList<Item>({
  items,
  keyOf,
  renderRow,
  gap = 0,
  scroller,
  onMove,
}: SortableListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <Sortable.Grid
      customHandle
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      rowGap={gap}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      scrollableRef={scroller}
      onDragEnd={({ fromIndex, toIndex, data }) => onMove(fromIndex, toIndex, data)}
    />
  );
}

/** A `fixed` row keeps its place, and shows no grip. */
export function DragHandle({ testID, fixed }: { testID: string; fixed?: boolean }): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <Sortable.Handle mode={fixed ? 'fixed-order' : 'draggable'}>
      <View testID={testID} style={styles.handle}>
        {!fixed && <GripVertical aria-hidden size={20} color={muted} />}
      </View>
    </Sortable.Handle>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  handle: { width: TARGET, height: 48, alignItems: 'center', justifyContent: 'center' },
}));
