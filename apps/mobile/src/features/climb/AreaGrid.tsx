import type { GymLayout } from '@logbook/client/gyms/currentGym';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { NewAreaSheet } from '@/shared/gyms/NewAreaSheet';
import { useShortWindow } from '@/ui/shortWindow';
import { Text } from '@/ui/Text';
import { BAR_TEXT_SCALE, useTextScale } from '@/ui/textScale';
import { TARGET, column, radius, space, themedStyles } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

const GUTTER = 3;
const MARGIN = space.lg - GUTTER;
const CELL_WIDTH = 82;

/** The fraction shows the edge of the next row, so that it's plain that there is one. */
function rowsInSight(windowHeight: number): number {
  if (windowHeight >= 740) return 4.3;
  return windowHeight >= 620 ? 2.4 : 1.5;
}

function Cell({
  label,
  columns,
  ...props
}: TouchableProps & { label: string; columns: number }): ReactNode {
  const styles = useStyles();
  const enlarged = useTextScale() > 1;
  return (
    <Touchable {...props} style={[styles.target, { width: `${100 / columns}%` }]}>
      <View style={[styles.cell, props.selected && styles.selected]}>
        <Text
          variant="label"
          tone={props.selected ? 'onInk' : 'ink'}
          numberOfLines={enlarged ? 1 : 2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface AreaGridProps {
  layout: GymLayout;
  selectedId: string | null;
  onSelect: (areaId: string) => void;
}

/** A gym's areas, each always in the same place. Where they don't all fit, the grid scrolls. */
export function AreaGrid({
  layout: { gym, areas },
  selectedId,
  onSelect,
}: AreaGridProps): ReactNode {
  const styles = useStyles();
  const [adding, setAdding] = useState(false);
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, column.maxWidth) / (useShortWindow() ? 2 : 1) - 2 * MARGIN;
  const fitting = Math.floor(room / (CELL_WIDTH * Math.min(BAR_TEXT_SCALE, useTextScale())));
  // A few areas get wider cells, for longer names.
  const columns = Math.min(fitting, Math.max(3, areas.length + 1));
  const maxHeight = TARGET * rowsInSight(height);

  const grid = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);
  const row = Math.floor(areas.findIndex(({ id }) => id === selectedId) / columns);
  useEffect(() => {
    if (row < 0) return;
    // The grid moves only as far as brings the chosen area into sight.
    const y = Math.max((row + 1) * TARGET - maxHeight, Math.min(scrolled.current, row * TARGET));
    if (y !== scrolled.current) grid.current?.scrollTo({ y, animated: false });
  }, [row, maxHeight]);

  return (
    <>
      <ScrollView
        ref={grid}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
        style={[styles.grid, { maxHeight }]}
        contentContainerStyle={styles.cells}
      >
        {areas.map(({ id, name }) => (
          <Cell
            key={id}
            label={name}
            columns={columns}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        <Cell
          label={areas.length > 0 ? '+' : '+ Area'}
          aria-label="Add area"
          columns={columns}
          onPress={() => setAdding(true)}
        />
      </ScrollView>
      {adding && (
        <NewAreaSheet
          gymId={gym.id}
          onAdded={(id) => id !== selectedId && onSelect(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 0, flexShrink: 0, marginTop: space.xs + 2, marginBottom: 2 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: MARGIN },
  target: { height: TARGET, padding: GUTTER, borderRadius: radius.md, outlineOffset: -2 },
  cell: {
    flex: 1,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderRadius: radius.sm + 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { textAlign: 'center', fontSize: 14, lineHeight: 17 },
}));
