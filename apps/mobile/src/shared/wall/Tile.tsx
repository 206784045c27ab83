import type { ProblemHistory } from '@logbook/core/problems/history';
import { dotted } from '@logbook/core/problems/naming';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useShortWindow } from '@/ui/shortWindow';
import { Text } from '@/ui/Text';
import { useIconSize, useTextScale } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { ProblemChip } from '../problems/ProblemChip';
import { MATCHING, tileDetail, tileName, tileTitle } from './tileWords';

/** The window's width, at normal text size, in which two tiles fit side by side. */
const ROOM_FOR_TWO = 300;
/** In a narrower window they leave more of their width to the words. */
const ROOM_FOR_PICTURES = 375;

export function useTileColumns(): number {
  // Held sideways, a phone gives the card only about half of its width.
  const room = useWindowDimensions().width / (useShortWindow() ? 2 : 1);
  return room / useTextScale() < ROOM_FOR_TWO ? 1 : 2;
}

interface TileProps extends Omit<TouchableProps, 'style'> {
  history: ProblemHistory;
  now: number;
  /** It looks like the new problem. */
  matching?: boolean;
  withArea?: boolean;
}

/** A problem at a glance. Children lie over its picture. */
export function Tile({
  history,
  now,
  matching,
  withArea,
  children,
  ...props
}: TileProps): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  const iconSize = useIconSize(11);
  const columns = useTileColumns();
  const tight = useWindowDimensions().width < ROOM_FOR_PICTURES && columns > 1;
  const width = `${100 / columns}%` as const;
  const { sent } = history.stats;
  const [title, detail] = [tileTitle(history, withArea), tileDetail(history, now)];
  const standsOut = matching || props.selected;
  return (
    <Touchable
      testID="wall-tile"
      aria-label={dotted(tileName(history, title, detail), matching && MATCHING)}
      {...props}
      style={[styles.tile, { width }, standsOut && styles.standsOut]}
    >
      <View>
        <ProblemChip of={history} size={tight ? 26 : 38} />
        {children}
      </View>
      <View style={styles.words}>
        <Text
          variant="caption"
          tone={sent && !standsOut ? 'muted' : 'ink'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.result}>
          {sent && !tight && <Check aria-hidden size={iconSize} strokeWidth={3} color={muted} />}
          <Text variant="tiny" tone="muted" style={styles.detail}>
            {detail}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    minHeight: TARGET,
    padding: 2,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm - 2,
    borderRadius: radius.sm + 3,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  standsOut: { borderColor: colors.ink, backgroundColor: colors.sunken },
  words: { flex: 1 },
  title: { fontWeight: '600', lineHeight: 16 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  detail: { flexShrink: 1, fontWeight: '400', letterSpacing: -0.2 },
}));
