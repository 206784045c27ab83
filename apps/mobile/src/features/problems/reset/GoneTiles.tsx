import type { ProblemHistory } from '@logbook/core/problems/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tile, useTileColumns } from '@/shared/wall/Tile';
import { Button } from '@/ui/Button';
import { CheckBox } from '@/ui/CheckRow';
import { LongList } from '@/ui/LongList';
import { Text } from '@/ui/Text';
import { TARGET, space, themedStyles } from '@/ui/theme';

interface GoneTilesProps {
  problems: ProblemHistory[];
  now: number;
  withAreas: boolean;
  goneIds: ReadonlySet<string>;
  onChange: (ids: string[], gone: boolean) => void;
  /** Scrolls with the tiles, above them. */
  children: ReactNode;
}

/** The wall's tiles, with a tick on those that have come down. */
export function GoneTiles({
  problems,
  now,
  withAreas,
  goneIds,
  onChange,
  children,
}: GoneTilesProps): ReactNode {
  const styles = useStyles();
  const columns = useTileColumns();
  const rows = Array.from({ length: Math.ceil(problems.length / columns) }, (_, row) =>
    problems.slice(row * columns, (row + 1) * columns),
  );
  const allIds = problems.map(({ problem }) => problem.id);
  const tile = (history: ProblemHistory): ReactNode => {
    const { id } = history.problem;
    const toggle = (): void => onChange([id], !goneIds.has(id));
    return (
      <Tile
        key={id}
        history={history}
        now={now}
        withArea={withAreas}
        role="checkbox"
        aria-checked={goneIds.has(id)}
        onPress={toggle}
      >
        <View style={styles.tick}>
          <CheckBox checked={goneIds.has(id)} size={18} />
        </View>
      </Tile>
    );
  };
  return (
    <LongList
      data={rows}
      renderRow={(row) => <View style={styles.row}>{row.map(tile)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {problems.length > 0 && (
            <View style={styles.hint}>
              <Text variant="caption" tone="muted" style={styles.hintText}>
                Untick what is still up. The rest is archived.
              </Text>
              {problems.length > 1 && (
                <Button
                  kind="quiet"
                  label={goneIds.size > 0 ? 'Untick all' : 'Tick all'}
                  onPress={() => onChange(allIds, goneIds.size === 0)}
                />
              )}
            </View>
          )}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingHorizontal: space.lg, gap: space.md },
  hint: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  hintText: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  row: { flexDirection: 'row', paddingVertical: space.xs + 2 },
  tick: {
    position: 'absolute',
    top: -7,
    left: -7,
    padding: 2,
    borderRadius: 7,
    backgroundColor: colors.background,
  },
}));
