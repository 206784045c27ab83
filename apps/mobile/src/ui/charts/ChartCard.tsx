import TableIcon from 'lucide-react-native/icons/table-2';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Panel } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { BoardContext } from './ChartBoard';
import { ChartTable, type Description } from './ChartTable';
import type { Frame } from './Plot';
import type { PointAction, PointView } from './PointDetail';
import { SinglePoint } from './SinglePoint';

export interface ChartCardProps<Point> {
  title: string;
  /** With no points, this is all that the card shows. */
  reading: string;
  points: Point[];
  /** The points are in time order, so the table and the keyboard start from the last. */
  overTime?: boolean;
  /** It takes two points to draw a line, so one alone is put in words. */
  line?: boolean;
  /** Stands in the title's place, and moves the reading under the chart. */
  lead?: ReactElement;
  describe: (point: Point) => Description;
  actionOf: (point: Point) => PointAction | null;
  children: (frame: Frame) => ReactNode;
}

const PADDING = space.lg;

/** A chart with its title, its reading and its table. It belongs on a `ChartBoard`. */
export function ChartCard<Point>({
  title,
  reading,
  points,
  overTime,
  line,
  lead,
  describe,
  actionOf,
  children,
}: ChartCardProps<Point>): ReactNode {
  const colors = useColors();
  const { cardWidth, selection, setSelection, reveal } = use(BoardContext);
  const [tableOpen, setTableOpen] = useState(false);
  // Among other points, the same index would be another point.
  useEffect(
    () => () => setSelection((held) => (held?.points === points ? null : held)),
    [points, setSelection],
  );

  function viewOf(index: number): PointView | undefined {
    const point = points[index];
    return point === undefined ? undefined : { ...describe(point), action: actionOf(point) };
  }

  const selected = selection?.points === points ? selection.index : null;
  const entry = overTime ? points.length - 1 : 0;
  const shown = viewOf(selected ?? entry);
  const single = line && points.length === 1;
  const tableButton = shown && !single && (
    <IconButton
      icon={TableIcon}
      label={`${title} as a table`}
      color={colors.outline}
      onPress={() => setTableOpen(true)}
      style={styles.table}
    />
  );
  const caption = (
    <Text variant="caption" tone="muted" style={styles.reading}>
      {reading}
    </Text>
  );
  return (
    <Panel role="group" aria-label={title} style={styles.card}>
      {lead ?? (
        <View>
          <View style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.fill}>
              {title}
            </Text>
            {tableButton}
          </View>
          {caption}
        </View>
      )}
      {shown && single && <SinglePoint point={shown} />}
      {shown &&
        !single &&
        children({
          label: title,
          width: cardWidth - 2 * PADDING,
          selected,
          entry,
          valueText: `${shown.name}: ${shown.value}, ${shown.detail}`,
          select: (index) => setSelection(() => ({ points, index, viewOf })),
          open: () => shown.action?.onPress(),
          reveal,
        })}
      {lead && (
        <View style={styles.header}>
          <View style={styles.fill}>{caption}</View>
          {tableButton}
        </View>
      )}
      {tableOpen && (
        <Sheet title={title} onClose={() => setTableOpen(false)}>
          <ChartTable
            label={title}
            points={overTime ? [...points].reverse() : points}
            describe={describe}
          />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: 2, zIndex: 1 },
  fill: { flex: 1 },
  table: { margin: -space.md, marginLeft: 0 },
  // The sentence is English, even if it starts with a grade in a right-to-left script.
  reading: { writingDirection: 'ltr' },
});
