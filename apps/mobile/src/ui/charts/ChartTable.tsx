import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { space, themedStyles } from '../theme';
import { Paged } from './Paged';

/** A point in words. */
export interface Description {
  name: string;
  value: string;
  /** What the value is made of. */
  detail: string;
}

interface ChartTableProps<Point> {
  label: string;
  points: Point[];
  describe: (point: Point) => Description;
}

/** A chart as text. */
export function ChartTable<Point>({ label, points, describe }: ChartTableProps<Point>): ReactNode {
  const styles = useStyles();
  return (
    <Paged items={points}>
      {(shown) => (
        <View role="table" aria-label={label} tabIndex={0}>
          {shown.map(describe).map(({ name, value, detail }, index) => (
            <View key={index} accessible role="row" style={styles.row}>
              <Text role="rowheader" variant="label" style={styles.name}>
                {name}
              </Text>
              <Text role="cell" variant="heading">
                {value}
              </Text>
              <Text role="cell" variant="caption" tone="muted" style={styles.detail}>
                {detail}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Paged>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  detail: { width: '100%' },
}));
