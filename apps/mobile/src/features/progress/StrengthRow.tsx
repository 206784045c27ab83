import type { Strength } from '@logbook/core/progress/level/strengths';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { TARGET, radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const sentOfTried = ({ sent, tried }: Strength): string => `${sent} of ${tried}`;

interface StrengthRowProps {
  strength: Strength;
  /** Of the bar, from -1 for all the way left to 1 for all the way right. */
  length: number;
  figureWidth: number;
  onPress: (() => void) | undefined;
}

/** A bar from what the level predicts to what was sent. It is solid only when that isn't chance. */
export function StrengthRow({
  strength,
  length,
  figureWidth,
  onPress,
}: StrengthRowProps): ReactNode {
  const styles = useStyles();
  const stacked = useLargeText();
  const { name, expected, verdict } = strength;
  const place = {
    left: `${50 + 50 * Math.min(0, length)}%`,
    width: `${50 * Math.abs(length)}%`,
  } as const;
  const style = [styles.row, stacked && styles.stacked];
  const content = (
    <>
      <Text
        variant="label"
        style={[stacked ? styles.wholeLine : styles.name, verdict && styles.named]}
      >
        {name}
      </Text>
      <View style={styles.track}>
        <View style={styles.rule} />
        <View style={[styles.bar, verdict && styles.solid, place]} />
      </View>
      <Text variant="caption" tone="muted" style={[styles.figure, { minWidth: figureWidth }]}>
        {sentOfTried(strength)}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  const counts = `${sentOfTried(strength)} sent, about ${Math.round(expected)} expected`;
  return (
    <Touchable
      aria-label={`${name} ${counts}${verdict ? `, ${verdict}` : ''}. Climb these`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    borderRadius: radius.sm,
  },
  stacked: { flexWrap: 'wrap', paddingVertical: space.xs },
  name: { width: '32%', paddingVertical: space.xs },
  wholeLine: { width: '100%' },
  named: { fontWeight: '700' },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  rule: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.line,
  },
  bar: { height: 14, borderRadius: 4, backgroundColor: colors.outline, opacity: 0.55 },
  solid: { backgroundColor: colors.ink, opacity: 1 },
  figure: { textAlign: 'right' },
}));
