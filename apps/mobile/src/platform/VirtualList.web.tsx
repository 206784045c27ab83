import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { rowWindow, type RowWindow } from './rowWindow';
import type { VirtualListProps } from './VirtualList';

type RowProps<Item> = Pick<VirtualListProps<Item>, 'renderRow' | 'rowStyle'> & { item: Item };

function RowView<Item>({ item, renderRow, rowStyle }: RowProps<Item>): ReactNode {
  return <View style={rowStyle}>{renderRow(item)}</View>;
}

const Row = memo(RowView) as typeof RowView;

/** About what a screen's header and its tab bar or footer take of the window. */
const BARS_HEIGHT = 120;

function firstScreen(rowHeight: number): RowWindow {
  return { start: 0, end: Math.ceil((innerHeight - BARS_HEIGHT) / rowHeight), above: 0, below: 0 };
}

/**
 * FlashList draws two rows at a time and lays the page out after each pair. This draws a screen of
 * rows at once, and from then on keeps a screen more on either side. They stay in document order,
 * which the Tab key follows.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { data, renderRow, rowStyle, keyExtractor, orderKey, usualRowHeight = 68 } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const heights = useRef(new Map<number, number>());
  const [shown, setShown] = useState(() => firstScreen(usualRowHeight));
  const { start, end, above, below } = shown;

  const follow = (): void => {
    // A screen that is out of sight may measure zero.
    if (!scroller.current?.clientHeight || !rows.current) return;
    const measured = heights.current;
    Array.from(rows.current.children).forEach((row, index) =>
      measured.set(start + index, row.getBoundingClientRect().height),
    );
    const { top, height } = scroller.current.getBoundingClientRect();
    const depth = top - rows.current.getBoundingClientRect().top;
    const heightOf = (index: number): number => measured.get(index) ?? usualRowHeight;
    const next = rowWindow(data.length, heightOf, depth - height, depth + 2 * height);
    if (JSON.stringify(next) !== JSON.stringify(shown)) setShown(next);
    if (next.end === data.length) props.onEndReached?.();
  };

  const followLater = useEffectEvent(follow);
  useEffect(() => {
    // It also reports once at the start, when the page has been laid out anyway.
    const sizes = new ResizeObserver(() => startTransition(() => followLater()));
    for (const { current } of [scroller, rows]) if (current) sizes.observe(current);
    return () => sizes.disconnect();
  }, [data.length]);

  const [shownOrder, setShownOrder] = useState(orderKey);
  if (shownOrder !== orderKey) {
    setShownOrder(orderKey);
    setShown(firstScreen(usualRowHeight));
  }
  // On leaving an order and not on entering one, which at the start would force a layout.
  useLayoutEffect(() => {
    const { current } = scroller;
    return () => current?.scrollTo(0, 0);
  }, [orderKey]);

  return (
    <div
      ref={scroller}
      className="view list"
      onScroll={follow}
      onTouchMove={() => Keyboard.dismiss()}
    >
      <View style={props.contentStyle}>
        {props.ListHeaderComponent}
        <div ref={rows} style={{ paddingTop: above, paddingBottom: below }}>
          {data.slice(start, end).map((item, index) => (
            <Row
              key={keyExtractor?.(item) ?? start + index}
              item={item}
              renderRow={renderRow}
              rowStyle={rowStyle}
            />
          ))}
        </div>
        {data.length === 0 && props.ListEmptyComponent}
        {props.ListFooterComponent}
      </View>
    </div>
  );
}
