import TableIcon from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Panel } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { space, useColors } from '../theme';
import { ChartTable, type Description } from './ChartTable';
import type { Frame } from './Plot';
import { PointDetail } from './PointDetail';

export interface ChartCardProps<Point> {
  title: string;
  /** With no points, this is all that the card shows. */
  reading: string;
  points: Point[];
  /** The points are in time order, so the table and the keyboard start from the last. */
  overTime?: boolean;
  describe: (point: Point) => Description;
  /** A button under the selected point's value. */
  action: (point: Point) => ReactNode;
  children: (frame: Frame) => ReactNode;
}

/** A chart with its title, its reading, its selected point and its table. */
export function ChartCard<Point>({
  title,
  reading,
  points,
  overTime,
  describe,
  action,
  children,
}: ChartCardProps<Point>): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [tableOpen, setTableOpen] = useState(false);
  // The point and not its index, so that new data can't move the selection to another one.
  const [picked, setPicked] = useState<Point>();
  const selected = picked === undefined || !points.includes(picked) ? null : points.indexOf(picked);
  const entry = overTime ? points.length - 1 : 0;
  const point = points[selected ?? entry];
  const description = point === undefined ? null : describe(point);
  const select = (index: number): void => setPicked(points[index]);

  return (
    <Panel role="group" aria-label={title}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {description && (
            <IconButton
              icon={TableIcon}
              label={`${title} as a table`}
              color={colors.outline}
              onPress={() => setTableOpen(true)}
              style={styles.table}
            />
          )}
        </View>
        <Text variant="caption" tone="muted">
          {reading}
        </Text>
      </View>
      {description &&
        width > 0 &&
        children({
          label: title,
          width,
          selected,
          entry,
          valueText: `${description.name}: ${description.value}, ${description.detail}`,
          select,
        })}
      {description && point !== undefined && selected !== null && (
        <PointDetail
          description={description}
          index={selected}
          count={points.length}
          onSelect={select}
        >
          {action(point)}
        </PointDetail>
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
  header: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: 2, zIndex: 1 },
  title: { flex: 1 },
  table: { margin: -space.md, marginLeft: 0 },
});
