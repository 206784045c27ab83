import { createContext, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
  type HostInstance,
  type ScrollViewInstance,
} from 'react-native';
import { BAR_TEXT_SCALE, TextScaleLimit } from '../textScale';
import { column, space } from '../theme';
import type { Frame } from './Plot';
import { PointDetail, type PointView } from './PointDetail';

interface Selection {
  /** Tells whose point it is. */
  points: unknown[];
  index: number;
  viewOf: (index: number) => PointView | undefined;
}

interface Board extends Pick<Frame, 'reveal'> {
  cardWidth: number;
  selection: Selection | null;
  setSelection: (update: (selection: Selection | null) => Selection | null) => void;
}

export const BoardContext = createContext<Board>({
  cardWidth: 0,
  selection: null,
  setSelection() {},
  reveal() {},
});

const MARGIN = space.lg;
const ROOM_AROUND_POINT = space.xxl;

function placeOf(view: HostInstance): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
}

/**
 * A scrolling column of chart cards. One point is selected at a time, and its value shows at the
 * foot of the screen, where it is in sight however tall its chart is.
 */
export function ChartBoard({ children }: { children: ReactNode }): ReactNode {
  const [selection, setSelection] = useState<Selection | null>(null);
  // The window's width is right on a phone, which saves drawing every chart twice.
  const likelyWidth = Math.min(useWindowDimensions().width, column.maxWidth);
  const [width, setWidth] = useState(likelyWidth);
  const viewport = useRef<HostInstance>(null);
  const content = useRef<HostInstance>(null);
  const scroller = useRef<ScrollViewInstance>(null);

  const reveal: Frame['reveal'] = (plotView, y) => {
    if (!viewport.current || !content.current) return;
    const places = [
      placeOf(viewport.current),
      placeOf(content.current),
      placeOf(plotView),
    ] as const;
    void Promise.all(places).then(([seen, all, plot]) => {
      const depth = plot.top + y - seen.top;
      const inSight = Math.max(ROOM_AROUND_POINT, Math.min(seen.height - ROOM_AROUND_POINT, depth));
      if (inSight !== depth)
        scroller.current?.scrollTo({ y: seen.top - all.top + depth - inSight });
    });
  };

  const point = selection?.viewOf(selection.index);
  return (
    <BoardContext value={{ cardWidth: width - 2 * MARGIN, selection, setSelection, reveal }}>
      <View ref={viewport} collapsable={false} style={styles.viewport}>
        <ScrollView ref={scroller}>
          <View
            ref={content}
            // A tab that is out of sight has no width.
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
            style={styles.cards}
          >
            {children}
          </View>
        </ScrollView>
      </View>
      {selection && point && (
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          <PointDetail
            point={point}
            index={selection.index}
            count={selection.points.length}
            onSelect={(index) => setSelection({ ...selection, index })}
            onClose={() => setSelection(null)}
          />
        </TextScaleLimit>
      )}
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  cards: { padding: MARGIN, paddingTop: space.xs, gap: space.sm + 2 },
});
